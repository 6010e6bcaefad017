from decimal import Decimal

import pytest


@pytest.fixture
def project(create_project):
    return create_project(budget="1000", budget_includes_time=True)


@pytest.fixture(autouse=True)
def entries(member_client, create_expense, create_timesheet):
    create_expense(amount="100.00", state="approved")
    create_timesheet(member_client.user, minutes=600, billable=True, billable_amount=Decimal("850"))


def test_spent_amount_adds_billable_time_to_expenses(manager_client, project):
    assert manager_client.get(f"/projects/{project.id}/summary").json()["spentAmount"] == "950.00"


def test_spend_history_ends_at_the_spent_amount(manager_client, project):
    summary = manager_client.get(f"/projects/{project.id}/summary").json()

    assert summary["spendHistory"][-1]["cumulativeAmount"] == "950.00"


def test_summary_hides_every_figure_derived_from_rates_without_report_view(member_client, project):
    summary = member_client.get(f"/projects/{project.id}/summary").json()

    fields = ["spentAmount", "approvedAmount", "submittedAmount", "billableAmount", "runOutDate"]
    assert [summary[field] for field in fields] == [None] * 5
    assert summary["spendHistory"] == []


def test_list_shows_only_the_status_without_report_view(member_client):
    assert member_client.get("/budgets").json()["items"][0]["money"] == {
        "status": "warning",
        "budget": "1000.00",
        "includesTime": True,
        "usedPercent": None,
        "spending": None,
    }


def test_expense_amount_stays_visible_without_report_view(member_client, project):
    assert member_client.get(f"/projects/{project.id}/summary").json()["expenseAmount"] == "100.00"
