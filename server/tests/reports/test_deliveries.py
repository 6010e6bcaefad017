from uuid import uuid4

import pytest

from hourlay.access import rate_limits
from hourlay.mail.mailer import MailRefusedError
from tests.factories.media import PDF_CONTENT
from tests.factories.reports import REPORT_PERIOD


def test_customer_receives_the_pdf(send_outbox, email_report, mailer):
    email_report()

    send_outbox()

    [message] = mailer.messages
    [attachment] = message.iter_attachments()
    assert message["To"] == "ap@example.org"
    assert attachment.get_filename() == "Harbor-Office_2026-03-01_2026-03-31.pdf"
    assert attachment.get_content().startswith(b"%PDF-")


def test_replies_go_to_the_sender(email_report, manager_client, read_outbox):
    email_report()

    assert [email.reply_to for email in read_outbox()] == [manager_client.user.email]


def test_email_has_the_report_branding(email_report, admin_client, read_outbox):
    branding = {"font": "inter", "primaryColor": "#0F766E", "footerText": "VAT 123"}
    admin_client.put("/branding", json=branding)

    email_report()

    [email] = read_outbox()
    assert "#0F766E" in email.html_body
    assert email.text_body.endswith("VAT 123")


@pytest.mark.parametrize(
    ("error", "expected_state"),
    [(None, "sent"), (ConnectionError(), "retrying"), (MailRefusedError(), "failed")],
)
def test_project_shows_the_outcome(
    send_outbox, email_report, mailer, list_deliveries, error, expected_state
):
    email_report()
    mailer.error = error

    send_outbox()

    assert [delivery["state"] for delivery in list_deliveries()] == [expected_state]


def test_concurrent_repeats_send_one_email(
    email_report, manager_client, upload_file, run_concurrently, read_outbox
):
    body = {"id": str(uuid4()), "fileKey": upload_file(manager_client, PDF_CONTENT)}

    responses = run_concurrently(lambda: email_report(**body), lambda: email_report(**body))

    assert [response.status_code for response in responses] == [201, 201]
    assert len(read_outbox()) == 1


def test_id_of_another_sender_conflicts(email_report, admin_client):
    delivery_id = email_report().json()["id"]

    assert email_report(admin_client, id=delivery_id).status_code == 409


def test_customer_without_an_address_is_refused(email_report, create_project, create_customer):
    response = email_report(project=create_project(customer=create_customer()))

    assert response.json()["code"] == "customer_email_missing"


def test_upload_of_another_user_cannot_be_emailed(email_report, admin_client, upload_file):
    response = email_report(fileKey=upload_file(admin_client, PDF_CONTENT))

    assert response.json()["code"] == "upload_missing"


def test_emailed_pdf_is_hidden_from_another_branch(
    email_report, manager_client, upload_file, create_client, create_branch
):
    file_key = upload_file(manager_client, PDF_CONTENT)
    email_report(fileKey=file_key)

    outsider = create_client("manager", branches=[create_branch()])

    assert outsider.get(f"/receipts/{file_key}").status_code == 404


def test_viewer_cannot_email_a_report(email_report, viewer_client):
    assert email_report(viewer_client).status_code == 403


def test_emails_count_against_the_hourly_quota(email_report, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_EMAILS_PER_USER_PER_HOUR", 0)

    assert email_report().status_code == 429


def test_report_sent_from_the_mail_app_is_recorded_without_an_email(
    manager_client, customer_project, list_deliveries, read_outbox
):
    manager_client.post(f"/projects/{customer_project.id}/deliveries", json=REPORT_PERIOD)

    assert [delivery["state"] for delivery in list_deliveries()] == ["mailApp"]
    assert read_outbox() == []
