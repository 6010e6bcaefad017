import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import Base, CreatedAtColumn, IdColumn, OrganizationIdColumn

MAX_REFERENCE_LENGTH = 100


class Reimbursement(Base):
    """One payment run, to one person or several. Each of its expenses holds its id."""

    __tablename__ = "reimbursements"
    __table_args__ = (Index(None, "organization_id", "paid_on"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    paid_on: Mapped[dt.date]
    reference: Mapped[str] = mapped_column(String(MAX_REFERENCE_LENGTH))
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAtColumn]
