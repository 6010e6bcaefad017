from decimal import Decimal
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_date
from hourlay.errors import InvalidFieldError, NotFoundError
from hourlay.fx_rates import schemas
from hourlay.fx_rates.models import FxRate, FxRateSource
from hourlay.fx_rates.resolver import RateMethod, ResolvedRate, load_rate_table
from hourlay.lookups.models import LookupKind
from hourlay.lookups.references import find_lookup, require_active_currency
from hourlay.organizations.models import Organization
from hourlay.pagination import fetch_page
from hourlay.records import find_record
from hourlay.users.permissions import Action, Entity


def resolve_rate(
    session: Session, caller: Caller, query: schemas.ResolvedFxRateQuery
) -> ResolvedRate:
    base, quote = query.base, query.quote
    date = query.date or get_current_date(
        session.get_one(Organization, caller.organization_id).time_zone
    )
    if base == quote:
        return ResolvedRate(base, quote, Decimal(1), date, FxRateSource.AUTO, RateMethod.DIRECT)
    rate_table = load_rate_table(session, caller.organization_id, date, date, {base, quote})
    rate = rate_table.resolve_rate(base, quote, date)
    if rate is None:
        raise NotFoundError("FxRate", f"{base}/{quote} on or before {date}")
    return rate


def list_latest_rates(session: Session, caller: Caller) -> list[ResolvedRate]:
    """Return today's rate into the base currency, for every currency that has one."""
    organization = session.get_one(Organization, caller.organization_id)
    today = get_current_date(organization.time_zone)
    rate_table = load_rate_table(session, organization.id, today, today)
    currencies = sorted(rate_table.paired_currencies.keys() - {organization.base_currency})
    rates = (
        rate_table.resolve_rate(code, organization.base_currency, today) for code in currencies
    )
    return [rate for rate in rates if rate is not None]


def list_rates(session: Session, caller: Caller, query: schemas.FxRateQuery) -> schemas.FxRatePage:
    require_permission(caller, Entity.FX_RATE, Action.VIEW)
    statement = select(FxRate.__table__).where(FxRate.organization_id == caller.organization_id)
    if query.currency is not None:
        statement = statement.where(
            or_(FxRate.base == query.currency, FxRate.quote == query.currency)
        )
    rows, next_cursor = fetch_page(
        session, statement, query, [FxRate.date, FxRate.id], descending=True
    )
    return schemas.FxRatePage(items=rows, next_cursor=next_cursor)


def save_rate(session: Session, caller: Caller, values: schemas.FxRateCreate) -> FxRate:
    """Add a rate, or replace the one that the pair has on that date."""
    require_permission(caller, Entity.FX_RATE, Action.ADD)
    if rate := find_repeated_create(session, caller, FxRate, values.id):
        return rate
    organization_id = caller.organization_id
    lock_currency(session, organization_id, values.base)
    validate_pair(session, organization_id, values)
    pair_and_date = {"base": values.base, "quote": values.quote, "date": values.date}
    rate = session.scalar(
        select(FxRate).filter_by(organization_id=organization_id, **pair_and_date)
    )
    if rate is None:
        rate = FxRate(id=values.id, organization_id=organization_id, **pair_and_date)
        session.add(rate)
    elif rate.rate != values.rate:
        require_permission(caller, Entity.FX_RATE, Action.UPDATE)
    rate.rate = values.rate
    rate.source = FxRateSource.MANUAL
    session.flush()
    mark_changed(session, organization_id, Resource.FX_RATES)
    return rate


def lock_currency(session: Session, organization_id: UUID, code: str) -> None:
    """Serialize concurrent saves, which would otherwise both insert the same pair and date."""
    if currency := find_lookup(session, organization_id, LookupKind.CURRENCY, code):
        session.refresh(currency, with_for_update=True)


def validate_pair(session: Session, organization_id: UUID, values: schemas.FxRateCreate) -> None:
    require_active_currency(session, organization_id, values.base, "base")
    require_active_currency(session, organization_id, values.quote, "quote")
    if values.base == values.quote:
        raise InvalidFieldError("quote", "same_currency", f"base and quote are both {values.base}.")


def delete_rate(session: Session, caller: Caller, rate_id: UUID) -> FxRate | None:
    """Return the deleted rate, or None when an earlier call deleted it."""
    require_permission(caller, Entity.FX_RATE, Action.DELETE)
    rate = find_record(session, FxRate, caller.organization_id, rate_id)
    if rate is not None:
        session.delete(rate)
        mark_changed(session, caller.organization_id, Resource.FX_RATES)
    return rate
