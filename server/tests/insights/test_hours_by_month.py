def get_hours_by_month(client):
    params = {"startDate": "2026-01-01", "endDate": "2026-12-31"}
    return client.get("/insights/hours-by-month", params=params).json()


def test_each_project_has_a_value_for_each_month(
    manager_client, member_client, create_project, create_timesheet
):
    user = member_client.user
    create_timesheet(user, week_start="2026-01-05", minutes=30)
    create_timesheet(user, week_start="2026-01-26", minutes=15)
    create_timesheet(user, week_start="2026-12-07", project=create_project("Clinic"), minutes=60)
    create_timesheet(user, week_start="2025-12-01", minutes=500)

    report = get_hours_by_month(manager_client)

    assert report["months"] == ["2026-01-01", "2026-12-01"]
    assert [(row["projectName"], row["minutes"]) for row in report["projects"]] == [
        ("Clinic", [0, 60]),
        ("Harbor", [45, 0]),
    ]


def test_member_sees_no_time_of_others(member_client, create_user, create_timesheet):
    create_timesheet(create_user())

    assert get_hours_by_month(member_client)["projects"] == []


def test_other_branches_are_omitted(
    manager_client, member_client, create_project, create_branch, create_timesheet
):
    create_timesheet(member_client.user, project=create_project(branch=create_branch()))

    assert get_hours_by_month(manager_client)["projects"] == []
