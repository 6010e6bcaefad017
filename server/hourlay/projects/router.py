from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.budgets.alerts import review_budgets
from hourlay.dependencies import SessionDep
from hourlay.insights.project_usage import count_project_usage
from hourlay.pagination import PageQuery
from hourlay.projects import queries, rates, schemas, service
from hourlay.projects.models import ProjectStatus

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
def list_projects(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.ProjectQuery, Query()]
) -> schemas.ProjectPage:
    return queries.list_projects(session, caller, query)


@router.post("", status_code=201)
def create_project(
    session: SessionDep, caller: CallerDep, values: schemas.ProjectCreate
) -> schemas.Project:
    return queries.describe_project(session, service.create_project(session, caller, values))


@router.get("/options")
def list_project_options(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.ProjectOptionPage:
    usage_counts = count_project_usage(session, caller)
    return queries.list_project_options(session, caller, query, usage_counts)


@router.get("/{project_id}")
def get_project(session: SessionDep, caller: CallerDep, project_id: UUID) -> schemas.Project:
    return queries.get_project(session, caller, project_id)


@router.put("/{project_id}")
def update_project(
    session: SessionDep, caller: CallerDep, project_id: UUID, values: schemas.ProjectInput
) -> schemas.Project:
    project = service.update_project(session, caller, project_id, values)
    review_budgets(session, caller, [project_id])
    return queries.describe_project(session, project)


@router.delete("/{project_id}", status_code=204)
def delete_project(session: SessionDep, caller: CallerDep, project_id: UUID) -> None:
    service.delete_project(session, caller, project_id)


@router.post("/{project_id}/archive")
def archive_project(session: SessionDep, caller: CallerDep, project_id: UUID) -> schemas.Project:
    project = service.set_project_status(session, caller, project_id, ProjectStatus.ARCHIVED)
    return queries.describe_project(session, project)


@router.post("/{project_id}/restore")
def restore_project(session: SessionDep, caller: CallerDep, project_id: UUID) -> schemas.Project:
    project = service.set_project_status(session, caller, project_id, ProjectStatus.ACTIVE)
    return queries.describe_project(session, project)


@router.get("/{project_id}/rates")
def list_project_rates(
    session: SessionDep, caller: CallerDep, project_id: UUID
) -> schemas.ProjectRateList:
    return rates.list_project_rates(session, caller, project_id)


@router.put("/{project_id}/rates/{user_id}", status_code=204)
def set_project_rate(
    session: SessionDep,
    caller: CallerDep,
    project_id: UUID,
    user_id: UUID,
    values: schemas.ProjectRateInput,
) -> None:
    rates.set_project_rate(session, caller, project_id, user_id, values.hourly_rate)


@router.delete("/{project_id}/rates/{user_id}", status_code=204)
def delete_project_rate(
    session: SessionDep, caller: CallerDep, project_id: UUID, user_id: UUID
) -> None:
    rates.delete_project_rate(session, caller, project_id, user_id)
