from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.budgets.totals import IS_COUNTED_EXPENSE, IS_COUNTED_TIME
from hourlay.errors import ForbiddenError
from hourlay.expenses.models import Expense
from hourlay.insights import schemas
from hourlay.insights.periods import Period, choose_trend_interval, split_into_periods
from hourlay.insights.scope import build_entry_conditions, find_entry_scope
from hourlay.insights.sums import sum_periods, sum_shares
from hourlay.lookups.models import Lookup, LookupKind
from hourlay.money import ZERO_AMOUNT
from hourlay.organizations.models import Branch, Organization
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.models import User
from hourlay.users.permissions import Entity


@dataclass(frozen=True)
class Dimensions:
    """What the figures are grouped by."""

    branch_ids_by_project_id: dict[UUID, UUID]
    # Of projects, branches, people and expense types.
    names: dict[UUID, str]
    periods: list[Period]


def get_insights(
    session: Session, caller: Caller, query: schemas.InsightsQuery
) -> schemas.Insights:
    expense_scope = find_entry_scope(caller, Entity.EXPENSE)
    time_scope = find_entry_scope(caller, Entity.TIME)
    if expense_scope is None and time_scope is None:
        raise ForbiddenError("permission_denied", "The caller lacks view on expense and time.")

    week_start_day = session.get_one(Organization, caller.organization_id).week_start_day
    interval = choose_trend_interval(query.start_date, query.end_date)
    projects = session.execute(
        select(Project.id, Project.branch_id).where(build_project_scope(caller))
    )
    dimensions = Dimensions(
        branch_ids_by_project_id=dict(projects.all()),
        names=load_names(session, caller.organization_id),
        periods=split_into_periods(query.start_date, query.end_date, interval, week_start_day),
    )
    return schemas.Insights(
        trend_interval=interval,
        spend=sum_spend(session, caller, expense_scope, query, dimensions)
        if expense_scope
        else None,
        hours=sum_hours(session, caller, time_scope, query, dimensions) if time_scope else None,
    )


def load_names(session: Session, organization_id: UUID) -> dict[UUID, str]:
    rows = session.execute(
        union_all(
            select(Project.id, Project.name).filter_by(organization_id=organization_id),
            select(Branch.id, Branch.name).filter_by(organization_id=organization_id),
            select(User.id, User.display_name).filter_by(organization_id=organization_id),
            select(Lookup.id, Lookup.name).filter_by(
                organization_id=organization_id, kind=LookupKind.EXPENSE_TYPE
            ),
        )
    )
    return dict(rows.all())


def sum_spend(
    session: Session,
    caller: Caller,
    scope: schemas.EntryScope,
    query: schemas.InsightsQuery,
    dimensions: Dimensions,
) -> schemas.SpendInsights:
    branch_ids = dimensions.branch_ids_by_project_id
    conditions = [
        IS_COUNTED_EXPENSE,
        *build_entry_conditions(Expense, caller, scope, branch_ids, query),
    ]
    amount = func.coalesce(func.sum(Expense.base_amount), 0).label("amount")
    project_rows, type_rows, person_rows = (
        session.execute(
            select(column.label("id"), amount).where(*conditions).group_by(column)
        ).all()
        for column in (Expense.project_id, Expense.type_id, Expense.user_id)
    )
    daily_amounts = session.execute(
        select(Expense.date, amount).where(*conditions).group_by(Expense.date)
    ).all()

    def build_shares(values: list[tuple[UUID, Decimal]]) -> list[schemas.AmountShare]:
        return [
            schemas.AmountShare(id=record_id, name=name, amount=total)
            for record_id, name, total in sum_shares(values, dimensions.names)
        ]

    return schemas.SpendInsights(
        scope=scope,
        total_amount=sum((row.amount for row in project_rows), ZERO_AMOUNT),
        by_project=build_shares([(row.id, row.amount) for row in project_rows]),
        by_type=build_shares([(row.id, row.amount) for row in type_rows]),
        by_person=build_shares([(row.id, row.amount) for row in person_rows]),
        by_branch=build_shares([(branch_ids[row.id], row.amount) for row in project_rows]),
        trend=[
            schemas.AmountTrendPoint(**period._asdict(), amount=total or ZERO_AMOUNT)
            for period, total in sum_periods(daily_amounts, dimensions.periods).items()
        ],
    )


def sum_hours(
    session: Session,
    caller: Caller,
    scope: schemas.EntryScope,
    query: schemas.InsightsQuery,
    dimensions: Dimensions,
) -> schemas.HoursInsights:
    branch_ids = dimensions.branch_ids_by_project_id
    conditions = [
        IS_COUNTED_TIME,
        *build_entry_conditions(TimeEntry, caller, scope, branch_ids, query),
    ]
    minutes = func.sum(TimeEntry.minutes).label("minutes")
    amount = func.coalesce(func.sum(TimeEntry.billable_amount), 0).label("amount")
    project_columns = (TimeEntry.project_id, TimeEntry.billable)
    rows = session.execute(
        select(*project_columns, minutes, amount).where(*conditions).group_by(*project_columns)
    ).all()
    person_rows = session.execute(
        select(TimeEntry.user_id, minutes).where(*conditions).group_by(TimeEntry.user_id)
    ).all()
    daily_minutes = session.execute(
        select(TimeEntry.date, minutes).where(*conditions).group_by(TimeEntry.date)
    ).all()

    def build_shares(values: list[tuple[UUID, Decimal]]) -> list[schemas.MinutesShare]:
        return [
            schemas.MinutesShare(id=record_id, name=name, minutes=total)
            for record_id, name, total in sum_shares(values, dimensions.names)
        ]

    billable_amount = sum((row.amount for row in rows), ZERO_AMOUNT)
    return schemas.HoursInsights(
        scope=scope,
        total_minutes=sum(row.minutes for row in rows),
        billable_minutes=sum(row.minutes for row in rows if row.billable),
        billable_amount=billable_amount if caller.can_view_rates() else None,
        by_project=build_shares([(row.project_id, row.minutes) for row in rows]),
        by_person=build_shares([(row.user_id, row.minutes) for row in person_rows]),
        by_branch=build_shares([(branch_ids[row.project_id], row.minutes) for row in rows]),
        trend=[
            schemas.MinutesTrendPoint(**period._asdict(), minutes=total)
            for period, total in sum_periods(daily_minutes, dimensions.periods).items()
        ],
    )
