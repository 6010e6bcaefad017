import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hourlay.pagination import Page
from hourlay.reimbursements.models import MAX_REFERENCE_LENGTH
from hourlay.schemas import ApiModel, CalendarDate, DecimalString


class ReimbursementCreate(ApiModel):
    id: UUID | None = None
    user_ids: list[UUID] = Field(min_length=1, max_length=1000)
    expected_amount: DecimalString = Field(
        description="What the caller saw as owed to `userIds`. Another total gets 409."
    )
    paid_on: CalendarDate
    reference: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_REFERENCE_LENGTH)
    ]


class PersonAmount(ApiModel):
    user_id: UUID
    user_name: str
    user_photo_key: UUID | None
    amount: DecimalString
    expense_count: int
    oldest_date: dt.date


class OwedSummary(ApiModel):
    amount: DecimalString
    people: list[PersonAmount]


class Reimbursement(ApiModel):
    """`amount` and `people` cover the expenses that the caller may see."""

    id: UUID
    paid_on: dt.date
    reference: str
    recorded_by_name: str
    amount: DecimalString
    people: list[PersonAmount]


class ReimbursementPage(Page[Reimbursement]):
    pass
