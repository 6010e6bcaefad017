"""ISO 4217 currencies, from Babel's CLDR data."""

from functools import cache

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies, is_currency

from hourlay.errors import InvalidFieldError


@cache
def list_circulating_currencies() -> list[str]:
    return sorted(
        {
            code
            for territory in get_global("territory_currencies")
            for code in get_territory_currencies(territory)
        }
    )


@cache
def describe_currency(code: str) -> str:
    return get_currency_name(code, locale="en")


def require_iso_currency(code: str, field: str) -> None:
    if not is_currency(code):
        raise InvalidFieldError(field, "unknown_currency", f"{code!r} is not an ISO 4217 code.")
