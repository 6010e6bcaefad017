"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, and_, or_
from sqlalchemy.orm import Session

from hourlay.errors import InvalidFieldError
from hourlay.schemas import ApiModel

ItemT = TypeVar("ItemT")
SortColumns = Sequence[Any]  # Model attributes or labelled expressions.


class PageQuery(ApiModel):
    """Subclass it to add filters, and declare the parameter as `Annotated[..., Query()]`."""

    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=2000)


class Page(ApiModel, Generic[ItemT]):
    """Subclass it by name, as in `class ProjectPage(Page[Project])`, to name the OpenAPI type."""

    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the cursor of the next page.

    `sort_columns` must be non-null, unique together, and selected by `statement`.
    """
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(build_keyset_condition(sort_columns, sort_key, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = session.execute(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    last_sort_key = [getattr(last_row, column.key) for column in sort_columns]
    return rows[: query.limit], encode_cursor(last_sort_key)


def encode_cursor(sort_key: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    adapter = build_sort_key_adapter(tuple(column.type.python_type for column in sort_columns))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid_cursor", "cursor is malformed.") from error


@cache
def build_sort_key_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[*value_types])  # type: ignore[valid-type]


def build_keyset_condition(
    sort_columns: SortColumns, sort_key: Sequence[Any], descending: bool
) -> ColumnElement[bool]:
    # Spelled out because MySQL uses no index range for a row comparison such as (a, b) < (1, 2).
    column, value = sort_columns[0], sort_key[0]
    is_beyond: ColumnElement[bool] = column < value if descending else column > value
    if len(sort_columns) == 1:
        return is_beyond
    tie_breaker = build_keyset_condition(sort_columns[1:], sort_key[1:], descending)
    return or_(is_beyond, and_(column == value, tie_breaker))
