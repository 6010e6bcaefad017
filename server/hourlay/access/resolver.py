"""Resolves a user's effective permissions, and the caller of a request."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, String, and_, bindparam, cast, exists, select
from sqlalchemy.orm import Session, aliased

from hourlay.access.caller import Caller
from hourlay.access.models import AccessList, AuthSession
from hourlay.devices.models import Device, DeviceState
from hourlay.errors import ForbiddenError, UnauthenticatedError
from hourlay.organizations.models import Organization
from hourlay.users.models import Role, User
from hourlay.users.permissions import Action, PredefinedRole, merge_grants

GrantRow = Row[*tuple[Any, ...]]

# One row for each active user and each access list of their organization.
USER_GRANTS = (
    select(
        User.id,
        User.organization_id,
        User.display_name,
        User.role_id,
        User.branch_ids,
        Role.predefined_role,
        Role.grants,
        Organization.lock_date,
        AccessList.user_ids.label("list_user_ids"),
        AccessList.role_ids.label("list_role_ids"),
        AccessList.branch_ids.label("list_branch_ids"),
        AccessList.grants.label("list_grants"),
    )
    .select_from(User)
    .join(Role, Role.id == User.role_id)
    .join(Organization, Organization.id == User.organization_id)
    .outerjoin(AccessList, AccessList.organization_id == User.organization_id)
    .where(User.active)
)

# Built once, because every request runs it.
AUTH_SESSION_GRANTS = (
    USER_GRANTS.add_columns(Device.id.label("device_id"), Device.state.label("device_state"))
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(
        Device, and_(Device.user_id == User.id, Device.key_hash == AuthSession.device_key_hash)
    )
    .where(AuthSession.id == bindparam("auth_session_id"))
)


def resolve_caller(session: Session, auth_session_id: UUID) -> Caller:
    """Return the caller of an auth session whose device is authorized."""
    rows = session.execute(AUTH_SESSION_GRANTS, {"auth_session_id": auth_session_id}).all()
    if not rows:
        raise UnauthenticatedError("session_ended", "The auth session has ended.")
    if rows[0].device_state == DeviceState.REVOKED:
        raise ForbiddenError("device_revoked", "The device is revoked.")
    if rows[0].device_state != DeviceState.AUTHORIZED:
        raise ForbiddenError("device_pending", "The device is not authorized yet.")
    return build_caller(rows, rows[0].device_id)


def list_callers(session: Session, organization_id: UUID) -> list[Caller]:
    """Return every active user of the organization with their permissions, in one query."""
    return fetch_callers(session, User.organization_id == organization_id)


def list_approvers(session: Session, organization_id: UUID) -> list[Caller]:
    """Return the active users who may approve time or expenses."""
    # The condition spares every submission from resolving users who cannot be approvers.
    access_list = aliased(AccessList)
    any_list_grants_approve = exists().where(
        access_list.organization_id == organization_id,
        cast(access_list.grants, String).contains(Action.APPROVE),
    )
    may_approve = cast(Role.grants, String).contains(Action.APPROVE) | any_list_grants_approve
    return [
        caller
        for caller in fetch_callers(
            session, (User.organization_id == organization_id) & may_approve
        )
        if any(action == Action.APPROVE for _, action in caller.permissions)
    ]


def find_caller(session: Session, user_id: UUID) -> Caller | None:
    """Return the user with their permissions, or None when they are deactivated."""
    callers = fetch_callers(session, User.id == user_id)
    return callers[0] if callers else None


def fetch_callers(session: Session, condition: ColumnElement[bool]) -> list[Caller]:
    rows_by_user_id: dict[UUID, list[GrantRow]] = {}
    for row in session.execute(USER_GRANTS.where(condition)):
        rows_by_user_id.setdefault(row.id, []).append(row)
    return [build_caller(rows, None) for rows in rows_by_user_id.values()]


def build_caller(rows: Sequence[GrantRow], device_id: UUID | None) -> Caller:
    user = rows[0]
    list_grants = [
        row.list_grants
        for row in rows
        if is_list_member(user, row.list_user_ids, row.list_role_ids, row.list_branch_ids)
    ]
    return Caller(
        user_id=user.id,
        organization_id=user.organization_id,
        device_id=device_id,
        display_name=user.display_name,
        is_administrator=user.predefined_role == PredefinedRole.ADMINISTRATOR,
        permissions=merge_grants(user.grants, *list_grants),
        branch_ids=frozenset(user.branch_ids),
        lock_date=user.lock_date,
    )


def is_list_member(
    user: User | GrantRow, user_ids: list[UUID], role_ids: list[UUID], branch_ids: list[UUID]
) -> bool:
    """Whether an access list includes the user, their role or one of their branches."""
    return (
        user.id in user_ids
        or user.role_id in role_ids
        or not set(branch_ids).isdisjoint(user.branch_ids)
    )
