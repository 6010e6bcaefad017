"""Which time entries and timesheets a caller may see, as SQL conditions."""

from sqlalchemy import ColumnElement, and_, exists, false, or_, true

from hourlay.access.caller import Caller
from hourlay.access.colleagues import select_deactivated_user_ids
from hourlay.projects.models import Project
from hourlay.projects.scope import select_project_ids
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState


def build_time_entry_scope(caller: Caller) -> ColumnElement[bool]:
    return and_(TimeEntry.project_id.in_(select_project_ids(caller)), build_owner_scope(caller))


def build_owner_scope(caller: Caller) -> ColumnElement[bool]:
    """The part of the scope that ignores branches. Use it with a condition on the project."""
    conditions: list[ColumnElement[bool]] = [false()]
    if caller.has_permission(Entity.TIME, Action.VIEW):
        conditions.append(TimeEntry.user_id == caller.user_id)
    if caller.can_view_team_entries(Entity.TIME):
        conditions.append(TimeEntry.state != ApprovalState.DRAFT)
    if caller.is_administrator:
        conditions.append(TimeEntry.user_id.in_(select_deactivated_user_ids(caller)))
    return or_(*conditions)


def build_timesheet_scope(caller: Caller) -> ColumnElement[bool]:
    conditions: list[ColumnElement[bool]] = [false()]
    if caller.has_permission(Entity.TIME, Action.VIEW):
        conditions.append(Timesheet.user_id == caller.user_id)
    if caller.can_view_team_entries(Entity.TIME):
        # A denied timesheet whose entries were deleted is in no branch.
        has_entries = exists().where(TimeEntry.timesheet_id == Timesheet.id).correlate(Timesheet)
        conditions.append(
            and_(
                Timesheet.state != ApprovalState.DRAFT,
                has_entries,
                build_branch_coverage_condition(caller),
            )
        )
    return and_(Timesheet.organization_id == caller.organization_id, or_(*conditions))


def build_decidable_timesheet_condition(caller: Caller) -> ColumnElement[bool]:
    if not caller.has_permission(Entity.TIME, Action.APPROVE):
        return false()
    return and_(
        Timesheet.organization_id == caller.organization_id,
        Timesheet.state == ApprovalState.SUBMITTED,
        Timesheet.user_id != caller.user_id,
        build_branch_coverage_condition(caller),
    )


def build_branch_coverage_condition(caller: Caller) -> ColumnElement[bool]:
    """Whether the caller's branches cover every entry of the timesheet."""
    if caller.is_administrator:
        return true()
    return ~(
        exists()
        .where(
            TimeEntry.timesheet_id == Timesheet.id,
            Project.id == TimeEntry.project_id,
            Project.branch_id.not_in(caller.branch_ids),
        )
        .correlate(Timesheet)
    )
