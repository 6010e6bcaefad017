"""The report: what selects its entries, and the figures that the document shows."""

import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from hourlay.custom_attributes.models import AttributeType
from hourlay.organizations.models import DistanceUnit
from hourlay.projects.schemas import BudgetUsage
from hourlay.schemas import ApiModel, CalendarDate, DecimalString

MAX_ATTRIBUTE_COLUMNS = 3


class ReportType(StrEnum):
    TIME = "time"
    EXPENSE = "expense"
    COMBINED = "combined"


class ReportGrouping(StrEnum):
    DATE = "date"
    PERSON = "person"
    PROJECT = "project"
    # Expenses have no task, so this groups them by type.
    TASK = "task"
    # The two types of time are billable and non-billable.
    TYPE = "type"


class ChartInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class OpenPeriod(ApiModel):
    """Both dates are inclusive. A missing date leaves that side open."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: dt.date | None, info: ValidationInfo) -> dt.date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise PydanticCustomError("end_before_start", "endDate must not be before startDate")
        return end_date


class ReportFilter(OpenPeriod):
    type: ReportType = ReportType.COMBINED
    project_id: UUID | None = None
    user_id: UUID | None = None
    branch_id: UUID | None = None
    include_submitted: bool = False
    # Only billable entries of customer projects that are neither invoiced nor imported history.
    uninvoiced_only: bool = False


class ReportQuery(ReportFilter):
    group_by: ReportGrouping = ReportGrouping.DATE
    attribute_ids: list[UUID] = Field(default=[], max_length=MAX_ATTRIBUTE_COLUMNS)
    include_budget: bool = False
    include_rows: bool = True


class ReportTotals(ApiModel):
    entry_count: int
    submitted_count: int
    minutes: int
    billable_minutes: int
    # Billable time that had no hourly rate at submission, and so has no amount.
    unrated_minutes: int
    # The billable amount of time, or the base amount of expenses.
    amount: DecimalString
    billable_amount: DecimalString


class ReportGroup(ApiModel):
    # The `groupKey` of the group's rows. A date when the section is grouped by date.
    key: str
    label: str
    totals: ReportTotals


class ReportAttribute(ApiModel):
    id: UUID
    name: str
    type: AttributeType


class ReportSection(ApiModel):
    group_by: ReportGrouping
    attributes: list[ReportAttribute]
    groups: list[ReportGroup]
    totals: ReportTotals


class ReportRow(ApiModel):
    id: UUID
    group_key: str
    date: dt.date
    user_name: str
    project_name: str
    note: str
    billable: bool
    is_submitted: bool
    # Maps the id of each of the section's attributes to the row's value, if it has one.
    attributes: dict[str, str]


class ReportTimeRow(ReportRow):
    entry_type: Literal["time"] = "time"
    task_title: str | None
    minutes: int
    hourly_rate: DecimalString | None
    billable_amount: DecimalString | None


class ReportReceipt(ApiModel):
    key: UUID
    is_image: bool


class ReportExpenseRow(ReportRow):
    entry_type: Literal["expense"] = "expense"
    type_name: str
    merchant_name: str | None
    amount: DecimalString
    currency: str
    fx_rate: DecimalString
    base_amount: DecimalString
    distance: DecimalString | None
    distance_unit: DistanceUnit | None
    mileage_rate: DecimalString | None
    receipts: list[ReportReceipt]


class ChartBar(ApiModel):
    start_date: dt.date
    minutes: int
    expense_amount: DecimalString


class ReportChart(ApiModel):
    interval: ChartInterval
    bars: list[ChartBar]


class TaskStatusCount(ApiModel):
    name: str
    closed: bool
    task_count: int


class ReportProject(ApiModel):
    id: UUID
    name: str
    customer_name: str | None
    customer_email: str | None


class InvoiceTotal(ApiModel):
    entry_count: int
    amount: DecimalString


class InvoiceStatus(ApiModel):
    """Covers approved billable entries. Imported history is in neither total."""

    waiting: InvoiceTotal
    invoiced: InvoiceTotal


class InvoiceMarking(OpenPeriod):
    type: ReportType = ReportType.COMBINED
    user_id: UUID | None = None
    # The total that the caller saw. The request is refused if the entries no longer match it.
    expected_entry_count: int
    expected_amount: DecimalString


class Report(ApiModel):
    type: ReportType
    start_date: dt.date
    end_date: dt.date
    file_name: str
    currency: str
    project: ReportProject | None
    user_name: str | None
    branch_name: str | None
    uninvoiced_only: bool

    entry_count: int
    total_minutes: int
    # The base amount of all expenses.
    total_amount: DecimalString
    # Billable time and billable expenses.
    billable_amount: DecimalString
    time: ReportSection | None
    expenses: ReportSection | None
    # Empty if `includeRows` is false or `entryCount` exceeds `maxRowCount`. Totals stay complete.
    rows: list[Annotated[ReportTimeRow | ReportExpenseRow, Field(discriminator="entry_type")]]
    max_row_count: int

    chart: ReportChart
    task_statuses: list[TaskStatusCount]
    budget: BudgetUsage | None
    # Only for one customer project.
    invoice_status: InvoiceStatus | None
