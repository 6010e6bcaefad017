from typing import Annotated

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.approvals import batch, queue, schemas, summary, warnings
from hourlay.dependencies import SessionDep

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
def list_approvals(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.ApprovalQuery, Query()]
) -> schemas.ApprovalPage:
    return queue.list_approvals(session, caller, query)


@router.get("/summary")
def get_approval_summary(session: SessionDep, caller: CallerDep) -> schemas.ApprovalSummary:
    return summary.get_approval_summary(session, caller)


@router.get("/warnings")
def get_approval_warnings(session: SessionDep, caller: CallerDep) -> schemas.ApprovalWarnings:
    return warnings.get_approval_warnings(session, caller)


@router.post("/approve")
def approve_items(
    session: SessionDep, caller: CallerDep, values: schemas.BatchApproval
) -> schemas.BatchApprovalResult:
    return batch.approve_batch(session, caller, values)
