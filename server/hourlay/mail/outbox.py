from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from hourlay.mail.content import EmailBrand, EmailContent, PdfAttachment
from hourlay.mail.message import LOGO_CONTENT_ID
from hourlay.mail.models import MAX_SUBJECT_LENGTH, OutboxEmail
from hourlay.mail.rendering import render_html, render_text
from hourlay.organizations.models import Organization
from hourlay.records import is_duplicate_entry


def enqueue_email(
    session: Session,
    organization: Organization,
    recipient: str,
    content: EmailContent,
    *,
    deduplication_key: str | None = None,
    reply_to: str | None = None,
    attachment: PdfAttachment | None = None,
    brand: EmailBrand | None = None,
) -> OutboxEmail | None:
    """Add an email that the worker sends once `session` commits.

    Returns None, and adds nothing, if the organization already used `deduplication_key`.
    `brand` defaults to the organization's name, logo and theme color.
    """
    # The unique index decides a race. This read spares every other repeat the rendering, and the
    # gap lock that a refused insert holds until the commit.
    if deduplication_key and is_deduplication_key_used(session, organization, deduplication_key):
        return None
    brand = brand or EmailBrand(
        name=organization.name,
        color=organization.theme_color,
        logo_key=organization.logo_key,
        footer_text=f"Sent by Hourlay for {organization.name}",
    )
    email = OutboxEmail(
        organization_id=organization.id,
        deduplication_key=deduplication_key,
        sender_name=brand.name,
        recipient=recipient,
        reply_to=reply_to,
        subject=content.subject[:MAX_SUBJECT_LENGTH],
        text_body=render_text(brand, content),
        html_body=render_html(brand, content, f"cid:{LOGO_CONTENT_ID}" if brand.logo_key else None),
        logo_key=brand.logo_key,
        attachment_key=attachment.key if attachment else None,
        attachment_name=attachment.file_name if attachment else None,
    )
    # Flushed first, so that the handler below sees only errors of this email's own insert.
    session.flush()
    try:
        with session.begin_nested():
            session.add(email)
    except IntegrityError as error:
        if not is_duplicate_entry(error):
            raise
        return None
    return email


def is_deduplication_key_used(session: Session, organization: Organization, key: str) -> bool:
    email_id = session.scalar(
        select(OutboxEmail.id).where(
            OutboxEmail.organization_id == organization.id, OutboxEmail.deduplication_key == key
        )
    )
    return email_id is not None
