import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hourlay.custom_attributes.schemas import AttributeFilters, AttributeValues
from hourlay.organizations.models import DistanceUnit
from hourlay.pagination import Page, PageQuery
from hourlay.projects.schemas import BudgetUsage
from hourlay.schemas import (
    Amount,
    ApiModel,
    CalendarDate,
    CurrencyCode,
    DecimalString,
    ExchangeRate,
    MileageRate,
    Name,
    NonNegativeAmount,
    Note,
    SearchText,
)
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.schemas import MAX_BATCH_SIZE, HistoryEntry

MAX_RECEIPT_COUNT = 10

Distance = Annotated[DecimalString, Field(gt=0, max_digits=9, decimal_places=2)]


class ExpenseAmountInput(ApiModel):
    """The fields that decide an expense's amounts."""

    date: CalendarDate
    amount: Amount | None = Field(default=None, description="Required unless isMileage.")
    currency: CurrencyCode | None = Field(default=None, description="Required unless isMileage.")
    tax_amount: NonNegativeAmount | None = None
    fx_rate: ExchangeRate | None = Field(
        default=None, description="A typed rate. Used only while no stored rate applies."
    )
    is_mileage: bool = False
    distance: Distance | None = Field(default=None, description="Required if isMileage.")
    distance_unit: DistanceUnit | None = Field(
        default=None, description="Defaults to the organization's unit."
    )
    rate: MileageRate | None = Field(
        default=None, description="Defaults to the organization's mileage rate."
    )


class ExpenseUpdate(ExpenseAmountInput):
    project_id: UUID
    type_id: UUID
    merchant_id: UUID | None = None
    merchant_name: Name | None = Field(
        default=None, description="Matched to a merchant or added as one, if merchantId is null."
    )
    payment_type_id: UUID | None = None
    location_id: UUID | None = None
    location_name: Name | None = Field(
        default=None, description="Matched to a location or added as one, if locationId is null."
    )
    note: Note = ""
    billable: bool = False
    attributes: AttributeValues = Field(default_factory=dict)
    receipt_keys: list[UUID] = Field(default_factory=list, max_length=MAX_RECEIPT_COUNT)


class ExpenseCreate(ExpenseUpdate):
    id: UUID | None = None


class ExpenseFlag(StrEnum):
    POSSIBLE_DUPLICATE = "possibleDuplicate"
    RECEIPT_MISSING = "receiptMissing"
    OVER_LIMIT = "overLimit"
    TYPED_RATE = "typedRate"
    STALE_RATE = "staleRate"
    CHANGED_MILEAGE_RATE = "changedMileageRate"


class Expense(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    user_active: bool
    project_id: UUID
    project_name: str
    branch_id: UUID
    date: dt.date
    type_id: UUID
    type_name: str
    type_icon: str | None
    merchant_id: UUID | None
    merchant_name: str | None
    payment_type_id: UUID | None
    payment_type_name: str | None
    location_id: UUID | None
    location_name: str | None
    amount: DecimalString
    currency: str
    tax_amount: DecimalString | None
    fx_rate: DecimalString | None
    fx_rate_date: dt.date | None
    fx_rate_typed: bool
    base_amount: DecimalString | None
    is_mileage: bool
    distance: DecimalString | None
    distance_unit: DistanceUnit | None
    rate: DecimalString | None
    note: str
    billable: bool
    attributes: dict[str, str]
    receipt_keys: list[UUID]
    state: ApprovalState
    version: int
    reason: str | None
    submitted_at: dt.datetime | None
    imported: bool
    invoiced_at: dt.datetime | None
    reimbursement_id: UUID | None
    flags: list[ExpenseFlag] = Field(description="Empty once the expense is approved.")


class ExpenseDetail(Expense):
    history: list[HistoryEntry]
    lacks_approver: bool = Field(description="Submitted, and nobody else can decide it.")


class SubmittedExpense(ExpenseDetail):
    budget_warnings: list[BudgetUsage]


class ExpenseBatch(ApiModel):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ExpenseRefusal(ApiModel):
    id: UUID
    code: str


class ExpenseBatchResult(ApiModel):
    submitted_ids: list[UUID]
    refusals: list[ExpenseRefusal]
    budget_warnings: list[BudgetUsage]


class ExpensePage(Page[Expense]):
    pass


class ExpenseQuery(PageQuery):
    search: SearchText | None = Field(default=None, description="Part of the merchant or note.")
    state: list[ApprovalState] = Field(default_factory=list, max_length=len(ApprovalState))
    user_id: UUID | None = None
    project_id: UUID | None = None
    branch_id: UUID | None = None
    type_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    billable: bool | None = None
    owed: bool = Field(default=False, description="Only approved expenses awaiting reimbursement.")
    reimbursement_id: UUID | None = None
    attribute: AttributeFilters = Field(default_factory=list)


class ExpenseUsage(ApiModel):
    """A combination of choices in the caller's recent expenses."""

    is_mileage: bool
    project_id: UUID
    type_id: UUID
    merchant_id: UUID | None
    payment_type_id: UUID | None
    location_id: UUID | None
    currency: str
    distance_unit: DistanceUnit | None
    billable: bool
    use_count: int


class ExpenseUsageList(ApiModel):
    items: list[ExpenseUsage] = Field(description="The most recently used combination is first.")
