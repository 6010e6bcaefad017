from decimal import Decimal

import pytest

from hourlay.time_tracking.models import TimeKind


def list_entries(client, **params):
    return client.get("/time-entries", params=params).json()["items"]


def list_minutes(client, **params):
    return [entry["minutes"] for entry in list_entries(client, **params)]


@pytest.mark.parametrize("role", ["member", "manager"])
def test_pages_are_newest_first(create_client, create_time_entry, role):
    client = create_client(role)
    for minutes, date in [(1, "2026-03-03"), (2, "2026-03-02"), (3, "2026-03-03")]:
        create_time_entry(client.user, minutes=minutes, date=date)

    first_page = client.get("/time-entries", params={"limit": 2}).json()

    assert [entry["minutes"] for entry in first_page["items"]] == [3, 1]
    assert list_minutes(client, cursor=first_page["nextCursor"]) == [2]


def test_member_sees_no_entry_of_a_colleague(member_client, create_user, create_timesheet):
    create_timesheet(create_user())

    assert list_entries(member_client) == []


@pytest.mark.parametrize("grants", [{"time": ["approve"]}, {"report": ["view"]}])
def test_team_reader_sees_submitted_entries_but_no_drafts(
    create_client, create_user, create_timesheet, create_time_entry, grants
):
    colleague = create_user()
    create_timesheet(colleague, minutes=30)
    create_time_entry(colleague, minutes=45)

    assert list_minutes(create_client(grants=grants)) == [30]


def test_other_branch_is_not_listed(
    manager_client, create_user, create_timesheet, create_project, create_branch
):
    create_timesheet(create_user(), project=create_project(branch=create_branch()))

    assert list_entries(manager_client) == []


def test_administrator_sees_drafts_of_deactivated_people_only(
    admin_client, create_user, create_time_entry
):
    create_time_entry(create_user(active=False), minutes=30)
    create_time_entry(create_user(), minutes=45)

    assert list_minutes(admin_client) == [30]


def test_personal_note_is_seen_by_its_owner_alone(admin_client, member_client, create_timesheet):
    create_timesheet(member_client.user, kind=TimeKind.PERSONAL, note="Dentist")

    [entry] = list_entries(admin_client)

    assert entry["note"] == ""
    assert admin_client.get(f"/time-entries/{entry['id']}").json()["note"] == ""
    assert list_entries(member_client)[0]["note"] == "Dentist"


@pytest.mark.parametrize(
    ("report_actions", "expected"), [([], (None, None)), (["view"], ("80.00", "80.00"))]
)
def test_rates_need_view_on_report(create_client, create_timesheet, report_actions, expected):
    client = create_client(grants={"time": ["view", "approve"], "report": report_actions})
    create_timesheet(client.user, hourly_rate=Decimal(80), billable_amount=Decimal(80))

    [entry] = list_entries(client)

    assert (entry["hourlyRate"], entry["billableAmount"]) == expected


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"startDate": "2026-03-03"}, [2]),
        ({"endDate": "2026-03-02"}, [1]),
        ({"billable": True}, [1]),
        ({"kind": "personal"}, [2]),
        ({"state": ["submitted", "approved"]}, [1]),
    ],
)
def test_filter_by_value(member_client, create_timesheet, create_time_entry, params, expected):
    create_timesheet(member_client.user, minutes=1, billable=True)
    create_time_entry(member_client.user, minutes=2, date="2026-03-03", kind=TimeKind.PERSONAL)

    assert list_minutes(member_client, **params) == expected


@pytest.mark.parametrize("name", ["userId", "projectId", "branchId", "taskId"])
def test_filter_by_reference(
    admin_client, create_user, create_branch, create_project, create_task, create_timesheet, name
):
    user, branch = create_user(), create_branch()
    project = create_project("Alder", branch=branch)
    task = create_task(project=project)
    create_timesheet(user, project=project, task=task, minutes=1)
    create_timesheet(create_user(), minutes=2)
    records = {"userId": user, "projectId": project, "branchId": branch, "taskId": task}

    assert list_minutes(admin_client, **{name: str(records[name].id)}) == [1]


def test_team_list_runs_three_queries_for_many_entries(
    manager_client, create_user, create_task, create_timesheet, record_queries
):
    for _ in range(5):
        create_timesheet(create_user(), task=create_task())

    with record_queries() as statements:
        manager_client.get("/time-entries")

    assert len(statements) == 3


def test_own_list_runs_two_queries_for_many_entries(
    member_client, create_task, create_time_entry, record_queries
):
    for _ in range(5):
        create_time_entry(member_client.user, task=create_task())

    with record_queries() as statements:
        member_client.get("/time-entries")

    assert len(statements) == 2
