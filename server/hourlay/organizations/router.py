from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import exists, select

from hourlay.access.access_lists import remove_from_access_lists
from hourlay.access.dependencies import AdministratorDep, CallerDep
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.auth.invites import remove_branch_from_invites
from hourlay.dependencies import SessionDep
from hourlay.expenses.models import Expense
from hourlay.lookups.references import require_active_currency
from hourlay.media.attachments import replace_attached_files
from hourlay.organizations import branches, schemas, service
from hourlay.organizations.models import Branch, Organization
from hourlay.pagination import PageQuery, fetch_page
from hourlay.users.service import remove_branch_from_users

TIME_ZONE_AREAS = (
    "Africa/",
    "America/",
    "Antarctica/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)

router = APIRouter(tags=["organization"])


@router.put("/organization")
def update_organization(
    session: SessionDep, caller: AdministratorDep, values: schemas.OrganizationUpdate
) -> schemas.Organization:
    organization = session.get_one(Organization, caller.organization_id)
    require_active_currency(session, organization.id, values.base_currency, "baseCurrency")
    replace_attached_files(
        session, caller, "logoKey", [organization.logo_key], [values.logo_key], content="image"
    )
    has_expenses = session.execute(
        select(exists().where(Expense.organization_id == organization.id))
    ).scalar_one()
    service.update_organization(session, organization, values, has_expenses=has_expenses)
    return schemas.Organization.model_validate(organization)


@router.get("/time-zones")
def list_time_zones(caller: CallerDep) -> schemas.TimeZonePage:
    """UTC and the IANA zones named after a place. Hermes cannot list them."""
    names = [name for name in schemas.list_time_zones() if name.startswith(TIME_ZONE_AREAS)]
    return schemas.TimeZonePage(items=["UTC", *sorted(names)], next_cursor=None)


@router.get("/branches")
def list_branches(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.BranchPage:
    statement = branches.select_branches(caller.organization_id, caller.get_branch_limit())
    rows, next_cursor = fetch_page(session, statement, query, [Branch.name_key])
    return schemas.BranchPage(items=rows, next_cursor=next_cursor)


@router.post("/branches", status_code=201)
def create_branch(
    session: SessionDep, caller: AdministratorDep, values: schemas.BranchCreate
) -> schemas.Branch:
    branch = find_repeated_create(session, caller, Branch, values.id)
    if branch is None:
        branch = branches.create_branch(session, caller.organization_id, values)
    return schemas.Branch.model_validate(branch)


@router.put("/branches/{branch_id}")
def update_branch(
    session: SessionDep, caller: AdministratorDep, branch_id: UUID, values: schemas.BranchUpdate
) -> schemas.Branch:
    branch = branches.update_branch(session, caller.organization_id, branch_id, values)
    return schemas.Branch.model_validate(branch)


@router.delete("/branches/{branch_id}", status_code=204)
def delete_branch(session: SessionDep, caller: AdministratorDep, branch_id: UUID) -> None:
    branches.delete_branch(session, caller.organization_id, branch_id)
    remove_branch_from_users(session, caller.organization_id, branch_id)
    remove_branch_from_invites(session, caller.organization_id, branch_id)
    remove_from_access_lists(session, caller.organization_id, branch_id)
