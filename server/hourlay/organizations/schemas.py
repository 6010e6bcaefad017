import datetime as dt
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from hourlay.organizations.models import BranchKind, DistanceUnit, SignInImage
from hourlay.pagination import Page
from hourlay.schemas import (
    ApiModel,
    CurrencyCode,
    DecimalString,
    HexColor,
    MileageRate,
    Name,
    NonNegativeAmount,
)

list_time_zones = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise PydanticCustomError("unknown_time_zone", "Value must be an IANA time zone name")
    return name


TimeZone = Annotated[str, Field(max_length=64), AfterValidator(check_time_zone)]
WeekStartDay = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]


class OrganizationUpdate(ApiModel):
    name: Name
    base_currency: CurrencyCode
    theme_color: HexColor
    logo_key: UUID | None
    sign_in_image: SignInImage
    mileage_rate: MileageRate
    distance_unit: DistanceUnit
    time_zone: TimeZone
    week_start_day: WeekStartDay
    receipt_threshold: NonNegativeAmount | None


class Organization(ApiModel):
    id: UUID
    name: str
    base_currency: str
    theme_color: str
    logo_key: UUID | None
    sign_in_image: SignInImage
    mileage_rate: DecimalString
    distance_unit: DistanceUnit
    time_zone: str
    week_start_day: WeekStartDay
    receipt_threshold: DecimalString | None
    lock_date: dt.date | None


class TimeZonePage(Page[str]):
    pass


class BranchUpdate(ApiModel):
    name: Name
    kind: BranchKind


class BranchCreate(BranchUpdate):
    id: UUID | None = None


class Branch(ApiModel):
    id: UUID
    name: str
    kind: BranchKind


class BranchPage(Page[Branch]):
    pass
