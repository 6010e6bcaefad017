import datetime as dt
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from pydantic_core import PydanticCustomError

from hourlay.schemas import ApiModel, CalendarDate, DecimalString


class InsightsQuery(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise PydanticCustomError("end_before_start", "endDate is before startDate")
        return self


class EntryScope(StrEnum):
    """Whose entries a figure covers."""

    TEAM = "team"
    OWN = "own"


class TrendInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class AmountShare(ApiModel):
    id: UUID
    name: str
    amount: DecimalString


class AmountTrendPoint(ApiModel):
    start_date: dt.date
    end_date: dt.date
    amount: DecimalString


class SpendInsights(ApiModel):
    """Submitted and approved expenses in the base currency. Shares are ordered largest first."""

    scope: EntryScope
    total_amount: DecimalString
    by_project: list[AmountShare]
    by_type: list[AmountShare]
    by_person: list[AmountShare]
    by_branch: list[AmountShare]
    trend: list[AmountTrendPoint]


class MinutesShare(ApiModel):
    id: UUID
    name: str
    minutes: int


class MinutesTrendPoint(ApiModel):
    start_date: dt.date
    end_date: dt.date
    minutes: int


class HoursInsights(ApiModel):
    """Submitted and approved business time. Shares are ordered largest first."""

    scope: EntryScope
    total_minutes: int
    billable_minutes: int
    # Null without view on report.
    billable_amount: DecimalString | None
    by_project: list[MinutesShare]
    by_person: list[MinutesShare]
    by_branch: list[MinutesShare]
    trend: list[MinutesTrendPoint]


class Insights(ApiModel):
    """`spend` or `hours` is null when the caller may view no entries of that kind."""

    trend_interval: TrendInterval
    spend: SpendInsights | None
    hours: HoursInsights | None


class ProjectMonthlyMinutes(ApiModel):
    project_id: UUID
    project_name: str
    # One value for each of `HoursByMonth.months`.
    minutes: list[int]


class HoursByMonth(ApiModel):
    # The first day of each month that has any time, in order.
    months: list[dt.date]
    projects: list[ProjectMonthlyMinutes]
