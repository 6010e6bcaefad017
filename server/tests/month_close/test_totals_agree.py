"""Insights, the project summary, the report and the export state the same totals."""

from decimal import Decimal

import pytest

PERIOD = {"startDate": "2026-03-01", "endDate": "2026-03-31"}
# 50.00 EUR at 1.0395, three times 1.00 EUR rounded line by line, and 33.33 km at 0.50.
EXPECTED_EXPENSE_AMOUNT = "71.77"
EXPECTED_MINUTES = 107
# Three times 30 minutes at 32.25 an hour, rounded line by line.
EXPECTED_BILLABLE_AMOUNT = "48.39"
EXPECTED_TOTALS = (EXPECTED_EXPENSE_AMOUNT, EXPECTED_MINUTES, EXPECTED_BILLABLE_AMOUNT)


@pytest.fixture(autouse=True)
def _log_month(create_client, manager_client, project, create_fx_rate, build_expense_body):
    owner = create_client("member", hourly_rate=Decimal("32.25"))
    create_fx_rate(rate="1.0395")

    def submit_expense(**fields):
        expense = owner.post("/expenses", json=build_expense_body(**fields)).json()
        return owner.post(f"/expenses/{expense['id']}/submit").json()

    def post_decision(path, item, **body):
        url = path.format(item["id"])
        assert manager_client.post(url, json={"version": item["version"], **body}).is_success

    def log_time(minutes, date="2026-03-10", kind="business", billable=False):
        entry = {"projectId": str(project.id), "date": date, "minutes": minutes, "kind": kind}
        assert owner.post("/time-entries", json=entry | {"billable": billable}).is_success

    for amount in ("50.00", "1.00", "1.00", "1.00"):
        post_decision("/expenses/{}/approve", submit_expense(amount=amount, currency="EUR"))
    submit_expense(isMileage=True, distance="33.33", amount=None, currency=None)
    for _ in range(3):
        log_time(30, billable=True)
    log_time(17)

    # None of these counts: personal time, a denied expense and drafts.
    log_time(45, kind="personal")
    post_decision("/expenses/{}/deny", submit_expense(amount="900.00"), reason="No receipt")
    owner.post("/expenses", json=build_expense_body(amount="800.00"))
    log_time(240, date="2026-03-24")

    timesheet = owner.post("/timesheets/submit", json={"weekStart": "2026-03-09"}).json()
    post_decision("/timesheets/{}/approve", timesheet)


def test_insights_has_the_expected_totals(manager_client):
    insights = manager_client.get("/insights", params=PERIOD).json()

    spend, hours = insights["spend"], insights["hours"]
    assert (spend["totalAmount"], hours["totalMinutes"], hours["billableAmount"]) == EXPECTED_TOTALS


def test_project_summary_has_the_expected_totals(manager_client, project):
    summary = manager_client.get(f"/projects/{project.id}/summary").json()

    totals = (summary["expenseAmount"], summary["totalMinutes"], summary["billableAmount"])
    assert totals == EXPECTED_TOTALS


def test_report_has_the_expected_totals(fetch_report):
    report = fetch_report(includeSubmitted=True)

    totals = (report["totalAmount"], report["totalMinutes"], report["time"]["totals"]["amount"])
    assert totals == EXPECTED_TOTALS


def test_export_has_the_expected_totals(manager_client, export_columns):
    filters = {"client": manager_client, "state": ["submitted", "approved"], **PERIOD}

    expenses = export_columns("expense", "Base amount", **filters)
    entries = export_columns("time", "Minutes", "Billable amount", "Kind", **filters)

    business_entries = [entry for entry in entries if entry[2] == "business"]
    assert (
        str(sum(Decimal(amount) for (amount,) in expenses)),
        sum(int(minutes) for minutes, _, _ in business_entries),
        str(sum(Decimal(amount or 0) for _, amount, _ in business_entries)),
    ) == EXPECTED_TOTALS
