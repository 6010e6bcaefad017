"""Replaces one value at a time in each valid call, so that it reaches the services."""

import re
from dataclasses import replace
from urllib.parse import quote

import pytest

from tests.every_route.calls import CALLS, get_allowed_client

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


@pytest.mark.parametrize("name", [name for name, call in CALLS.items() if any(list_variants(call))])
def test_extreme_value_causes_no_server_error(sample, name):
    client = get_allowed_client(sample, CALLS[name])

    failed_variants = [
        variant
        for variant in list_variants(CALLS[name])
        if variant.send_as(client, sample.ids).is_server_error
    ]

    assert failed_variants == []
