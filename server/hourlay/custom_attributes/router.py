from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import AdministratorDep, CallerDep
from hourlay.custom_attributes import schemas, service
from hourlay.dependencies import SessionDep
from hourlay.pagination import PageQuery

router = APIRouter(prefix="/custom-attributes", tags=["custom attributes"])


@router.get("")
def list_custom_attributes(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.CustomAttributePage:
    return service.list_attributes(session, caller, query)


@router.post("", status_code=201)
def create_custom_attribute(
    session: SessionDep, caller: AdministratorDep, values: schemas.CustomAttributeCreate
) -> schemas.CustomAttribute:
    return schemas.CustomAttribute.model_validate(service.create_attribute(session, caller, values))


@router.put("/{attribute_id}")
def update_custom_attribute(
    session: SessionDep,
    caller: AdministratorDep,
    attribute_id: UUID,
    values: schemas.CustomAttributeUpdate,
) -> schemas.CustomAttribute:
    attribute = service.update_attribute(session, caller, attribute_id, values)
    return schemas.CustomAttribute.model_validate(attribute)


@router.delete("/{attribute_id}", status_code=204)
def deactivate_custom_attribute(
    session: SessionDep, caller: AdministratorDep, attribute_id: UUID
) -> None:
    service.deactivate_attribute(session, caller, attribute_id)
