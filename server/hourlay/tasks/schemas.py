import datetime as dt
from uuid import UUID

from pydantic import Field

from hourlay.custom_attributes.schemas import AttributeFilters, AttributeValues
from hourlay.pagination import Page, PageQuery
from hourlay.schemas import ApiModel, CalendarDate, Name, SearchText


class TaskUpdate(ApiModel):
    project_id: UUID
    title: Name
    assignee_id: UUID | None = None
    status_id: UUID | None = Field(
        default=None, description="Defaults to the current status, or the first open one."
    )
    billable: bool = False
    due_date: CalendarDate | None = None
    attributes: AttributeValues = Field(default_factory=dict)


class TaskCreate(TaskUpdate):
    id: UUID | None = None


class TaskStatusChange(ApiModel):
    status_id: UUID | None = None
    closed: bool = Field(
        default=True, description="Without statusId, selects the first closed or open status."
    )


class TaskSummary(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    project_archived: bool
    title: str
    assignee_id: UUID | None
    assignee_name: str | None
    status_id: UUID
    status_name: str
    closed: bool
    billable: bool
    due_date: dt.date | None
    attributes: dict[str, str]


class Task(TaskSummary):
    logged_minutes: int = Field(description="The business time that the caller may see.")


class TaskPage(Page[Task]):
    pass


class TaskOption(ApiModel):
    id: UUID
    project_id: UUID
    title: str
    billable: bool


class TaskOptionList(ApiModel):
    items: list[TaskOption]


class TaskQuery(PageQuery):
    search: SearchText | None = Field(default=None, description="Part of the title.")
    project_id: UUID | None = None
    assignee_id: UUID | None = None
    status_id: UUID | None = None
    closed: bool | None = None
    attribute: AttributeFilters = Field(default_factory=list)
