import datetime as dt
from decimal import Decimal

from hourlay.fx_rates.models import FxRateSource
from hourlay.fx_rates.resolver import RateTable, StoredRate, load_rate_table


def build_table(*rates):
    """Each rate is (base, quote, rate, day of March 2026)."""
    return RateTable(
        StoredRate(base, quote, Decimal(rate), dt.date(2026, 3, day), FxRateSource.MANUAL)
        for base, quote, rate, day in rates
    )


def resolve_rate(table, base, quote, day=10):
    return table.resolve_rate(base, quote, dt.date(2026, 3, day))


def test_uses_latest_rate_on_or_before_date():
    table = build_table(("EUR", "USD", "1.3", 11), ("EUR", "USD", "1.1", 8), ("EUR", "USD", "1", 1))

    assert resolve_rate(table, "EUR", "USD").rate == Decimal("1.1")


def test_ignores_rate_dated_later():
    assert resolve_rate(build_table(("EUR", "USD", "1.1", 11)), "EUR", "USD") is None


def test_inverse_rate_is_rounded_to_ten_decimals():
    table = build_table(("USD", "EUR", "1.5", 8))

    assert resolve_rate(table, "EUR", "USD").rate == Decimal("0.6666666667")


def test_crosses_through_shared_currency():
    table = build_table(("EUR", "USD", "1.1", 8), ("EUR", "GBP", "0.88", 8))

    assert resolve_rate(table, "GBP", "USD").rate == Decimal("1.25")


def test_crossed_rate_is_rounded_once():
    table = build_table(("EUR", "IDR", "17000", 8), ("EUR", "VND", "27200", 8))

    assert resolve_rate(table, "IDR", "VND").rate == Decimal("1.6")


def test_crossed_rate_has_date_of_older_rate():
    table = build_table(("EUR", "USD", "1.1", 9), ("EUR", "GBP", "0.88", 2))

    assert resolve_rate(table, "GBP", "USD").date == dt.date(2026, 3, 2)


def test_does_not_cross_through_two_currencies():
    table = build_table(("GBP", "EUR", "1.1", 8), ("EUR", "CHF", "1", 8), ("CHF", "USD", "1.2", 8))

    assert resolve_rate(table, "GBP", "USD") is None


def test_direct_rate_wins_over_inverse_rate_of_same_date():
    table = build_table(("USD", "EUR", "0.5", 8), ("EUR", "USD", "1.1", 8))

    assert resolve_rate(table, "EUR", "USD").method == "direct"


def test_inverse_rate_wins_over_crossed_rate_of_same_date():
    table = build_table(("EUR", "GBP", "1", 8), ("GBP", "USD", "3", 8), ("USD", "EUR", "0.5", 8))

    assert resolve_rate(table, "EUR", "USD").method == "inverse"


def test_newer_crossed_rate_wins_over_older_direct_rate():
    table = build_table(("EUR", "USD", "1.1", 1), ("EUR", "GBP", "1", 8), ("GBP", "USD", "3", 8))

    assert resolve_rate(table, "EUR", "USD").method == "crossed"


def test_skips_derived_rate_that_cannot_be_stored():
    table = build_table(("USD", "EUR", "0.0000000001", 8))

    assert resolve_rate(table, "EUR", "USD") is None


def test_loaded_table_resolves_every_date_of_its_range(session, organization, create_fx_rate):
    create_fx_rate(rate="1.0", date="2026-01-01")
    create_fx_rate(rate="1.1", date="2026-02-01")
    create_fx_rate(rate="1.2", date="2026-03-20")

    table = load_rate_table(
        session, organization.id, dt.date(2026, 3, 1), dt.date(2026, 3, 31), {"EUR", "USD"}
    )

    rates = [resolve_rate(table, "EUR", "USD", day).rate for day in (1, 19, 20)]
    assert rates == [Decimal("1.1"), Decimal("1.1"), Decimal("1.2")]
