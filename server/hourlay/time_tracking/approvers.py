from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.resolver import list_approvers
from hourlay.projects.models import Project
from hourlay.time_tracking.models import TimeEntry, Timesheet
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState


def lacks_approver(session: Session, timesheet: Timesheet) -> bool:
    """Whether the timesheet is submitted and no active person but its owner may decide it."""
    if timesheet.state != ApprovalState.SUBMITTED:
        return False
    branch_ids = session.scalars(
        select(Project.branch_id)
        .join(TimeEntry, TimeEntry.project_id == Project.id)
        .where(TimeEntry.timesheet_id == timesheet.id)
        .distinct()
    ).all()
    return not any(
        person.user_id != timesheet.user_id
        and person.has_permission(Entity.TIME, Action.APPROVE)
        and all(person.can_access_branch(branch_id) for branch_id in branch_ids)
        for person in list_approvers(session, timesheet.organization_id)
    )
