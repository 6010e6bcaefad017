import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.expense_entries import (
    HARBOR_EXPENSES,
    RECENT_EXPENSES,
    DemoExpense,
    draw_routine_expense,
)
from dev.seed.firm import HISTORY_DAY_COUNT, DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.columns import generate_id
from hourlay.expenses.amounts import compute_amount_columns
from hourlay.expenses.models import Expense
from hourlay.expenses.schemas import ExpenseAmountInput
from hourlay.fx_rates.resolver import RateTable, load_rate_table
from hourlay.lookups.models import Lookup, LookupKind
from hourlay.lookups.references import get_or_create_lookup
from hourlay.money import round_amount
from hourlay.projects.models import Project, ProjectType
from hourlay.workflow.models import ApprovalState, Transition, TransitionAction

ACCOUNT_CODES = {
    "Meals": "6410",
    "Travel": "6420",
    "Lodging": "6430",
    "Mileage": "6440",
    "Supplies": "5100",
    "Software": "6520",
    "Other": "6900",
}
LIMIT_AMOUNTS = {"Meals": Decimal("100"), "Lodging": Decimal("400")}
SUPPLIES_TAX_SHARE = Decimal("0.07")
ROUTINE_END_DAYS_AGO = 5


def seed_expenses(session: Session, firm: DemoFirm) -> None:
    configure_expense_types(session, firm)
    projects = load_demo_projects(session, firm)
    rate_table = load_rate_table(session, firm.organization.id, firm.first_day, firm.today)
    routine_expenses = [
        draw_routine_expense(firm.random, days_ago)
        for days_ago in range(ROUTINE_END_DAYS_AGO, HISTORY_DAY_COUNT)
        if (firm.today - dt.timedelta(days=days_ago)).isoweekday() <= 5
        for _ in range(firm.random.randint(1, 2))
    ]
    entries = [*routine_expenses, *HARBOR_EXPENSES, *RECENT_EXPENSES]
    for entry in sorted(entries, key=lambda entry: -entry.days_ago):
        expense = build_expense(session, firm, entry, projects[entry.project], rate_table)
        record_history(session, firm, entry, expense)
        session.add(expense)


def configure_expense_types(session: Session, firm: DemoFirm) -> None:
    expense_types = session.scalars(
        select(Lookup).filter_by(organization_id=firm.organization.id, kind=LookupKind.EXPENSE_TYPE)
    )
    for expense_type in expense_types:
        expense_type.account_code = ACCOUNT_CODES.get(expense_type.name)
        expense_type.limit_amount = LIMIT_AMOUNTS.get(expense_type.name)


def build_expense(
    session: Session, firm: DemoFirm, entry: DemoExpense, project: Project, rate_table: RateTable
) -> Expense:
    def resolve_lookup(kind: LookupKind, name: str | None) -> UUID | None:
        return get_or_create_lookup(session, firm.organization.id, kind, name) if name else None

    date = firm.today - dt.timedelta(days=entry.days_ago)
    quantity = Decimal(entry.quantity)
    if entry.merchant is None:
        fields = ExpenseAmountInput(date=date, is_mileage=True, distance=quantity)
    else:
        fields = ExpenseAmountInput(date=date, amount=quantity, currency=entry.currency)
    if entry.type_name == "Supplies":
        fields.tax_amount = round_amount(quantity * SUPPLIES_TAX_SHARE)
    return Expense(
        id=generate_id(),
        organization_id=firm.organization.id,
        user_id=firm.users[entry.user].id,
        project_id=project.id,
        date=date,
        type_id=resolve_lookup(LookupKind.EXPENSE_TYPE, entry.type_name),
        merchant_id=resolve_lookup(LookupKind.MERCHANT, entry.merchant),
        payment_type_id=resolve_lookup(
            LookupKind.PAYMENT_TYPE, entry.payment_type if entry.merchant else None
        ),
        location_id=resolve_lookup(LookupKind.LOCATION, entry.location),
        note=entry.note,
        billable=project.type == ProjectType.CUSTOMER and entry.type_name != "Meals",
        state=entry.state,
        reason=entry.reason,
        **compute_amount_columns(fields, firm.organization, rate_table),
    )


def record_history(session: Session, firm: DemoFirm, entry: DemoExpense, expense: Expense) -> None:
    """Submit in the afternoon of the expense's date, and decide the next morning."""

    def add_transition(actor_id: UUID, action: TransitionAction, at: dt.datetime) -> None:
        session.add(
            Transition(
                organization_id=firm.organization.id,
                item_id=expense.id,
                actor_id=actor_id,
                action=action,
                reason=entry.reason if action == TransitionAction.DENIED else None,
                at=at,
            )
        )

    if entry.state == ApprovalState.DRAFT:
        return
    submission_time = dt.time(16, firm.random.randrange(60), tzinfo=dt.UTC)
    expense.submitted_at = dt.datetime.combine(expense.date, submission_time)
    add_transition(expense.user_id, TransitionAction.SUBMITTED, expense.submitted_at)
    if entry.state == ApprovalState.SUBMITTED:
        return
    expense.approver_id = firm.users["maya" if entry.user == "elena" else "elena"].id
    expense.decided_at = expense.submitted_at + dt.timedelta(hours=17, minutes=12)
    add_transition(expense.approver_id, TransitionAction(entry.state), expense.decided_at)
