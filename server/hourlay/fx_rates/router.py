from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.expenses.conversions import refresh_draft_conversions
from hourlay.fx_rates import schemas, service

router = APIRouter(prefix="/fx-rates", tags=["exchange rates"])


@router.get("")
def resolve_fx_rate(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.ResolvedFxRateQuery, Query()]
) -> schemas.ResolvedFxRate:
    """The latest rate on or before the date: direct, inverse or crossed."""
    return schemas.ResolvedFxRate.model_validate(service.resolve_rate(session, caller, query))


@router.get("/latest")
def list_latest_fx_rates(session: SessionDep, caller: CallerDep) -> schemas.LatestFxRates:
    """Today's rate into the base currency, for every currency that has one."""
    return schemas.LatestFxRates(items=service.list_latest_rates(session, caller))


@router.get("/history")
def list_fx_rates(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.FxRateQuery, Query()]
) -> schemas.FxRatePage:
    """The stored rates, newest first."""
    return service.list_rates(session, caller, query)


@router.post("", status_code=201)
def save_fx_rate(
    session: SessionDep, caller: CallerDep, values: schemas.FxRateCreate
) -> schemas.FxRate:
    """Add a rate, or replace the one that the pair has on that date."""
    rate = service.save_rate(session, caller, values)
    refresh_draft_conversions(session, caller.organization_id, rate.date)
    return schemas.FxRate.model_validate(rate)


@router.delete("/{rate_id}", status_code=204)
def delete_fx_rate(session: SessionDep, caller: CallerDep, rate_id: UUID) -> None:
    if rate := service.delete_rate(session, caller, rate_id):
        refresh_draft_conversions(session, caller.organization_id, rate.date)
