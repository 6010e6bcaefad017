from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from hourlay.lookups.currencies import describe_currency
from hourlay.lookups.models import LookupKind
from hourlay.pagination import Page, PageQuery
from hourlay.schemas import Amount, ApiModel, DecimalString, Name


class LookupFields(ApiModel):
    name: Name
    icon: Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,40}$")] | None = None
    account_code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=40)] | None = (
        None
    )
    limit_amount: Amount | None = None
    employee_paid: bool = False


class LookupCreate(LookupFields):
    id: UUID | None = None
    kind: LookupKind


class LookupUpdate(LookupFields):
    active: bool = True


class Lookup(ApiModel):
    id: UUID
    kind: LookupKind
    name: str
    active: bool
    icon: str | None
    account_code: str | None
    limit_amount: DecimalString | None
    employee_paid: bool

    @computed_field  # type: ignore[prop-decorator]
    @property
    def currency_name(self) -> str | None:
        return describe_currency(self.name) if self.kind == LookupKind.CURRENCY else None


class LookupQuery(PageQuery):
    kind: LookupKind | None = None


class LookupPage(Page[Lookup]):
    pass


class Currency(ApiModel):
    code: str
    name: str


class CurrencyPage(Page[Currency]):
    pass


class Removal(ApiModel):
    # False when the record is in use and was deactivated instead.
    deleted: bool


class TaskStatusCreate(ApiModel):
    id: UUID | None = None
    name: Name
    closed: bool = False


class TaskStatusUpdate(ApiModel):
    name: Name
    closed: bool
    active: bool = True


class TaskStatusOrder(ApiModel):
    status_ids: list[UUID] = Field(max_length=200)


class TaskStatus(ApiModel):
    id: UUID
    name: str
    order: int
    closed: bool
    active: bool


class TaskStatusPage(Page[TaskStatus]):
    pass
