from decimal import Decimal

import pytest

from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.reports import service
from tests.factories.media import PDF_CONTENT


@pytest.fixture
def create_text_attribute(save, organization):
    def _create_text_attribute(entity, name):
        attribute = CustomAttribute(
            organization_id=organization.id,
            entity=AttributeEntity(entity),
            name=name,
            name_key=name.lower(),
            type=AttributeType.TEXT,
        )
        return str(save(attribute).id)

    return _create_text_attribute


def list_subtotals(section, field):
    return [(group["label"], group["totals"][field]) for group in section["groups"]]


def test_total_is_the_sum_of_the_rounded_lines(fetch_report, create_approved_time):
    for _ in range(2):
        create_approved_time(minutes=30, hourly_rate=Decimal("32.25"), amount="16.13")

    report = fetch_report()

    assert [row["billableAmount"] for row in report["rows"]] == ["16.13", "16.13"]
    assert report["time"]["totals"]["amount"] == "32.26"


def test_row_keeps_the_rate_of_its_submission(fetch_report, create_expense, create_fx_rate):
    create_fx_rate(rate="1.10", date="2026-03-09")
    create_expense(amount="50.00", currency="EUR", state="approved")
    create_fx_rate(rate="1.20", date="2026-03-10")

    [row] = fetch_report()["rows"]

    assert (row["amount"], row["currency"], row["baseAmount"]) == ("50.00", "EUR", "55.00")
    assert Decimal(row["fxRate"]) == Decimal("1.10")


def test_billable_amount_adds_billable_time_and_billable_expenses(
    fetch_report, create_approved_time, create_expense
):
    create_approved_time(amount="90.00")
    create_expense(amount="10.00", state="approved", billable=True)
    create_expense(amount="5.00", state="approved")

    report = fetch_report()

    assert (report["billableAmount"], report["totalAmount"]) == ("100.00", "15.00")


def test_billable_time_without_a_rate_is_counted(fetch_report, create_approved_time):
    create_approved_time(minutes=45, billable=True)
    create_approved_time(minutes=60, amount="90.00")
    create_approved_time(minutes=15)

    assert fetch_report()["time"]["totals"]["unratedMinutes"] == 45


def test_groups_by_person_are_in_name_order(fetch_report, create_approved_time, create_user):
    zoe, ana = create_user(display_name="Zoe"), create_user(display_name="ana")
    for user, minutes in [(zoe, 10), (ana, 20), (zoe, 30)]:
        create_approved_time(user=user, minutes=minutes)

    section = fetch_report(groupBy="person")["time"]

    assert list_subtotals(section, "minutes") == [("ana", 20), ("Zoe", 40)]


def test_time_without_a_task_is_the_last_group(fetch_report, create_approved_time, create_task):
    create_approved_time(minutes=10)
    create_approved_time(minutes=20, task=create_task("Survey"))

    section = fetch_report(groupBy="task")["time"]

    assert list_subtotals(section, "minutes") == [("Survey", 20), ("No task", 10)]


def test_grouping_by_task_groups_expenses_by_type(fetch_report, create_expense):
    create_expense(state="approved")

    assert list_subtotals(fetch_report(groupBy="task")["expenses"], "amount") == [
        ("Meals", "50.00")
    ]


def test_grouping_by_type_separates_billable_time(fetch_report, create_approved_time):
    create_approved_time(minutes=10)
    create_approved_time(minutes=20, amount="30.00")

    section = fetch_report(groupBy="type")["time"]

    assert list_subtotals(section, "minutes") == [("Billable", 20), ("Non-billable", 10)]


@pytest.mark.parametrize("grouping", ["date", "person", "project", "task", "type"])
def test_each_row_has_the_key_of_its_group(
    fetch_report, create_approved_time, create_expense, grouping
):
    create_approved_time()
    create_expense(state="approved")

    report = fetch_report(groupBy=grouping)

    groups = report["time"]["groups"] + report["expenses"]["groups"]
    assert [row["groupKey"] for row in report["rows"]] == [group["key"] for group in groups]


