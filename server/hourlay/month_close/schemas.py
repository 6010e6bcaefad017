import datetime as dt
from uuid import UUID

from pydantic import Field

from hourlay.schemas import ApiModel, CalendarDate, DecimalString


class OpenItemsQuery(ApiModel):
    end_date: CalendarDate


class PersonOpenItems(ApiModel):
    """Totals only, because a draft is visible to its owner alone."""

    user_id: UUID
    user_name: str
    user_photo_key: UUID | None
    unsubmitted_expense_count: int
    unsubmitted_minutes: int
    latest_unsubmitted_time_date: dt.date | None


class OpenItems(ApiModel):
    """What is unfinished on or before `endDate`."""

    people: list[PersonOpenItems] = Field(description="Who has draft or denied entries.")
    submitted_expense_count: int
    submitted_timesheet_count: int
    owed_amount: DecimalString
    uninvoiced_expense_count: int
    uninvoiced_minutes: int


class LockDateUpdate(ApiModel):
    lock_date: CalendarDate | None = Field(description="Null unlocks every period.")
