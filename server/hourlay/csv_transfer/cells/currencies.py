"""Reads currency codes and symbols."""

import re
import unicodedata

# The first currency of a symbol applies when neither the row nor the organization names another.
CURRENCIES_BY_SYMBOL = {
    "$": ("USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "ARS", "CLP", "COP", "TWD"),
    "€": ("EUR",),
    "£": ("GBP",),
    "¥": ("JPY", "CNY"),
    "₹": ("INR",),
    "₩": ("KRW",),
    "₪": ("ILS",),
    "₺": ("TRY",),
    "₱": ("PHP",),
    "฿": ("THB",),
    "ZŁ": ("PLN",),
    "KČ": ("CZK",),
    "KR": ("SEK", "NOK", "DKK", "ISK"),
    "R$": ("BRL",),
    "US$": ("USD",),
    "CA$": ("CAD",),
    "C$": ("CAD",),
    "A$": ("AUD",),
    "NZ$": ("NZD",),
    "HK$": ("HKD",),
    "MX$": ("MXN",),
}
# "EUR", Harvest's "Euro - EUR", and "Euro (EUR)".
CODE_PATTERN = re.compile(r"(?:.* - |.*\()?([A-Z]{3})\)?\.?")


def list_currencies(text: str) -> tuple[str, ...]:
    """Return the ISO 4217 codes that a code or symbol can mean. Empty for other text."""
    label = unicodedata.normalize("NFKC", text).upper()
    if label in CURRENCIES_BY_SYMBOL:
        return CURRENCIES_BY_SYMBOL[label]
    match = CODE_PATTERN.fullmatch(label)
    return (match[1],) if match else ()
