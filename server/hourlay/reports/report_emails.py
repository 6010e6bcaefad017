"""Emailing a report that the app has printed to a PDF."""

from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.rate_limits import consume_email_quota
from hourlay.mail.content import EmailContent, ListItem, ListSection, PdfAttachment
from hourlay.mail.formatting import format_period
from hourlay.media.attachments import replace_attached_files
from hourlay.reports.deliveries import (
    enqueue_customer_email,
    find_repeated_delivery,
    get_sendable_project,
    record_delivery,
)
from hourlay.reports.delivery_schemas import DeliveryCreate, ReportEmailCreate
from hourlay.reports.file_names import build_file_name
from hourlay.reports.models import Delivery, DeliveryKind


def email_report(
    session: Session, caller: Caller, project_id: UUID, values: ReportEmailCreate
) -> Delivery:
    project = get_sendable_project(session, caller, project_id)
    if delivery := find_repeated_delivery(session, caller, project, values.id):
        return delivery
    consume_email_quota(session, caller.user_id)
    replace_attached_files(session, caller, "fileKey", [], [values.file_key], content="pdf")

    period = format_period(values.start_date, values.end_date)
    file_name = build_file_name(project, values.start_date, values.end_date)
    content = EmailContent(
        subject=f"{project.name}: report for {period}",
        heading=project.name,
        subheading=f"Report\n{period}",
        paragraphs=[values.message or "Your report for this period is attached."],
        sections=[ListSection("Attached", [ListItem(file_name, value="PDF")])],
        footnote=f"Questions? Reply to this email to reach {caller.display_name}.",
    )
    email = enqueue_customer_email(
        session, caller, project, content, attachment=PdfAttachment(values.file_key, file_name)
    )
    return record_delivery(session, caller, project, DeliveryKind.REPORT, values, email)


def record_mail_app_delivery(
    session: Session, caller: Caller, project_id: UUID, values: DeliveryCreate
) -> Delivery:
    project = get_sendable_project(session, caller, project_id)
    if delivery := find_repeated_delivery(session, caller, project, values.id):
        return delivery
    return record_delivery(session, caller, project, DeliveryKind.REPORT, values, email=None)
