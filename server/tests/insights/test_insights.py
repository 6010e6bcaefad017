from decimal import Decimal

import pytest

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


def get_insights(client, **params):
    return client.get("/insights", params=MARCH | params).json()


def list_shares(shares, value_field):
    return [(share["name"], share[value_field]) for share in shares]


@pytest.fixture
def spend(manager_client, create_expense, create_project, create_user, get_lookup):
    """The team's spend, with 80.00 of travel by Leo on Clinic and a 50.00 meal on Harbor."""
    create_expense(state="approved", date="2026-03-01")
    create_expense(
        user=create_user(display_name="Leo"),
        project=create_project("Clinic"),
        type_id=get_lookup("expenseType", "Travel").id,
        amount="80.00",
        date="2026-03-31",
        state="submitted",
    )
    return get_insights(manager_client)["spend"]


@pytest.mark.parametrize(
    ("dimension", "expected_shares"),
    [
        ("byProject", [("Clinic", "80.00"), ("Harbor", "50.00")]),
        ("byType", [("Travel", "80.00"), ("Meals", "50.00")]),
        ("byPerson", [("Leo", "80.00"), ("Test member", "50.00")]),
        ("byBranch", [("Main", "130.00")]),
    ],
)
def test_spend_shares_are_largest_first(spend, dimension, expected_shares):
    assert list_shares(spend[dimension], "amount") == expected_shares


def test_trend_has_calendar_weeks_cut_to_the_range(spend):
    assert [
        (point["startDate"], point["endDate"], point["amount"]) for point in spend["trend"]
    ] == [
        ("2026-03-01", "2026-03-01", "50.00"),
        ("2026-03-02", "2026-03-08", "0.00"),
        ("2026-03-09", "2026-03-15", "0.00"),
        ("2026-03-16", "2026-03-22", "0.00"),
        ("2026-03-23", "2026-03-29", "0.00"),
        ("2026-03-30", "2026-03-31", "80.00"),
    ]


@pytest.mark.parametrize(
    ("end_date", "expected_interval"),
    [
        ("2026-03-07", "day"),
        ("2026-05-31", "week"),
        ("2027-02-28", "month"),
        ("2030-01-01", "year"),
    ],
)
def test_trend_interval_follows_the_range(member_client, end_date, expected_interval):
    assert get_insights(member_client, endDate=end_date)["trendInterval"] == expected_interval


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": "draft"},
        {"state": "denied"},
        {"state": "approved", "date": "2026-02-28"},
        {"state": "approved", "date": "2026-04-01"},
    ],
)
def test_spend_omits_uncounted_expenses(manager_client, create_expense, overrides):
    create_expense(**overrides)

    assert get_insights(manager_client)["spend"]["totalAmount"] == "0.00"


def test_spend_omits_other_branches(manager_client, create_expense, create_project, create_branch):
    create_expense(project=create_project(branch=create_branch()), state="approved")

    assert get_insights(manager_client)["spend"]["totalAmount"] == "0.00"


def test_member_sees_only_their_own(member_client, create_user, create_expense, create_timesheet):
    colleague = create_user()
    create_expense(state="approved")
    create_expense(user=colleague, state="approved")
    create_timesheet(member_client.user, minutes=30)
    create_timesheet(colleague, minutes=45)

    insights = get_insights(member_client)

    assert (insights["spend"]["totalAmount"], insights["hours"]["totalMinutes"]) == ("50.00", 30)


def test_hours_separate_billable_time_and_omit_personal_time(
    manager_client, member_client, create_timesheet, create_time_entry
):
    timesheet = create_timesheet(member_client.user, minutes=90, billable=True)
    create_time_entry(member_client.user, timesheet=timesheet, minutes=30)
    create_time_entry(member_client.user, timesheet=timesheet, minutes=45, kind="personal")

    hours = get_insights(manager_client)["hours"]

    assert (hours["totalMinutes"], hours["billableMinutes"]) == (120, 90)


def test_hours_are_shared_by_person(manager_client, create_user, create_timesheet):
    create_timesheet(create_user(display_name="Leo"), minutes=30)
    create_timesheet(create_user(display_name="Priya"), minutes=45)

    shares = get_insights(manager_client)["hours"]["byPerson"]

    assert list_shares(shares, "minutes") == [("Priya", 45), ("Leo", 30)]


@pytest.mark.parametrize(("role", "expected_amount"), [("viewer", "16.13"), ("member", None)])
def test_billable_amount_needs_report_view(create_client, create_timesheet, role, expected_amount):
    client = create_client(role)
    create_timesheet(client.user, billable=True, billable_amount=Decimal("16.13"))

    assert get_insights(client)["hours"]["billableAmount"] == expected_amount


def test_hours_are_absent_without_view_on_time(create_client):
    assert get_insights(create_client(grants={"expense": ["view"]}))["hours"] is None


def test_insights_need_view_on_some_entries(create_client):
    assert get_insights(create_client(grants={"project": ["view"]}))["code"] == "permission_denied"


def test_reversed_range_is_invalid(member_client):
    response = member_client.get("/insights", params=MARCH | {"endDate": "2026-02-01"})

    assert (response.status_code, response.json()["fields"][0]["code"]) == (422, "end_before_start")
