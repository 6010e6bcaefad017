from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from hourlay.pagination import Page
from hourlay.schemas import ApiModel, DecimalString, Name, NonNegativeAmount
from hourlay.users.permissions import ALL_GRANTS, Action, Entity, Grants, PredefinedRole

IdList = Annotated[list[UUID], Field(max_length=1000)]


class Permission(ApiModel):
    entity: Entity
    actions: list[Action]


def check_grantable(permissions: list[Permission]) -> list[Permission]:
    for permission in permissions:
        if not set(permission.actions) <= set(ALL_GRANTS[permission.entity]):
            raise PydanticCustomError("not_grantable", "approve applies only to time and expense")
    return permissions


GrantedPermissions = Annotated[
    list[Permission], Field(max_length=100), AfterValidator(check_grantable)
]


def convert_to_grants(permissions: list[Permission]) -> Grants:
    grants: Grants = {}
    for permission in permissions:
        grants.setdefault(permission.entity, []).extend(permission.actions)
    return grants


def convert_to_permissions(pairs: Collection[tuple[str, str]]) -> list[Permission]:
    """Group (entity, action) pairs by entity, in the order of the enums."""
    permissions = [
        Permission(
            entity=entity, actions=[action for action in Action if (entity, action) in pairs]
        )
        for entity in Entity
    ]
    return [permission for permission in permissions if permission.actions]


class RoleUpdate(ApiModel):
    name: Name
    permissions: GrantedPermissions


class RoleCreate(RoleUpdate):
    id: UUID | None = None


class Role(ApiModel):
    id: UUID
    name: str
    predefined: bool
    predefined_role: PredefinedRole | None
    permissions: list[Permission]


class RolePage(Page[Role]):
    pass


class Person(ApiModel):
    """What colleagues see of a user."""

    id: UUID
    display_name: str
    photo_key: UUID | None
    branch_ids: list[UUID]
    active: bool
    is_administrator: bool


class PersonPage(Page[Person]):
    pass


class User(Person):
    email: str
    role_id: UUID
    role_name: str


class UserPage(Page[User]):
    pass


class PermissionSource(ApiModel):
    """The user's role, or an access list that includes the user."""

    id: UUID
    name: str
    is_role: bool
    permissions: list[Permission]


class UserDetail(User):
    hourly_rate: DecimalString | None
    permissions: list[Permission]
    permission_sources: list[PermissionSource]


class UserUpdate(ApiModel):
    role_id: UUID
    branch_ids: IdList
    hourly_rate: NonNegativeAmount | None = None


class ProfileUpdate(ApiModel):
    display_name: Name
    photo_key: UUID | None
    daily_digest_enabled: bool
    weekly_reminder_enabled: bool
