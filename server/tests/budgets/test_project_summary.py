import datetime as dt


def get_summary(client, project):
    return client.get(f"/projects/{project.id}/summary").json()


def test_billable_minutes_omit_drafts_and_non_billable_time(
    member_client, project, create_timesheet, create_time_entry
):
    timesheet = create_timesheet(member_client.user, minutes=90, billable=True)
    create_time_entry(member_client.user, timesheet=timesheet, minutes=30)
    create_time_entry(member_client.user, minutes=45, billable=True)

    summary = get_summary(member_client, project)

    assert (summary["billableMinutes"], summary["totalMinutes"]) == (90, 120)


def test_task_counts_separate_closed_tasks(member_client, project, create_task):
    create_task(status="Done")
    create_task(status="To do")
    create_task(status="In progress")

    summary = get_summary(member_client, project)

    assert (summary["closedTaskCount"], summary["taskCount"]) == (1, 3)


def test_draft_counts_as_an_entry(member_client, project, create_expense):
    create_expense()

    assert get_summary(member_client, project)["hasEntries"] is True


def test_run_out_date_extends_the_recent_pace(
    member_client, create_project, create_expense, freeze_clock
):
    project = create_project(budget="400")
    today = dt.datetime.now(dt.UTC).date()
    for day_count in (27, 20, 10, 0):
        date = today - dt.timedelta(days=day_count)
        create_expense(project=project, amount="70.00", date=date, state="approved")

    summary = get_summary(member_client, project)

    assert summary["runOutDate"] == str(today + dt.timedelta(days=12))


def test_summary_of_another_branch_is_not_found(member_client, create_project, create_branch):
    project = create_project(branch=create_branch())

    assert member_client.get(f"/projects/{project.id}/summary").status_code == 404
