import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import Base, CreatedAtColumn, IdColumn, OrganizationIdColumn


class StoredFile(Base):
    """An uploaded image or PDF: a receipt, a logo, a profile photo or an emailed report."""

    __tablename__ = "stored_files"

    key: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    content_type: Mapped[str] = mapped_column(String(40))
    byte_count: Mapped[int]
    created_at: Mapped[CreatedAtColumn]
    # Null while no record refers to the file.
    attached_at: Mapped[dt.datetime | None] = mapped_column(index=True)
