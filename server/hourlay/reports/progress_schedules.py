"""Weekly progress updates. Each covers the organization's last complete week."""

import datetime as dt
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.resolver import find_caller
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_date, get_current_instant, get_week_start
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project, ProjectStatus, ProjectType
from hourlay.projects.scope import get_visible_project
from hourlay.reports import delivery_schemas as schemas
from hourlay.reports.customer_projects import find_customer_email, get_customer_email
from hourlay.reports.deliveries import enqueue_customer_email, get_sendable_project, record_delivery
from hourlay.reports.models import Delivery, DeliveryKind, ProgressSchedule
from hourlay.reports.progress_content import build_progress_content
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity

SEND_TIME = dt.time(9)
TUESDAY = 2
DAY = dt.timedelta(days=1)
WEEK = dt.timedelta(weeks=1)


def get_schedule(session: Session, caller: Caller, project_id: UUID) -> schemas.ProgressSchedule:
    require_permission(caller, Entity.REPORT, Action.VIEW)
    return describe_schedule(session, get_visible_project(session, caller, project_id))


def save_schedule(
    session: Session, caller: Caller, project_id: UUID, values: schemas.ProgressScheduleInput
) -> schemas.ProgressSchedule:
    project = get_sendable_project(session, caller, project_id)
    if values.enabled:
        get_customer_email(session, project)
    columns = values.model_dump() | {"sender_id": caller.user_id, "saved_at": get_current_instant()}
    session.execute(
        insert(ProgressSchedule)
        .values(project_id=project.id, **columns)
        .on_duplicate_key_update(columns)
    )
    mark_changed(session, caller.organization_id, Resource.DELIVERIES)
    return describe_schedule(session, project)


def describe_schedule(session: Session, project: Project) -> schemas.ProgressSchedule:
    schedule = session.get(ProgressSchedule, project.id)
    if schedule is None:
        return schemas.ProgressSchedule(
            enabled=False, weekday=TUESDAY, message="", sender_name=None, next_date=None
        )
    organization = session.get_one(Organization, project.organization_id)
    can_send = schedule.enabled and find_sender(session, schedule, project) is not None
    return schemas.ProgressSchedule(
        enabled=schedule.enabled,
        weekday=schedule.weekday,
        message=schedule.message,
        sender_name=session.get_one(User, schedule.sender_id).display_name,
        next_date=get_next_instant(session, schedule, organization).date() if can_send else None,
    )


def send_scheduled_updates(session: Session, organization: Organization) -> None:
    """Enqueue this week's due updates. Running it again in the same week adds nothing."""
    rows = session.execute(
        select(ProgressSchedule, Project)
        .join(Project, Project.id == ProgressSchedule.project_id)
        .where(ProgressSchedule.enabled, Project.organization_id == organization.id)
    ).all()
    for schedule, project in rows:
        if get_next_instant(session, schedule, organization) > get_current_instant():
            continue
        if sender := find_sender(session, schedule, project):
            send_weekly_update(session, sender, schedule, project, organization)


def send_weekly_update(
    session: Session,
    sender: Caller,
    schedule: ProgressSchedule,
    project: Project,
    organization: Organization,
) -> None:
    week_start = get_current_week_start(organization)
    values = schemas.ProgressUpdateCreate(
        start_date=week_start - WEEK, end_date=week_start - DAY, message=schedule.message
    )
    content = build_progress_content(session, sender, project, values)
    key = f"weekly-update:{project.id}:{week_start}"
    if email := enqueue_customer_email(session, sender, project, content, deduplication_key=key):
        record_delivery(session, sender, project, DeliveryKind.WEEKLY_UPDATE, values, email)


def find_sender(session: Session, schedule: ProgressSchedule, project: Project) -> Caller | None:
    """Return the sender if the project still has a customer address and they may write to it."""
    if project.status == ProjectStatus.ARCHIVED or project.type != ProjectType.CUSTOMER:
        return None
    sender = find_caller(session, schedule.sender_id)
    if sender is None or find_customer_email(session, project) is None:
        return None
    may_send = sender.has_permission(Entity.REPORT, Action.ADD)
    return sender if may_send and sender.can_access_branch(project.branch_id) else None


def get_next_instant(
    session: Session, schedule: ProgressSchedule, organization: Organization
) -> dt.datetime:
    """Return when the next update is due, in local time. It is past if the worker is late."""
    week_start = get_current_week_start(organization)
    date = week_start + DAY * ((schedule.weekday - organization.week_start_day) % 7)
    time_zone = ZoneInfo(organization.time_zone)
    instant = dt.datetime.combine(date, SEND_TIME, time_zone)
    week_start_instant = dt.datetime.combine(week_start, dt.time.min, time_zone)
    if instant < schedule.saved_at or is_update_sent_since(session, schedule, week_start_instant):
        return instant + WEEK
    return instant


def is_update_sent_since(
    session: Session, schedule: ProgressSchedule, instant: dt.datetime
) -> bool:
    """Unlike the deduplication key, this holds when the organization's week start day changes."""
    has_delivery = exists().where(
        Delivery.project_id == schedule.project_id,
        Delivery.kind == DeliveryKind.WEEKLY_UPDATE,
        Delivery.created_at >= instant,
    )
    return bool(session.scalar(select(has_delivery)))


def get_current_week_start(organization: Organization) -> dt.date:
    return get_week_start(get_current_date(organization.time_zone), organization.week_start_day)
