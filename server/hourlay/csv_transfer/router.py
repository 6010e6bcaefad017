from typing import Annotated

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.csv_transfer import exports, imports, schemas
from hourlay.dependencies import SessionDep

router = APIRouter(prefix="/csv", tags=["csv"])


@router.post("/import")
def import_csv(
    session: SessionDep, caller: CallerDep, request: schemas.ImportRequest
) -> schemas.ImportResult:
    """Import the valid rows in one transaction. Repeating the call adds nothing."""
    return imports.import_rows(session, caller, request)


@router.get("/export")
def export_csv(
    session: SessionDep, caller: CallerDep, query: Annotated[schemas.ExportQuery, Query()]
) -> schemas.CsvTable:
    return exports.export_records(session, caller, query)


@router.get("/template")
def get_csv_template(
    session: SessionDep, caller: CallerDep, entity: schemas.CsvEntity
) -> schemas.CsvTable:
    return exports.build_template(session, caller, entity)
