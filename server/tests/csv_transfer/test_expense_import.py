from decimal import Decimal

import pytest

from tests.csv_transfer.files import build_expense_file

pytestmark = pytest.mark.usefixtures("project")


def test_only_valid_rows_are_imported(run_import):
    rows = [
        ["2026-03-10", "Harbor", "Meals", f"{number}.00", "XQZ" if number == 4 else "USD"]
        for number in range(1, 11)
    ]

    result = run_import("expense", [["Date", "Project", "Type", "Amount", "Currency"], *rows])

    assert result["createdCount"] == 9
    assert result["errors"] == [
        {"rowNumber": 4, "lineNumber": 5, "field": "currency", "code": "unknown_currency"}
    ]


def test_dry_run_stores_nothing(run_import, export_columns):
    result = run_import("expense", build_expense_file(), dry_run=True)

    assert result["createdCount"] == 1
    assert export_columns("expense", "ID") == []


def test_preview_shows_what_was_understood(run_import):
    result = run_import(
        "expense", build_expense_file(Amount="€1.234,5", Merchant="Nord"), dry_run=True
    )

    assert result["previewRows"] == [
        {
            "lineNumber": 2,
            "isUpdate": False,
            "title": "Nord",
            "detail": "Test member · Harbor",
            "date": "2026-03-10",
            "amount": "1234.50",
            "currency": "EUR",
            "minutes": None,
        }
    ]


@pytest.mark.parametrize(
    ("cells", "expected_field", "expected_code"),
    [
        ({"Amount": "0"}, "amount", "greater_than"),
        ({"Amount": "-5"}, "amount", "greater_than"),
        ({"Amount": "1.2345"}, "amount", "decimal_max_places"),
        ({"Amount": ""}, "amount", "missing"),
        ({"Amount": "50k"}, "amount", "invalid_number"),
        ({"Amount": "€50", "Currency": "USD"}, "amount", "currency_mismatch"),
        ({"Date": "0001-01-01"}, "date", "date_out_of_range"),
        ({"Project": ""}, "project", "missing"),
        ({"Project": "Atlantis"}, "project", "unknown_name"),
        ({"Type": "Yachts"}, "type", "unknown_name"),
        ({"Tax": "60"}, "taxAmount", "tax_exceeds_amount"),
        ({"Billable": "maybe"}, "billable", "invalid_boolean"),
        ({"Note": "x" * 2001}, "note", "string_too_long"),
        ({"Distance": "120", "Mileage rate": "0.50"}, "amount", "mileage_amount_mismatch"),
    ],
)
def test_invalid_cell_is_reported(cells, expected_field, expected_code, list_import_errors):
    assert list_import_errors("expense", build_expense_file(**cells)) == [
        (1, expected_field, expected_code)
    ]


def test_foreign_amount_is_converted_at_the_stored_rate(create_fx_rate, run_import, export_columns):
    create_fx_rate(rate="1.10")

    run_import("expense", build_expense_file(Amount="€50"))

    assert export_columns("expense", "Currency", "Base amount") == [("EUR", "55.00")]


def test_currency_in_the_header_applies(run_import, export_columns):
    run_import("expense", "Date,Project,Type,Amount (EUR)\n2026-03-10,Harbor,Meals,50")

    assert export_columns("expense", "Currency") == [("EUR",)]


def test_distance_imports_as_mileage(run_import, export_columns):
    run_import("expense", "Date,Project,Distance\n2026-03-10,Harbor,120")

    assert export_columns("expense", "Type", "Amount", "Distance unit") == [
        ("Mileage", "60.00", "km")
    ]


def test_trip_with_an_amount_keeps_the_rate_that_it_implies(run_import, export_columns):
    run_import("expense", build_expense_file(Distance="120", Amount="36.00"))

    assert export_columns("expense", "Amount", "Mileage rate") == [("36.00", "0.30")]


def test_miles_header_sets_the_unit(run_import, export_columns):
    run_import("expense", "Date,Project,Miles\n2026-03-10,Harbor,100")

    assert export_columns("expense", "Amount", "Distance unit") == [("80.47", "mi")]


def test_chosen_type_fills_an_empty_cell(get_lookup, run_import, export_columns):
    run_import(
        "expense", build_expense_file(Type=""), typeId=str(get_lookup("expenseType", "Other").id)
    )

    assert export_columns("expense", "Type") == [("Other",)]


def test_deactivated_type_is_reported(save, get_lookup, list_import_errors):
    meals = get_lookup("expenseType", "Meals")
    meals.active = False
    save(meals)

    assert list_import_errors("expense", build_expense_file()) == [(1, "type", "lookup_inactive")]


def test_member_adds_a_merchant_by_naming_it(run_import, export_columns):
    run_import("expense", build_expense_file(Merchant="Café Müller"))

    assert export_columns("expense", "Merchant") == [("Café Müller",)]


