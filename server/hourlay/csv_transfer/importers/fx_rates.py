import datetime as dt
from collections.abc import Iterator
from functools import partial

from sqlalchemy import select

from hourlay.csv_transfer.cells.currencies import list_currencies
from hourlay.csv_transfer.fields import EURO_RATE_PREFIX
from hourlay.csv_transfer.importers.checks import filter_permitted_records
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.references import References
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.csv_transfer.stored_records import assign_ids_by_key, select_changed_rows
from hourlay.errors import TooLargeError
from hourlay.fx_rates.models import FxRate, FxRateSource
from hourlay.schemas import format_decimal

# The European Central Bank's whole history is about 220,000 rates.
MAX_RATE_COUNT = 300_000

RateKey = tuple[str, str, dt.date | None]


def plan_fx_rates(plan: ImportPlan, rows: list[Row]) -> list[PlannedRecord]:
    references = References(plan)
    rates = plan.session.execute(
        select(FxRate.base, FxRate.quote, FxRate.date, FxRate.id, FxRate.source).where(
            FxRate.organization_id == plan.organization.id,
            FxRate.date.in_({row.values.get("date") for row in rows} - {None}),
        )
    ).all()
    ids_by_key = {(rate.base, rate.quote, rate.date): rate.id for rate in rates}
    manual_keys = {rate[:3] for rate in rates if rate.source == FxRateSource.MANUAL}

    rate_rows = []
    for row in rows:
        for rate_row in split_euro_rates(references, row):
            # A published rate never replaces one that a person entered.
            if rate_row is not row and build_rate_key(rate_row) in manual_keys:
                plan.unchanged_count += 1
            else:
                rate_rows.append(rate_row)
        if len(rate_rows) > MAX_RATE_COUNT:
            raise TooLargeError("too_many_rates", f"rows has more than {MAX_RATE_COUNT} rates.")

    assign_ids_by_key(rate_rows, ids_by_key.items(), build_rate_key, ["base", "quote"])
    rate_rows = select_changed_rows(plan, FxRate, rate_rows)
    records = plan.build_records(rate_rows, partial(build_fx_rate, references))
    records = filter_permitted_records(plan, records)
    used_keys = set(ids_by_key)

    def claim_key(record: PlannedRecord) -> None:
        key = (record.columns["base"], record.columns["quote"], record.columns["date"])
        stored = record.row.stored
        if key in used_keys and not (stored and ids_by_key.get(key) == stored["id"]):
            raise RowError(None, "duplicate_rate")
        used_keys.add(key)

    return plan.filter_records(records, claim_key)


def split_euro_rates(references: References, row: Row) -> Iterator[Row]:
    """Yield a row for each rate in a line of the European Central Bank's file, or else `row`."""
    if not any(key.startswith(EURO_RATE_PREFIX) for key in row.values) or "fxRate" in row.values:
        yield row
        return
    for key, rate in row.values.items():
        quote = key.removeprefix(EURO_RATE_PREFIX)
        if quote != key and rate is not None and references.is_active_currency(quote):
            values = {
                "date": row.values.get("date"),
                "base": "EUR",
                "quote": quote,
                "fxRate": rate,
                "source": FxRateSource.AUTO.value,
            }
            yield Row(row.row_number, row.line_number, values)


def build_rate_key(row: Row) -> RateKey:
    return read_currency(row, "base"), read_currency(row, "quote"), row.values.get("date")


def read_currency(row: Row, field_key: str) -> str:
    return next(iter(list_currencies(row.values.get(field_key) or "")), "")


def build_fx_rate(references: References, row: Row) -> PlannedRecord:
    date, rate = row.get_required("date"), row.get_required("fxRate")
    base, quote, _ = build_rate_key(row)
    for field_key, currency in (("base", base), ("quote", quote)):
        row.get_required(field_key)
        if not references.is_active_currency(currency):
            raise RowError(field_key, "unknown_currency")
    if base == quote:
        raise RowError("quote", "same_currency")
    source = row.get_choice("source", FxRateSource) or FxRateSource.MANUAL
    columns = {"base": base, "quote": quote, "date": date, "rate": rate, "source": source}
    return PlannedRecord(row, columns, f"1 {base} = {format_decimal(rate.normalize())} {quote}")
