import pytest


@pytest.fixture
def get_open_items(admin_client):
    return lambda: admin_client.get("/month-close/open-items?endDate=2026-03-31").json()


@pytest.fixture
def put_lock_date(admin_client):
    return lambda lock_date, client=admin_client: client.put(
        "/month-close/lock-date", json={"lockDate": lock_date}
    )


def test_open_items_total_each_persons_unsubmitted_entries(
    member_client, create_expense, create_time_entry, get_open_items
):
    create_expense(state="draft")
    create_expense(state="denied")
    create_time_entry(member_client.user, date="2026-03-31", minutes=90)

    assert get_open_items()["people"] == [
        {
            "userId": str(member_client.user.id),
            "userName": "Test member",
            "userPhotoKey": None,
            "unsubmittedExpenseCount": 2,
            "unsubmittedMinutes": 90,
            "latestUnsubmittedTimeDate": "2026-03-31",
        }
    ]


def test_open_items_leave_out_later_entries(
    member_client, create_expense, create_time_entry, get_open_items
):
    create_expense(date="2026-04-01")
    create_time_entry(member_client.user, date="2026-04-01")

    assert get_open_items()["people"] == []


def test_open_items_count_what_waits_for_a_decision(
    member_client, create_expense, create_timesheet, create_time_entry, get_open_items
):
    create_expense(state="submitted")
    create_time_entry(member_client.user, timesheet=create_timesheet(member_client.user))

    open_items = get_open_items()

    assert (open_items["submittedExpenseCount"], open_items["submittedTimesheetCount"]) == (1, 1)


def test_open_items_include_what_is_owed(create_expense, get_open_items):
    create_expense(state="approved", is_mileage=True)

    assert get_open_items()["owedAmount"] == "50.00"


def test_open_items_include_what_is_not_invoiced(
    member_client, create_project, create_customer, create_expense, create_timesheet, get_open_items
):
    project = create_project(customer=create_customer())
    create_expense(state="approved", project=project, billable=True)
    create_timesheet(member_client.user, state="approved", project=project, billable=True)

    open_items = get_open_items()

    assert (open_items["uninvoicedExpenseCount"], open_items["uninvoicedMinutes"]) == (1, 60)


def test_lock_date_refuses_an_entry_on_that_day(put_lock_date, post_expense):
    put_lock_date("2026-03-31")

    assert post_expense(date="2026-03-31").json()["code"] == "period_locked"


def test_removed_lock_date_allows_entries_again(put_lock_date, post_expense):
    put_lock_date("2026-03-31")

    put_lock_date(None)

    assert post_expense(date="2026-03-31").status_code == 201


def test_future_lock_date_is_refused(put_lock_date):
    assert put_lock_date("2099-01-01").json()["code"] == "lock_date_in_future"


def test_manager_cannot_set_the_lock_date(manager_client, put_lock_date):
    assert put_lock_date("2026-03-31", manager_client).status_code == 403


def test_lock_date_change_is_logged(put_lock_date, read_access_log):
    put_lock_date("2026-03-31")

    assert read_access_log() == [("lock_date_changed", "From none to 2026-03-31")]
