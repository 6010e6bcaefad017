import datetime as dt

import pytest

from tests.factories.accounts import PASSWORD

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def reset_code(guest_client, member_client, read_emailed_code):
    guest_client.post("/auth/forgot-password", json={"email": member_client.user.email})
    return read_emailed_code()


def reset_password(client, reset_code):
    return client.post(
        "/auth/reset-password", json={"resetCode": reset_code, "password": NEW_PASSWORD}
    )


def change_password(client, current_password=PASSWORD):
    values = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=values)


def test_emailed_code_sets_a_new_password(guest_client, member_client, reset_code, log_in):
    reset_password(guest_client, reset_code)

    assert log_in(member_client.user.email, NEW_PASSWORD).status_code == 200


def test_reset_code_works_once(guest_client, reset_code):
    reset_password(guest_client, reset_code)

    assert reset_password(guest_client, reset_code).json()["code"] == "invalid_code"


def test_reset_code_expires_after_an_hour(guest_client, reset_code, freeze_clock):
    freeze_clock.shift(dt.timedelta(minutes=61))

    assert reset_password(guest_client, reset_code).json()["code"] == "invalid_code"


def test_reset_ends_every_session(guest_client, member_client, reset_code):
    reset_password(guest_client, reset_code)

    assert member_client.get("/me").status_code == 401


def test_known_and_unknown_addresses_answer_alike(guest_client, member_client, freeze_clock):
    def request_six_resets(email):
        return [
            guest_client.post("/auth/forgot-password", json={"email": email}).status_code
            for _ in range(6)
        ]

    expected = [204, 204, 204, 204, 204, 429]
    assert request_six_resets(member_client.user.email) == expected
    assert request_six_resets(f"unknown-{member_client.user.email}") == expected


def test_change_needs_the_current_password(member_client):
    response = change_password(member_client, "wrong password")

    assert response.json()["fields"][0]["field"] == "currentPassword"


def test_change_ends_only_the_other_sessions(member_client, sign_in):
    other_client = sign_in(member_client.user)

    change_password(member_client)

    assert member_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401
