import datetime as dt

from hourlay.users.passwords import hash_password
from tests.factories.auth import build_auth_header


def test_known_device_signs_in_authorized(log_in, member_client):
    response = log_in(member_client.user.email, device_key=member_client.device_key)

    assert response.json()["device"] == {"id": str(member_client.device.id), "state": "authorized"}


def test_email_matches_regardless_of_case(log_in, member_client):
    assert log_in(member_client.user.email.upper()).status_code == 200


def test_session_without_a_device_gets_no_data(log_in, member_client, client):
    headers = build_auth_header(log_in(member_client.user.email).json())

    assert client.get("/me", headers=headers).json()["code"] == "device_pending"


def test_device_key_of_another_user_authorizes_nothing(log_in, member_client, admin_client):
    assert (
        log_in(member_client.user.email, device_key=admin_client.device_key).json()["device"]
        is None
    )


def test_unknown_email_and_wrong_password_answer_alike(log_in, member_client):
    unknown_email = log_in("nobody@example.com")
    wrong_password = log_in(member_client.user.email, "wrong password")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()


def test_characters_after_the_72nd_count(log_in, create_user, settings):
    user = create_user(password_hash=hash_password(settings, "x" * 100 + "a"))

    assert log_in(user.email, "x" * 100 + "b").status_code == 401


def test_deactivated_user_cannot_sign_in(log_in, create_user):
    assert log_in(create_user(active=False).email).status_code == 401


def test_ten_failures_block_the_account_from_that_address(log_in, create_user, freeze_clock):
    user = create_user()
    for _ in range(10):
        log_in(user.email, "wrong password")

    assert log_in(user.email).status_code == 429


def test_block_ends_with_its_window(log_in, create_user, freeze_clock):
    user = create_user()
    for _ in range(10):
        log_in(user.email, "wrong password")
    freeze_clock.shift(dt.timedelta(minutes=15))

    assert log_in(user.email).status_code == 200


def test_failures_of_one_user_do_not_block_their_office(log_in, create_user):
    user = create_user()
    for _ in range(15):
        log_in(user.email, "wrong password")

    assert log_in(create_user().email).status_code == 200


def test_access_token_expires_after_15_minutes(member_client, freeze_clock):
    freeze_clock.shift(dt.timedelta(minutes=16))

    assert member_client.get("/me").status_code == 401


def test_refresh_token_renews_an_expired_access_token(log_in, member_client, client, freeze_clock):
    tokens = log_in(member_client.user.email, device_key=member_client.device_key).json()
    freeze_clock.shift(dt.timedelta(days=1))

    tokens = client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]}).json()

    assert client.get("/me", headers=build_auth_header(tokens)).status_code == 200


def test_access_token_is_not_a_refresh_token(member_client, client):
    response = client.post("/auth/refresh", json={"refreshToken": member_client.access_token})

    assert response.status_code == 401


def test_sign_out_invalidates_the_token(member_client):
    member_client.post("/auth/logout")

    assert member_client.get("/me").status_code == 401
