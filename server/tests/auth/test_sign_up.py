from uuid import uuid4

import pytest

from tests.factories.auth import build_auth_header


@pytest.fixture
def sign_up(guest_client):
    def post_organization(**overrides):
        values = {
            "name": "Acme",
            "baseCurrency": "USD",
            "branchName": "Main",
            "displayName": "Ada",
            "email": f"{uuid4().hex}@example.com",
            "password": "correct horse battery",
            "deviceKey": "first-device-key",
            "deviceName": "iPhone",
            "platform": "ios",
        }
        return guest_client.post("/orgs", json=values | overrides)

    return post_organization


def test_creator_is_administrator(sign_up, client):
    headers = build_auth_header(sign_up().json())

    assert client.get("/me", headers=headers).json()["isAdministrator"] is True


def test_first_device_is_authorized(sign_up):
    assert sign_up().json()["device"]["state"] == "authorized"


def test_organization_starts_with_four_roles(sign_up, client):
    roles = client.get("/roles", headers=build_auth_header(sign_up().json())).json()["items"]

    assert [role["name"] for role in roles] == ["Administrator", "Manager", "Member", "Viewer"]


def test_invalid_fields_are_listed(sign_up):
    response = sign_up(name=" ", password="too short", timeZone="Mars/Olympus")

    assert response.status_code == 422
    assert [item["field"] for item in response.json()["fields"]] == ["name", "password", "timeZone"]


def test_base_currency_must_be_an_iso_code(sign_up):
    assert sign_up(baseCurrency="ZZZ").json()["code"] == "unknown_currency"


def test_email_is_unique_regardless_of_case(sign_up, member_client):
    assert sign_up(email=member_client.user.email.upper()).json()["code"] == "email_taken"


def test_sign_up_closes_after_the_first_organization(sign_up, organization, settings, monkeypatch):
    monkeypatch.setattr(settings, "open_sign_up", False)

    assert sign_up().json()["code"] == "sign_up_closed"


def test_sign_up_is_rate_limited(sign_up, settings, monkeypatch, freeze_clock):
    monkeypatch.setattr(settings, "sign_ups_per_hour", 2)

    assert [sign_up().status_code for _ in range(3)] == [201, 201, 429]