def test_custom_attribute_is_imported(define_attribute, run_import, export_columns):
    define_attribute("expense", "Phase", "choice", ["Design", "Build"])

    run_import("expense", build_expense_file(Phase="build"))

    assert export_columns("expense", "Phase") == [("Build",)]


def test_unknown_attribute_choice_is_reported(define_attribute, list_import_errors):
    phase = define_attribute("expense", "Phase", "choice", ["Design"])

    errors = list_import_errors("expense", build_expense_file(Phase="Demolish"))

    assert errors == [(1, f"attributes.{phase.id}", "invalid_choice")]


def test_row_with_an_existing_id_updates_the_expense(
    create_expense, export_with_edits, run_import, export_columns
):
    expense = create_expense()

    result = run_import("expense", export_with_edits("expense", {"Amount": "61.50"}))

    assert result["updatedCount"] == 1
    assert export_columns("expense", "ID", "Base amount") == [(str(expense.id), "61.50")]


def test_update_keeps_the_fields_without_a_column(create_expense, run_import, export_columns):
    expense = create_expense(note="Lunch")

    run_import("expense", f"ID,Amount\n{expense.id},12.00")

    assert export_columns("expense", "Amount", "Note") == [("12.00", "Lunch")]


def test_edited_distance_reprices_the_trip(export_with_edits, run_import, export_columns):
    run_import("expense", "Date,Project,Distance\n2026-03-10,Harbor,120")

    run_import("expense", export_with_edits("expense", {"Distance": "100"}))

    assert export_columns("expense", "Amount") == [("50.00",)]


def test_edited_currency_drops_the_old_rate(
    create_expense, export_with_edits, run_import, export_columns
):
    create_expense(currency="USD")

    run_import("expense", export_with_edits("expense", {"Currency": "GBP"}))

    assert export_columns("expense", "Exchange rate", "Base amount") == [("", "")]


def test_update_raises_the_version(create_expense, member_client, run_import):
    expense = create_expense()

    run_import("expense", f"ID,Amount\n{expense.id},12.00")

    assert member_client.get(f"/expenses/{expense.id}").json()["version"] == 2


def test_id_repeated_in_a_file_is_reported(create_expense, list_import_errors):
    expense = create_expense()

    errors = list_import_errors("expense", f"ID,Amount\n{expense.id},12\n{expense.id},13")

    assert errors == [(2, "id", "duplicate_id")]


def test_same_file_imported_again_adds_nothing(run_import):
    run_import("expense", build_expense_file(Merchant="Nord"))

    result = run_import("expense", build_expense_file(Merchant="Nord"))

    assert (result["createdCount"], result["unchangedCount"]) == (0, 1)


def test_identical_rows_in_one_file_are_both_kept(run_import):
    header, row = build_expense_file()

    assert run_import("expense", [header, row, row])["createdCount"] == 2


def test_longer_version_of_an_imported_file_adds_only_the_new_row(run_import):
    header, row = build_expense_file()
    run_import("expense", [header, row])

    assert run_import("expense", [header, row, row])["createdCount"] == 1


@pytest.mark.parametrize(
    "cells", [{"Type": "Travel"}, {"Payment type": "Cash"}, {"Location": "Oslo"}], ids=str
)
def test_row_that_differs_only_in_a_lookup_is_another_expense(run_import, cells):
    run_import("expense", build_expense_file())

    assert run_import("expense", build_expense_file(**cells))["createdCount"] == 1


def test_other_default_type_does_not_import_a_file_again(run_import, get_lookup):
    file = build_expense_file(Type="")
    run_import("expense", file, typeId=str(get_lookup("expenseType", "Meals").id))

    result = run_import("expense", file, typeId=str(get_lookup("expenseType", "Travel").id))

    assert (result["createdCount"], result["unchangedCount"]) == (0, 1)


def test_new_mileage_rate_does_not_import_a_trip_again(run_import, organization, save):
    file = build_expense_file(Amount="", Distance="120")
    run_import("expense", file)
    organization.mileage_rate = Decimal("0.55")
    save(organization)

    result = run_import("expense", file)

    assert (result["createdCount"], result["unchangedCount"]) == (0, 1)


def test_edited_expense_is_not_imported_again(export_with_edits, run_import):
    run_import("expense", build_expense_file())
    run_import("expense", export_with_edits("expense", {"Amount": "49.00"}))

    assert run_import("expense", build_expense_file())["createdCount"] == 0


def test_concurrent_repeats_import_once(run_concurrently, run_import):
    results = run_concurrently(
        *[lambda: run_import("expense", build_expense_file(Merchant="Nord"))] * 3
    )

    assert sorted(result["createdCount"] for result in results) == [0, 0, 1]
