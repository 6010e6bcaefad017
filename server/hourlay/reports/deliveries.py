"""Emails to a project's customer, and the record of them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.errors import IdConflictError
from hourlay.mail.content import EmailContent, PdfAttachment
from hourlay.mail.models import EmailState, OutboxEmail
from hourlay.mail.outbox import enqueue_email
from hourlay.organizations.models import Organization
from hourlay.pagination import PageQuery, fetch_page
from hourlay.projects.models import Project
from hourlay.projects.scope import get_visible_project, get_writable_project
from hourlay.reports import delivery_schemas as schemas
from hourlay.reports.branding import load_email_brand
from hourlay.reports.customer_projects import get_customer_email
from hourlay.reports.delivery_schemas import DeliveryCreate, DeliveryState
from hourlay.reports.models import Delivery, DeliveryKind
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity


def list_deliveries(
    session: Session, caller: Caller, project_id: UUID, query: PageQuery
) -> schemas.DeliveryPage:
    require_permission(caller, Entity.REPORT, Action.VIEW)
    get_visible_project(session, caller, project_id)
    statement = select_deliveries().where(Delivery.project_id == project_id)
    sort_columns = [Delivery.created_at, Delivery.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_columns, descending=True)
    return schemas.DeliveryPage(items=[convert_row(row) for row in rows], next_cursor=next_cursor)


def describe_delivery(session: Session, delivery: Delivery) -> schemas.Delivery:
    session.flush()
    return convert_row(session.execute(select_deliveries().where(Delivery.id == delivery.id)).one())


def get_sendable_project(session: Session, caller: Caller, project_id: UUID) -> Project:
    require_permission(caller, Entity.REPORT, Action.ADD)
    return get_writable_project(session, caller, project_id)


def find_repeated_delivery(
    session: Session, caller: Caller, project: Project, delivery_id: UUID | None
) -> Delivery | None:
    """Return the delivery that an earlier or concurrent request with the same id stored."""
    delivery = find_repeated_create(session, caller, Delivery, delivery_id)
    if delivery and (delivery.sender_id, delivery.project_id) != (caller.user_id, project.id):
        raise IdConflictError(delivery.id)
    return delivery


def enqueue_customer_email(
    session: Session,
    sender: Caller,
    project: Project,
    content: EmailContent,
    *,
    attachment: PdfAttachment | None = None,
    deduplication_key: str | None = None,
) -> OutboxEmail | None:
    organization = session.get_one(Organization, project.organization_id)
    return enqueue_email(
        session,
        organization,
        get_customer_email(session, project),
        content,
        reply_to=session.get_one(User, sender.user_id).email,
        attachment=attachment,
        deduplication_key=deduplication_key,
        brand=load_email_brand(session, organization),
    )


def record_delivery(
    session: Session,
    sender: Caller,
    project: Project,
    kind: DeliveryKind,
    values: DeliveryCreate,
    email: OutboxEmail | None,
) -> Delivery:
    delivery = Delivery(
        id=values.id,
        organization_id=project.organization_id,
        project_id=project.id,
        sender_id=sender.user_id,
        kind=kind,
        start_date=values.start_date,
        end_date=values.end_date,
        email_id=email.id if email else None,
        recipient=email.recipient if email else None,
    )
    session.add(delivery)
    record_event(session, sender, AccessAction.REPORT_SENT, project.name)
    mark_changed(session, project.organization_id, Resource.DELIVERIES)
    return delivery


def select_deliveries() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Delivery.id,
            Delivery.kind,
            Delivery.start_date,
            Delivery.end_date,
            Delivery.recipient,
            Delivery.created_at,
            User.display_name.label("sender_name"),
            OutboxEmail.state.label("email_state"),
            OutboxEmail.attempt_count,
        )
        .join(User, User.id == Delivery.sender_id)
        .outerjoin(OutboxEmail, OutboxEmail.id == Delivery.email_id)
    )


def convert_row(row: Row[*tuple[Any, ...]]) -> schemas.Delivery:
    return schemas.Delivery(**row._asdict(), state=get_state(row.email_state, row.attempt_count))


def get_state(email_state: EmailState | None, attempt_count: int | None) -> DeliveryState:
    match email_state:
        case None:
            return DeliveryState.MAIL_APP
        case EmailState.PENDING:
            return DeliveryState.RETRYING if attempt_count else DeliveryState.QUEUED
        case EmailState.SENT:
            return DeliveryState.SENT
        case EmailState.FAILED:
            return DeliveryState.FAILED
