"""Recognizes a create call that repeats an earlier one by its client-generated id."""

from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.errors import IdConflictError
from hourlay.records import OrganizationRecord, RecordT
from hourlay.users.locks import lock_users


class OwnedRecord(OrganizationRecord, Protocol):
    user_id: Any


OwnedRecordT = TypeVar("OwnedRecordT", bound=OwnedRecord)


def find_repeated_create(
    session: Session, caller: Caller, model: type[RecordT], record_id: UUID | None
) -> RecordT | None:
    """Lock the caller, then return the record that an earlier call stored under `record_id`.

    The lock makes a concurrent repeat wait for the first call. Take it before any other lock.
    """
    lock_users(session, [caller.user_id])
    record = None if record_id is None else session.get(model, record_id)
    if record is not None and record.organization_id != caller.organization_id:
        raise IdConflictError(record.id)
    return record


def find_own_repeated_create(
    session: Session, caller: Caller, model: type[OwnedRecordT], record_id: UUID | None
) -> OwnedRecordT | None:
    """Like `find_repeated_create`, for a record that belongs to one user."""
    record = find_repeated_create(session, caller, model, record_id)
    if record is not None and record.user_id != caller.user_id:
        raise IdConflictError(record.id)
    return record
