"""The access log."""

import datetime as dt
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access import schemas
from hourlay.access.caller import Caller
from hourlay.access.models import MAX_EVENT_DETAIL_LENGTH, AccessAction, AccessEvent
from hourlay.devices.models import Device
from hourlay.organizations.models import Organization
from hourlay.pagination import fetch_page
from hourlay.users.models import User


def record_event(session: Session, caller: Caller, action: AccessAction, detail: str = "") -> None:
    session.add(
        AccessEvent(
            organization_id=caller.organization_id,
            user_id=caller.user_id,
            device_id=caller.device_id,
            action=action,
            detail=detail[:MAX_EVENT_DETAIL_LENGTH],
        )
    )


def record_user_event(
    session: Session, user: User, device_id: UUID | None, action: AccessAction
) -> None:
    """Record an event of a user who may have no authorized device."""
    session.add(
        AccessEvent(
            organization_id=user.organization_id,
            user_id=user.id,
            device_id=device_id,
            action=action,
            detail="",
        )
    )


def list_events(
    session: Session, caller: Caller, query: schemas.AccessEventQuery
) -> schemas.AccessEventPage:
    time_zone = ZoneInfo(session.get_one(Organization, caller.organization_id).time_zone)
    # Subqueries, because with joins MySQL may start from `users` and sort the whole log.
    user_name = select(User.display_name).where(User.id == AccessEvent.user_id)
    device_name = select(Device.name).where(Device.id == AccessEvent.device_id)
    statement = select(
        AccessEvent.__table__, user_name.label("user_name"), device_name.label("device_name")
    ).where(AccessEvent.organization_id == caller.organization_id)
    if query.user_id is not None:
        statement = statement.where(AccessEvent.user_id == query.user_id)
    if query.action is not None:
        statement = statement.where(AccessEvent.action == query.action)
    if query.start_date is not None:
        start = dt.datetime.combine(query.start_date, dt.time.min, time_zone)
        statement = statement.where(AccessEvent.at >= start)
    if query.end_date is not None:
        end = dt.datetime.combine(query.end_date, dt.time.max, time_zone)
        statement = statement.where(AccessEvent.at <= end)
    sort_columns = [AccessEvent.at, AccessEvent.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_columns, descending=True)
    return schemas.AccessEventPage(items=rows, next_cursor=next_cursor)
