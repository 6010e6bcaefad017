from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from hourlay.columns import (
    Base,
    EmailColumn,
    IdColumn,
    NameColumn,
    NameKeyColumn,
    OrganizationIdColumn,
)


class Customer(Base):
    __tablename__ = "customers"
    __table_args__ = (UniqueConstraint("organization_id", "name_key"),)

    id: Mapped[IdColumn]
    organization_id: Mapped[OrganizationIdColumn]
    name: Mapped[NameColumn]
    name_key: Mapped[NameKeyColumn]
    email: Mapped[EmailColumn | None]
