from decimal import Decimal

import pytest

from hourlay.csv_transfer import exports
from hourlay.time_tracking.models import TimeKind


def test_expense_has_tax_billable_flag_and_account_code(
    save, get_lookup, create_expense, export_columns
):
    meals = get_lookup("expenseType", "Meals")
    meals.account_code = "6100"
    save(meals)
    create_expense(tax_amount=Decimal("8.00"), billable=True)

    assert export_columns("expense", "Tax amount", "Billable", "Account code") == [
        ("8.00", "Yes", "6100")
    ]


def test_filters_combine(
    manager_client,
    member_client,
    project,
    create_project,
    create_user,
    create_expense,
    export_columns,
):
    expected = create_expense(state="approved", date="2026-03-31")
    create_expense(state="submitted")
    create_expense(state="approved", date="2026-02-28")
    create_expense(state="approved", date="2026-04-01")
    create_expense(state="approved", user=create_user())
    create_expense(state="approved", project=create_project("Alder"))
    filters = {
        "projectId": str(project.id),
        "userId": str(member_client.user.id),
        "state": "approved",
        "startDate": "2026-03-01",
        "endDate": "2026-03-31",
    }

    assert export_columns("expense", "ID", client=manager_client, **filters) == [
        (str(expected.id),)
    ]


def test_drafts_of_others_are_left_out(manager_client, create_expense, export_columns):
    create_expense(state="draft")

    assert export_columns("expense", "ID", client=manager_client) == []


def test_other_branches_are_left_out(
    manager_client, create_branch, create_project, create_expense, export_columns
):
    create_expense(state="approved", project=create_project(branch=create_branch()))

    assert export_columns("expense", "ID", client=manager_client) == []


def test_note_of_personal_time_is_hidden_from_others(
    manager_client, member_client, create_timesheet, export_columns
):
    create_timesheet(member_client.user, kind=TimeKind.PERSONAL, note="Dentist")

    assert export_columns("time", "Note", client=manager_client) == [("",)]


def test_rates_are_hidden_without_the_report_permission(export_rows):
    [header] = export_rows("time")

    assert {"Hourly rate", "Billable amount"}.isdisjoint(header)


def test_attribute_named_like_a_field_gets_its_own_header(define_attribute, export_rows):
    define_attribute("expense", "Location")

    [header] = export_rows("expense")

    assert header[-1] == "Location (attribute)"


def test_entity_needs_the_view_permission(member_client):
    assert member_client.get("/csv/export", params={"entity": "customer"}).status_code == 403


def test_export_past_the_row_limit_is_refused(monkeypatch, member_client, create_expense):
    monkeypatch.setattr(exports, "MAX_ROW_COUNT", 1)
    create_expense()
    create_expense()

    response = member_client.get("/csv/export", params={"entity": "expense"})

    assert (response.status_code, response.json()["code"]) == (413, "export_too_large")


def test_export_is_logged(create_expense, export_rows, read_access_log):
    create_expense()

    export_rows("expense")

    assert read_access_log() == [("data_exported", "Expenses as CSV, rows: 1")]


@pytest.mark.parametrize("entity", ["expense", "time", "project", "task", "customer", "fxRate"])
def test_every_template_column_is_matched(entity, manager_client, run_import):
    header = manager_client.get("/csv/template", params={"entity": entity}).json()["header"]

    result = run_import(entity, [header], client=manager_client)

    assert [column["header"] for column in result["columns"] if column["field"]] == header
