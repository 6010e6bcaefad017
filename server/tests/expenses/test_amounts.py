import json
from decimal import Decimal
from pathlib import Path

import pytest

from hourlay.expenses.amounts import build_conversion, convert_mileage_rate

# The app's tests read the same file.
CASES = json.loads((Path(__file__).parents[1] / "rounding-cases.json").read_text())


@pytest.fixture
def post_trip(post_expense):
    def _post_trip(**overrides):
        defaults = {"isMileage": True, "amount": None, "currency": None, "distance": "120"}
        return post_expense(**defaults | overrides)

    return _post_trip


@pytest.mark.parametrize("case", CASES["conversions"])
def test_base_amount_is_rounded_half_up(case):
    conversion = build_conversion(Decimal(case["amount"]), Decimal(case["rate"]))

    assert conversion["base_amount"] == Decimal(case["expected"])


@pytest.mark.parametrize("case", CASES["trips"])
def test_mileage_amount_is_distance_times_rate(post_trip, case):
    response = post_trip(distance=case["distance"], rate=case["rate"])

    assert response.json()["amount"] == case["expected"]


@pytest.mark.parametrize("case", CASES["mileageRates"])
def test_mileage_rate_converts_between_units(case):
    rate = convert_mileage_rate(Decimal(case["rate"]), case["fromUnit"], case["toUnit"])

    assert rate == Decimal(case["expected"])


def test_mileage_defaults_to_rate_and_unit_of_organization(post_trip):
    trip = post_trip().json()

    assert (trip["rate"], trip["distanceUnit"], trip["baseAmount"]) == ("0.5000", "km", "60.00")


def test_default_mileage_rate_follows_unit_of_trip(post_trip):
    assert post_trip(distance="100", distanceUnit="mi").json()["amount"] == "80.47"


def test_mileage_is_in_base_currency(post_trip):
    assert post_trip(currency="EUR").json()["currency"] == "USD"


def test_trip_worth_less_than_one_cent_is_invalid(post_trip):
    assert post_trip(distance="0.01", rate="0.01").json()["code"] == "mileage_amount_out_of_range"


def test_default_rate_that_converts_past_the_limit_is_invalid(post_trip, organization, save):
    organization.mileage_rate = Decimal("99999999.9999")
    save(organization)

    response = post_trip(distance="1", distanceUnit="mi")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "rate")


def test_draft_is_converted_at_stored_rate(post_expense, create_fx_rate):
    create_fx_rate(rate="1.005", date="2026-03-02")

    expense = post_expense(amount="1.00", currency="EUR").json()

    assert (expense["baseAmount"], expense["fxRateDate"]) == ("1.01", "2026-03-02")


def test_draft_is_saved_without_rate(post_expense):
    response = post_expense(currency="EUR")

    assert (response.status_code, response.json()["baseAmount"]) == (201, None)


def test_typed_rate_converts_when_no_rate_is_stored(post_expense):
    expense = post_expense(currency="EUR", fxRate="1.20").json()

    assert (expense["baseAmount"], expense["fxRateTyped"]) == ("60.00", True)


def test_typed_rate_applies_to_its_expense_only(post_expense):
    post_expense(currency="EUR", fxRate="1.20")

    assert post_expense(currency="EUR").json()["fxRate"] is None


def test_stored_rate_wins_over_typed_rate(post_expense, create_fx_rate):
    create_fx_rate(rate="1.10")

    expense = post_expense(currency="EUR", fxRate="2").json()

    assert (expense["baseAmount"], expense["fxRateTyped"]) == ("55.00", False)


def test_base_amount_above_limit_is_invalid(post_expense):
    response = post_expense(amount="999999999999.99", currency="EUR", fxRate="9999999999")

    assert (response.status_code, response.json()["code"]) == (422, "base_amount_too_large")
