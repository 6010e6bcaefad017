from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.rate_limits import consume_email_quota
from hourlay.access.resolver import find_caller
from hourlay.errors import InvalidFieldError
from hourlay.mail.content import EmailContent, Figure
from hourlay.mail.formatting import format_day
from hourlay.mail.outbox import enqueue_email
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project
from hourlay.tasks.models import Task
from hourlay.users.models import User


def require_assignable(session: Session, project: Project, assignee_id: UUID) -> None:
    """An assignee must be active and able to see the project."""
    assignee = find_caller(session, assignee_id)
    if assignee is None or assignee.organization_id != project.organization_id:
        raise InvalidFieldError(
            "assigneeId", "not_found", f"assigneeId {assignee_id} is not an active user."
        )
    if not assignee.can_access_branch(project.branch_id):
        raise InvalidFieldError(
            "assigneeId",
            "assignee_outside_branch",
            f"assigneeId {assignee_id} is not in branch {project.branch_id}.",
        )


def notify_assignee(session: Session, caller: Caller, task: Task, project: Project) -> None:
    """Email the assignee, unless they assigned the task themselves."""
    if task.assignee_id is None or task.assignee_id == caller.user_id:
        return
    consume_email_quota(session, caller.user_id)
    content = EmailContent(
        subject=f"New task: {task.title}",
        heading=task.title,
        subheading=project.name,
        paragraphs=[
            f"{caller.display_name} assigned this task to you. "
            "You'll find it under My tasks in Hourlay, where one tap starts its timer."
        ],
        figures=[Figure("Due", format_day(task.due_date))] if task.due_date else [],
    )
    enqueue_email(
        session,
        session.get_one(Organization, caller.organization_id),
        session.get_one(User, task.assignee_id).email,
        content,
        reply_to=session.get_one(User, caller.user_id).email,
    )
