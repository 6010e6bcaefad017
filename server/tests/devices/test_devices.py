import pytest

from hourlay import cli
from tests.factories.accounts import PASSWORD
from tests.factories.auth import build_auth_header

DEVICE_REQUEST = {"name": "Pixel 9", "platform": "android"}


@pytest.fixture
def pending_client(create_user, sign_in):
    return sign_in(create_user(), "pending")


@pytest.fixture
def new_phone_headers(log_in, create_user):
    return build_auth_header(log_in(create_user(display_name="Grace").email).json())


def create_recovery_code(client):
    return client.post("/auth/recovery-code", json={"password": PASSWORD}).json()["recoveryCode"]


def recover_device(client, recovery_code):
    return client.post("/devices/recover", json={"recoveryCode": recovery_code})


def test_new_device_is_pending(client, new_phone_headers):
    response = client.post("/devices", json=DEVICE_REQUEST, headers=new_phone_headers)

    assert response.json()["state"] == "pending"


def test_repeated_request_emails_administrators_once(
    client, new_phone_headers, admin_client, read_outbox
):
    for _ in range(2):
        client.post("/devices", json=DEVICE_REQUEST, headers=new_phone_headers)

    assert [(email.recipient, email.subject) for email in read_outbox()] == [
        (admin_client.user.email, "Grace asks to use a new device")
    ]


def test_pending_device_polls_its_state(pending_client):
    assert pending_client.get(f"/devices/{pending_client.device.id}").json()["state"] == "pending"


def test_authorization_applies_to_the_existing_token(pending_client, admin_client):
    admin_client.post(f"/devices/{pending_client.device.id}/authorize")

    assert pending_client.get("/me").status_code == 200


def test_decision_names_the_administrator(pending_client, admin_client):
    response = admin_client.post(f"/devices/{pending_client.device.id}/authorize")

    assert response.json()["decidedByName"] == "Test administrator"


def test_revocation_applies_to_the_next_request(member_client, admin_client):
    admin_client.post(f"/devices/{member_client.device.id}/revoke")

    assert member_client.get("/me").json()["code"] == "device_revoked"


def test_revoked_device_asks_again(create_user, sign_in):
    revoked_client = sign_in(create_user(), "revoked")

    assert revoked_client.post("/devices", json=DEVICE_REQUEST).json()["state"] == "pending"


def test_device_cannot_revoke_itself(admin_client):
    response = admin_client.post(f"/devices/{admin_client.device.id}/revoke")

    assert response.json()["code"] == "current_device"


def test_list_puts_pending_devices_first_across_pages(pending_client, admin_client):
    first_page = admin_client.get("/devices", params={"limit": 1}).json()
    second_page = admin_client.get("/devices", params={"cursor": first_page["nextCursor"]}).json()

    states = [device["state"] for device in first_page["items"] + second_page["items"]]
    assert states == ["pending", "authorized"]


def test_recovery_code_authorizes_a_new_device(admin_client, sign_in):
    new_client = sign_in(admin_client.user, "pending")

    response = recover_device(new_client, create_recovery_code(admin_client))

    assert response.json()["state"] == "authorized"


def test_recovery_code_works_once(admin_client, sign_in):
    recovery_code = create_recovery_code(admin_client)
    recover_device(sign_in(admin_client.user, "pending"), recovery_code)

    response = recover_device(sign_in(admin_client.user, "pending"), recovery_code)

    assert response.json()["code"] == "invalid_code"


def test_recovery_code_works_only_for_its_owner(admin_client, create_user, sign_in):
    other_client = sign_in(create_user("administrator"), "pending")

    response = recover_device(other_client, create_recovery_code(admin_client))

    assert response.json()["code"] == "invalid_code"


def test_server_command_lists_pending_devices(pending_client, session, capsys):
    cli.print_pending_devices(session, pending_client.user.email)

    assert capsys.readouterr().out.startswith(str(pending_client.device.id))


def test_server_command_authorizes_a_device(pending_client, settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setattr("sys.argv", ["cli", "authorize-device", str(pending_client.device.id)])

    cli.main()

    assert pending_client.get("/me").status_code == 200
