from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import build_attribute_conditions
from hourlay.customers.models import Customer
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch
from hourlay.pagination import PageQuery, fetch_page
from hourlay.projects import schemas
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope, get_visible_project
from hourlay.users.permissions import Action, Entity

PROJECT_ROWS = (
    select(
        Project.__table__, Branch.name.label("branch_name"), Customer.name.label("customer_name")
    )
    .join(Branch, Branch.id == Project.branch_id)
    .outerjoin(Customer, Customer.id == Project.customer_id)
)
SORT_COLUMNS = [Project.name_key, Project.id]


def list_projects(
    session: Session, caller: Caller, query: schemas.ProjectQuery
) -> schemas.ProjectPage:
    require_permission(caller, Entity.PROJECT, Action.VIEW)
    statement = PROJECT_ROWS.where(
        build_project_scope(caller),
        *build_attribute_conditions(
            session,
            caller.organization_id,
            AttributeEntity.PROJECT,
            Project.attributes,
            query.attribute,
        ),
    )
    if query.branch_id:
        statement = statement.where(Project.branch_id == query.branch_id)
    if query.type:
        statement = statement.where(Project.type == query.type)
    if query.status:
        statement = statement.where(Project.status == query.status)
    if search_key := normalize_name(query.search):
        statement = statement.where(
            or_(
                Project.name_key.contains(search_key, autoescape=True),
                Customer.name_key.contains(search_key, autoescape=True),
            )
        )
    rows, next_cursor = fetch_page(session, statement, query, SORT_COLUMNS)
    return schemas.ProjectPage(items=rows, next_cursor=next_cursor)


def list_project_options(
    session: Session, caller: Caller, query: PageQuery, usage_counts: Mapping[UUID, int]
) -> schemas.ProjectOptionPage:
    """Needs no permission on projects: every form that logs an entry must name one."""
    statement = PROJECT_ROWS.where(build_project_scope(caller))
    rows, next_cursor = fetch_page(session, statement, query, SORT_COLUMNS)
    options = [
        schemas.ProjectOption(**row._mapping, usage_count=usage_counts.get(row.id, 0))
        for row in rows
    ]
    return schemas.ProjectOptionPage(items=options, next_cursor=next_cursor)


def get_project(session: Session, caller: Caller, project_id: UUID) -> schemas.Project:
    require_permission(caller, Entity.PROJECT, Action.VIEW)
    return describe_project(session, get_visible_project(session, caller, project_id))


def describe_project(session: Session, project: Project) -> schemas.Project:
    row = session.execute(PROJECT_ROWS.where(Project.id == project.id)).one()
    return schemas.Project.model_validate(row)
