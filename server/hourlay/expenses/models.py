import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, Index, Numeric, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    AttributesColumn,
    Base,
    CurrencyColumn,
    FxRateColumn,
    MileageRateColumn,
    NoteColumn,
)
from hourlay.organizations.models import DistanceUnit
from hourlay.workflow.models import Approvable


class Expense(Approvable, Base):
    """A purchase, or a trip when `is_mileage` is set."""

    __tablename__ = "expenses"
    __table_args__ = (
        # InnoDB appends the primary key to each index, so these four serve the (date, id) keyset.
        Index(None, "organization_id", "date"),
        Index(None, "user_id", "date"),
        Index(None, "user_id", "state", "date"),
        Index(None, "project_id", "date"),
        # The approval queue.
        Index(None, "organization_id", "state", "submitted_at"),
        # Covers budgets and Insights. The generated name would exceed MySQL's limit.
        Index(
            "ix_expenses_totals", "project_id", "state", "date", "user_id", "type_id", "base_amount"
        ),
        # Covers what is owed, and finds the expenses of one reimbursement. Company-paid expenses
        # are never reimbursed, so the sum must pass over all of them without reading the table.
        Index(
            "ix_expenses_reimbursement",
            *("organization_id", "reimbursement_id", "state", "user_id"),
            *("imported", "is_mileage", "payment_type_id", "project_id", "date", "base_amount"),
        ),
        Index(None, "user_id", "import_fingerprint"),
        # The search for possible duplicates.
        Index(None, "organization_id", "amount", "date"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    date: Mapped[dt.date]
    type_id: Mapped[UUID] = mapped_column(ForeignKey("lookups.id"))
    merchant_id: Mapped[UUID | None] = mapped_column(ForeignKey("lookups.id"))
    payment_type_id: Mapped[UUID | None] = mapped_column(ForeignKey("lookups.id"))
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("lookups.id"))
    note: Mapped[NoteColumn]
    attributes: Mapped[AttributesColumn]
    billable: Mapped[bool] = mapped_column(default=False)

    amount: Mapped[AmountColumn]
    currency: Mapped[CurrencyColumn]
    # The part of `amount` that is tax, in `currency`.
    tax_amount: Mapped[AmountColumn | None]
    # `fx_rate` and `base_amount` are null on a draft in a currency that has no rate.
    fx_rate: Mapped[FxRateColumn | None]
    base_amount: Mapped[AmountColumn | None]
    # The date of the stored rate that was used. Null for a typed rate and for the base currency.
    fx_rate_date: Mapped[dt.date | None]
    fx_rate_typed: Mapped[bool] = mapped_column(default=False)

    is_mileage: Mapped[bool] = mapped_column(default=False)
    distance: Mapped[Decimal | None] = mapped_column(Numeric(9, 2))
    distance_unit: Mapped[DistanceUnit | None]
    rate: Mapped[MileageRateColumn | None]
    # Whether `rate` differed from the organization's when the trip was saved.
    rate_changed: Mapped[bool] = mapped_column(default=False)

    # Imported as history: counts as approved, and is never owed or waiting to be invoiced.
    imported: Mapped[bool] = mapped_column(default=False)
    import_fingerprint: Mapped[bytes | None] = mapped_column(BINARY(16))
    invoiced_at: Mapped[dt.datetime | None]
    # Set once the expense is paid. No foreign key, because reimbursements are a higher domain.
    reimbursement_id: Mapped[UUID | None]


class ExpenseReceipt(Base):
    __tablename__ = "expense_receipts"

    expense_id: Mapped[UUID] = mapped_column(
        ForeignKey("expenses.id", ondelete="CASCADE"), primary_key=True
    )
    receipt_key: Mapped[UUID] = mapped_column(
        ForeignKey("stored_files.key"), primary_key=True, index=True
    )
    position: Mapped[int] = mapped_column(SmallInteger)
