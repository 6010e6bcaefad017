from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_branch_access, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import validate_attributes
from hourlay.customers.models import Customer
from hourlay.errors import ConflictError, IdConflictError
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch
from hourlay.projects import schemas
from hourlay.projects.models import Project, ProjectStatus
from hourlay.projects.rules import require_budget_change_allowed, require_customer_matches_type
from hourlay.projects.scope import get_writable_project
from hourlay.records import (
    delete_if_unreferenced,
    find_record,
    require_references,
)
from hourlay.users.permissions import Action, Entity


def create_project(session: Session, caller: Caller, values: schemas.ProjectCreate) -> Project:
    require_permission(caller, Entity.PROJECT, Action.ADD)
    if project := find_repeated_create(session, caller, Project, values.id):
        if not caller.can_access_branch(project.branch_id):
            raise IdConflictError(project.id)
        return project
    project = Project(
        id=values.id, organization_id=caller.organization_id, budget_includes_time=False
    )
    store_project(session, caller, project, values)
    return project


def update_project(
    session: Session, caller: Caller, project_id: UUID, values: schemas.ProjectInput
) -> Project:
    require_permission(caller, Entity.PROJECT, Action.UPDATE)
    project = get_writable_project(session, caller, project_id)
    store_project(session, caller, project, values)
    return project


def set_project_status(
    session: Session, caller: Caller, project_id: UUID, status: ProjectStatus
) -> Project:
    require_permission(caller, Entity.PROJECT, Action.UPDATE)
    project = get_writable_project(session, caller, project_id)
    project.status = status
    session.flush()
    mark_changed(session, caller.organization_id, Resource.PROJECTS)
    return project


def delete_project(session: Session, caller: Caller, project_id: UUID) -> None:
    """Tasks and rates are deleted with the project. An entry's foreign key prevents deletion."""
    require_permission(caller, Entity.PROJECT, Action.DELETE)
    project = find_record(session, Project, caller.organization_id, project_id)
    if project is None:
        return
    require_branch_access(caller, project.branch_id)
    if not delete_if_unreferenced(session, project):
        raise ConflictError("project_in_use", f"Project {project_id} has entries. Archive it.")
    mark_changed(session, caller.organization_id, Resource.PROJECTS, Resource.TASKS)


def store_project(
    session: Session, caller: Caller, project: Project, values: schemas.ProjectInput
) -> None:
    organization_id = caller.organization_id
    require_references(session, Branch, organization_id, [values.branch_id], "branchId")
    require_branch_access(caller, values.branch_id)
    require_customer_matches_type(values.type, values.customer_id)
    if values.customer_id is not None:
        require_references(session, Customer, organization_id, [values.customer_id], "customerId")
    require_budget_change_allowed(caller, project, values.budget, values.budget_includes_time)

    project.attributes = validate_attributes(
        session, organization_id, AttributeEntity.PROJECT, values.attributes, project.attributes
    )
    project.name = values.name
    project.name_key = normalize_name(values.name)
    project.branch_id = values.branch_id
    project.type = values.type
    project.customer_id = values.customer_id
    project.budget = values.budget
    project.budget_includes_time = values.budget_includes_time
    project.budget_minutes = values.budget_minutes
    session.add(project)
    session.flush()
    mark_changed(session, organization_id, Resource.PROJECTS)
