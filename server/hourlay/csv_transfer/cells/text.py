"""Reads text, keywords and ids."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from hourlay.csv_transfer.cells.errors import CellError
from hourlay.names import normalize_name

ChoiceT = TypeVar("ChoiceT")

# Control characters other than tab and line feed, zero-width spaces and stray byte order marks.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")
NO_BREAK_SPACES = re.compile("[\xa0\u202f]")

BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "1", "x", "billable", "ja", "wahr", "oui", "vrai"), True),
    **dict.fromkeys(
        ("no", "n", "false", "0", "non-billable", "nein", "falsch", "non", "faux"), False
    ),
}


def clean_text(text: str) -> str:
    visible_text = NO_BREAK_SPACES.sub(" ", INVISIBLE_CHARACTERS.sub("", text))
    return unicodedata.normalize("NFC", visible_text).strip()


def parse_choice(text: str, choices: Mapping[str, ChoiceT], error_code: str) -> ChoiceT:
    """Return the value of `text` in `choices`, whose keys are in lower case."""
    keyword = normalize_name(text).removesuffix(".")
    if keyword not in choices:
        raise CellError(error_code)
    return choices[keyword]


def parse_boolean(text: str) -> bool:
    return parse_choice(text, BOOLEANS, "invalid_boolean")


def parse_id(text: str) -> UUID | None:
    """Return None for anything but a UUID: another tool's row number identifies no record here."""
    try:
        return UUID(text)
    except ValueError:
        return None
