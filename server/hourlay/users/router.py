from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.access_lists import describe_user_access, remove_from_access_lists
from hourlay.access.auth_sessions import end_auth_sessions
from hourlay.access.dependencies import AdministratorDep, CallerDep
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.dependencies import SessionDep
from hourlay.pagination import PageQuery
from hourlay.records import find_record, get_record
from hourlay.users import roles, schemas, service
from hourlay.users.models import Role, User

router = APIRouter(tags=["users"])


@router.get("/people")
def list_people(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.PersonPage:
    """The Administrators and the users who share a branch with the caller."""
    return service.list_people(session, caller.organization_id, caller.get_branch_limit(), query)


@router.get("/users")
def list_users(
    session: SessionDep, caller: AdministratorDep, query: Annotated[PageQuery, Query()]
) -> schemas.UserPage:
    return service.list_users(session, caller.organization_id, query)


@router.get("/users/{user_id}")
def get_user(session: SessionDep, caller: AdministratorDep, user_id: UUID) -> schemas.UserDetail:
    return describe_user_access(session, get_record(session, User, caller.organization_id, user_id))


@router.put("/users/{user_id}")
def update_user(
    session: SessionDep, caller: AdministratorDep, user_id: UUID, values: schemas.UserUpdate
) -> schemas.UserDetail:
    user = get_record(session, User, caller.organization_id, user_id)
    changes_access = (user.role_id, set(user.branch_ids)) != (
        values.role_id,
        set(values.branch_ids),
    )
    service.update_user(session, user, values)
    detail = describe_user_access(session, user)
    if changes_access:
        subject = f"{user.display_name}, {detail.role_name}"
        record_event(session, caller, AccessAction.PERMISSIONS_CHANGED, subject)
    return detail


@router.post("/users/{user_id}/deactivate")
def deactivate_user(
    session: SessionDep, caller: AdministratorDep, user_id: UUID
) -> schemas.UserDetail:
    user = get_record(session, User, caller.organization_id, user_id)
    if user.active:
        service.set_user_active(session, user, False)
        end_auth_sessions(session, user.id)
        record_event(session, caller, AccessAction.USER_DEACTIVATED, user.display_name)
    return describe_user_access(session, user)


@router.post("/users/{user_id}/reactivate")
def reactivate_user(
    session: SessionDep, caller: AdministratorDep, user_id: UUID
) -> schemas.UserDetail:
    user = get_record(session, User, caller.organization_id, user_id)
    if not user.active:
        service.set_user_active(session, user, True)
        record_event(session, caller, AccessAction.USER_REACTIVATED, user.display_name)
    return describe_user_access(session, user)


@router.get("/roles")
def list_roles(
    session: SessionDep, caller: AdministratorDep, query: Annotated[PageQuery, Query()]
) -> schemas.RolePage:
    return roles.list_roles(session, caller.organization_id, query)


@router.post("/roles", status_code=201)
def create_role(
    session: SessionDep, caller: AdministratorDep, values: schemas.RoleCreate
) -> schemas.Role:
    role = find_repeated_create(session, caller, Role, values.id)
    if role is None:
        role = Role(id=values.id, organization_id=caller.organization_id)
        roles.save_role(session, role, values)
        record_event(session, caller, AccessAction.PERMISSIONS_CHANGED, f"Added role {role.name}")
    return roles.describe_role(role)


@router.put("/roles/{role_id}")
def update_role(
    session: SessionDep, caller: AdministratorDep, role_id: UUID, values: schemas.RoleUpdate
) -> schemas.Role:
    role = get_record(session, Role, caller.organization_id, role_id)
    roles.save_role(session, role, values)
    record_event(session, caller, AccessAction.PERMISSIONS_CHANGED, f"Edited role {role.name}")
    return roles.describe_role(role)


@router.delete("/roles/{role_id}", status_code=204)
def delete_role(session: SessionDep, caller: AdministratorDep, role_id: UUID) -> None:
    if role := find_record(session, Role, caller.organization_id, role_id):
        roles.delete_role(session, role)
        remove_from_access_lists(session, caller.organization_id, role_id)
        record_event(session, caller, AccessAction.PERMISSIONS_CHANGED, f"Deleted role {role.name}")
