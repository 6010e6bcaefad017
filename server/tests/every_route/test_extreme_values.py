"""Replaces one value at a time in each valid call, so that it reaches the services."""

import re
from contextlib import nullcontext
from dataclasses import replace
from urllib.parse import quote

import pytest

from tests.every_route.account_calls import ACCOUNT_CALLS
from tests.every_route.calls import get_allowed_client
from tests.every_route.entry_calls import ENTRY_CALLS
from tests.every_route.project_calls import PROJECT_CALLS

DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
DECIMAL_PATTERN = re.compile(r"[\d.]+")
EXTREME_TEXTS = ["", "a\x00b", "\ud800", "ﷺ" * 200, "😀" * 2000]
EXTREME_DATES = ["0001-01-01", "1970-01-01", "2099-12-31", "9999-12-31"]
EXTREME_DECIMALS = ["NaN", "Infinity", "1e400", "1e-400", "-1", "99999999.99", "999999999999.99"]
EXTREME_INTEGERS = [-1, 0, 2**31, 10**30, float("nan")]


def list_replacements(value):
    """Yield copies of a JSON value in which one leaf is extreme."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: replacement} for replacement in list_replacements(item))
    elif isinstance(value, list):
        for index, item in enumerate(value):
            for replacement in list_replacements(item):
                yield [*value[:index], replacement, *value[index + 1 :]]
    elif isinstance(value, int):
        yield from EXTREME_INTEGERS
    elif DATE_PATTERN.fullmatch(value):
        yield from EXTREME_DATES
    elif DECIMAL_PATTERN.fullmatch(value):
        yield from EXTREME_DECIMALS
    elif not value.startswith("<"):
        yield from EXTREME_TEXTS


def list_variants(call):
    for body in list_replacements(call.body or {}):
        yield replace(call, body=body)
    for date in DATE_PATTERN.findall(call.request_line):
        for extreme_date in EXTREME_DATES:
            yield replace(call, request_line=call.request_line.replace(date, extreme_date))
    if "search=" in call.request_line:
        for text in EXTREME_TEXTS:
            search = f"search={quote(text, errors='surrogatepass')}"
            yield replace(call, request_line=call.request_line.replace("search=", search))


@pytest.mark.parametrize(
    "calls", [ACCOUNT_CALLS, ENTRY_CALLS, PROJECT_CALLS], ids=["accounts", "entries", "projects"]
)
def test_extreme_value_causes_no_server_error(sample, discard_writes, calls):
    failed_variants = []
    for call in calls.values():
        client = get_allowed_client(sample, call)
        # A report sets its own isolation level, which a surrounding transaction forbids.
        with nullcontext() if call.method == "GET" else discard_writes():
            failed_variants += [
                variant
                for variant in list_variants(call)
                if variant.send_as(client, sample.ids).is_server_error
            ]

    assert failed_variants == []
