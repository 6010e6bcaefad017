from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.budgets import schemas, summary, usage
from hourlay.dependencies import SessionDep

router = APIRouter(tags=["budgets"])


@router.get("/budgets")
def list_budgets(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.BudgetQuery, Query()]
) -> schemas.BudgetUsageList:
    return usage.list_budgets(session, caller, query)


@router.get("/projects/{project_id}/summary")
def get_project_summary(
    session: SessionDep, caller: CallerDep, project_id: UUID
) -> schemas.ProjectSummary:
    return summary.get_project_summary(session, caller, project_id)
