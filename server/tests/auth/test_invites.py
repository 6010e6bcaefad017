import datetime as dt
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from hourlay.main import create_app


@pytest.fixture
def create_invite(admin_client, get_role, branch):
    def post_invite(**overrides):
        values = {
            "email": f"{uuid4().hex}@example.com",
            "displayName": "Grace",
            "roleId": str(get_role("manager").id),
            "branchIds": [str(branch.id)],
        }
        return admin_client.post("/invites", json=values | overrides).json()

    return post_invite


@pytest.fixture
def accept_invite(guest_client):
    def post_code(invite_code, client=guest_client):
        values = {"inviteCode": invite_code, "password": "long enough", "deviceKey": "device-key"}
        return client.post("/auth/accept-invite", json=values)

    return post_code


def test_invitee_joins_with_the_invited_role_and_branches(create_invite, accept_invite, branch):
    user = accept_invite(create_invite()["inviteCode"]).json()["user"]

    assert (user["roleName"], user["branchIds"]) == ("Manager", [str(branch.id)])


def test_invite_authorizes_no_device(create_invite, accept_invite):
    assert accept_invite(create_invite()["inviteCode"]).json()["device"] is None


def test_code_is_emailed(create_invite, read_emailed_code):
    invite = create_invite()

    assert read_emailed_code() == invite["inviteCode"]


def test_code_matches_regardless_of_case_and_separators(create_invite, accept_invite):
    typed_code = create_invite()["inviteCode"].lower().replace("-", " ")

    assert accept_invite(typed_code).status_code == 200


def test_two_concurrent_uses_create_one_user(
    create_invite, accept_invite, run_concurrently, settings, media_storage
):
    # One API process would queue the two calls behind its password slot.
    second_process = TestClient(create_app(settings, media_storage))
    code = create_invite()["inviteCode"]

    responses = run_concurrently(
        lambda: accept_invite(code), lambda: accept_invite(code, second_process)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_code_expires_after_seven_days(create_invite, accept_invite, freeze_clock):
    code = create_invite()["inviteCode"]
    freeze_clock.shift(dt.timedelta(days=7, seconds=1))

    assert accept_invite(code).json()["code"] == "invalid_code"


def test_resend_invalidates_the_previous_code(create_invite, accept_invite, admin_client):
    invite = create_invite()

    admin_client.post(f"/invites/{invite['id']}/resend")

    assert accept_invite(invite["inviteCode"]).json()["code"] == "invalid_code"


def test_cancel_invalidates_the_code(create_invite, accept_invite, admin_client):
    invite = create_invite()

    admin_client.delete(f"/invites/{invite['id']}")

    assert accept_invite(invite["inviteCode"]).json()["code"] == "invalid_code"


def test_inviting_an_address_again_keeps_one_invite(create_invite, admin_client):
    create_invite(email="twice@example.com")
    create_invite(email="Twice@example.com")

    assert len(admin_client.get("/invites").json()["items"]) == 1


def test_existing_user_cannot_be_invited(create_invite, member_client):
    assert create_invite(email=member_client.user.email)["code"] == "email_taken"


def test_outgoing_mail_is_rate_limited(create_invite, monkeypatch, freeze_clock):
    monkeypatch.setattr("hourlay.access.rate_limits.MAX_EMAILS_PER_USER_PER_HOUR", 1)
    create_invite()

    assert create_invite()["code"] == "rate_limited"


def test_wrong_codes_are_rate_limited(accept_invite, monkeypatch, freeze_clock):
    monkeypatch.setattr("hourlay.access.rate_limits.MAX_WRONG_CODES_PER_ADDRESS_PER_HOUR", 2)

    assert [accept_invite("WRONG").status_code for _ in range(3)] == [422, 422, 429]
