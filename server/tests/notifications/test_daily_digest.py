import datetime as dt

import pytest

from hourlay.notifications.daily_digest import send_daily_digests

MONDAY_NOON = dt.datetime(2026, 3, 9, 12, tzinfo=dt.UTC)
TUESDAY_MORNING = "2026-03-10T08:05Z"


@pytest.fixture
def run_job(run_organization_job):
    return lambda at=TUESDAY_MORNING: run_organization_job(send_daily_digests, at)


@pytest.fixture
def submitted_expense(create_expense):
    return create_expense(state="submitted", submitted_at=MONDAY_NOON)


def test_no_news_sends_no_email(run_job, manager_client, read_outbox):
    run_job()

    assert read_outbox() == []


def test_approver_is_told_of_submitted_items(
    run_job, manager_client, member_client, submitted_expense, create_timesheet, save, read_outbox
):
    timesheet = create_timesheet(member_client.user, minutes=90)
    timesheet.submitted_at = MONDAY_NOON
    save(timesheet)

    run_job()

    [email] = read_outbox()
    assert (email.recipient, email.subject) == (manager_client.user.email, "2 items to approve")
    assert "- Timesheet · week of Mar 2 · Test member · 1h 30m" in email.text_body
    assert "- Meals · Mar 10 · Test member · $50.00" in email.text_body


def test_owner_is_told_of_decisions(run_job, create_expense, read_outbox):
    create_expense(state="approved", decided_at=MONDAY_NOON)
    create_expense(state="denied", decided_at=MONDAY_NOON, reason="No receipt")

    run_job()

    [email] = read_outbox()
    assert email.subject == "1 item denied, 1 item approved"
    assert "“No receipt”" in email.text_body


@pytest.mark.parametrize(
    ("run_instants", "expected_count"),
    [
        pytest.param(["2026-03-10T07:55Z"], 0, id="before the send time"),
        pytest.param([TUESDAY_MORNING, "2026-03-10T15:00Z"], 1, id="twice in a day"),
        pytest.param([TUESDAY_MORNING, "2026-03-11T08:05Z"], 1, id="no news the next day"),
    ],
)
def test_an_item_is_reported_once(
    run_job, manager_client, submitted_expense, read_outbox, run_instants, expected_count
):
    for instant in run_instants:
        run_job(instant)

    assert len(read_outbox()) == expected_count


def test_approver_of_another_branch_is_not_told(
    run_job, create_user, create_branch, submitted_expense, read_outbox
):
    create_user("manager", branches=[create_branch()])

    run_job()

    assert read_outbox() == []


@pytest.mark.parametrize("overrides", [{"daily_digest_enabled": False}, {"active": False}])
def test_opted_out_or_deactivated_user_gets_no_digest(
    run_job, create_user, submitted_expense, read_outbox, overrides
):
    create_user("manager", **overrides)

    run_job()

    assert read_outbox() == []


def test_imported_history_is_no_news(run_job, create_expense, read_outbox):
    create_expense(state="approved", decided_at=MONDAY_NOON, imported=True)

    run_job()

    assert read_outbox() == []
