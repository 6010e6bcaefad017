"""Which projects a caller can reach. These functions check branches, not entity permissions."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_branch_access
from hourlay.errors import InvalidFieldError, NotFoundError
from hourlay.projects.models import Project, ProjectStatus
from hourlay.records import get_record


def build_project_scope(caller: Caller) -> ColumnElement[bool]:
    is_in_organization = Project.organization_id == caller.organization_id
    if caller.is_administrator:
        return is_in_organization
    return and_(is_in_organization, Project.branch_id.in_(caller.branch_ids))


def select_project_ids(caller: Caller) -> Select[UUID]:
    """Return a subquery for `column.in_(...)`, independent of the enclosing query's joins."""
    return select(Project.id).where(build_project_scope(caller)).correlate(None)


def get_visible_project(session: Session, caller: Caller, project_id: UUID) -> Project:
    """Return a project for reading. One outside the caller's branches is not found."""
    project = get_record(session, Project, caller.organization_id, project_id)
    if not caller.can_access_branch(project.branch_id):
        raise NotFoundError("Project", project_id)
    return project


def get_writable_project(session: Session, caller: Caller, project_id: UUID) -> Project:
    """Return a project for a write. One outside the caller's branches is forbidden."""
    project = get_record(session, Project, caller.organization_id, project_id)
    require_branch_access(caller, project.branch_id)
    return project


def get_open_project(session: Session, caller: Caller, project_id: UUID) -> Project:
    """Return a project that accepts new entries from the caller."""
    project = get_record(session, Project, caller.organization_id, project_id)
    require_open_project(caller, project)
    return project


def require_open_project(caller: Caller, project: Project) -> None:
    require_branch_access(caller, project.branch_id)
    if project.status == ProjectStatus.ARCHIVED:
        raise InvalidFieldError(
            "projectId", "project_archived", f"Project {project.id} is archived."
        )
