from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hourlay.custom_attributes.schemas import AttributeFilters, AttributeValues
from hourlay.pagination import Page, PageQuery
from hourlay.projects.models import ProjectStatus, ProjectType
from hourlay.schemas import Amount, ApiModel, DecimalString, Name, NonNegativeAmount, SearchText

MAX_BUDGET_MINUTES = 1_000_000 * 60

BudgetMinutes = Annotated[int, Field(ge=1, le=MAX_BUDGET_MINUTES)]


class ProjectInput(ApiModel):
    name: Name
    branch_id: UUID
    type: ProjectType
    customer_id: UUID | None = None
    budget: Amount | None = None
    budget_includes_time: bool = False
    budget_minutes: BudgetMinutes | None = None
    attributes: AttributeValues = Field(default_factory=dict)


class ProjectCreate(ProjectInput):
    id: UUID | None = None


class Project(ApiModel):
    id: UUID
    name: str
    branch_id: UUID
    branch_name: str
    type: ProjectType
    customer_id: UUID | None
    customer_name: str | None
    status: ProjectStatus
    budget: DecimalString | None
    budget_includes_time: bool
    budget_minutes: int | None
    attributes: dict[str, str]


class ProjectPage(Page[Project]):
    pass


class ProjectQuery(PageQuery):
    search: SearchText = ""
    branch_id: UUID | None = None
    type: ProjectType | None = None
    status: ProjectStatus | None = None
    attribute: AttributeFilters = Field(default_factory=list)


class ProjectOption(ApiModel):
    """What a picker needs to know about a project."""

    id: UUID
    name: str
    branch_id: UUID
    branch_name: str
    type: ProjectType
    status: ProjectStatus
    # The caller's recent time entries and expenses on the project.
    usage_count: int


class ProjectOptionPage(Page[ProjectOption]):
    pass


class ProjectRateInput(ApiModel):
    hourly_rate: NonNegativeAmount


class ProjectRate(ApiModel):
    user_id: UUID
    user_name: str
    # The person's own rate, which applies where `hourly_rate` is null.
    default_hourly_rate: DecimalString | None
    hourly_rate: DecimalString | None


class ProjectRateList(ApiModel):
    items: list[ProjectRate]


class BudgetStatus(StrEnum):
    OK = "ok"
    WARNING = "warning"
    EXCEEDED = "exceeded"


class Spending(ApiModel):
    """Amounts in the base currency. `spent_amount` is the sum of the other two."""

    spent_amount: DecimalString
    approved_amount: DecimalString
    submitted_amount: DecimalString


class MoneyBudgetUsage(ApiModel):
    status: BudgetStatus
    budget: DecimalString
    includes_time: bool
    # Both are null where they would reveal hourly rates to the caller.
    used_percent: int | None
    spending: Spending | None


class HoursBudgetUsage(ApiModel):
    status: BudgetStatus
    budget_minutes: int
    used_percent: int
    approved_minutes: int
    submitted_minutes: int


class BudgetUsage(ApiModel):
    """Declared here so that the responses of expenses and timesheets can embed it."""

    project_id: UUID
    project_name: str
    # The worse of the two budgets' statuses.
    status: BudgetStatus
    money: MoneyBudgetUsage | None
    hours: HoursBudgetUsage | None
