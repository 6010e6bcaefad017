import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hourlay.devices.models import DeviceState
from hourlay.devices.schemas import Platform
from hourlay.organizations.models import DistanceUnit
from hourlay.organizations.schemas import Branch, Organization, TimeZone, WeekStartDay
from hourlay.pagination import Page
from hourlay.schemas import ApiModel, CurrencyCode, Email, Name, TypedCode
from hourlay.users.schemas import IdList, Permission, User

NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
# A password to verify. A short one is a wrong password, not a field error.
Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
DeviceKey = Annotated[str, StringConstraints(min_length=8, max_length=200)]


class SignUp(ApiModel):
    name: Name
    base_currency: CurrencyCode
    branch_name: Name
    display_name: Name
    email: Email
    password: NewPassword
    device_key: DeviceKey
    device_name: Name
    platform: Platform
    time_zone: TimeZone = "UTC"
    week_start_day: WeekStartDay = 1
    distance_unit: DistanceUnit = DistanceUnit.KM


class SignUpStatus(ApiModel):
    is_open: bool
    has_organization: bool


class Credentials(ApiModel):
    email: Email
    password: Password
    device_key: DeviceKey


class TokenRefresh(ApiModel):
    refresh_token: str = Field(max_length=2000)


class SessionDevice(ApiModel):
    id: UUID
    state: DeviceState


class Session(ApiModel):
    access_token: str
    refresh_token: str
    user: User
    device: SessionDevice | None


class SignUpSession(Session):
    recovery_code: str


class CurrentUser(ApiModel):
    user: User
    organization: Organization
    permissions: list[Permission]
    is_administrator: bool
    # The branches whose data the user sees.
    branches: list[Branch]
    daily_digest_enabled: bool
    weekly_reminder_enabled: bool
    has_recovery_code: bool


class InviteCreate(ApiModel):
    email: Email
    display_name: Name
    role_id: UUID
    branch_ids: IdList


class Invite(ApiModel):
    id: UUID
    email: str
    display_name: str
    role_id: UUID
    branch_ids: list[UUID]
    expires_at: dt.datetime


class IssuedInvite(Invite):
    invite_code: str


class InvitePage(Page[Invite]):
    pass


class InviteAcceptance(ApiModel):
    invite_code: TypedCode
    password: NewPassword
    device_key: DeviceKey


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordReset(ApiModel):
    reset_code: TypedCode
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class RecoveryCodeRequest(ApiModel):
    password: Password


class RecoveryCode(ApiModel):
    recovery_code: str
