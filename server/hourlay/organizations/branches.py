from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.errors import ConflictError
from hourlay.names import normalize_name
from hourlay.organizations import schemas
from hourlay.organizations.models import Branch, BranchKind
from hourlay.records import (
    delete_if_unreferenced,
    find_record,
    flush_unique_name,
    get_record,
)


def select_branches(
    organization_id: UUID, branch_ids: Collection[UUID] | None
) -> Select[UUID, str, str, BranchKind]:
    """Select the branches in `branch_ids`, or all of them when it is None."""
    statement = select(Branch.id, Branch.name, Branch.name_key, Branch.kind).where(
        Branch.organization_id == organization_id
    )
    return statement if branch_ids is None else statement.where(Branch.id.in_(branch_ids))


def create_branch(session: Session, organization_id: UUID, values: schemas.BranchCreate) -> Branch:
    branch = Branch(
        organization_id=organization_id, name_key=normalize_name(values.name), **values.model_dump()
    )
    session.add(branch)
    flush_unique_name(session, values.name)
    mark_changed(session, organization_id, Resource.PEOPLE, Resource.ACCOUNT)
    return branch


def update_branch(
    session: Session, organization_id: UUID, branch_id: UUID, values: schemas.BranchUpdate
) -> Branch:
    branch = get_record(session, Branch, organization_id, branch_id)
    branch.name = values.name
    branch.name_key = normalize_name(values.name)
    branch.kind = values.kind
    flush_unique_name(session, values.name)
    mark_changed(session, organization_id, Resource.PEOPLE, Resource.ACCOUNT, Resource.PROJECTS)
    return branch


def delete_branch(session: Session, organization_id: UUID, branch_id: UUID) -> None:
    branch = find_record(session, Branch, organization_id, branch_id)
    if branch is None:
        return
    if session.scalar(select(func.count()).where(Branch.organization_id == organization_id)) == 1:
        raise ConflictError("last_branch", "An organization needs one branch.")
    if not delete_if_unreferenced(session, branch):
        raise ConflictError("branch_in_use", f"Branch {branch_id} has projects.")
    mark_changed(session, organization_id, Resource.PEOPLE, Resource.ACCOUNT)
