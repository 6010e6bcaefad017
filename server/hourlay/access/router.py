from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access import access_lists, events, schemas
from hourlay.access.dependencies import AdministratorDep
from hourlay.dependencies import SessionDep
from hourlay.pagination import PageQuery

router = APIRouter(tags=["access"])


@router.get("/access-lists")
def list_access_lists(
    session: SessionDep, caller: AdministratorDep, query: Annotated[PageQuery, Query()]
) -> schemas.AccessListPage:
    return access_lists.list_access_lists(session, caller, query)


@router.post("/access-lists", status_code=201)
def create_access_list(
    session: SessionDep, caller: AdministratorDep, values: schemas.AccessListCreate
) -> schemas.AccessList:
    access_list = access_lists.create_access_list(session, caller, values)
    return access_lists.describe_access_list(access_list)


@router.put("/access-lists/{access_list_id}")
def update_access_list(
    session: SessionDep,
    caller: AdministratorDep,
    access_list_id: UUID,
    values: schemas.AccessListUpdate,
) -> schemas.AccessList:
    access_list = access_lists.update_access_list(session, caller, access_list_id, values)
    return access_lists.describe_access_list(access_list)


@router.delete("/access-lists/{access_list_id}", status_code=204)
def delete_access_list(session: SessionDep, caller: AdministratorDep, access_list_id: UUID) -> None:
    access_lists.delete_access_list(session, caller, access_list_id)


@router.get("/access-events")
def list_access_events(
    session: SessionDep,
    caller: AdministratorDep,
    query: Annotated[schemas.AccessEventQuery, Query()],
) -> schemas.AccessEventPage:
    return events.list_events(session, caller, query)
