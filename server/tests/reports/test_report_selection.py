import pytest

from hourlay.time_tracking.models import TimeKind


def test_report_counts_only_approved_entries(fetch_report, create_expense, create_approved_time):
    for state in ("draft", "submitted", "approved", "denied"):
        create_expense(state=state)
        create_approved_time(state=state)

    report = fetch_report()

    assert (report["totalMinutes"], report["totalAmount"], len(report["rows"])) == (60, "50.00", 2)


def test_submitted_entries_are_included_and_marked_on_request(fetch_report, create_expense):
    for state in ("draft", "submitted", "approved", "denied"):
        create_expense(state=state)

    report = fetch_report(includeSubmitted=True)

    assert report["totalAmount"] == "100.00"
    assert [row["isSubmitted"] for row in report["rows"]] == [True, False]


def test_personal_time_is_never_reported(fetch_report, create_approved_time):
    create_approved_time(kind=TimeKind.PERSONAL, note="Dentist")

    report = fetch_report(includeSubmitted=True)

    assert (report["totalMinutes"], report["rows"]) == (0, [])


def test_period_includes_its_first_and_last_day(fetch_report, create_approved_time):
    for date in ("2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"):
        create_approved_time(date=date)

    assert [row["date"] for row in fetch_report()["rows"]] == ["2026-03-01", "2026-03-31"]


def test_open_period_spans_the_entries(manager_client, create_approved_time, create_expense):
    create_approved_time(date="2025-11-05")
    create_expense(date="2026-03-10", state="approved")

    report = manager_client.get("/reports").json()

    assert (report["startDate"], report["endDate"]) == ("2025-11-05", "2026-03-10")


def test_end_date_before_start_date_is_invalid(manager_client):
    response = manager_client.get("/reports?startDate=2026-03-02&endDate=2026-03-01")

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "endDate"


@pytest.mark.parametrize(
    ("report_type", "expected_types"),
    [("time", ["time"]), ("expense", ["expense"]), ("combined", ["time", "expense"])],
)
def test_type_selects_the_rows(
    fetch_report, create_expense, create_approved_time, report_type, expected_types
):
    create_expense(state="approved")
    create_approved_time()

    assert [row["entryType"] for row in fetch_report(type=report_type)["rows"]] == expected_types


def test_project_filter_omits_other_entries(fetch_report, create_approved_time, customer_project):
    create_approved_time(minutes=10)
    create_approved_time(minutes=20, project=customer_project)

    assert fetch_report(projectId=str(customer_project.id))["totalMinutes"] == 20


def test_person_filter_omits_other_entries(fetch_report, create_approved_time, create_user):
    user = create_user()
    create_approved_time(minutes=10)
    create_approved_time(minutes=20, user=user)

    assert fetch_report(userId=str(user.id))["totalMinutes"] == 20


def test_branch_filter_omits_other_entries(
    fetch_report, admin_client, create_approved_time, create_branch, create_project
):
    other_branch = create_branch()
    create_approved_time(minutes=10)
    create_approved_time(minutes=20, project=create_project(branch=other_branch))

    assert fetch_report(admin_client, branchId=str(other_branch.id))["totalMinutes"] == 20


def test_report_holds_nothing_from_another_branch(
    fetch_report, create_approved_time, create_expense, create_task, create_branch, create_project
):
    empty_report = fetch_report(groupBy="project")
    hidden_project = create_project("Hidden", branch=create_branch())
    create_approved_time(project=hidden_project, task=create_task(project=hidden_project))
    create_expense(project=hidden_project, state="approved")

    assert fetch_report(groupBy="project") == empty_report


def test_project_of_another_branch_is_not_found(manager_client, create_branch, create_project):
    hidden_project = create_project(branch=create_branch())

    assert manager_client.get(f"/reports?projectId={hidden_project.id}").status_code == 404


def test_another_branch_is_not_found(manager_client, create_branch):
    assert manager_client.get(f"/reports?branchId={create_branch().id}").status_code == 404


def test_person_of_another_organization_is_not_found(
    manager_client, create_user, create_organization
):
    stranger = create_user(organization=create_organization())

    assert manager_client.get(f"/reports?userId={stranger.id}").status_code == 404


def test_report_requires_view_on_report(member_client):
    assert member_client.get("/reports").status_code == 403
