import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hourlay.csv_transfer.cells.dates import DateOrder
from hourlay.csv_transfer.cells.durations import DurationUnit
from hourlay.csv_transfer.cells.numbers import DecimalSeparator
from hourlay.schemas import ApiModel, CalendarDate, DecimalString
from hourlay.workflow.models import ApprovalState

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 500


class CsvEntity(StrEnum):
    """Each value is also the permission `Entity` that guards it."""

    EXPENSE = "expense"
    TIME = "time"
    PROJECT = "project"
    TASK = "task"
    CUSTOMER = "customer"
    FX_RATE = "fxRate"


class ImportOptions(ApiModel):
    columns: list[str | None] | None = Field(
        default=None,
        max_length=MAX_COLUMN_COUNT,
        description="The field key of each column, or null to ignore it. Replaces the matching.",
    )
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    duration_unit: DurationUnit | None = None
    project_id: UUID | None = Field(default=None, description="For rows without a project.")
    type_id: UUID | None = Field(default=None, description="For expenses without a type.")
    branch_id: UUID | None = Field(
        default=None, description="For new projects. Defaults to the caller's first branch."
    )
    create_missing: bool = Field(default=False, description="Create the `missingRecords`.")
    assign_unknown_to_caller: bool = Field(
        default=False, description="Import the entries of unknown people as the caller's."
    )
    as_history: bool = Field(
        default=False, description="Import entries as approved. Administrators only."
    )


class ImportRequest(ApiModel):
    entity: CsvEntity
    rows: list[list[str]] = Field(description="Every line of the file, the header included.")
    dry_run: bool = False
    options: ImportOptions | None = None


class ImportField(ApiModel):
    key: str
    label: str


class ImportColumn(ApiModel):
    header: str
    field: str | None
    sample: str = Field(description="The first cell that is not empty.")


class ImportRowError(ApiModel):
    row_number: int = Field(description="Counts data rows from 1.")
    line_number: int = Field(description="The position in the request's `rows`, from 1.")
    field: str | None = Field(description="Null when the error concerns the whole row.")
    code: str


class MissingKind(StrEnum):
    PROJECT = "project"
    TASK = "task"
    CUSTOMER = "customer"
    EXPENSE_TYPE = "expenseType"
    PAYMENT_TYPE = "paymentType"
    TASK_STATUS = "taskStatus"


class MissingRecord(ApiModel):
    """A record that rows name, that does not exist, and that the caller may create."""

    kind: MissingKind
    name: str


class ImportPreviewRow(ApiModel):
    line_number: int
    is_update: bool
    title: str
    detail: str
    date: dt.date | None
    amount: DecimalString | None
    currency: str | None
    minutes: int | None


class ImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    errors: list[ImportRowError]
    header_line_number: int
    totals_line_numbers: list[int] = Field(description="Skipped because they hold totals.")
    fields: list[ImportField]
    columns: list[ImportColumn]
    missing_records: list[MissingRecord]
    preview_rows: list[ImportPreviewRow] = Field(description="The first rows that are written.")


class ExportQuery(ApiModel):
    """A filter that does not apply to `entity` is ignored."""

    entity: CsvEntity
    project_id: UUID | None = None
    user_id: UUID | None = None
    state: list[ApprovalState] = Field(default_factory=list, max_length=len(ApprovalState))
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    reimbursement_id: UUID | None = None


class CsvTable(ApiModel):
    header: list[str]
    rows: list[list[str]]
