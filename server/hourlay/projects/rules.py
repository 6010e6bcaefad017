"""Rules for a project's fields. They run no query, so the CSV import calls them for each row."""

from decimal import Decimal
from uuid import UUID

from hourlay.access.caller import Caller, require_permission
from hourlay.errors import InvalidFieldError
from hourlay.projects.models import Project, ProjectType
from hourlay.users.permissions import Action, Entity


def require_customer_matches_type(project_type: ProjectType, customer_id: UUID | None) -> None:
    if project_type == ProjectType.INTERNAL and customer_id is not None:
        raise InvalidFieldError(
            "customerId", "internal_with_customer", "customerId must be null when type is internal."
        )


def require_budget_change_allowed(
    caller: Caller, project: Project, budget: Decimal | None, includes_time: bool
) -> None:
    """Watching the status while changing a budget that includes time would reveal hourly rates."""
    is_changed = (budget, includes_time) != (project.budget, project.budget_includes_time)
    if is_changed and (includes_time or project.budget_includes_time):
        require_permission(caller, Entity.REPORT, Action.VIEW)
