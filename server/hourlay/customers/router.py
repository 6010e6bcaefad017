from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.customers import schemas, service
from hourlay.dependencies import SessionDep
from hourlay.pagination import PageQuery

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
def list_customers(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.CustomerPage:
    return service.list_customers(session, caller, query)


@router.post("", status_code=201)
def create_customer(
    session: SessionDep, caller: CallerDep, values: schemas.CustomerCreate
) -> schemas.Customer:
    return schemas.Customer.model_validate(service.create_customer(session, caller, values))


@router.put("/{customer_id}")
def update_customer(
    session: SessionDep, caller: CallerDep, customer_id: UUID, values: schemas.CustomerInput
) -> schemas.Customer:
    customer = service.update_customer(session, caller, customer_id, values)
    return schemas.Customer.model_validate(customer)


@router.delete("/{customer_id}", status_code=204)
def delete_customer(session: SessionDep, caller: CallerDep, customer_id: UUID) -> None:
    service.delete_customer(session, caller, customer_id)
