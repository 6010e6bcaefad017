from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.lookups import schemas, service, task_statuses
from hourlay.lookups.currencies import describe_currency, list_circulating_currencies
from hourlay.pagination import PageQuery

router = APIRouter(tags=["lookups"])


@router.get("/currencies")
def list_currencies() -> schemas.CurrencyPage:
    """Every circulating ISO 4217 currency. Public, because sign-up asks for the base currency."""
    currencies = [
        schemas.Currency(code=code, name=describe_currency(code))
        for code in list_circulating_currencies()
    ]
    return schemas.CurrencyPage(items=currencies, next_cursor=None)


@router.get("/lookups")
def list_lookups(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.LookupQuery, Query()]
) -> schemas.LookupPage:
    return service.list_lookups(session, caller, query)


@router.post("/lookups", status_code=201)
def create_lookup(
    session: SessionDep, caller: CallerDep, values: schemas.LookupCreate
) -> schemas.Lookup:
    return schemas.Lookup.model_validate(service.create_lookup(session, caller, values))


@router.put("/lookups/{lookup_id}")
def update_lookup(
    session: SessionDep, caller: CallerDep, lookup_id: UUID, values: schemas.LookupUpdate
) -> schemas.Lookup:
    return schemas.Lookup.model_validate(service.update_lookup(session, caller, lookup_id, values))


@router.delete("/lookups/{lookup_id}")
def remove_lookup(session: SessionDep, caller: CallerDep, lookup_id: UUID) -> schemas.Removal:
    return service.remove_lookup(session, caller, lookup_id)


@router.get("/task-statuses")
def list_task_statuses(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.TaskStatusPage:
    return task_statuses.list_task_statuses(session, caller, query)


@router.post("/task-statuses", status_code=201)
def create_task_status(
    session: SessionDep, caller: CallerDep, values: schemas.TaskStatusCreate
) -> schemas.TaskStatus:
    status = task_statuses.create_task_status(session, caller, values)
    return schemas.TaskStatus.model_validate(status)


@router.post("/task-statuses/reorder", status_code=204)
def reorder_task_statuses(
    session: SessionDep, caller: CallerDep, order: schemas.TaskStatusOrder
) -> None:
    task_statuses.reorder_task_statuses(session, caller, order.status_ids)


@router.put("/task-statuses/{status_id}")
def update_task_status(
    session: SessionDep, caller: CallerDep, status_id: UUID, values: schemas.TaskStatusUpdate
) -> schemas.TaskStatus:
    status = task_statuses.update_task_status(session, caller, status_id, values)
    return schemas.TaskStatus.model_validate(status)


@router.delete("/task-statuses/{status_id}")
def remove_task_status(session: SessionDep, caller: CallerDep, status_id: UUID) -> schemas.Removal:
    return task_statuses.remove_task_status(session, caller, status_id)
