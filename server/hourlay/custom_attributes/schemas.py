from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hourlay.custom_attributes.models import AttributeEntity, AttributeType
from hourlay.pagination import Page
from hourlay.schemas import ApiModel, Name

MAX_VALUE_LENGTH = 500

# The `attributes` field of a request: values by attribute id. An empty value clears one.
AttributeValues = Annotated[
    dict[
        Annotated[str, StringConstraints(max_length=36)],
        Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_VALUE_LENGTH)],
    ],
    Field(max_length=100),
]
# A list's repeatable `attribute` query parameter: `<attribute id>:<value>`.
AttributeFilters = Annotated[
    list[Annotated[str, StringConstraints(pattern=r"^[0-9a-f-]{36}:.{1,500}$")]],
    Field(max_length=10),
]
Choices = Annotated[list[Name], Field(max_length=100)]


class CustomAttributeCreate(ApiModel):
    id: UUID | None = None
    entity: AttributeEntity
    name: Name
    type: AttributeType
    choices: Choices | None = None


class CustomAttributeUpdate(ApiModel):
    name: Name
    choices: Choices | None = None
    active: bool = True


class CustomAttribute(ApiModel):
    id: UUID
    entity: AttributeEntity
    name: str
    type: AttributeType
    choices: list[str]
    active: bool


class CustomAttributePage(Page[CustomAttribute]):
    pass
