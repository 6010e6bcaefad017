import datetime as dt

import pytest
import time_machine

from hourlay.media.uploads import delete_stale_uploads
from hourlay.notifications.outbox_cleanup import delete_old_emails, release_email_attachments


@pytest.fixture
def clean_up_after(app, media_storage):
    def _clean_up_after(day_count):
        delay = dt.timedelta(days=day_count)
        with time_machine.travel(delay), app.state.session_factory.begin() as session:
            release_email_attachments(session)
            delete_old_emails(session)
            delete_stale_uploads(session, media_storage)

    return _clean_up_after


def test_pdf_of_a_sent_email_is_deleted(
    send_outbox, email_report, read_outbox, clean_up_after, media_storage
):
    email_report()
    file_key = read_outbox()[0].attachment_key
    send_outbox()

    clean_up_after(2)

    assert not media_storage.get_path(str(file_key)).exists()


def test_pending_email_keeps_its_pdf(send_outbox, email_report, clean_up_after, mailer):
    email_report()

    clean_up_after(31)

    send_outbox()
    [message] = mailer.messages
    assert [part.get_content_type() for part in message.iter_attachments()] == ["application/pdf"]


@pytest.mark.parametrize("key", [None, "daily-digest:2026-03-02"])
@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_sent_email_is_kept_for_30_days(
    send_outbox, create_email, clean_up_after, read_outbox, key, day_count, expected_count
):
    create_email(deduplication_key=key)
    send_outbox()

    clean_up_after(day_count)

    assert len(read_outbox()) == expected_count


def test_old_pending_email_is_kept(create_email, clean_up_after, read_outbox):
    create_email()

    clean_up_after(31)

    assert len(read_outbox()) == 1


def test_old_delivery_still_shows_as_sent(
    send_outbox, email_report, clean_up_after, list_deliveries
):
    email_report()
    send_outbox()

    clean_up_after(31)

    assert [delivery["state"] for delivery in list_deliveries()] == ["sent"]


def test_old_budget_alert_is_not_repeated(send_outbox, create_email, clean_up_after):
    create_email(deduplication_key="budget:harbor:90")
    send_outbox()

    clean_up_after(31)

    assert create_email(deduplication_key="budget:harbor:90") is None
