import pytest

from hourlay.notifications.weekly_reminder import send_weekly_reminders
from hourlay.workflow.models import ApprovalState

MONDAY_MORNING = "2026-03-09T08:05Z"


@pytest.fixture
def run_job(run_organization_job):
    return lambda at=MONDAY_MORNING: run_organization_job(send_weekly_reminders, at)


def test_reminder_totals_draft_and_denied_time_of_earlier_weeks(
    run_job, create_user, create_time_entry, read_outbox
):
    user = create_user()
    create_time_entry(user, date="2026-03-08", minutes=90)
    create_time_entry(user, date="2026-02-25", minutes=45, state=ApprovalState.DENIED)
    create_time_entry(user, date="2026-03-03", state=ApprovalState.SUBMITTED)
    create_time_entry(user, date="2026-03-09")

    run_job()

    [email] = read_outbox()
    assert (email.recipient, email.subject) == (user.email, "You have 2h 15m to submit")


@pytest.mark.parametrize(
    ("run_instants", "expected_count"),
    [
        pytest.param(["2026-03-09T07:55Z"], 0, id="before the send time"),
        pytest.param([MONDAY_MORNING, "2026-03-09T15:00Z", "2026-03-10T09:00Z"], 1, id="one week"),
        pytest.param([MONDAY_MORNING, "2026-03-16T08:05Z"], 2, id="two weeks"),
    ],
)
def test_one_reminder_is_sent_per_week(
    run_job, create_user, create_time_entry, read_outbox, run_instants, expected_count
):
    create_time_entry(create_user())

    for instant in run_instants:
        run_job(instant)

    assert len(read_outbox()) == expected_count


def test_opted_out_user_gets_no_reminder(run_job, create_user, create_time_entry, read_outbox):
    create_time_entry(create_user(weekly_reminder_enabled=False))

    run_job()

    assert read_outbox() == []


def test_time_in_a_former_branch_causes_no_reminder(
    run_job, create_user, create_branch, create_time_entry, read_outbox
):
    create_time_entry(create_user(branches=[create_branch()]))

    run_job()

    assert read_outbox() == []


def test_locked_time_causes_no_reminder(
    run_job, create_user, create_time_entry, lock_through, read_outbox
):
    create_time_entry(create_user(), date="2026-02-27")
    lock_through("2026-02-28")

    run_job()

    assert read_outbox() == []
