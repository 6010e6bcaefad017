"""Computes an expense's amounts. No function here runs a query."""

import datetime as dt
from decimal import ROUND_HALF_UP, Decimal
from typing import TypedDict

from hourlay.errors import InvalidFieldError
from hourlay.expenses.schemas import ExpenseAmountInput
from hourlay.fx_rates.resolver import RateTable
from hourlay.money import CENT, MAX_AMOUNT, round_amount
from hourlay.organizations.models import DistanceUnit, Organization

KILOMETERS_PER_MILE = Decimal("1.609344")
MILEAGE_RATE_STEP = Decimal("0.0001")
MAX_MILEAGE_RATE = Decimal("99999999.9999")


class ConversionColumns(TypedDict):
    fx_rate: Decimal | None
    fx_rate_date: dt.date | None
    fx_rate_typed: bool
    base_amount: Decimal | None


class PriceColumns(TypedDict):
    amount: Decimal
    currency: str
    is_mileage: bool
    distance: Decimal | None
    distance_unit: DistanceUnit | None
    rate: Decimal | None
    rate_changed: bool


class AmountColumns(PriceColumns, ConversionColumns):
    tax_amount: Decimal | None


def compute_amount_columns(
    fields: ExpenseAmountInput, organization: Organization, rate_table: RateTable
) -> AmountColumns:
    """Return the values of `Expense`'s amount columns, or raise `InvalidFieldError`."""
    price = price_trip(fields, organization) if fields.is_mileage else price_purchase(fields)
    if fields.tax_amount is not None and fields.tax_amount > price["amount"]:
        raise InvalidFieldError(
            "taxAmount",
            "tax_exceeds_amount",
            f"taxAmount {fields.tax_amount} exceeds amount {price['amount']}.",
        )
    conversion = convert_amount(
        price["amount"],
        price["currency"],
        fields.date,
        fields.fx_rate,
        organization.base_currency,
        rate_table,
    )
    return {**price, **conversion, "tax_amount": fields.tax_amount}


def price_purchase(fields: ExpenseAmountInput) -> PriceColumns:
    if fields.amount is None:
        raise InvalidFieldError("amount", "missing", "amount is required unless isMileage.")
    if fields.currency is None:
        raise InvalidFieldError("currency", "missing", "currency is required unless isMileage.")
    return {
        "amount": round_amount(fields.amount),
        "currency": fields.currency,
        "is_mileage": False,
        "distance": None,
        "distance_unit": None,
        "rate": None,
        "rate_changed": False,
    }


def price_trip(fields: ExpenseAmountInput, organization: Organization) -> PriceColumns:
    if fields.distance is None:
        raise InvalidFieldError("distance", "missing", "distance is required if isMileage.")
    unit = fields.distance_unit or organization.distance_unit
    default_rate = convert_mileage_rate(organization.mileage_rate, organization.distance_unit, unit)
    rate = fields.rate or default_rate
    if rate > MAX_MILEAGE_RATE:
        raise InvalidFieldError(
            "rate", "missing", f"rate is required: the default {rate} exceeds {MAX_MILEAGE_RATE}."
        )
    amount = round_amount(fields.distance * rate)
    if not CENT <= amount <= MAX_AMOUNT:
        raise InvalidFieldError(
            "distance",
            "mileage_amount_out_of_range",
            f"distance times rate is {amount}, expected {CENT} to {MAX_AMOUNT}.",
        )
    return {
        "amount": amount,
        "currency": organization.base_currency,
        "is_mileage": True,
        "distance": fields.distance,
        "distance_unit": unit,
        "rate": rate,
        "rate_changed": rate != default_rate,
    }


def convert_mileage_rate(rate: Decimal, from_unit: DistanceUnit, to_unit: DistanceUnit) -> Decimal:
    if from_unit == to_unit:
        return rate
    converted_rate = (
        rate * KILOMETERS_PER_MILE if to_unit == DistanceUnit.MI else rate / KILOMETERS_PER_MILE
    )
    return converted_rate.quantize(MILEAGE_RATE_STEP, rounding=ROUND_HALF_UP)


def convert_amount(
    amount: Decimal,
    currency: str,
    date: dt.date,
    typed_rate: Decimal | None,
    base_currency: str,
    rate_table: RateTable,
) -> ConversionColumns:
    """Convert at the stored rate for `date`, or at `typed_rate` when there is none."""
    if currency == base_currency:
        return build_conversion(amount, Decimal(1))
    if stored_rate := rate_table.resolve_rate(currency, base_currency, date):
        return build_conversion(amount, stored_rate.rate, rate_date=stored_rate.date)
    return build_conversion(amount, typed_rate, is_typed=typed_rate is not None)


def build_conversion(
    amount: Decimal,
    fx_rate: Decimal | None,
    *,
    rate_date: dt.date | None = None,
    is_typed: bool = False,
) -> ConversionColumns:
    base_amount = None if fx_rate is None else round_amount(amount * fx_rate)
    if base_amount is not None and base_amount > MAX_AMOUNT:
        raise InvalidFieldError(
            "amount", "base_amount_too_large", f"baseAmount {base_amount} exceeds {MAX_AMOUNT}."
        )
    return {
        "fx_rate": fx_rate,
        "fx_rate_date": rate_date,
        "fx_rate_typed": is_typed,
        "base_amount": base_amount,
    }
