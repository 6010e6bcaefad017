"""Files that differ from a clean one only in layout or notation."""

import pytest

from hourlay.csv_transfer.schemas import MAX_ROW_COUNT

pytestmark = pytest.mark.usefixtures("project")

LAYOUTS = {
    "title rows": """
        Expense report
        Date:,2026-03-31

        Date,Project,Type,Amount
        2026-03-04,Harbor,Meals,1234.50
    """,
    "empty rows and columns": """
        ,Date,Project,,Type,Amount,
        ,,,,,,
        ,2026-03-04,Harbor,,Meals,1234.50,
        ,,,,,,
    """,
    "totals row": """
        Date,Project,Type,Amount
        2026-03-04,Harbor,Meals,1234.50
        Total,,,1234.50
    """,
    "header case and column order": """
        AMOUNT , type,project_name,DATE
        1234.50,Meals,Harbor,2026-03-04
    """,
    "name case, spacing and form": """
        Date,Project,Type,Amount
        2026-03-04, ＨＡＲＢＯＲ ,meals,1234.50
    """,
    "unknown column": """
        Date,Project,Type,Amount,Checked by
        2026-03-04,Harbor,Meals,1234.50,Ruth
    """,
    "number in the header": "Date,Project,Type,Amount,2026\n2026-03-04,Harbor,Meals,1234.50,x",
    "zero in an unused column": "Date,Project,Type,Amount,Miles\n2026-03-04,Harbor,Meals,1234.50,0",
    "thousands comma": 'Date,Project,Type,Amount\n2026-03-04,Harbor,Meals,"1,234.50"',
    "thousands point": 'Date,Project,Type,Amount\n2026-03-04,Harbor,Meals,"1.234,50"',
    "thousands space": 'Date,Project,Type,Amount\n2026-03-04,Harbor,Meals,"1 234,50"',
    "currency symbol": "Date,Project,Type,Amount\n2026-03-04,Harbor,Meals,$1234.50",
    "month name": "Date,Project,Type,Amount\n4 Mar 2026,Harbor,Meals,1234.50",
    "serial date": "Date,Project,Type,Amount\n46085,Harbor,Meals,1234.50",
}


def build_meals_file(*dates_and_amounts):
    rows = [[date, "Harbor", "Meals", amount] for date, amount in dates_and_amounts]
    return [["Date", "Project", "Type", "Amount"], *rows]


def build_time_file(header, *durations):
    return [["Date", "Project", header], *(["2026-03-04", "Harbor", text] for text in durations)]


@pytest.mark.parametrize("file", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_gives_the_clean_result(file, list_import_errors, export_columns):
    assert list_import_errors("expense", file) == []
    assert export_columns("expense", "Date", "Project", "Type", "Amount", "Currency") == [
        ("2026-03-04", "Harbor", "Meals", "1234.50", "USD")
    ]


def test_skipped_totals_row_is_reported(run_import):
    assert run_import("expense", LAYOUTS["totals row"])["totalsLineNumbers"] == [3]


def test_merchant_named_total_is_not_a_totals_row(run_import):
    file = "Merchant,Date,Project,Type,Amount\nTotal,2026-03-04,Harbor,Travel,60"

    assert run_import("expense", file)["createdCount"] == 1


def test_error_has_its_data_row_and_its_spreadsheet_line(run_import):
    file = [["March"], [""], *build_meals_file(("2026-03-04", "5")), [""], ["x", "", "", "5"]]

    assert run_import("expense", file)["errors"] == [
        {"rowNumber": 2, "lineNumber": 6, "field": "date", "code": "invalid_date"}
    ]


def test_row_shifted_by_an_unquoted_comma_is_reported(list_import_errors):
    file = "Date,Project,Type,Amount\n2026-03-04,Harbor,Meals,12,50"

    assert list_import_errors("expense", file) == [(1, None, "too_many_cells")]


@pytest.mark.parametrize("dates", [("04/03/2026", "25/03/2026"), ("3/4/2026", "3/25/2026")])
def test_one_date_decides_the_order_for_the_file(dates, run_import, export_columns):
    run_import("expense", build_meals_file(*((date, "5") for date in dates)))

    assert export_columns("expense", "Date") == [("2026-03-04",), ("2026-03-25",)]


def test_one_number_decides_the_separator_for_the_file(run_import, export_columns):
    run_import("expense", build_meals_file(("2026-03-04", "1.234"), ("2026-03-05", "2,55")))

    assert export_columns("expense", "Amount") == [("1234.00",), ("2.55",)]


@pytest.mark.parametrize(
    ("entity", "file", "expected_field"),
    [
        ("expense", build_meals_file(("03/04/2026", "5")), "options.dateOrder"),
        (
            "expense",
            build_meals_file(("25/03/2026", "5"), ("03/25/2026", "5")),
            "options.dateOrder",
        ),
        ("expense", build_meals_file(("2026-03-04", "1,234")), "options.decimalSeparator"),
        ("time", build_time_file("Duration", "8", "15"), "options.durationUnit"),
    ],
)
def test_file_with_two_readings_is_refused(entity, file, expected_field, post_import):
    response = post_import(entity, file)

    assert response.status_code == 422
    assert response.json()["code"] == "ambiguous_format"
    assert response.json()["fields"][0]["field"] == expected_field


def test_chosen_formats_apply(run_import, export_columns):
    file = build_meals_file(("03/04/2026", "1,234"))

    run_import("expense", file, dateOrder="dayFirst", decimalSeparator="point")

    assert export_columns("expense", "Date", "Amount") == [("2026-04-03", "1234.00")]


@pytest.mark.parametrize(
    ("header", "duration"),
    [
        ("Minutes", "90"),
        ("Duration", "90"),
        ("Duration (min)", "90"),
        ("Duration", "1:30"),
        ("Duration", "01:30:00"),
        ("Duration", "1.5"),
        ("Hours", "1,5"),
    ],
)
def test_duration_notation_gives_the_same_minutes(header, duration, run_import, export_columns):
    run_import("time", build_time_file(header, duration))

    assert export_columns("time", "Minutes") == [("90",)]


def test_separate_hours_and_minutes_columns_add_up(run_import, export_columns):
    run_import("time", "Date,Project,Hours,Minutes\n2026-03-04,Harbor,1,30")

    assert export_columns("time", "Minutes") == [("90",)]


def test_time_of_day_is_not_read_as_a_duration(run_import, export_columns):
    run_import("time", "Date,Time,Project,Minutes\n2026-03-04,09:00,Harbor,45")

    assert export_columns("time", "Minutes") == [("45",)]


def test_chosen_columns_replace_the_matching(run_import, export_columns):
    file = "Quando,Cantiere,Ore\n2026-03-04,Harbor,1:30"

    run_import("time", file, columns=["date", "project", "duration"])

    assert export_columns("time", "Date", "Minutes") == [("2026-03-04", "90")]


def test_field_chosen_for_two_columns_is_refused(post_import):
    response = post_import("time", build_time_file("Hours", "1"), columns=["date", "date", None])

    assert response.json()["code"] == "invalid_columns"


@pytest.mark.parametrize(
    ("file", "expected_code"),
    [("2026-03-04,Harbor,Meals,5", "header_missing"), ([], "file_empty"), (",,\n", "file_empty")],
)
def test_file_without_a_header_is_refused(file, expected_code, post_import):
    response = post_import("expense", file)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_one_row_past_the_limit_is_refused(post_import):
    response = post_import("time", build_time_file("Minutes", *["1"] * (MAX_ROW_COUNT + 1)))

    assert (response.status_code, response.json()["code"]) == (413, "too_many_rows")
