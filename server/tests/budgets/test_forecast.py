import datetime as dt
from decimal import Decimal

import pytest

from hourlay.budgets.forecast import build_spend_history, forecast_run_out_date

TODAY = dt.date(2026, 3, 28)


def build_daily_amounts(amounts_by_age):
    return {
        TODAY - dt.timedelta(days=day_count): Decimal(amount)
        for day_count, amount in amounts_by_age.items()
    }


def test_forecast_uses_only_the_last_four_weeks():
    daily_amounts = build_daily_amounts({28: 500, 27: 100, 10: 100, 0: 80})

    assert forecast_run_out_date(daily_amounts, Decimal(880), TODAY) == dt.date(2026, 4, 7)


def test_forecast_of_a_young_project_uses_its_own_length():
    daily_amounts = build_daily_amounts({13: 50, 6: 50, 0: 40})

    assert forecast_run_out_date(daily_amounts, Decimal(240), TODAY) == dt.date(2026, 4, 7)


@pytest.mark.parametrize(
    "amounts_by_age",
    [
        pytest.param({}, id="no spend"),
        pytest.param({60: 100, 20: 100, 0: 100}, id="two recent days"),
        pytest.param({12: 100, 6: 100, 0: 100}, id="history under two weeks"),
        pytest.param({20: 400, 6: 400, 0: 200}, id="budget used up"),
        pytest.param({20: 1, 6: 1, 0: 1}, id="more than a year away"),
    ],
)
def test_forecast_is_omitted_when_unreliable(amounts_by_age):
    assert forecast_run_out_date(build_daily_amounts(amounts_by_age), Decimal(1000), TODAY) is None


def test_history_accumulates_from_zero_to_today():
    points = build_spend_history(build_daily_amounts({2: 10, 1: 5}), TODAY)

    assert [(point.date.day, point.cumulative_amount) for point in points] == [
        (25, 0),
        (26, 10),
        (27, 15),
        (28, 15),
    ]


def test_history_of_ten_years_has_a_bounded_length():
    points = build_spend_history(build_daily_amounts({3650: 10, 0: 5}), TODAY)

    assert (len(points), points[-1].cumulative_amount) == (61, 15)


def test_history_extends_to_a_future_spend():
    points = build_spend_history(build_daily_amounts({-2: 10}), TODAY)

    assert (points[-1].date, points[-1].cumulative_amount) == (dt.date(2026, 3, 30), 10)
