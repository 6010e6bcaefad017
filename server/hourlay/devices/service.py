from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, case, select, type_coerce
from sqlalchemy.orm import Session, aliased

from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.devices import schemas
from hourlay.devices.models import Device, DeviceState
from hourlay.pagination import fetch_page
from hourlay.users.models import User

# Sorted descending: pending, then authorized, then revoked.
STATE_RANK = type_coerce(
    case(
        (Device.state == DeviceState.PENDING, 2),
        (Device.state == DeviceState.AUTHORIZED, 1),
        else_=0,
    ),
    Integer,
).label("state_rank")


def select_devices(organization_id: UUID) -> Select[*tuple[Any, ...]]:
    decider = aliased(User)
    return (
        select(
            Device.__table__,
            STATE_RANK,
            User.display_name.label("user_name"),
            decider.display_name.label("decided_by_name"),
        )
        .join(User, User.id == Device.user_id)
        .outerjoin(decider, decider.id == Device.decided_by)
        .where(Device.organization_id == organization_id)
    )


def describe_device(session: Session, device: Device) -> schemas.Device:
    session.flush()
    row = session.execute(
        select_devices(device.organization_id).where(Device.id == device.id)
    ).one()
    return schemas.Device.model_validate(row)


def list_devices(
    session: Session, organization_id: UUID, query: schemas.DeviceQuery
) -> schemas.DevicePage:
    statement = select_devices(organization_id)
    if query.state is not None:
        statement = statement.where(Device.state == query.state)
    if query.user_id is not None:
        statement = statement.where(Device.user_id == query.user_id)
    sort_columns = [STATE_RANK, Device.requested_at, Device.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_columns, descending=True)
    return schemas.DevicePage(items=rows, next_cursor=next_cursor)


def find_device(session: Session, user_id: UUID, key_hash: bytes) -> Device | None:
    return session.scalar(
        select(Device).where(Device.user_id == user_id, Device.key_hash == key_hash)
    )


def decide_device(
    session: Session, device: Device, state: DeviceState, decided_by: UUID | None
) -> None:
    """`decided_by` is None when the server's operator decides."""
    device.state = state
    device.decided_by = decided_by
    device.decided_at = get_current_instant()
    mark_changed(session, device.organization_id, Resource.DEVICES)
