from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.errors import ConflictError, ForbiddenError
from hourlay.names import normalize_name
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import delete_if_unreferenced, flush_unique_name
from hourlay.users import schemas
from hourlay.users.models import Role
from hourlay.users.permissions import merge_grants


def describe_role(role: Role) -> schemas.Role:
    return schemas.Role(
        id=role.id,
        name=role.name,
        predefined=role.predefined_role is not None,
        predefined_role=role.predefined_role,
        permissions=schemas.convert_to_permissions(merge_grants(role.grants)),
    )


def list_roles(session: Session, organization_id: UUID, query: PageQuery) -> schemas.RolePage:
    statement = select(Role, Role.id).where(Role.organization_id == organization_id)
    rows, next_cursor = fetch_page(session, statement, query, [Role.id])
    return schemas.RolePage(
        items=[describe_role(row.Role) for row in rows], next_cursor=next_cursor
    )


def save_role(session: Session, role: Role, values: schemas.RoleUpdate) -> None:
    require_custom_role(role)
    role.name = values.name
    role.name_key = normalize_name(values.name)
    role.grants = schemas.convert_to_grants(values.permissions)
    session.add(role)
    flush_unique_name(session, values.name)
    mark_changed(session, role.organization_id, Resource.PEOPLE, Resource.ACCOUNT)


def delete_role(session: Session, role: Role) -> None:
    require_custom_role(role)
    if not delete_if_unreferenced(session, role):
        raise ConflictError("role_in_use", f"Role {role.id} has users or invites.")
    mark_changed(session, role.organization_id, Resource.PEOPLE)


def require_custom_role(role: Role) -> None:
    if role.predefined_role is not None:
        raise ForbiddenError("predefined_role", f"Role {role.name} is predefined and read-only.")
