"""The other users that a caller may name or act for."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.errors import ForbiddenError
from hourlay.users.models import User
from hourlay.users.service import build_colleague_condition, select_users


def require_colleagues(session: Session, caller: Caller, user_ids: Collection[UUID]) -> None:
    """Refuse a write that names a user of the organization whom the caller does not see."""
    branch_ids = caller.get_branch_limit()
    if branch_ids is None:
        return
    outsider = session.execute(
        select_users(caller.organization_id).where(
            User.id.in_(user_ids), ~build_colleague_condition(branch_ids)
        )
    ).first()
    if outsider is not None:
        raise ForbiddenError(
            "branch_denied", f"User {outsider.id} is outside the caller's branches."
        )


def select_deactivated_user_ids(caller: Caller) -> Select[UUID]:
    """Return a subquery of the owners whose drafts an Administrator submits or discards."""
    return (
        select(User.id)
        .where(User.organization_id == caller.organization_id, ~User.active)
        .correlate(None)
    )
