from typing import Annotated

from fastapi import APIRouter, Query

from hourlay.access.dependencies import AdministratorDep
from hourlay.dependencies import SessionDep
from hourlay.month_close import open_items, schemas, service

router = APIRouter(prefix="/month-close", tags=["month close"])


@router.get("/open-items")
def get_open_items(
    session: SessionDep, caller: AdministratorDep, query: Annotated[schemas.OpenItemsQuery, Query()]
) -> schemas.OpenItems:
    return open_items.summarize_open_items(session, caller, query.end_date)


@router.put("/lock-date", status_code=204)
def set_lock_date(
    session: SessionDep, caller: AdministratorDep, values: schemas.LockDateUpdate
) -> None:
    service.set_lock_date(session, caller, values.lock_date)
