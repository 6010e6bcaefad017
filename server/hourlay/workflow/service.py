"""The approval states of expenses and timesheets.

Callers lock the item's row first and check entity permissions and branches themselves. Each
transition returns False, and changes nothing, when the request repeats one already applied.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_administrator
from hourlay.clock import get_current_instant
from hourlay.errors import ConflictError, ForbiddenError
from hourlay.users.models import User
from hourlay.workflow.models import (
    EDITABLE_STATES,
    Approvable,
    ApprovalState,
    Transition,
    TransitionAction,
)
from hourlay.workflow.schemas import Approval, Denial, HistoryEntry, Reopening

STATE_AFTER = {
    TransitionAction.SUBMITTED: ApprovalState.SUBMITTED,
    TransitionAction.WITHDRAWN: ApprovalState.DRAFT,
    TransitionAction.APPROVED: ApprovalState.APPROVED,
    TransitionAction.DENIED: ApprovalState.DENIED,
    TransitionAction.REOPENED: ApprovalState.DRAFT,
}


def require_editable(state: ApprovalState) -> None:
    if state not in EDITABLE_STATES:
        raise ForbiddenError("read_only", f"An entry in state {state} is read-only.")


def require_owner(caller: Caller, owner_id: UUID) -> None:
    if owner_id != caller.user_id:
        raise ForbiddenError("not_owner", "Only the owner can change this entry.")


def require_owner_or_delegate(session: Session, caller: Caller, owner_id: UUID) -> None:
    """Allow the owner. An Administrator is the delegate of a deactivated owner."""
    if owner_id == caller.user_id:
        return
    if not caller.is_administrator or session.get_one(User, owner_id).active:
        raise ForbiddenError("not_owner", "Only the owner can submit or delete this entry.")


def submit_item(session: Session, caller: Caller, item: Approvable) -> bool:
    require_owner_or_delegate(session, caller, item.user_id)
    if item.state not in EDITABLE_STATES:
        return False
    item.submitted_at = get_current_instant()
    apply_transition(session, caller, item, TransitionAction.SUBMITTED)
    return True


def withdraw_item(session: Session, caller: Caller, item: Approvable) -> bool:
    require_owner(caller, item.user_id)
    if item.state == ApprovalState.DRAFT:
        return False
    require_state(item, ApprovalState.SUBMITTED)
    apply_transition(session, caller, item, TransitionAction.WITHDRAWN)
    return True


def approve_item(session: Session, caller: Caller, item: Approvable, approval: Approval) -> bool:
    return decide_item(session, caller, item, TransitionAction.APPROVED, approval.version, None)


def deny_item(session: Session, caller: Caller, item: Approvable, denial: Denial) -> bool:
    return decide_item(
        session, caller, item, TransitionAction.DENIED, denial.version, denial.reason
    )


def reopen_item(session: Session, caller: Caller, item: Approvable, reopening: Reopening) -> bool:
    require_administrator(caller)
    if item.state == ApprovalState.DRAFT and item.reason == reopening.reason:
        return False
    require_state(item, ApprovalState.APPROVED)
    apply_transition(session, caller, item, TransitionAction.REOPENED, reopening.reason)
    return True


def decide_item(
    session: Session,
    caller: Caller,
    item: Approvable,
    action: TransitionAction,
    version: int,
    reason: str | None,
) -> bool:
    if item.user_id == caller.user_id:
        raise ForbiddenError("own_item", "The owner of an item cannot approve or deny it.")
    if item.state == STATE_AFTER[action] and item.approver_id == caller.user_id:
        return False
    if version != item.version:
        raise ConflictError("stale_version", f"version is {version}, expected {item.version}.")
    require_state(item, ApprovalState.SUBMITTED)
    apply_transition(session, caller, item, action, reason)
    return True


def require_state(item: Approvable, expected_state: ApprovalState) -> None:
    if item.state != expected_state:
        raise ForbiddenError("invalid_state", f"state is {item.state}, expected {expected_state}.")


def apply_transition(
    session: Session,
    caller: Caller,
    item: Approvable,
    action: TransitionAction,
    reason: str | None = None,
) -> None:
    is_decision = action in (TransitionAction.APPROVED, TransitionAction.DENIED)
    item.state = STATE_AFTER[action]
    item.version += 1
    item.reason = reason
    item.approver_id = caller.user_id if is_decision else None
    item.decided_at = get_current_instant() if is_decision else None
    session.add(
        Transition(
            organization_id=item.organization_id,
            item_id=item.id,
            actor_id=caller.user_id,
            action=action,
            reason=reason,
        )
    )


def list_history(session: Session, item_id: UUID) -> list[HistoryEntry]:
    rows = session.execute(
        select(
            Transition.id,
            Transition.action,
            User.display_name.label("actor_name"),
            Transition.reason,
            Transition.at,
        )
        .join(User, User.id == Transition.actor_id)
        .where(Transition.item_id == item_id)
        .order_by(Transition.at, Transition.id)
    )
    return [HistoryEntry.model_validate(row) for row in rows]


def delete_history(session: Session, item_id: UUID) -> None:
    session.execute(delete(Transition).where(Transition.item_id == item_id))
