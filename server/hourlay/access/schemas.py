import datetime as dt
from uuid import UUID

from hourlay.access.models import AccessAction
from hourlay.pagination import Page, PageQuery
from hourlay.schemas import ApiModel, CalendarDate, Name
from hourlay.users.schemas import GrantedPermissions, IdList, Permission


class AccessListUpdate(ApiModel):
    name: Name
    user_ids: IdList = []
    role_ids: IdList = []
    branch_ids: IdList = []
    permissions: GrantedPermissions


class AccessListCreate(AccessListUpdate):
    id: UUID | None = None


class AccessList(ApiModel):
    id: UUID
    name: str
    user_ids: list[UUID]
    role_ids: list[UUID]
    branch_ids: list[UUID]
    permissions: list[Permission]


class AccessListPage(Page[AccessList]):
    pass


class AccessEventQuery(PageQuery):
    user_id: UUID | None = None
    action: AccessAction | None = None
    # Both inclusive, in the organization's time zone.
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class AccessEvent(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    device_id: UUID | None
    device_name: str | None
    action: AccessAction
    detail: str
    at: dt.datetime


class AccessEventPage(Page[AccessEvent]):
    pass
