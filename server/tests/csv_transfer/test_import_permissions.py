import pytest

from tests.csv_transfer.files import build_expense_file

pytestmark = pytest.mark.usefixtures("project")


def test_viewer_cannot_import(viewer_client, post_import):
    assert post_import("expense", build_expense_file(), client=viewer_client).status_code == 403


def test_update_needs_the_update_permission(create_client, create_expense, list_import_errors):
    client = create_client(grants={"expense": ["view", "add"]})
    expense = create_expense(user=client.user)

    errors = list_import_errors("expense", f"ID,Amount\n{expense.id},1", client=client)

    assert errors == [(1, None, "permission_denied")]


def test_project_of_another_branch_is_unknown(create_branch, create_project, list_import_errors):
    create_project("Lakeside", branch=create_branch())

    errors = list_import_errors("expense", build_expense_file(Project="Lakeside"))

    assert errors == [(1, "project", "unknown_name")]


def test_chosen_project_of_another_branch_is_refused(create_branch, create_project, post_import):
    project = create_project("Lakeside", branch=create_branch())

    response = post_import("expense", build_expense_file(Project=""), projectId=str(project.id))

    assert response.status_code == 403


def test_archived_project_takes_no_new_entry(create_project, list_import_errors):
    create_project("Bakery", status="archived")

    errors = list_import_errors("expense", build_expense_file(Project="Bakery"))

    assert errors == [(1, "project", "project_archived")]


def test_name_of_two_projects_is_ambiguous(create_project, list_import_errors):
    create_project("Harbor")

    assert list_import_errors("expense", build_expense_file()) == [(1, "project", "ambiguous_name")]


def test_customer_tells_two_projects_apart(
    create_project, create_customer, run_import, export_columns
):
    create_project("Harbor", customer=create_customer("Meridian"))

    run_import("expense", build_expense_file(Client="meridian"))

    assert export_columns("expense", "Customer") == [("Meridian",)]


@pytest.mark.parametrize("state", ["submitted", "approved"])
def test_read_only_entry_is_not_changed(state, create_expense, list_import_errors):
    expense = create_expense(state=state)

    assert list_import_errors("expense", f"ID,Amount\n{expense.id},1") == [(1, None, "read_only")]


def test_entry_of_another_person_is_not_changed(create_expense, admin_client, list_import_errors):
    expense = create_expense(state="denied")

    errors = list_import_errors("expense", f"ID,Amount\n{expense.id},1", client=admin_client)

    assert errors == [(1, None, "not_owner")]


def test_id_of_an_invisible_record_is_reported(create_expense, create_user, list_import_errors):
    expense = create_expense(user=create_user())

    assert list_import_errors("expense", build_expense_file(ID=str(expense.id))) == [
        (1, "id", "id_conflict")
    ]


def test_member_cannot_create_drafts_for_others(create_user, list_import_errors):
    file = build_expense_file(Email=create_user().email)

    assert list_import_errors("expense", file) == [(1, "person", "other_person_denied")]


def test_approver_creates_a_draft_for_another_person(
    manager_client, member_client, run_import, export_columns
):
    run_import(
        "expense", build_expense_file(Email=member_client.user.email.upper()), client=manager_client
    )

    assert export_columns("expense", "Person", "State") == [("Test member", "draft")]


def test_draft_for_a_person_outside_the_branch_is_reported(
    manager_client, create_user, create_branch, list_import_errors
):
    file = build_expense_file(Email=create_user(branches=[create_branch()]).email)

    errors = list_import_errors("expense", file, client=manager_client)

    assert errors == [(1, "person", "person_outside_branch")]


def test_unknown_person_is_reported(list_import_errors):
    assert list_import_errors("expense", build_expense_file(Person="Nobody")) == [
        (1, "person", "unknown_person")
    ]


def test_rows_of_unknown_people_become_the_callers_on_request(run_import, export_columns):
    run_import("expense", build_expense_file(Person="Nobody"), assignUnknownToCaller=True)

    assert export_columns("expense", "Person") == [("Test member",)]


def test_missing_records_are_offered_and_not_created(manager_client, run_import):
    result = run_import(
        "expense", build_expense_file(Project="Pier 9", Type="Fees"), client=manager_client
    )

    assert result["createdCount"] == 0
    assert result["missingRecords"] == [
        {"kind": "project", "name": "Pier 9"},
        {"kind": "expenseType", "name": "Fees"},
    ]


def test_member_cannot_create_a_missing_project(list_import_errors):
    errors = list_import_errors("expense", build_expense_file(Project="Pier 9"), createMissing=True)

    assert errors == [(1, "project", "unknown_name")]


def test_invalid_row_creates_no_project(manager_client, lock_through, run_import, export_columns):
    lock_through("2026-03-31")

    run_import(
        "expense", build_expense_file(Project="Pier 9"), client=manager_client, createMissing=True
    )

    assert export_columns("project", "Project", client=manager_client) == [("Harbor",)]


def test_locked_date_takes_no_new_entry(lock_through, admin_client, list_import_errors):
    lock_through("2026-03-10")

    errors = list_import_errors(
        "expense", build_expense_file(), client=admin_client, asHistory=True
    )

    assert errors == [(1, "date", "period_locked")]


def test_draft_is_not_moved_out_of_a_locked_period(
    create_expense, lock_through, list_import_errors
):
    expense = create_expense(date="2026-03-10")
    lock_through("2026-03-10")

    errors = list_import_errors("expense", f"ID,Date\n{expense.id},2026-04-01")

    assert errors == [(1, "date", "period_locked")]


def test_only_an_administrator_imports_history(manager_client, post_import):
    response = post_import("expense", build_expense_file(), client=manager_client, asHistory=True)

    assert response.status_code == 403


def test_history_is_approved_and_labelled_imported(admin_client, run_import):
    run_import("expense", build_expense_file(), client=admin_client, asHistory=True)

    [expense] = admin_client.get("/expenses").json()["items"]
    assert (expense["state"], expense["imported"]) == ("approved", True)


def test_history_is_never_owed(admin_client, run_import):
    run_import("expense", build_expense_file(Payment="Cash"), client=admin_client, asHistory=True)

    assert admin_client.get("/reimbursements/owed").json()["people"] == []


def test_history_keeps_its_own_exchange_rate(
    admin_client, create_fx_rate, run_import, export_columns
):
    create_fx_rate(rate="1.10")
    file = build_expense_file(Currency="EUR", **{"Exchange rate": "1.20"})

    run_import("expense", file, client=admin_client, asHistory=True)

    assert export_columns("expense", "Base amount", client=admin_client) == [("60.00",)]


def test_history_without_an_exchange_rate_is_reported(admin_client, list_import_errors):
    errors = list_import_errors(
        "expense", build_expense_file(Currency="EUR"), client=admin_client, asHistory=True
    )

    assert errors == [(1, "currency", "history_rate_missing")]


@pytest.mark.parametrize(
    ("as_history", "expected_action"), [(False, "data_imported"), (True, "history_imported")]
)
def test_import_is_logged(as_history, expected_action, admin_client, run_import, read_access_log):
    run_import("expense", build_expense_file(), client=admin_client, asHistory=as_history)

    assert read_access_log() == [(expected_action, "Expenses: 1 added, 0 updated")]
