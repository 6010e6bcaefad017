from typing import Annotated

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.insights import hours_by_month, schemas, service

router = APIRouter(prefix="/insights", tags=["insights"])


@router.get("")
def get_insights(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.InsightsQuery, Query()]
) -> schemas.Insights:
    return service.get_insights(session, caller, query)


@router.get("/hours-by-month")
def get_hours_by_month(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.InsightsQuery, Query()]
) -> schemas.HoursByMonth:
    return hours_by_month.get_hours_by_month(session, caller, query)
