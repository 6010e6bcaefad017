"""Writes the access log."""

from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.models import MAX_EVENT_DETAIL_LENGTH, AccessAction, AccessEvent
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
