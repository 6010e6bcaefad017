import datetime as dt

from hourlay.access.models import AccessEvent


def list_actions(admin_client, **filters):
    page = admin_client.get("/access-events", params=filters).json()
    return [event["action"] for event in page["items"]]


def test_sign_ins_and_failures_are_logged_newest_first(admin_client, create_user, log_in):
    user = create_user()
    log_in(user.email, "wrong password")
    log_in(user.email)

    assert list_actions(admin_client) == ["signed_in", "sign_in_failed"]


def test_device_decision_is_logged_once(admin_client, member_client):
    for _ in range(2):
        admin_client.post(f"/devices/{member_client.device.id}/revoke")

    assert list_actions(admin_client) == ["device_revoked"]


def test_permission_change_is_logged(admin_client):
    admin_client.post("/roles", json={"name": "Auditor", "permissions": []})

    assert list_actions(admin_client) == ["permissions_changed"]


def test_log_filters_by_person(admin_client, create_user, log_in):
    user = create_user()
    log_in(user.email)
    log_in(create_user().email, "wrong password")

    assert list_actions(admin_client, userId=str(user.id)) == ["signed_in"]


def test_log_filters_by_action(admin_client, create_user, log_in):
    user = create_user()
    log_in(user.email)
    log_in(user.email, "wrong password")

    assert list_actions(admin_client, action="signed_in") == ["signed_in"]


def test_dates_are_in_the_organization_time_zone(admin_client, organization, save):
    organization.time_zone = "America/Los_Angeles"
    save(
        AccessEvent(
            organization_id=organization.id,
            user_id=admin_client.user.id,
            action="signed_in",
            detail="",
            at=dt.datetime(2026, 3, 2, 3, 0, tzinfo=dt.UTC),
        )
    )

    assert list_actions(admin_client, startDate="2026-03-01", endDate="2026-03-01") == ["signed_in"]
    assert list_actions(admin_client, startDate="2026-03-02") == []
