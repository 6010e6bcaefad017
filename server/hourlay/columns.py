"""The declarative base and the column types that every model uses."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID

from sqlalchemy import BINARY, JSON, Dialect, Enum, ForeignKey, MetaData, Numeric, String
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.types import TypeDecorator
from uuid_utils.compat import uuid7

from hourlay.clock import get_current_instant


def generate_id() -> UUID:
    """Return a UUIDv7, so that ids sort by creation time and inserts append to the index."""
    return uuid7()


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    @property
    def python_type(self) -> type[UUID]:
        return UUID

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class UuidList(TypeDecorator[list[UUID]]):
    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: list[UUID] | None, dialect: Dialect) -> list[str]:
        return [str(item) for item in value or []]

    def process_result_value(self, value: list[str] | None, dialect: Dialect) -> list[UUID]:
        return [UUID(item) for item in value or []]


class UtcDateTime(TypeDecorator[dt.datetime]):
    """An aware datetime, stored as UTC because a DATETIME column has no time zone."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[dt.datetime]:
        return dt.datetime

    def process_bind_param(self, value: dt.datetime | None, dialect: Dialect) -> dt.datetime | None:
        return None if value is None else value.astimezone(dt.UTC).replace(tzinfo=None)

    def process_result_value(
        self, value: dt.datetime | None, dialect: Dialect
    ) -> dt.datetime | None:
        return None if value is None else value.replace(tzinfo=dt.UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        UUID: BinaryUuid,
        list[UUID]: UuidList,
        dt.datetime: UtcDateTime,
        dict[str, str]: JSON,
        list[str]: JSON,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


# Compares code points, so that "e" and "é" differ in a unique index.
BINARY_COLLATION = "utf8mb4_bin"

IdColumn = Annotated[UUID, mapped_column(primary_key=True, default=generate_id, sort_order=-2)]
OrganizationIdColumn = Annotated[UUID, mapped_column(ForeignKey("organizations.id"), sort_order=-1)]
CreatedAtColumn = Annotated[dt.datetime, mapped_column(default=get_current_instant)]
NameColumn = Annotated[str, mapped_column(String(200))]
# Holds `normalize_name(name)`.
NameKeyColumn = Annotated[str, mapped_column(String(200, collation=BINARY_COLLATION))]
NoteColumn = Annotated[str, mapped_column(String(2000), default="")]
EmailColumn = Annotated[str, mapped_column(String(254, collation=BINARY_COLLATION))]
CurrencyColumn = Annotated[str, mapped_column(String(3))]
ColorColumn = Annotated[str, mapped_column(String(7))]
# Holds `hash_secret(secret)`.
SecretHashColumn = Annotated[bytes, mapped_column(BINARY(32))]
AmountColumn = Annotated[Decimal, mapped_column(Numeric(14, 2))]
MileageRateColumn = Annotated[Decimal, mapped_column(Numeric(12, 4))]
FxRateColumn = Annotated[Decimal, mapped_column(Numeric(20, 10))]
# Maps the id of a custom attribute to its value.
AttributesColumn = Annotated[dict[str, str], mapped_column(default=dict)]
