import datetime as dt
from decimal import Decimal

import pytest

pytestmark = pytest.mark.usefixtures("project")


def build_file(*rows):
    return [["Date", "Project", "Task", "Minutes", "Kind", "Billable"], *rows]


def build_row(date="2026-03-02", task="", minutes="60", kind="", billable=""):
    return [date, "Harbor", task, minutes, kind, billable]


@pytest.mark.parametrize("minutes", ["0", "1441", "-5"])
def test_duration_outside_the_limits_is_reported(minutes, list_import_errors):
    errors = list_import_errors("time", build_file(build_row(minutes=minutes)))

    assert errors == [(1, "minutes", "duration_out_of_range")]


def test_daily_limit_counts_stored_entries_and_earlier_rows(
    member_client, create_time_entry, list_import_errors
):
    create_time_entry(member_client.user, minutes=600)

    errors = list_import_errors(
        "time", build_file(build_row(minutes="800"), build_row(minutes="41"))
    )

    assert errors == [(2, "minutes", "daily_limit_exceeded")]


def test_daily_limit_ignores_the_minutes_that_an_update_replaces(
    member_client, create_time_entry, list_import_errors
):
    entry = create_time_entry(member_client.user, minutes=1400)

    assert list_import_errors("time", f"ID,Minutes\n{entry.id},1440") == []


def test_repeated_full_day_is_unchanged_and_not_over_the_limit(run_import):
    run_import("time", build_file(build_row(minutes="1440")))

    result = run_import("time", build_file(build_row(minutes="1440")))

    assert (result["unchangedCount"], result["errors"]) == (1, [])


def test_billable_defaults_from_the_task(create_task, run_import, export_columns):
    create_task("Survey", billable=True)

    run_import("time", build_file(build_row(task="survey")))

    assert export_columns("time", "Task", "Billable") == [("Survey", "Yes")]


def test_personal_time_is_never_billable(run_import, export_columns):
    run_import("time", build_file(build_row(kind="Personal", billable="Yes")))

    assert export_columns("time", "Kind", "Billable") == [("personal", "No")]


@pytest.mark.parametrize("edits", [{"Hours": "2.00"}, {"Minutes": "120"}])
def test_edit_of_either_duration_column_applies(
    edits, member_client, create_time_entry, export_with_edits, run_import, export_columns
):
    create_time_entry(member_client.user, minutes=30)

    run_import("time", export_with_edits("time", edits))

    assert export_columns("time", "Minutes") == [("120",)]


def test_denied_entry_moved_to_another_week_becomes_a_draft(
    member_client, create_timesheet, export_with_edits, run_import, export_columns
):
    create_timesheet(member_client.user, state="denied")

    run_import("time", export_with_edits("time", {"Date": "2026-03-16"}))

    assert export_columns("time", "State") == [("draft",)]


def test_history_is_priced_at_the_current_rate(create_client, run_import, export_columns):
    client = create_client("administrator", hourly_rate=Decimal("32.25"))

    file = build_file(build_row(minutes="30", billable="Yes"))
    run_import("time", file, client=client, asHistory=True)

    assert export_columns("time", "State", "Billable amount", client=client) == [
        ("approved", "16.13")
    ]


def test_query_count_does_not_grow_with_the_rows(record_queries, run_import):
    def count_queries(first_date, row_count):
        dates = (first_date + dt.timedelta(days=index) for index in range(row_count))
        with record_queries() as statements:
            run_import("time", build_file(*(build_row(date=str(date)) for date in dates)))
        return len(statements)

    assert count_queries(dt.date(2020, 1, 1), 500) == count_queries(dt.date(2026, 1, 1), 2)
