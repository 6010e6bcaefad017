from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.pagination import PageQuery
from hourlay.reimbursements import queries, schemas, service

router = APIRouter(prefix="/reimbursements", tags=["reimbursements"])


@router.get("/owed")
def get_owed_summary(session: SessionDep, caller: CallerDep) -> schemas.OwedSummary:
    return queries.summarize_owed(session, caller)


@router.get("")
def list_reimbursements(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.ReimbursementPage:
    return queries.list_reimbursements(session, caller, query)


@router.post("", status_code=201)
def create_reimbursement(
    session: SessionDep, caller: CallerDep, values: schemas.ReimbursementCreate
) -> schemas.Reimbursement:
    reimbursement_id = service.record_reimbursement(session, caller, values)
    return queries.get_reimbursement(session, caller, reimbursement_id)


@router.get("/{reimbursement_id}")
def get_reimbursement(
    session: SessionDep, caller: CallerDep, reimbursement_id: UUID
) -> schemas.Reimbursement:
    return queries.get_reimbursement(session, caller, reimbursement_id)
