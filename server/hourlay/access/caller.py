import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from hourlay.errors import ForbiddenError, InvalidFieldError
from hourlay.users.permissions import Action, Entity


@dataclass(frozen=True, slots=True)
class Caller:
    """A user with their effective permissions and branches."""

    user_id: UUID
    organization_id: UUID
    # None when a background job acts for the user.
    device_id: UUID | None
    display_name: str
    is_administrator: bool
    # Pairs of an `Entity` value and an `Action` value.
    permissions: frozenset[tuple[str, str]]
    # An Administrator sees every branch, whatever this holds.
    branch_ids: frozenset[UUID]
    # The organization's lock date, which every write of an entry checks.
    lock_date: dt.date | None

    def has_permission(self, entity: Entity, action: Action) -> bool:
        return (entity, action) in self.permissions

    def can_access_branch(self, branch_id: UUID) -> bool:
        return self.is_administrator or branch_id in self.branch_ids

    def get_branch_limit(self) -> frozenset[UUID] | None:
        """Return the ids of the visible branches, or None when all are visible."""
        return None if self.is_administrator else self.branch_ids

    def can_view_team_entries(self, entity: Entity) -> bool:
        """Whether other people's non-draft entries of `entity` (time or expense) are visible."""
        return self.has_permission(entity, Action.APPROVE) or self.has_permission(
            Entity.REPORT, Action.VIEW
        )

    def can_view_rates(self) -> bool:
        """Whether hourly rates, and the amounts computed from them, are visible."""
        return self.has_permission(Entity.REPORT, Action.VIEW)

    def is_date_locked(self, date: dt.date) -> bool:
        return self.lock_date is not None and date <= self.lock_date


def require_permission(caller: Caller, entity: Entity, action: Action) -> None:
    if not caller.has_permission(entity, action):
        raise ForbiddenError("permission_denied", f"The caller lacks {action} on {entity}.")


def require_submit_permission(caller: Caller, entity: Entity) -> None:
    """Guards submit and withdraw. `add` suffices, or its drafts could never be submitted."""
    if not caller.has_permission(entity, Action.ADD):
        require_permission(caller, entity, Action.UPDATE)


def require_entry_reader(caller: Caller, entity: Entity) -> None:
    """Require access to the caller's own or the team's entries of `entity` (time or expense)."""
    if not caller.can_view_team_entries(entity):
        require_permission(caller, entity, Action.VIEW)


def require_administrator(caller: Caller) -> None:
    if not caller.is_administrator:
        raise ForbiddenError("permission_denied", "The caller is not an Administrator.")


def require_branch_access(caller: Caller, branch_id: UUID) -> None:
    if not caller.can_access_branch(branch_id):
        raise ForbiddenError("branch_denied", "The record is outside the caller's branches.")


def require_unlocked_date(caller: Caller, date: dt.date) -> None:
    if caller.is_date_locked(date):
        raise InvalidFieldError(
            "date", "period_locked", f"date {date} is on or before lock date {caller.lock_date}."
        )
