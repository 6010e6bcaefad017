import datetime as dt
from email import message_from_bytes, policy
from io import BytesIO
from uuid import uuid4

import time_machine
from PIL import Image

from hourlay.mail.content import EmailContent, PdfAttachment


def parse_sent_message(mailer):
    [message] = mailer.messages
    return message_from_bytes(message.as_bytes(), policy=policy.default)


def test_email_is_sent_once(send_outbox, create_email, mailer):
    create_email()

    send_outbox()
    send_outbox()

    assert len(mailer.messages) == 1


def test_concurrent_workers_send_each_email_once(
    send_outbox, create_email, mailer, run_concurrently
):
    recipients = [f"person{index}@example.com" for index in range(10)]
    for recipient in recipients:
        create_email(recipient)

    run_concurrently(send_outbox, send_outbox, send_outbox)

    assert sorted(message["To"] for message in mailer.messages) == recipients


def test_code_is_removed_from_the_table_after_sending(send_outbox, create_email, read_outbox):
    create_email(content=EmailContent(subject="Reset", heading="Reset", code="7KQ2-M9XD"))

    send_outbox()

    [email] = read_outbox()
    assert (email.state, email.text_body, email.html_body) == ("sent", "", "")


def test_failed_attempt_is_not_repeated_before_its_delay(send_outbox, create_email, mailer):
    create_email()
    mailer.error = ConnectionError()
    send_outbox()
    mailer.error = None

    send_outbox()

    assert mailer.messages == []


def test_retry_delay_is_at_most_15_minutes(send_outbox, create_email, save, mailer):
    email = create_email()
    email.attempt_count = 1000
    save(email)
    mailer.error = ConnectionError()
    send_outbox()
    mailer.error = None

    with time_machine.travel(dt.timedelta(minutes=15, seconds=1)):
        send_outbox()

    assert len(mailer.messages) == 1


def test_unreadable_attachment_does_not_block_later_emails(send_outbox, create_email, mailer):
    create_email("first@example.com", attachment=PdfAttachment(uuid4(), "report.pdf"))
    create_email("second@example.com")

    send_outbox()
    send_outbox()

    assert [message["To"] for message in mailer.messages] == ["second@example.com"]


def test_line_break_in_subject_adds_no_header(send_outbox, create_email, mailer):
    create_email(content=EmailContent(subject="Hi\r\nBcc: eve@example.com", heading="Hi"))

    send_outbox()

    message = parse_sent_message(mailer)
    assert (message["Subject"], message["Bcc"]) == ("Hi Bcc: eve@example.com", None)


def test_encoded_word_in_subject_stays_text(send_outbox, create_email, mailer):
    create_email(content=EmailContent(subject="=?utf-8?q?a=0ABcc:_x?=", heading="Hi"))

    send_outbox()

    assert parse_sent_message(mailer)["Subject"].replace("\u2060", "") == "=?utf-8?q?a=0ABcc:_x?="


def test_organization_name_cannot_change_the_sender_address(
    send_outbox, organization, create_email, mailer
):
    organization.name = 'Café, "Müller" <eve@example.com>'
    create_email()

    send_outbox()

    [sender] = parse_sent_message(mailer)["From"].addresses
    assert sender.display_name == 'Café, "Müller" <eve@example.com>'
    assert sender.addr_spec == "hourlay@example.com"


def test_logo_is_embedded_in_the_message(
    send_outbox, organization, media_storage, create_email, mailer
):
    organization.logo_key = uuid4()
    Image.new("RGB", (1000, 1000)).save(media_storage.get_path(str(organization.logo_key)), "PNG")
    create_email()

    send_outbox()

    [logo] = [part for part in parse_sent_message(mailer).walk() if part["Content-ID"]]
    assert Image.open(BytesIO(logo.get_content())).size == (108, 108)


def test_email_is_sent_when_its_logo_was_deleted(send_outbox, organization, create_email, mailer):
    organization.logo_key = uuid4()
    create_email()

    send_outbox()

    assert len(mailer.messages) == 1
