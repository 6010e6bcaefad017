"""The production mailer against a real SMTP server on loopback."""

import datetime as dt
import ssl
from email import message_from_bytes, policy
from uuid import uuid4

import pytest
import time_machine
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.api_process import find_free_port
from hourlay.mail.content import EmailContent, PdfAttachment
from hourlay.mail.smtp import SmtpMailer, SmtpSettings

LOOPBACK_ADDRESS = "127.0.0.1"


class Inbox:
    def __init__(self, recipient_reply):
        self.recipient_reply = recipient_reply
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.recipient_reply.startswith("250"):
            envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trust_certificate_authority(certificate_authority, tmp_path, monkeypatch):
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))


@pytest.fixture
def start_smtp_server(smtp_port):
    controllers = []

    def _start_smtp_server(recipient_reply="250 OK", **options):
        inbox = Inbox(recipient_reply)
        controller = Controller(inbox, hostname=LOOPBACK_ADDRESS, port=smtp_port, **options)
        controller.start()
        controllers.append(controller)
        return inbox

    yield _start_smtp_server
    for controller in controllers:
        controller.stop()


@pytest.fixture
def start_encrypted_server(start_smtp_server, certificate_authority):
    """Starts a server that takes mail only over `security`, which is "tls" or "starttls"."""

    def _start_encrypted_server(security):
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        certificate_authority.issue_cert(LOOPBACK_ADDRESS).configure_cert(context)
        if security == "tls":
            return start_smtp_server(ssl_context=context)
        return start_smtp_server(tls_context=context, require_starttls=True)

    return _start_encrypted_server


@pytest.fixture
def create_mailer(smtp_port):
    def _create_mailer(**overrides):
        defaults = {
            "smtp_host": LOOPBACK_ADDRESS,
            "smtp_port": smtp_port,
            "smtp_security": "none",
            "smtp_sender_address": "hourlay@example.com",
        }
        return SmtpMailer(SmtpSettings(_env_file=None, **defaults | overrides))

    return _create_mailer


def check_login(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (b"hourlay", b"secret")
    return AuthResult(success=is_valid, handled=False)


def test_server_receives_text_html_and_attachment(
    send_outbox, start_smtp_server, create_mailer, create_email, media_storage
):
    inbox = start_smtp_server()
    file_key = uuid4()
    media_storage.write_file(str(file_key), b"%PDF-1.7 report")
    content = EmailContent(subject="東京出張", heading="Café Müller")
    create_email(content=content, attachment=PdfAttachment(file_key, "東京.pdf"))

    send_outbox(create_mailer())

    [message] = inbox.messages
    [attachment] = message.iter_attachments()
    assert message["Subject"] == "東京出張"
    assert message.get_body(("plain",)).get_content().startswith("Café Müller")
    assert "Café Müller</h1>" in message.get_body(("html",)).get_content()
    assert (attachment.get_filename(), attachment.get_content()) == ("東京.pdf", b"%PDF-1.7 report")


def test_emails_wait_while_the_server_is_down_and_then_all_arrive(
    send_outbox, start_smtp_server, create_mailer, create_email
):
    recipients = ["ana@example.com", "ben@example.com", "cy@example.com"]
    for recipient in recipients:
        create_email(recipient)
        send_outbox(create_mailer())
    inbox = start_smtp_server()

    with time_machine.travel(dt.timedelta(minutes=1)):
        send_outbox(create_mailer())

    assert [message["To"] for message in inbox.messages] == recipients


@pytest.mark.parametrize(
    ("recipient_reply", "expected_state"),
    [
        ("550 No such mailbox", "failed"),
        ("451 Try again later", "pending"),
        ("530 Authentication required", "pending"),
    ],
)
def test_only_a_permanent_refusal_ends_the_retries(
    send_outbox,
    start_smtp_server,
    create_mailer,
    create_email,
    read_outbox,
    recipient_reply,
    expected_state,
):
    start_smtp_server(recipient_reply)
    create_email()

    send_outbox(create_mailer())

    assert [email.state for email in read_outbox()] == [expected_state]


@pytest.mark.parametrize(("password", "expected_state"), [("secret", "sent"), ("typo", "pending")])
def test_email_waits_for_a_correct_login(
    send_outbox,
    start_smtp_server,
    create_mailer,
    create_email,
    read_outbox,
    password,
    expected_state,
):
    start_smtp_server(authenticator=check_login, auth_require_tls=False)
    create_email()

    send_outbox(create_mailer(smtp_username="hourlay", smtp_password=password))

    assert [email.state for email in read_outbox()] == [expected_state]


def test_starttls_setting_sends_nothing_unencrypted(
    send_outbox, start_smtp_server, create_mailer, create_email
):
    inbox = start_smtp_server()
    create_email()

    send_outbox(create_mailer(smtp_security="starttls"))

    assert inbox.messages == []


@pytest.mark.usefixtures("trust_certificate_authority")
@pytest.mark.parametrize("security", ["tls", "starttls"])
def test_email_arrives_over_an_encrypted_connection(
    send_outbox, start_encrypted_server, create_mailer, create_email, security
):
    inbox = start_encrypted_server(security)
    create_email()

    send_outbox(create_mailer(smtp_security=security))

    assert [message["To"] for message in inbox.messages] == ["ana@example.com"]


@pytest.mark.parametrize("security", ["tls", "starttls"])
def test_email_waits_while_the_certificate_is_untrusted(
    send_outbox, start_encrypted_server, create_mailer, create_email, read_outbox, security
):
    start_encrypted_server(security)
    create_email()

    send_outbox(create_mailer(smtp_security=security))

    assert [(email.state, email.attempt_count) for email in read_outbox()] == [("pending", 1)]
