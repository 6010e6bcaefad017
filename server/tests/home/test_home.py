from hourlay.workflow.models import ApprovalState


def get_home(client, today="2026-03-04"):
    return client.get("/home", params={"today": today}).json()


def test_new_organization_has_no_projects(admin_client):
    assert get_home(admin_client)["hasProjects"] is False


def test_week_entries_are_the_callers_own_of_the_current_week(
    manager_client, create_user, create_time_entry, create_timesheet
):
    create_time_entry(manager_client.user, date="2026-03-02", minutes=10)
    create_time_entry(manager_client.user, date="2026-03-01", minutes=20)
    create_timesheet(create_user(), minutes=30)

    assert [entry["minutes"] for entry in get_home(manager_client)["weekEntries"]] == [10]


def test_recent_work_is_distinct_with_the_latest_first(
    member_client, create_task, create_time_entry
):
    frequent_task, latest_task = create_task("Frequent"), create_task("Latest")
    for task in (frequent_task, frequent_task, latest_task):
        create_time_entry(member_client.user, task=task)

    recent_work = get_home(member_client)["recentWork"]

    assert [(work["taskTitle"], work["useCount"]) for work in recent_work] == [
        ("Latest", 1),
        ("Frequent", 2),
    ]


def test_tasks_are_the_callers_open_ones(member_client, create_task):
    create_task("Mine", assignee=member_client.user)
    create_task("Finished", assignee=member_client.user, status="Done")
    create_task("Unassigned")

    assert [task["title"] for task in get_home(member_client)["tasks"]] == ["Mine"]


def test_expenses_count_drafts_and_denials(member_client, create_expense):
    for amount, state in [("55.00", "draft"), ("60.00", "draft"), ("9.00", "denied")]:
        create_expense(user=member_client.user, amount=amount, state=ApprovalState(state))

    assert get_home(member_client)["expenses"] == {
        "draftCount": 2,
        "draftAmount": "115.00",
        "deniedCount": 1,
    }


def test_denied_week_is_listed_with_its_reason(member_client, manager_client, create_timesheet):
    timesheet = create_timesheet(member_client.user)
    manager_client.post(f"/timesheets/{timesheet.id}/deny", json={"version": 1, "reason": "Wrong"})

    assert get_home(member_client)["unsubmittedWeeks"] == [
        {"weekStart": "2026-03-02", "minutes": 60, "isDenied": True, "reason": "Wrong"}
    ]


def test_only_earlier_weeks_with_drafts_are_unsubmitted(member_client, create_time_entry):
    for date in ["2026-02-24", "2026-03-01", "2026-03-02"]:
        create_time_entry(member_client.user, date=date)

    weeks = get_home(member_client)["unsubmittedWeeks"]

    assert [(week["weekStart"], week["minutes"]) for week in weeks] == [("2026-02-23", 120)]


def test_approver_sees_waiting_timesheets(manager_client, create_user, create_timesheet):
    create_timesheet(create_user())

    assert get_home(manager_client)["approvals"]["timesheetCount"] == 1


def test_role_without_permissions_gets_empty_parts(create_client, create_task, create_time_entry):
    client = create_client(grants={})
    create_task(assignee=client.user)
    create_time_entry(client.user, date="2026-02-24")
    create_time_entry(client.user)

    home = get_home(client)

    assert home["tasks"] == home["weekEntries"] == home["unsubmittedWeeks"] == []


def test_query_count_does_not_grow_with_content(
    manager_client, create_task, create_time_entry, record_queries
):
    for _ in range(5):
        create_time_entry(manager_client.user, task=create_task(assignee=manager_client.user))

    with record_queries() as statements:
        get_home(manager_client)

    assert len(statements) == 10
