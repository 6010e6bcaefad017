from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, String, cast, func, or_, select
from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.errors import ConflictError, InvalidFieldError
from hourlay.organizations.models import Branch
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import require_references
from hourlay.users import schemas
from hourlay.users.models import Role, User
from hourlay.users.permissions import PredefinedRole

IS_ADMINISTRATOR = Role.predefined_role.is_not_distinct_from(PredefinedRole.ADMINISTRATOR)
USER_ORDER = [User.display_name, User.id]


def select_users(organization_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(
            User.id,
            User.display_name,
            User.photo_key,
            User.branch_ids,
            User.active,
            User.email,
            User.role_id,
            Role.name.label("role_name"),
            IS_ADMINISTRATOR.label("is_administrator"),
        )
        .join(Role, Role.id == User.role_id)
        .where(User.organization_id == organization_id)
    )


def describe_user(session: Session, user: User) -> schemas.User:
    row = session.execute(select_users(user.organization_id).where(User.id == user.id)).one()
    return schemas.User.model_validate(row)


def list_users(session: Session, organization_id: UUID, query: PageQuery) -> schemas.UserPage:
    rows, next_cursor = fetch_page(session, select_users(organization_id), query, USER_ORDER)
    return schemas.UserPage(items=rows, next_cursor=next_cursor)


def list_people(
    session: Session, organization_id: UUID, branch_ids: Collection[UUID] | None, query: PageQuery
) -> schemas.PersonPage:
    """List the Administrators and the users in `branch_ids`, or everyone when it is None."""
    statement = select_users(organization_id)
    if branch_ids is not None:
        statement = statement.where(build_colleague_condition(branch_ids))
    rows, next_cursor = fetch_page(session, statement, query, USER_ORDER)
    page = schemas.PersonPage(items=rows, next_cursor=next_cursor)
    if branch_ids is not None:
        for person in page.items:
            person.branch_ids = [item for item in person.branch_ids if item in branch_ids]
    return page


def build_colleague_condition(branch_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the Administrators and the users in `branch_ids`. Needs a join with `Role`."""
    shares_branch = [
        cast(User.branch_ids, String).contains(str(branch_id)) for branch_id in branch_ids
    ]
    return or_(IS_ADMINISTRATOR, *shares_branch)


def list_active_administrators(session: Session, organization_id: UUID) -> list[User]:
    statement = (
        select(User)
        .join(Role, Role.id == User.role_id)
        .where(User.organization_id == organization_id, User.active, IS_ADMINISTRATOR)
    )
    return list(session.scalars(statement))


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def require_unused_email(session: Session, email: str, field: str = "email") -> None:
    if find_user_by_email(session, email) is not None:
        raise InvalidFieldError(field, "email_taken", f"{email} belongs to a user already.")


def require_role_and_branches(
    session: Session, organization_id: UUID, role_id: UUID, branch_ids: list[UUID]
) -> None:
    require_references(session, Role, organization_id, [role_id], "roleId")
    require_references(session, Branch, organization_id, branch_ids, "branchIds")


def update_user(session: Session, user: User, values: schemas.UserUpdate) -> None:
    require_role_and_branches(session, user.organization_id, values.role_id, values.branch_ids)
    if values.role_id != user.role_id:
        require_other_administrator(session, user)
    user.role_id = values.role_id
    user.branch_ids = list(dict.fromkeys(values.branch_ids))
    if "hourly_rate" in values.model_fields_set:
        user.hourly_rate = values.hourly_rate
    mark_changed(session, user.organization_id, Resource.PEOPLE, Resource.ACCOUNT)


def set_user_active(session: Session, user: User, active: bool) -> None:
    if not active:
        require_other_administrator(session, user)
    user.active = active
    mark_changed(session, user.organization_id, Resource.PEOPLE, Resource.ACCOUNT)


def update_profile(session: Session, user: User, values: schemas.ProfileUpdate) -> None:
    for field, value in values:
        setattr(user, field, value)
    mark_changed(session, user.organization_id, Resource.PEOPLE, Resource.ACCOUNT)


def require_other_administrator(session: Session, user: User) -> None:
    # The lock on the role makes two Administrators who demote each other take turns.
    administrator_role_id = session.scalar(
        select(Role.id)
        .where(
            Role.organization_id == user.organization_id,
            Role.predefined_role == PredefinedRole.ADMINISTRATOR,
        )
        .with_for_update()
    )
    other_count = session.scalar(
        select(func.count()).where(
            User.role_id == administrator_role_id, User.active, User.id != user.id
        )
    )
    if other_count == 0:
        raise ConflictError("last_administrator", f"User {user.id} is the last Administrator.")


def remove_branch_from_users(session: Session, organization_id: UUID, branch_id: UUID) -> None:
    for user in session.scalars(select(User).where(User.organization_id == organization_id)):
        user.branch_ids = [item for item in user.branch_ids if item != branch_id]
