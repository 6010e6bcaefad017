import pytest

from hourlay.clock import get_current_instant
from hourlay.time_tracking.models import TimeKind


@pytest.fixture
def timesheet(member_client, create_timesheet):
    return create_timesheet(member_client.user)


@pytest.fixture
def cross_branch_timesheet(
    member_client, timesheet, create_time_entry, create_project, create_branch
):
    project = create_project("Lakeside", branch=create_branch())
    create_time_entry(member_client.user, project=project, timesheet=timesheet)
    return timesheet


def post_action(client, timesheet, action, **fields):
    return client.post(f"/timesheets/{timesheet.id}/{action}", json={"version": 1} | fields)


def test_approval_approves_entries(manager_client, member_client, timesheet, list_week_states):
    post_action(manager_client, timesheet, "approve")

    assert list_week_states(member_client) == ["approved"]


def test_denial_makes_entries_editable(manager_client, member_client, timesheet, entry_body):
    post_action(manager_client, timesheet, "deny", reason="Wrong project")

    [entry] = member_client.get("/time-entries").json()["items"]

    assert member_client.put(f"/time-entries/{entry['id']}", json=entry_body).status_code == 200


def test_denial_needs_reason(manager_client, timesheet):
    assert post_action(manager_client, timesheet, "deny", reason=" ").status_code == 422


def test_stale_version_conflicts(manager_client, timesheet):
    assert post_action(manager_client, timesheet, "approve", version=0).status_code == 409


def test_repeated_approval_succeeds(manager_client, timesheet):
    post_action(manager_client, timesheet, "approve")

    assert post_action(manager_client, timesheet, "approve").status_code == 200


def test_nobody_approves_own_timesheet(admin_client, create_timesheet):
    timesheet = create_timesheet(admin_client.user)

    assert post_action(admin_client, timesheet, "approve").json()["code"] == "own_item"


def test_approver_needs_every_branch(manager_client, cross_branch_timesheet):
    response = post_action(manager_client, cross_branch_timesheet, "approve")

    assert response.json()["code"] == "branch_denied"


def test_partly_covered_timesheet_is_not_found(manager_client, cross_branch_timesheet):
    assert manager_client.get(f"/timesheets/{cross_branch_timesheet.id}").status_code == 404


def test_withdrawal_returns_entries_to_draft(member_client, timesheet, list_week_states):
    post_action(member_client, timesheet, "withdraw")

    assert list_week_states(member_client) == ["draft"]


def test_withdrawn_timesheet_is_hidden_from_approvers(manager_client, member_client, timesheet):
    post_action(member_client, timesheet, "withdraw")

    assert manager_client.get(f"/timesheets/{timesheet.id}").status_code == 404


def test_locked_timesheet_cannot_be_withdrawn(member_client, timesheet, lock_through):
    lock_through("2026-03-02")

    assert post_action(member_client, timesheet, "withdraw").json()["code"] == "period_locked"


def test_locked_timesheet_can_be_approved(manager_client, timesheet, lock_through):
    lock_through("2026-03-31")

    assert post_action(manager_client, timesheet, "approve").json()["state"] == "approved"


def test_administrator_reopens_approved_timesheet(
    admin_client, member_client, create_timesheet, list_week_states
):
    timesheet = create_timesheet(member_client.user, state="approved")

    post_action(admin_client, timesheet, "reopen", reason="Wrong project")

    assert list_week_states(member_client) == ["draft"]


def test_manager_cannot_reopen(manager_client, create_user, create_timesheet):
    timesheet = create_timesheet(create_user(), state="approved")

    assert post_action(manager_client, timesheet, "reopen", reason="Wrong").status_code == 403


def test_locked_timesheet_cannot_be_reopened(
    admin_client, create_user, create_timesheet, lock_through
):
    timesheet = create_timesheet(create_user(), state="approved")
    lock_through("2026-03-02")

    response = post_action(admin_client, timesheet, "reopen", reason="Wrong")

    assert response.json()["code"] == "period_locked"


def test_invoiced_timesheet_cannot_be_reopened(admin_client, create_user, create_timesheet):
    timesheet = create_timesheet(create_user(), state="approved", invoiced_at=get_current_instant())

    response = post_action(admin_client, timesheet, "reopen", reason="Wrong")

    assert response.json()["code"] == "already_invoiced"


def test_emptied_timesheet_is_hidden_from_approver_of_another_branch(
    member_client, create_client, create_branch, create_timesheet
):
    timesheet = create_timesheet(member_client.user, state="denied")
    member_client.post("/timesheets/discard-drafts", json={"weekStart": "2026-03-02"})
    other_manager_client = create_client("manager", branches=[create_branch()])

    assert other_manager_client.get(f"/timesheets/{timesheet.id}").status_code == 404


def test_breakdown_by_project_leaves_out_personal_time(
    manager_client, member_client, timesheet, create_time_entry, create_project
):
    user = member_client.user
    create_time_entry(user, timesheet=timesheet, project=create_project("Alder"), minutes=90)
    create_time_entry(user, timesheet=timesheet, kind=TimeKind.PERSONAL, minutes=45)

    detail = manager_client.get(f"/timesheets/{timesheet.id}").json()

    assert [(share["projectName"], share["minutes"]) for share in detail["projects"]] == [
        ("Alder", 90),
        ("Harbor", 60),
    ]
    assert (detail["personalMinutes"], detail["totalMinutes"]) == (45, 195)


def test_breakdown_by_day_has_seven_days(member_client, timesheet, create_time_entry):
    create_time_entry(member_client.user, timesheet=timesheet, date="2026-03-08", minutes=15)

    days = member_client.get(f"/timesheets/{timesheet.id}").json()["days"]

    assert [day["minutes"] for day in days] == [60, 0, 0, 0, 0, 0, 15]


def test_list_runs_four_queries_for_many_timesheets(
    manager_client, create_user, create_timesheet, record_queries
):
    for _ in range(5):
        create_timesheet(create_user())

    with record_queries() as statements:
        response = manager_client.get("/timesheets")

    assert (len(response.json()["items"]), len(statements)) == (5, 4)
