"""The entries that a caller's Insights cover."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement

from hourlay.access.caller import Caller
from hourlay.expenses.models import Expense
from hourlay.insights.schemas import EntryScope, InsightsQuery
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.permissions import Action, Entity


def find_entry_scope(caller: Caller, entity: Entity) -> EntryScope | None:
    if caller.can_view_team_entries(entity):
        return EntryScope.TEAM
    return EntryScope.OWN if caller.has_permission(entity, Action.VIEW) else None


def build_entry_conditions(
    model: type[Expense | TimeEntry],
    caller: Caller,
    scope: EntryScope,
    project_ids: Collection[UUID],
    query: InsightsQuery,
) -> list[ColumnElement[bool]]:
    # With a list of ids MySQL reads one date range of the covering index for each project.
    # With a join or a subquery it reads every date of each project.
    conditions: list[ColumnElement[bool]] = [
        model.project_id.in_(project_ids),
        model.date.between(query.start_date, query.end_date),
    ]
    if scope == EntryScope.OWN:
        conditions.append(model.user_id == caller.user_id)
    return conditions
