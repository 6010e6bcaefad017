from uuid import uuid4

import pytest

from hourlay.workflow.models import ApprovalState


@pytest.mark.parametrize("minutes", [0, -5, 1441, 1500, 1.5])
def test_minutes_outside_limits_are_refused(member_client, entry_body, minutes):
    response = member_client.post("/time-entries", json=entry_body | {"minutes": minutes})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "minutes")


def test_day_can_reach_1440_minutes(member_client, create_time_entry, entry_body):
    create_time_entry(member_client.user, minutes=1380)

    assert member_client.post("/time-entries", json=entry_body).status_code == 201


def test_day_cannot_pass_1440_minutes(member_client, create_time_entry, entry_body):
    create_time_entry(member_client.user, minutes=1381)

    response = member_client.post("/time-entries", json=entry_body)

    assert response.json()["code"] == "daily_limit_exceeded"


def test_edit_replaces_own_minutes_in_daily_total(member_client, create_time_entry, entry_body):
    entry = create_time_entry(member_client.user, minutes=1000)

    response = member_client.put(f"/time-entries/{entry.id}", json=entry_body | {"minutes": 1440})

    assert response.json()["minutes"] == 1440


def test_entry_cannot_move_to_full_day(member_client, create_time_entry, entry_body):
    create_time_entry(member_client.user, minutes=1440)
    entry = create_time_entry(member_client.user, date="2026-03-03")

    response = member_client.put(f"/time-entries/{entry.id}", json=entry_body)

    assert response.json()["code"] == "daily_limit_exceeded"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, True), ({"billable": False}, False), ({"kind": "personal", "billable": True}, False)],
    ids=["defaults-from-task", "can-be-overridden", "never-for-personal-time"],
)
def test_billable_flag_follows_task_request_and_kind(
    member_client, create_task, entry_body, fields, expected
):
    body = entry_body | {"taskId": str(create_task(billable=True).id)} | fields

    assert member_client.post("/time-entries", json=body).json()["billable"] is expected


def test_task_must_belong_to_project(member_client, create_task, create_project, entry_body):
    body = entry_body | {"taskId": str(create_task(project=create_project("Alder")).id)}

    assert member_client.post("/time-entries", json=body).json()["code"] == "task_not_in_project"


def test_archived_project_takes_no_entry(member_client, create_project, entry_body):
    body = entry_body | {"projectId": str(create_project(status="archived").id)}

    assert member_client.post("/time-entries", json=body).json()["code"] == "project_archived"


def test_other_branch_takes_no_entry(member_client, create_project, create_branch, entry_body):
    body = entry_body | {"projectId": str(create_project(branch=create_branch()).id)}

    assert member_client.post("/time-entries", json=body).status_code == 403


def test_repeated_create_changes_nothing(member_client, entry_body):
    body = entry_body | {"id": str(uuid4())}
    first_response = member_client.post("/time-entries", json=body)

    response = member_client.post("/time-entries", json=body | {"minutes": 90})

    assert response.json() == first_response.json()


def test_new_entry_runs_four_statements(member_client, entry_body, record_queries):
    with record_queries() as statements:
        member_client.post("/time-entries", json=entry_body | {"id": str(uuid4())})

    assert len(statements) == 4


def test_id_of_another_person_conflicts(member_client, create_user, create_time_entry, entry_body):
    body = entry_body | {"id": str(create_time_entry(create_user()).id)}

    assert member_client.post("/time-entries", json=body).status_code == 409


def test_date_is_stored_unshifted_in_any_time_zone(member_client, save, organization, entry_body):
    organization.time_zone = "America/Los_Angeles"
    save(organization)

    entry = member_client.post("/time-entries", json=entry_body | {"date": "2023-10-23"}).json()

    assert member_client.get(f"/time-entries/{entry['id']}").json()["date"] == "2023-10-23"


@pytest.mark.parametrize("state", [ApprovalState.SUBMITTED, ApprovalState.APPROVED])
@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_counted_entry_is_read_only(member_client, create_time_entry, entry_body, state, method):
    entry = create_time_entry(member_client.user, state=state)

    response = member_client.request(method, f"/time-entries/{entry.id}", json=entry_body)

    assert response.json()["code"] == "read_only"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_owner_changes_draft(admin_client, create_user, create_time_entry, entry_body, method):
    entry = create_time_entry(create_user())

    response = admin_client.request(method, f"/time-entries/{entry.id}", json=entry_body)

    assert response.json()["code"] == "not_owner"


def test_administrator_deletes_draft_of_deactivated_person(
    admin_client, create_user, create_time_entry
):
    url = f"/time-entries/{create_time_entry(create_user(active=False)).id}"

    assert admin_client.delete(url).status_code == 204
    assert admin_client.get(url).status_code == 404


@pytest.fixture
def history_url(member_client, create_time_entry):
    entry = create_time_entry(member_client.user, state=ApprovalState.APPROVED, imported=True)
    return f"/time-entries/{entry.id}"


def test_administrator_deletes_imported_history(admin_client, history_url):
    assert admin_client.delete(history_url).status_code == 204
    assert admin_client.get(history_url).status_code == 404


def test_deleted_history_appears_in_the_access_log(admin_client, history_url):
    admin_client.delete(history_url)

    [event] = admin_client.get("/access-events?action=history_deleted").json()["items"]
    assert event["detail"] == "Test member, 60 minutes on 2026-03-02"


def test_owner_cannot_delete_imported_history(member_client, history_url):
    assert member_client.delete(history_url).json()["code"] == "permission_denied"


def test_manager_cannot_delete_imported_history(manager_client, history_url):
    assert manager_client.delete(history_url).json()["code"] == "permission_denied"


def test_locked_history_cannot_be_deleted(admin_client, history_url, lock_through):
    lock_through("2026-03-02")

    assert admin_client.delete(history_url).json()["code"] == "period_locked"


def test_repeated_delete_succeeds(member_client, create_time_entry):
    url = f"/time-entries/{create_time_entry(member_client.user).id}"

    assert [member_client.delete(url).status_code for _ in range(2)] == [204, 204]


def test_denied_entry_moved_to_another_week_becomes_draft(
    member_client, create_timesheet, create_time_entry, entry_body
):
    timesheet = create_timesheet(member_client.user, state="denied")
    entry = create_time_entry(member_client.user, timesheet=timesheet)

    response = member_client.put(
        f"/time-entries/{entry.id}", json=entry_body | {"date": "2026-03-09"}
    )

    assert (response.json()["state"], response.json()["timesheetId"]) == ("draft", None)


def test_locked_date_takes_no_entry(member_client, lock_through, entry_body):
    lock_through("2026-03-02")

    assert member_client.post("/time-entries", json=entry_body).json()["code"] == "period_locked"


def test_locked_draft_cannot_move_to_open_date(
    member_client, create_time_entry, lock_through, entry_body
):
    entry = create_time_entry(member_client.user, date="2026-02-27")
    lock_through("2026-02-28")

    response = member_client.put(f"/time-entries/{entry.id}", json=entry_body)

    assert response.json()["code"] == "period_locked"
