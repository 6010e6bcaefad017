"""Queries that apply to any record of an organization."""

from collections.abc import Collection
from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from hourlay.errors import InvalidFieldError, NotFoundError


class OrganizationRecord(Protocol):
    id: Any
    organization_id: Any


RecordT = TypeVar("RecordT", bound=OrganizationRecord)


DUPLICATE_ENTRY_ERROR_NUMBER = 1062


def get_record(
    session: Session, model: type[RecordT], organization_id: UUID, record_id: UUID
) -> RecordT:
    """Return the record named in a path. Another organization's record is not found."""
    record = find_record(session, model, organization_id, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def find_record(
    session: Session, model: type[RecordT], organization_id: UUID, record_id: UUID
) -> RecordT | None:
    """Like `get_record`, but None for an unused id, so that a repeated delete succeeds."""
    record = session.get(model, record_id)
    if record is not None and record.organization_id != organization_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def require_references(
    session: Session,
    model: type[OrganizationRecord],
    organization_id: UUID,
    record_ids: Collection[UUID],
    field: str,
) -> None:
    """Check that the ids in the request field `field` name records of the organization."""
    match_count = session.scalar(
        select(func.count()).where(
            model.organization_id == organization_id, model.id.in_(record_ids)
        )
    )
    if match_count != len(set(record_ids)):
        raise InvalidFieldError(field, "not_found", f"{field} names an unknown {model.__name__}.")


def is_duplicate_entry(error: IntegrityError) -> bool:
    return error.orig is not None and error.orig.args[0] == DUPLICATE_ENTRY_ERROR_NUMBER


def flush_unique_name(session: Session, name: str) -> None:
    """Flush, and report a violated unique index as an error of the `name` field."""
    try:
        session.flush()
    except IntegrityError as error:
        if not is_duplicate_entry(error):
            raise
        raise InvalidFieldError("name", "name_taken", f"name {name!r} is in use.") from error


def delete_if_unreferenced(session: Session, record: object) -> bool:
    """Delete `record` and return True, unless a foreign key refers to it."""
    try:
        with session.begin_nested():
            session.delete(record)
    except IntegrityError:
        return False
    return True
