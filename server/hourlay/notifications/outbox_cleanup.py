"""Removes what sent and refused emails leave behind."""

import datetime as dt

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from hourlay.budgets.alerts import ALERT_KEY_PREFIX
from hourlay.clock import get_current_instant
from hourlay.mail.models import FINISHED_STATES, OutboxEmail
from hourlay.media.attachments import release_files
from hourlay.reports.models import Delivery

# Longer than the day or week that a dated deduplication key covers.
FINISHED_EMAIL_LIFETIME = dt.timedelta(days=30)


def release_email_attachments(session: Session) -> None:
    """Leave the PDFs of finished emails to the job that deletes unattached uploads."""
    emails = session.scalars(
        select(OutboxEmail).where(
            OutboxEmail.state.in_(FINISHED_STATES), OutboxEmail.attachment_key.is_not(None)
        )
    ).all()
    release_files(session, {email.attachment_key for email in emails if email.attachment_key})
    for email in emails:
        email.attachment_key = None


def delete_old_emails(session: Session) -> None:
    """Keep the emails whose state a delivery shows, and those whose key stops a repeated alert."""
    key = OutboxEmail.deduplication_key
    session.execute(
        delete(OutboxEmail).where(
            OutboxEmail.state.in_(FINISHED_STATES),
            OutboxEmail.next_attempt_at < get_current_instant() - FINISHED_EMAIL_LIFETIME,
            ~exists().where(Delivery.email_id == OutboxEmail.id),
            or_(key.is_(None), ~key.startswith(ALERT_KEY_PREFIX)),
        )
    )
