from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hourlay.access import schemas
from hourlay.access.caller import Caller
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction, AccessList
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.access.resolver import is_list_member
from hourlay.changes import Resource, mark_changed
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import (
    find_record,
    flush_unique_name,
    get_record,
    require_references,
)
from hourlay.users.models import Role, User
from hourlay.users.permissions import merge_grants
from hourlay.users.schemas import (
    PermissionSource,
    UserDetail,
    convert_to_grants,
    convert_to_permissions,
)
from hourlay.users.service import describe_user


def select_access_lists(organization_id: UUID) -> Select[AccessList]:
    return select(AccessList).where(AccessList.organization_id == organization_id)


def describe_access_list(access_list: AccessList) -> schemas.AccessList:
    return schemas.AccessList(
        id=access_list.id,
        name=access_list.name,
        user_ids=access_list.user_ids,
        role_ids=access_list.role_ids,
        branch_ids=access_list.branch_ids,
        permissions=convert_to_permissions(merge_grants(access_list.grants)),
    )


def list_access_lists(session: Session, caller: Caller, query: PageQuery) -> schemas.AccessListPage:
    statement = select_access_lists(caller.organization_id).add_columns(AccessList.name_key)
    rows, next_cursor = fetch_page(session, statement, query, [AccessList.name_key])
    items = [describe_access_list(row.AccessList) for row in rows]
    return schemas.AccessListPage(items=items, next_cursor=next_cursor)


def create_access_list(
    session: Session, caller: Caller, values: schemas.AccessListCreate
) -> AccessList:
    if access_list := find_repeated_create(session, caller, AccessList, values.id):
        return access_list
    access_list = AccessList(id=values.id, organization_id=caller.organization_id)
    save_access_list(session, access_list, values)
    record_change(session, caller, f"Added access list {access_list.name}")
    return access_list


def update_access_list(
    session: Session, caller: Caller, access_list_id: UUID, values: schemas.AccessListUpdate
) -> AccessList:
    access_list = get_record(session, AccessList, caller.organization_id, access_list_id)
    save_access_list(session, access_list, values)
    record_change(session, caller, f"Edited access list {access_list.name}")
    return access_list


def delete_access_list(session: Session, caller: Caller, access_list_id: UUID) -> None:
    if access_list := find_record(session, AccessList, caller.organization_id, access_list_id):
        session.delete(access_list)
        record_change(session, caller, f"Deleted access list {access_list.name}")


def save_access_list(
    session: Session, access_list: AccessList, values: schemas.AccessListUpdate
) -> None:
    organization_id = access_list.organization_id
    require_references(session, User, organization_id, values.user_ids, "userIds")
    require_references(session, Role, organization_id, values.role_ids, "roleIds")
    require_references(session, Branch, organization_id, values.branch_ids, "branchIds")
    access_list.name = values.name
    access_list.name_key = normalize_name(values.name)
    access_list.user_ids = values.user_ids
    access_list.role_ids = values.role_ids
    access_list.branch_ids = values.branch_ids
    access_list.grants = convert_to_grants(values.permissions)
    session.add(access_list)
    flush_unique_name(session, values.name)


def record_change(session: Session, caller: Caller, detail: str) -> None:
    record_event(session, caller, AccessAction.PERMISSIONS_CHANGED, detail)
    mark_changed(session, caller.organization_id, Resource.PEOPLE, Resource.ACCOUNT)


def remove_from_access_lists(session: Session, organization_id: UUID, deleted_id: UUID) -> None:
    """Drop a deleted role or branch from every access list."""
    for access_list in session.scalars(select_access_lists(organization_id)):
        access_list.role_ids = [item for item in access_list.role_ids if item != deleted_id]
        access_list.branch_ids = [item for item in access_list.branch_ids if item != deleted_id]


def describe_user_access(session: Session, user: User) -> UserDetail:
    """Return the user with their effective permissions and the source of each."""
    access_lists = [
        item
        for item in session.scalars(select_access_lists(user.organization_id))
        if is_list_member(user, item.user_ids, item.role_ids, item.branch_ids)
    ]
    sources: list[Role | AccessList] = [session.get_one(Role, user.role_id), *access_lists]
    return UserDetail(
        **dict(describe_user(session, user)),
        hourly_rate=user.hourly_rate,
        permissions=convert_to_permissions(merge_grants(*(source.grants for source in sources))),
        permission_sources=[
            PermissionSource(
                id=source.id,
                name=source.name,
                is_role=isinstance(source, Role),
                permissions=convert_to_permissions(merge_grants(source.grants)),
            )
            for source in sources
        ],
    )
