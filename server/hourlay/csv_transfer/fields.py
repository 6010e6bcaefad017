"""The fields of each entity's files, in the order of an export's columns."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy.orm import Session

from hourlay.csv_transfer.schemas import CsvEntity
from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.custom_attributes.schemas import MAX_VALUE_LENGTH
from hourlay.custom_attributes.values import load_definitions
from hourlay.expenses.schemas import Distance
from hourlay.lookups.currencies import list_circulating_currencies
from hourlay.names import normalize_name
from hourlay.projects.schemas import BudgetMinutes
from hourlay.schemas import (
    Amount,
    CalendarDate,
    Email,
    ExchangeRate,
    MileageRate,
    Name,
    NonNegativeAmount,
    Note,
)


class CellType(Enum):
    TEXT = auto()
    ID = auto()
    BOOLEAN = auto()
    DATE = auto()
    NUMBER = auto()
    # A number that may carry a currency or a distance unit.
    QUANTITY = auto()
    # Both are read as minutes. DURATION takes its unit from the header and is written in hours.
    DURATION = auto()
    MINUTES = auto()


class Use(Enum):
    BOTH = auto()
    # Accepted from other tools' files, and in neither an export nor the template.
    IMPORT = auto()
    EXPORT = auto()


@dataclass(frozen=True, slots=True)
class Field:
    key: str
    # The header in an export and in the template.
    label: str
    type: CellType = CellType.TEXT
    # The request type of the matching form field, so that a cell obeys the same limits.
    rule: TypeAdapter[Any] | None = None
    use: Use = Use.BOTH
    # Spreadsheets fill an unused number with 0.
    is_zero_empty: bool = False


NAME_RULE = TypeAdapter(Name)
AMOUNT_RULE = TypeAdapter(Amount)
NON_NEGATIVE_AMOUNT_RULE = TypeAdapter(NonNegativeAmount)
DATE_RULE = TypeAdapter(CalendarDate)
MILEAGE_RATE_RULE: TypeAdapter[Decimal] = TypeAdapter(MileageRate)
RATE_RULE = TypeAdapter(ExchangeRate)
ATTRIBUTE_TEXT_RULE = TypeAdapter(Annotated[str, StringConstraints(max_length=MAX_VALUE_LENGTH)])

ID = Field("id", "ID", CellType.ID)
DATE = Field("date", "Date", CellType.DATE, DATE_RULE)
NAME = Field("name", "Name", rule=NAME_RULE)
PROJECT = Field("project", "Project", rule=NAME_RULE)
CUSTOMER = Field("customer", "Customer", rule=NAME_RULE)
BILLABLE = Field("billable", "Billable", CellType.BOOLEAN)
NOTE = Field("note", "Note", rule=TypeAdapter(Note))
OWNER_FIELDS = (
    Field("person", "Person"),
    Field("email", "Email"),
    Field("firstName", "First name", use=Use.IMPORT),
    Field("lastName", "Last name", use=Use.IMPORT),
)
STATE_FIELDS = (
    Field("state", "State", use=Use.EXPORT),
    Field("invoiced", "Invoiced", CellType.BOOLEAN, use=Use.EXPORT),
)

EXPENSE_FIELDS = (
    DATE,
    *OWNER_FIELDS,
    PROJECT,
    CUSTOMER,
    Field("type", "Type", rule=NAME_RULE),
    Field("accountCode", "Account code", use=Use.EXPORT),
    Field("merchant", "Merchant", rule=NAME_RULE),
    Field("paymentType", "Payment type", rule=NAME_RULE),
    Field("reimbursable", "Reimbursable", CellType.BOOLEAN, use=Use.IMPORT),
    Field("location", "Location", rule=NAME_RULE),
    Field("amount", "Amount", CellType.QUANTITY, AMOUNT_RULE),
    Field("currency", "Currency"),
    Field("originalAmount", "Original amount", CellType.QUANTITY, AMOUNT_RULE, Use.IMPORT),
    Field("originalCurrency", "Original currency", use=Use.IMPORT),
    Field("taxAmount", "Tax amount", CellType.QUANTITY, NON_NEGATIVE_AMOUNT_RULE),
    Field("fxRate", "Exchange rate", CellType.NUMBER, RATE_RULE),
    Field("baseAmount", "Base amount", CellType.NUMBER, use=Use.EXPORT),
    Field("distance", "Distance", CellType.QUANTITY, TypeAdapter(Distance), is_zero_empty=True),
    Field("distanceUnit", "Distance unit"),
    Field("rate", "Mileage rate", CellType.QUANTITY, MILEAGE_RATE_RULE, is_zero_empty=True),
    BILLABLE,
    NOTE,
    *STATE_FIELDS,
    Field("paidOn", "Reimbursed on", CellType.DATE, use=Use.EXPORT),
    Field("paymentReference", "Reimbursement reference", use=Use.EXPORT),
    ID,
)
TIME_FIELDS = (
    DATE,
    *OWNER_FIELDS,
    PROJECT,
    CUSTOMER,
    Field("task", "Task", rule=NAME_RULE),
    Field("duration", "Hours", CellType.DURATION),
    Field("minutes", "Minutes", CellType.MINUTES),
    Field("kind", "Kind"),
    BILLABLE,
    Field("hourlyRate", "Hourly rate", CellType.NUMBER, use=Use.EXPORT),
    Field("billableAmount", "Billable amount", CellType.NUMBER, use=Use.EXPORT),
    NOTE,
    *STATE_FIELDS,
    ID,
)
PROJECT_FIELDS = (
    Field("projectName", "Project", rule=NAME_RULE),
    Field("branch", "Branch"),
    Field("projectType", "Type"),
    CUSTOMER,
    Field("status", "Status"),
    Field("budget", "Budget", CellType.QUANTITY, AMOUNT_RULE, is_zero_empty=True),
    Field("budgetIncludesTime", "Budget includes time", CellType.BOOLEAN),
    Field(
        "budgetMinutes",
        "Budget hours",
        CellType.DURATION,
        TypeAdapter(BudgetMinutes),
        is_zero_empty=True,
    ),
    ID,
)
TASK_FIELDS = (
    Field("title", "Title", rule=NAME_RULE),
    PROJECT,
    Field("assignee", "Assignee"),
    Field("status", "Status", rule=NAME_RULE),
    BILLABLE,
    Field("dueDate", "Due date", CellType.DATE, DATE_RULE),
    ID,
)
CUSTOMER_FIELDS = (NAME, Field("email", "Email", rule=TypeAdapter(Email)), ID)
FX_RATE_FIELDS = (
    DATE,
    Field("base", "Base"),
    Field("quote", "Quote"),
    Field("fxRate", "Rate", CellType.NUMBER, RATE_RULE),
    Field("source", "Source"),
    ID,
)

# The European Central Bank's file has a column for each currency, which holds its price of a euro.
EURO_RATE_PREFIX = "perEuro."
EURO_RATE_FIELDS = tuple(
    Field(f"{EURO_RATE_PREFIX}{code}", code, CellType.NUMBER, RATE_RULE, Use.IMPORT)
    for code in list_circulating_currencies()
    if code != "EUR"
)

FIELDS = {
    CsvEntity.EXPENSE: EXPENSE_FIELDS,
    CsvEntity.TIME: TIME_FIELDS,
    CsvEntity.PROJECT: PROJECT_FIELDS,
    CsvEntity.TASK: TASK_FIELDS,
    CsvEntity.CUSTOMER: CUSTOMER_FIELDS,
    CsvEntity.FX_RATE: FX_RATE_FIELDS + EURO_RATE_FIELDS,
}

# Names an entity in the access log.
ENTITY_LABELS = {
    CsvEntity.EXPENSE: "Expenses",
    CsvEntity.TIME: "Time entries",
    CsvEntity.PROJECT: "Projects",
    CsvEntity.TASK: "Tasks",
    CsvEntity.CUSTOMER: "Customers",
    CsvEntity.FX_RATE: "Exchange rates",
}

ATTRIBUTE_PREFIX = "attributes."
ATTRIBUTE_CELL_TYPES = {AttributeType.NUMBER: CellType.NUMBER, AttributeType.DATE: CellType.DATE}


def load_attributes(
    session: Session, organization_id: UUID, entity: CsvEntity
) -> dict[str, CustomAttribute]:
    if entity in (CsvEntity.CUSTOMER, CsvEntity.FX_RATE):
        return {}
    return load_definitions(session, organization_id, AttributeEntity(entity))


def list_fields(entity: CsvEntity, attributes: dict[str, CustomAttribute]) -> list[Field]:
    fields = list(FIELDS[entity])
    reserved_labels = {normalize_name(field.label) for field in fields}
    for attribute_id, attribute in attributes.items():
        is_reserved = attribute.name_key in reserved_labels
        label = f"{attribute.name} (attribute)" if is_reserved else attribute.name
        cell_type = ATTRIBUTE_CELL_TYPES.get(attribute.type, CellType.TEXT)
        rule = ATTRIBUTE_TEXT_RULE if cell_type == CellType.TEXT else None
        fields.append(Field(f"{ATTRIBUTE_PREFIX}{attribute_id}", label, cell_type, rule))
    return fields
