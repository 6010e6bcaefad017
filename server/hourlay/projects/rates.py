"""Hourly rates that override a person's own rate on one project."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.colleagues import require_colleagues
from hourlay.changes import Resource, mark_changed
from hourlay.projects import schemas
from hourlay.projects.models import ProjectRate
from hourlay.projects.scope import get_visible_project, get_writable_project
from hourlay.records import get_record
from hourlay.users.models import Role, User
from hourlay.users.permissions import Action, Entity, PredefinedRole


def list_project_rates(
    session: Session, caller: Caller, project_id: UUID
) -> schemas.ProjectRateList:
    """List everyone who can log time on the project, and anyone else who has a rate on it."""
    require_permission(caller, Entity.REPORT, Action.VIEW)
    project = get_visible_project(session, caller, project_id)
    rows = session.execute(
        select(
            User.id.label("user_id"),
            User.display_name.label("user_name"),
            User.hourly_rate.label("default_hourly_rate"),
            User.branch_ids,
            Role.predefined_role,
            ProjectRate.hourly_rate,
        )
        .select_from(User)
        .join(Role, Role.id == User.role_id)
        .outerjoin(
            ProjectRate, and_(ProjectRate.user_id == User.id, ProjectRate.project_id == project_id)
        )
        .where(User.organization_id == caller.organization_id, User.active)
        .order_by(User.display_name, User.id)
    )
    return schemas.ProjectRateList(
        items=[
            row
            for row in rows
            if project.branch_id in row.branch_ids
            or row.predefined_role == PredefinedRole.ADMINISTRATOR
            or row.hourly_rate is not None
        ]
    )


def set_project_rate(
    session: Session, caller: Caller, project_id: UUID, user_id: UUID, hourly_rate: Decimal
) -> None:
    require_rate_editor(session, caller, project_id, user_id)
    session.execute(
        insert(ProjectRate)
        .values(project_id=project_id, user_id=user_id, hourly_rate=hourly_rate)
        .on_duplicate_key_update(hourly_rate=hourly_rate)
    )
    mark_changed(session, caller.organization_id, Resource.PROJECTS)


def delete_project_rate(session: Session, caller: Caller, project_id: UUID, user_id: UUID) -> None:
    require_rate_editor(session, caller, project_id, user_id)
    session.execute(
        delete(ProjectRate).where(
            ProjectRate.project_id == project_id, ProjectRate.user_id == user_id
        )
    )
    mark_changed(session, caller.organization_id, Resource.PROJECTS)


def require_rate_editor(session: Session, caller: Caller, project_id: UUID, user_id: UUID) -> None:
    require_permission(caller, Entity.PROJECT, Action.UPDATE)
    require_permission(caller, Entity.REPORT, Action.VIEW)
    get_writable_project(session, caller, project_id)
    get_record(session, User, caller.organization_id, user_id)
    # The rate of a person who has left the branch stays editable.
    if session.get(ProjectRate, (project_id, user_id)) is None:
        require_colleagues(session, caller, [user_id])
