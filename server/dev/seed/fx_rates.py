import datetime as dt
from decimal import Decimal

from sqlalchemy.orm import Session

from dev.seed.firm import HISTORY_DAY_COUNT, DemoFirm
from hourlay.fx_rates.models import FxRate, FxRateSource

LATEST_RATES = {"EUR": Decimal("1.10"), "GBP": Decimal("1.27"), "CAD": Decimal("0.735")}


def seed_fx_rates(session: Session, firm: DemoFirm) -> None:
    """Add weekly rates up to yesterday, which has `LATEST_RATES`."""
    for days_ago in range(1, HISTORY_DAY_COUNT + 8, 7):
        for currency, latest_rate in LATEST_RATES.items():
            offset = 0 if days_ago == 1 else Decimal(firm.random.randint(-150, 150)) / 10_000
            session.add(
                FxRate(
                    organization_id=firm.organization.id,
                    base=currency,
                    quote=firm.organization.base_currency,
                    rate=latest_rate + offset,
                    date=firm.today - dt.timedelta(days=days_ago),
                    source=FxRateSource.MANUAL if days_ago == 1 else FxRateSource.AUTO,
                )
            )
