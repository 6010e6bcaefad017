import pytest
from sqlalchemy import select, update

from hourlay.mail.content import EmailContent
from hourlay.mail.models import EmailState, OutboxEmail
from hourlay.mail.outbox import enqueue_email
from hourlay.mail.sending import send_due_emails


class RecordingMailer:
    """Keeps the messages that it is given, or raises `error` while that is set."""

    sender_address = "hourlay@example.com"

    def __init__(self):
        self.messages = []
        self.error = None

    def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


@pytest.fixture
def read_outbox(session, organization):
    """Returns the organization's emails, oldest first."""

    def _read_outbox(organization=organization):
        statement = select(OutboxEmail).filter_by(organization_id=organization.id)
        ordered_statement = statement.order_by(OutboxEmail.created_at, OutboxEmail.id)
        return session.scalars(ordered_statement.execution_options(populate_existing=True)).all()

    return _read_outbox


@pytest.fixture
def create_email(session, organization):
    def _create_email(recipient="ana@example.com", content=None, **options):
        content = content or EmailContent(subject="Hello", heading="Hello")
        email = enqueue_email(session, organization, recipient, content, **options)
        session.commit()
        return email

    return _create_email


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def send_outbox(app, session, media_storage, mailer):
    """Runs the worker's mail task once. Emails of earlier tests are no longer pending."""
    session.execute(update(OutboxEmail).values(state=EmailState.SENT))
    session.commit()

    def _send_outbox(mailer=mailer):
        send_due_emails(app.state.session_factory, mailer, media_storage.read_file)

    return _send_outbox
