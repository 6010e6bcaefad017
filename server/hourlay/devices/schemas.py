import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from hourlay.devices.models import DeviceState
from hourlay.pagination import Page, PageQuery
from hourlay.schemas import ApiModel, Name, TypedCode

Platform = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=32)]


class DeviceRequest(ApiModel):
    name: Name
    platform: Platform


class DeviceRecovery(ApiModel):
    recovery_code: TypedCode


class Device(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    name: str
    platform: str
    state: DeviceState
    requested_at: dt.datetime
    last_seen_at: dt.datetime
    decided_by: UUID | None
    decided_by_name: str | None
    decided_at: dt.datetime | None


class DeviceQuery(PageQuery):
    state: DeviceState | None = None
    user_id: UUID | None = None


class DevicePage(Page[Device]):
    pass
