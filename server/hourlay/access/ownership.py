"""Records that belong to one user."""

from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.errors import ConflictError
from hourlay.users.locks import lock_users
from hourlay.users.models import User


class OwnedRecord(Protocol):
    user_id: Any


RecordT = TypeVar("RecordT", bound=OwnedRecord)


def find_own_repeated_create(
    session: Session, caller: Caller, model: type[RecordT], record_id: UUID | None
) -> RecordT | None:
    """Return the record that the caller's earlier create call with the same id stored."""
    if record_id is None:
        return None
    lock_users(session, [caller.user_id])
    record = session.get(model, record_id)
    if record is not None and record.user_id != caller.user_id:
        raise ConflictError("id_conflict", f"id {record_id} belongs to another user's record.")
    return record


def select_deactivated_user_ids(caller: Caller) -> Select[UUID]:
    """Return a subquery of the owners whose drafts an Administrator submits or discards."""
    return (
        select(User.id)
        .where(User.organization_id == caller.organization_id, ~User.active)
        .correlate(None)
    )
