"""Links uploads to the records that name them. An upload belongs to at most one record."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.clock import get_current_instant
from hourlay.errors import InvalidFieldError
from hourlay.media.models import StoredFile

FileContent = Literal["image", "pdf"]

CONTENT_TYPE_PREFIXES: dict[FileContent, str] = {"image": "image/", "pdf": "application/pdf"}


def replace_attached_files(
    session: Session,
    caller: Caller,
    field: str,
    previous_keys: Iterable[UUID | None],
    keys: Iterable[UUID | None],
    content: FileContent | None = None,
) -> None:
    """Attach the uploads that only `keys` names and release those that only `previous_keys` names.

    `field` is the request field that an error refers to. None stands for no file.
    """
    previous_key_set = {key for key in previous_keys if key is not None}
    key_set = {key for key in keys if key is not None}
    attach_files(session, caller, field, key_set - previous_key_set, content)
    release_files(session, previous_key_set - key_set)


def attach_files(
    session: Session, caller: Caller, field: str, keys: set[UUID], content: FileContent | None
) -> None:
    if not keys:
        return
    # The lock keeps the cleanup job from deleting an upload while it is being attached.
    uploads = session.scalars(
        select(StoredFile)
        .where(StoredFile.key.in_(keys), StoredFile.uploader_id == caller.user_id)
        .with_for_update()
    ).all()
    if missing_keys := keys - {upload.key for upload in uploads}:
        raise InvalidFieldError(
            field, "upload_missing", f"The caller has no upload with key {min(missing_keys)}."
        )
    for upload in uploads:
        if upload.attached_at is not None:
            raise InvalidFieldError(
                field, "upload_in_use", f"Upload {upload.key} is attached to another record."
            )
        if content and not upload.content_type.startswith(CONTENT_TYPE_PREFIXES[content]):
            raise InvalidFieldError(
                field, "wrong_file_type", f"Upload {upload.key} is not of type {content}."
            )
        upload.attached_at = get_current_instant()


def release_files(session: Session, keys: set[UUID]) -> None:
    """Leave the files to the cleanup job, which deletes uploads that are not attached."""
    if keys:
        session.execute(update(StoredFile).where(StoredFile.key.in_(keys)).values(attached_at=None))
