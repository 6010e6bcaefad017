"""Expenses and exchange rates."""

import datetime as dt
from decimal import Decimal

import pytest

from hourlay.clock import get_current_instant
from hourlay.expenses.conversions import assign_columns, convert_expense, load_rates_into_base
from hourlay.expenses.models import Expense
from hourlay.fx_rates.models import FxRate, FxRateSource
from hourlay.organizations.models import Organization
from hourlay.workflow.models import ApprovalState

EXPENSE_DATE = "2026-03-10"


def parse_date(date):
    return dt.date.fromisoformat(str(date))


@pytest.fixture
def create_fx_rate(save, organization):
    def _create_fx_rate(
        base="EUR", quote="USD", rate="1.10", date="2026-03-09", organization=organization
    ):
        return save(
            FxRate(
                organization_id=organization.id,
                base=base,
                quote=quote,
                rate=Decimal(rate),
                date=parse_date(date),
                source=FxRateSource.MANUAL,
            )
        )

    return _create_fx_rate


@pytest.fixture
def create_expense(session, save, member_client, project, get_lookup):
    """Stores a 50.00 USD meal draft of `member_client`. `columns` override any column."""

    def _create_expense(
        *,
        user=member_client.user,
        project=project,
        amount="50.00",
        currency="USD",
        date=EXPENSE_DATE,
        state="draft",
        **columns,
    ):
        organization = session.get_one(Organization, project.organization_id)
        expense = Expense(
            organization_id=organization.id,
            user_id=user.id,
            project_id=project.id,
            type_id=get_lookup("expenseType", "Meals", organization).id,
            amount=Decimal(amount),
            currency=currency,
            date=parse_date(date),
            state=ApprovalState(state),
            submitted_at=None if state == "draft" else get_current_instant(),
        )
        rate_table = load_rates_into_base(session, organization, {currency}, [expense.date])
        assign_columns(expense, convert_expense(expense, organization.base_currency, rate_table))
        assign_columns(expense, columns)
        return save(expense)

    return _create_expense


@pytest.fixture
def build_expense_body(project, get_lookup):
    """Returns the request body of a 50.00 USD meal. Overrides have camelCase names."""

    def _build_expense_body(**overrides):
        return {
            "projectId": str(project.id),
            "typeId": str(get_lookup("expenseType", "Meals").id),
            "date": EXPENSE_DATE,
            "amount": "50.00",
            "currency": "USD",
            **overrides,
        }

    return _build_expense_body


@pytest.fixture
def post_expense(member_client, build_expense_body):
    """Sends `build_expense_body(**overrides)` as `member_client` and returns the response."""
    return lambda **overrides: member_client.post("/expenses", json=build_expense_body(**overrides))
