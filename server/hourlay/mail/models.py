from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    BINARY_COLLATION,
    Base,
    CreatedAtColumn,
    EmailColumn,
    IdColumn,
    NameColumn,
    OrganizationIdColumn,
)

MAX_SUBJECT_LENGTH = 300


class EmailState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    # The mail server refused the recipient or the message permanently.
    FAILED = "failed"


FINISHED_STATES = (EmailState.SENT, EmailState.FAILED)


class OutboxEmail(Base):
    """An email, written in the transaction of its cause and sent by the worker."""

    __tablename__ = "outbox_emails"
    __table_args__ = (
        UniqueConstraint("organization_id", "deduplication_key"),
        Index(None, "state", "next_attempt_at"),
    )

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    deduplication_key: Mapped[str | None] = mapped_column(String(200, collation=BINARY_COLLATION))
    sender_name: Mapped[NameColumn]
    recipient: Mapped[EmailColumn]
    reply_to: Mapped[EmailColumn | None]
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH))
    # Both bodies are emptied when the email leaves the pending state: they can hold one-time codes.
    text_body: Mapped[str] = mapped_column(MEDIUMTEXT)
    html_body: Mapped[str] = mapped_column(MEDIUMTEXT)
    logo_key: Mapped[UUID | None]
    attachment_key: Mapped[UUID | None]
    attachment_name: Mapped[NameColumn | None]
    state: Mapped[EmailState] = mapped_column(default=EmailState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAtColumn]
    created_at: Mapped[CreatedAtColumn]
