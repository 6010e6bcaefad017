import datetime as dt
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.clock import get_current_instant
from hourlay.columns import generate_id
from hourlay.errors import IdConflictError, UnavailableError
from hourlay.media.models import StoredFile
from hourlay.media.processing import ProcessedFile, process_file
from hourlay.media.storage import MediaStorage, get_thumbnail_name
from hourlay.users.locks import lock_users

UNATTACHED_UPLOAD_LIFETIME = dt.timedelta(days=1)

logger = structlog.get_logger()


def store_upload(
    session: Session, caller: Caller, storage: MediaStorage, content: bytes, key: UUID | None = None
) -> StoredFile:
    """Store `content` under `key`. Its uploader repeating the call gets the existing file."""
    processed_file = process_file(content)
    key = key or generate_id()
    lock_users(session, [caller.user_id])
    if existing_file := session.get(StoredFile, key):
        if existing_file.uploader_id != caller.user_id:
            raise IdConflictError(key)
        return existing_file
    stored_file = StoredFile(
        key=key,
        organization_id=caller.organization_id,
        uploader_id=caller.user_id,
        content_type=processed_file.content_type,
        byte_count=len(processed_file.content),
    )
    session.add(stored_file)
    # The row claims the key before anything is written under it.
    session.flush()
    write_files(storage, key, processed_file)
    return stored_file


def write_files(storage: MediaStorage, key: UUID, processed_file: ProcessedFile) -> None:
    try:
        storage.write_file(str(key), processed_file.content)
        if processed_file.thumbnail is not None:
            storage.write_file(get_thumbnail_name(key), processed_file.thumbnail)
    except OSError as error:
        logger.error("media_directory_unwritable", exc_info=error)
        raise UnavailableError(
            "storage_unavailable", "The media directory is not writable."
        ) from error


def delete_stale_uploads(session: Session, storage: MediaStorage) -> None:
    """Delete the uploads that are older than a day and that no record names."""
    stale_files = session.scalars(
        select(StoredFile)
        .where(
            StoredFile.attached_at.is_(None),
            StoredFile.created_at < get_current_instant() - UNATTACHED_UPLOAD_LIFETIME,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for stored_file in stale_files:
        session.delete(stored_file)
    session.flush()
    for stored_file in stale_files:
        storage.delete_file(str(stored_file.key))
        storage.delete_file(get_thumbnail_name(stored_file.key))
