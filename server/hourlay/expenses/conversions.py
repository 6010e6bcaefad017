"""Converts stored expenses again, at the rates that apply now."""

import datetime as dt
from collections.abc import Collection
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.errors import InvalidFieldError
from hourlay.expenses.amounts import AmountColumns, ConversionColumns, convert_amount
from hourlay.expenses.models import Expense
from hourlay.fx_rates.resolver import RateTable, load_rate_table
from hourlay.organizations.models import Organization
from hourlay.workflow.models import ApprovalState


def load_rates_into_base(
    session: Session,
    organization: Organization,
    currencies: set[str],
    dates: Collection[dt.date],
) -> RateTable:
    """Load the rates from `currencies` into the base currency. The base alone needs no query."""
    if currencies <= {organization.base_currency}:
        return RateTable([])
    return load_rate_table(
        session, organization.id, min(dates), max(dates), {*currencies, organization.base_currency}
    )


def assign_columns(expense: Expense, columns: AmountColumns | ConversionColumns) -> None:
    for name, value in columns.items():
        setattr(expense, name, value)


def convert_expense(
    expense: Expense, base_currency: str, rate_table: RateTable
) -> ConversionColumns:
    typed_rate = expense.fx_rate if expense.fx_rate_typed else None
    return convert_amount(
        expense.amount, expense.currency, expense.date, typed_rate, base_currency, rate_table
    )


def refresh_draft_conversions(session: Session, organization_id: UUID, start_date: dt.date) -> None:
    """Make drafts dated from `start_date` on show the base amount that submitting would fix."""
    organization = session.get_one(Organization, organization_id)
    drafts = session.scalars(
        select(Expense)
        .where(
            Expense.organization_id == organization_id,
            Expense.state == ApprovalState.DRAFT,
            Expense.currency != organization.base_currency,
            Expense.date >= start_date,
        )
        # A locked draft is being edited or submitted, which converts it.
        .with_for_update(skip_locked=True)
    ).all()
    if not drafts:
        return
    rate_table = load_rates_into_base(
        session,
        organization,
        {draft.currency for draft in drafts},
        [draft.date for draft in drafts],
    )
    for draft in drafts:
        # A base amount above the limit is reported to the owner on submission.
        with suppress(InvalidFieldError):
            assign_columns(draft, convert_expense(draft, organization.base_currency, rate_table))
    mark_changed(session, organization_id, Resource.EXPENSES)
