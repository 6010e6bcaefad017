from base64 import b64encode
from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.rate_limits import consume_email_quota
from hourlay.mail.message import FileReader, load_logo
from hourlay.mail.rendering import render_html
from hourlay.organizations.models import Organization
from hourlay.reports.branding import load_email_brand
from hourlay.reports.customer_projects import find_customer_email, require_customer_project
from hourlay.reports.deliveries import (
    enqueue_customer_email,
    find_repeated_delivery,
    get_sendable_project,
    record_delivery,
)
from hourlay.reports.delivery_schemas import ProgressUpdateCreate, ProgressUpdatePreview
from hourlay.reports.models import Delivery, DeliveryKind
from hourlay.reports.progress_content import build_progress_content


def preview_update(
    session: Session,
    caller: Caller,
    project_id: UUID,
    values: ProgressUpdateCreate,
    read_file: FileReader,
) -> ProgressUpdatePreview:
    project = get_sendable_project(session, caller, project_id)
    require_customer_project(project)
    content = build_progress_content(session, caller, project, values)
    brand = load_email_brand(session, session.get_one(Organization, caller.organization_id))
    logo = load_logo(brand.logo_key, read_file)
    logo_url = f"data:image/png;base64,{b64encode(logo).decode()}" if logo else None
    return ProgressUpdatePreview(
        subject=content.subject,
        recipient=find_customer_email(session, project),
        html=render_html(brand, content, logo_url),
    )


def send_update(
    session: Session, caller: Caller, project_id: UUID, values: ProgressUpdateCreate
) -> Delivery:
    project = get_sendable_project(session, caller, project_id)
    if delivery := find_repeated_delivery(session, caller, project, values.id):
        return delivery
    consume_email_quota(session, caller.user_id)
    content = build_progress_content(session, caller, project, values)
    email = enqueue_customer_email(session, caller, project, content)
    return record_delivery(session, caller, project, DeliveryKind.PROGRESS_UPDATE, values, email)
