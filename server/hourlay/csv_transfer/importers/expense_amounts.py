"""Turns a row's amount, currency, distance and rates into an expense's amount columns."""

from decimal import Decimal
from typing import Any

from pydantic import ValidationError

from hourlay.csv_transfer.cells.currencies import list_currencies
from hourlay.csv_transfer.cells.distances import DISTANCE_UNITS
from hourlay.csv_transfer.fields import MILEAGE_RATE_RULE
from hourlay.csv_transfer.importers.checks import require_matching_symbol
from hourlay.csv_transfer.plan import ImportPlan
from hourlay.csv_transfer.references import References
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.expenses.amounts import MILEAGE_RATE_STEP, build_conversion, compute_amount_columns
from hourlay.expenses.conversions import load_rates_into_base
from hourlay.expenses.schemas import ExpenseAmountInput
from hourlay.fx_rates.resolver import RateTable
from hourlay.names import normalize_name
from hourlay.organizations.models import DistanceUnit


def load_rates(plan: ImportPlan, rows: list[Row]) -> RateTable:
    dates = {row.values["date"] for row in rows if row.values.get("date")}
    if not dates:
        return RateTable([])
    labels = {
        label
        for row in rows
        for label in (
            row.values.get("currency"),
            row.values.get("originalCurrency"),
            *row.units.values(),
        )
        if label
    }
    currencies = {code for label in labels for code in list_currencies(label)}
    return load_rates_into_base(plan.session, plan.organization, currencies, dates)


def build_amount_columns(
    plan: ImportPlan, references: References, rate_table: RateTable, row: Row
) -> dict[str, Any]:
    amount_input = build_amount_input(plan, references, row)
    columns: dict[str, Any] = {
        **compute_amount_columns(amount_input, plan.organization, rate_table)
    }
    if amount_input.amount and amount_input.distance and columns["amount"] != amount_input.amount:
        amount_input.rate = amount_input.rate or derive_rate(
            amount_input.amount, amount_input.distance
        )
        columns |= compute_amount_columns(amount_input, plan.organization, rate_table)
        if columns["amount"] != amount_input.amount:
            raise RowError("amount", "mileage_amount_mismatch")

    if plan.options.as_history and not row.stored:
        # History keeps the rate at which it was approved, and cannot be given one later.
        if amount_input.fx_rate and amount_input.currency != plan.organization.base_currency:
            columns |= build_conversion(columns["amount"], amount_input.fx_rate, is_typed=True)
        if columns["base_amount"] is None:
            raise RowError("currency", "history_rate_missing")
    return columns


def build_amount_input(plan: ImportPlan, references: References, row: Row) -> ExpenseAmountInput:
    values = row.values
    # Expensify's "Amount" is converted to the report's currency, which the file does not name.
    has_original = values.get("originalAmount") and values.get("originalCurrency")
    amount_key = "originalAmount" if has_original else "amount"
    currency_key = "originalCurrency" if has_original else "currency"
    currency = resolve_currency(plan, references, row, amount_key, currency_key)
    for field_key in (amount_key, "taxAmount", "rate"):
        require_matching_symbol(row, field_key, currency)
    is_mileage = values.get("distance") is not None
    if is_mileage and currency != plan.organization.base_currency:
        raise RowError(currency_key, "mileage_currency")

    # A trip's stored amount follows from its stored distance, which the row may change.
    has_computed_amount = is_mileage and row.get_stored_if_unchanged(amount_key)
    return ExpenseAmountInput(
        date=values["date"],
        amount=None if has_computed_amount else values.get(amount_key),
        currency=currency,
        tax_amount=values.get("taxAmount"),
        fx_rate=get_typed_fx_rate(row),
        is_mileage=is_mileage,
        distance=values.get("distance"),
        distance_unit=resolve_distance_unit(row) if is_mileage else None,
        rate=values.get("rate"),
    )


def get_typed_fx_rate(row: Row) -> Decimal | None:
    """An unedited rate in an update counts only if it was typed, and for the same currency."""
    stored = row.get_stored_if_unchanged("fxRate")
    if stored and (not stored["fx_rate_typed"] or "currency" in row.changed_keys):
        return None
    return row.values.get("fxRate")


def derive_rate(amount: Decimal, distance: Decimal) -> Decimal | None:
    """Another tool's trip has that tool's mileage rate. None if no valid rate gives `amount`."""
    try:
        return MILEAGE_RATE_RULE.validate_python((amount / distance).quantize(MILEAGE_RATE_STEP))
    except ValidationError:
        return None


def resolve_currency(
    plan: ImportPlan, references: References, row: Row, amount_key: str, currency_key: str
) -> str:
    """Take the currency column, else the symbol beside the amount, else the base currency."""
    if stored := row.get_stored_if_unchanged(currency_key):
        stored_currency: str = stored["currency"]
        return stored_currency
    base_currency = plan.organization.base_currency
    if text := row.values.get(currency_key):
        field_key, currencies = currency_key, list_currencies(text)
    elif currencies := list_currencies(row.units.get(amount_key, "")):
        field_key = amount_key
    else:
        return base_currency
    currency = base_currency if base_currency in currencies else next(iter(currencies), "")
    if not references.is_active_currency(currency):
        raise RowError(field_key, "unknown_currency")
    return currency


def resolve_distance_unit(row: Row) -> DistanceUnit | None:
    texts = {"distanceUnit": row.values.get("distanceUnit"), "distance": row.units.get("distance")}
    for field_key, text in texts.items():
        if text:
            if normalize_name(text) not in DISTANCE_UNITS:
                raise RowError(field_key, "invalid_distance_unit")
            return DISTANCE_UNITS[normalize_name(text)]
    return None