def test_rows_hold_only_the_requested_attributes(
    fetch_report, create_approved_time, create_task, create_text_attribute
):
    room_id, private_id = create_text_attribute("task", "Room"), create_text_attribute("time", "X")
    create_approved_time(
        task=create_task(attributes={room_id: "Lobby"}), attributes={private_id: "private"}
    )

    report = fetch_report(attributeIds=[room_id])

    assert report["rows"][0]["attributes"] == {room_id: "Lobby"}


def test_expense_attribute_is_no_column_of_the_time_section(fetch_report, create_text_attribute):
    report = fetch_report(attributeIds=[create_text_attribute("expense", "PO")])

    assert report["time"]["attributes"] == []
    assert [attribute["name"] for attribute in report["expenses"]["attributes"]] == ["PO"]


def test_row_lists_its_receipts(
    fetch_report, create_expense, member_client, upload_file, attach_receipts
):
    expense = create_expense(state="approved")
    keys = [upload_file(member_client), upload_file(member_client, PDF_CONTENT)]
    attach_receipts(expense, keys)

    assert fetch_report()["rows"][0]["receipts"] == [
        {"key": keys[0], "isImage": True},
        {"key": keys[1], "isImage": False},
    ]


def test_budget_is_absent_unless_requested(fetch_report, create_project):
    project_id = str(create_project(budget="1000").id)

    assert fetch_report(projectId=project_id)["budget"] is None


def test_requested_budget_is_included(fetch_report, create_project):
    project_id = str(create_project(budget="1000").id)

    report = fetch_report(projectId=project_id, includeBudget=True)

    assert report["budget"]["money"]["budget"] == "1000.00"


def test_task_statuses_are_counted(fetch_report, create_task):
    for status in ("To do", "Done", "Done"):
        create_task(status=status)

    assert fetch_report()["taskStatuses"] == [
        {"name": "Done", "closed": True, "taskCount": 2},
        {"name": "To do", "closed": False, "taskCount": 1},
    ]


@pytest.mark.parametrize(
    ("end_date", "expected_interval", "expected_bar_count"),
    [
        ("2026-03-31", "day", 31),
        ("2026-05-31", "week", 14),
        ("2027-02-28", "month", 12),
        ("2035-12-31", "year", 10),
    ],
)
def test_chart_interval_suits_the_period(
    fetch_report, create_approved_time, end_date, expected_interval, expected_bar_count
):
    create_approved_time(date="2026-03-01", minutes=10)
    create_approved_time(date=end_date, minutes=20)

    chart = fetch_report(endDate=end_date, groupBy="person")["chart"]

    assert (chart["interval"], len(chart["bars"])) == (expected_interval, expected_bar_count)
    assert (chart["bars"][0]["minutes"], chart["bars"][-1]["minutes"]) == (10, 20)


def test_report_over_the_row_limit_keeps_its_totals(
    fetch_report, create_approved_time, monkeypatch
):
    monkeypatch.setattr(service, "MAX_ROW_COUNT", 2)
    for _ in range(3):
        create_approved_time()

    report = fetch_report()

    assert (report["rows"], report["totalMinutes"]) == ([], 180)


def test_rows_agree_with_totals_when_an_entry_is_approved_meanwhile(
    fetch_report, create_approved_time, monkeypatch
):
    create_approved_time()
    list_rows = service.list_rows

    def approve_entry_and_list_rows(*arguments):
        create_approved_time()
        return list_rows(*arguments)

    monkeypatch.setattr(service, "list_rows", approve_entry_and_list_rows)

    report = fetch_report(type="time")

    assert (len(report["rows"]), report["entryCount"]) == (1, 1)


def test_query_count_does_not_grow_with_the_rows(
    fetch_report, create_approved_time, create_expense, record_queries
):
    def count_queries_after_adding(entry_count):
        for _ in range(entry_count):
            create_approved_time()
            create_expense(state="approved")
        with record_queries() as statements:
            fetch_report(groupBy="person")
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(5)
