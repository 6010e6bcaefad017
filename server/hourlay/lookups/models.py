from enum import StrEnum

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hourlay.columns import (
    AmountColumn,
    Base,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
)


class LookupKind(StrEnum):
    EXPENSE_TYPE = "expenseType"
    PAYMENT_TYPE = "paymentType"
    MERCHANT = "merchant"
    CURRENCY = "currency"
    LOCATION = "location"


class Lookup(Base):
    __tablename__ = "lookups"
    __table_args__ = (UniqueConstraint("organization_id", "kind", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    kind: Mapped[LookupKind]
    # The ISO 4217 code, for a currency.
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    active: Mapped[bool] = mapped_column(default=True)
    # Expense types only. `icon` is a Feather icon name; `limit_amount` is in the base currency.
    icon: Mapped[str | None] = mapped_column(String(40))
    account_code: Mapped[str | None] = mapped_column(String(40))
    limit_amount: Mapped[AmountColumn | None]
    # Payment types only: the employee paid and is owed the amount.
    employee_paid: Mapped[bool] = mapped_column(default=False)


class TaskStatus(Base):
    __tablename__ = "task_statuses"
    __table_args__ = (UniqueConstraint("organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    order: Mapped[int]
    closed: Mapped[bool]
    active: Mapped[bool] = mapped_column(default=True)
