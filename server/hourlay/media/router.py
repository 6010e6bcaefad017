from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.responses import FileResponse
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.errors import NotFoundError, UnavailableError
from hourlay.expenses.models import Expense, ExpenseReceipt
from hourlay.expenses.scope import build_expense_scope
from hourlay.media.dependencies import MediaStorageDep
from hourlay.media.models import StoredFile
from hourlay.media.processing import PDF_CONTENT_TYPE
from hourlay.media.schemas import Upload
from hourlay.media.storage import MediaStorage, get_thumbnail_name
from hourlay.media.uploads import store_upload

# No cache may keep a receipt after its reader has signed out or lost access.
FILE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
IMAGE_CONTENT: dict[str, Any] = {"image/jpeg": {}, "image/png": {}}

router = APIRouter(prefix="/receipts", tags=["receipts"])


@router.post("", status_code=201)
def upload_receipt(
    session: SessionDep,
    caller: CallerDep,
    storage: MediaStorageDep,
    file: UploadFile,
    key: Annotated[UUID | None, Form()] = None,
) -> Upload:
    """Store an image or a PDF. Logos, profile photos and emailed reports use this call too."""
    return Upload.model_validate(store_upload(session, caller, storage, file.file.read(), key))


@router.get(
    "/{key}",
    response_class=FileResponse,
    responses={200: {"content": {**IMAGE_CONTENT, PDF_CONTENT_TYPE: {}}}},
)
def get_receipt(
    session: SessionDep, caller: CallerDep, storage: MediaStorageDep, key: UUID
) -> Response:
    stored_file = get_visible_file(session, caller, key)
    return build_file_response(storage, str(key), stored_file.content_type)


@router.get(
    "/{key}/thumbnail",
    response_class=FileResponse,
    responses={200: {"content": IMAGE_CONTENT}, 204: {"description": "The file is a PDF."}},
)
def get_receipt_thumbnail(
    session: SessionDep, caller: CallerDep, storage: MediaStorageDep, key: UUID
) -> Response:
    stored_file = get_visible_file(session, caller, key)
    if stored_file.content_type == PDF_CONTENT_TYPE:
        return Response(status_code=204)
    return build_file_response(storage, get_thumbnail_name(key), stored_file.content_type)


def get_visible_file(session: Session, caller: Caller, key: UUID) -> StoredFile:
    stored_file = session.get(StoredFile, key)
    if stored_file is None or not can_view_file(session, caller, stored_file):
        raise NotFoundError("File", key)
    return stored_file


def can_view_file(session: Session, caller: Caller, stored_file: StoredFile) -> bool:
    if stored_file.organization_id != caller.organization_id:
        return False
    if stored_file.attached_at is None:
        return stored_file.uploader_id == caller.user_id
    expense_id = session.scalar(
        select(ExpenseReceipt.expense_id).where(ExpenseReceipt.receipt_key == stored_file.key)
    )
    if expense_id is not None:
        is_in_scope = exists().where(Expense.id == expense_id, build_expense_scope(caller))
        return bool(session.scalar(select(is_in_scope)))
    # What remains is a logo or a profile photo, or the PDF of an emailed report.
    return stored_file.content_type != PDF_CONTENT_TYPE or stored_file.uploader_id == caller.user_id


def build_file_response(storage: MediaStorage, name: str, content_type: str) -> FileResponse:
    path = storage.get_path(name)
    if not path.is_file():
        raise UnavailableError("storage_unavailable", f"The media directory lacks {name}.")
    return FileResponse(path, media_type=content_type, headers=FILE_HEADERS)
