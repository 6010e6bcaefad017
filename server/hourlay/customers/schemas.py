from uuid import UUID

from hourlay.pagination import Page
from hourlay.schemas import ApiModel, Email, Name


class CustomerInput(ApiModel):
    name: Name
    email: Email | None = None


class CustomerCreate(CustomerInput):
    id: UUID | None = None


class Customer(ApiModel):
    id: UUID
    name: str
    email: str | None


class CustomerPage(Page[Customer]):
    pass
