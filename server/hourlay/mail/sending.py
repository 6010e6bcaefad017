"""Sends the outbox. An email stays pending until the mail server accepts or refuses it."""

import datetime as dt

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.mail.mailer import Mailer, MailRefusedError
from hourlay.mail.message import FileReader, build_message
from hourlay.mail.models import EmailState, OutboxEmail

RETRY_DELAY_STEP = dt.timedelta(seconds=30)
MAX_RETRY_DELAY = dt.timedelta(minutes=15)

logger = structlog.get_logger()


def send_due_emails(
    session_factory: sessionmaker[Session], mailer: Mailer, read_file: FileReader
) -> None:
    """Send until no email is due or an attempt fails. Concurrent calls send different emails."""
    while True:
        # One transaction per email, so that a crash can repeat only the email in flight.
        with session_factory.begin() as session:
            email = lock_next_due_email(session)
            if email is None:
                return
            send_email(email, mailer, read_file)
            # Projects show the state of emails to customers, each of which has a Reply-To.
            if email.reply_to:
                mark_changed(session, email.organization_id, Resource.DELIVERIES)
            if email.state == EmailState.PENDING:
                return


def lock_next_due_email(session: Session) -> OutboxEmail | None:
    return session.scalar(
        select(OutboxEmail)
        .where(
            OutboxEmail.state == EmailState.PENDING,
            OutboxEmail.next_attempt_at <= get_current_instant(),
        )
        .order_by(OutboxEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_email(email: OutboxEmail, mailer: Mailer, read_file: FileReader) -> None:
    email.attempt_count += 1
    try:
        mailer.send_message(build_message(email, mailer.sender_address, read_file))
    except MailRefusedError as error:
        logger.warning("email_refused", email_id=str(email.id), error=str(error))
        finish_email(email, EmailState.FAILED)
    except Exception as error:
        # Every error postpones the email, so that one that always fails cannot block the rest.
        logger.warning("email_postponed", email_id=str(email.id), error=repr(error))
        retry_delay = min(RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY)
        email.next_attempt_at = get_current_instant() + retry_delay
    else:
        finish_email(email, EmailState.SENT)


def finish_email(email: OutboxEmail, state: EmailState) -> None:
    email.state = state
    email.text_body = ""
    email.html_body = ""
