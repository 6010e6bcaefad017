"""Builds a report. Every figure that the document shows is computed here."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.budgets.usage import list_budget_usages
from hourlay.clock import get_current_date
from hourlay.custom_attributes.models import AttributeEntity, CustomAttribute
from hourlay.errors import NotFoundError
from hourlay.expenses.models import Expense
from hourlay.money import ZERO_AMOUNT
from hourlay.organizations.models import Branch, Organization
from hourlay.projects.models import Project, ProjectType
from hourlay.projects.schemas import BudgetUsage
from hourlay.projects.scope import get_visible_project
from hourlay.records import get_record, require_references
from hourlay.reports import schemas
from hourlay.reports.chart import DailyTotals, build_chart
from hourlay.reports.customer_projects import find_customer
from hourlay.reports.file_names import build_file_name
from hourlay.reports.groups import list_groups, resolve_grouping, sum_totals
from hourlay.reports.invoicing import get_invoice_status
from hourlay.reports.rows import list_rows
from hourlay.reports.schemas import ReportGrouping, ReportQuery, ReportSection
from hourlay.reports.selection import EntrySelection, select_entries
from hourlay.reports.task_progress import count_tasks_by_status
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity

# About 250 pages. A larger report has its subtotals only.
MAX_ROW_COUNT = 5000

ATTRIBUTE_ENTITIES = {
    TimeEntry: (AttributeEntity.TIME, AttributeEntity.TASK, AttributeEntity.PROJECT),
    Expense: (AttributeEntity.EXPENSE, AttributeEntity.PROJECT),
}


def build_report(session: Session, caller: Caller, query: ReportQuery) -> schemas.Report:
    require_permission(caller, Entity.REPORT, Action.VIEW)
    organization = session.get_one(Organization, caller.organization_id)
    project = get_visible_project(session, caller, query.project_id) if query.project_id else None
    user = get_record(session, User, organization.id, query.user_id) if query.user_id else None
    branch = get_visible_branch(session, caller, query.branch_id) if query.branch_id else None
    attributes = load_attributes(session, caller, query.attribute_ids)

    selections = select_entries(caller, query)
    sections = {
        selection.model: build_section(session, selection, query.group_by, attributes)
        for selection in selections
    }
    daily_totals = {
        selection.model: get_daily_totals(session, selection, sections[selection.model])
        for selection in selections
    }
    entry_dates = [date for totals in daily_totals.values() for date in totals]
    start_date, end_date = resolve_period(query, entry_dates, organization)
    totals = sum_totals([section.totals for section in sections.values()])
    lists_rows = query.include_rows and totals.entry_count <= MAX_ROW_COUNT
    is_customer_project = project is not None and project.type == ProjectType.CUSTOMER

    return schemas.Report(
        type=query.type,
        start_date=start_date,
        end_date=end_date,
        file_name=build_file_name(project, start_date, end_date),
        currency=organization.base_currency,
        project=describe_project(session, project) if project else None,
        user_name=user.display_name if user else None,
        branch_name=branch.name if branch else None,
        uninvoiced_only=query.uninvoiced_only,
        entry_count=totals.entry_count,
        total_minutes=totals.minutes,
        total_amount=sections[Expense].totals.amount if Expense in sections else ZERO_AMOUNT,
        billable_amount=totals.billable_amount,
        time=sections.get(TimeEntry),
        expenses=sections.get(Expense),
        rows=[
            row
            for selection in selections
            if lists_rows
            for row in list_rows(session, selection, sections[selection.model])
        ],
        max_row_count=MAX_ROW_COUNT,
        chart=build_chart(
            start_date,
            end_date,
            organization.week_start_day,
            daily_totals.get(TimeEntry, {}),
            daily_totals.get(Expense, {}),
        ),
        task_statuses=count_tasks_by_status(session, caller, query),
        budget=find_budget(session, caller, project) if project and query.include_budget else None,
        invoice_status=get_invoice_status(session, caller, query) if is_customer_project else None,
    )


def get_visible_branch(session: Session, caller: Caller, branch_id: UUID) -> Branch:
    if not caller.can_access_branch(branch_id):
        raise NotFoundError("Branch", branch_id)
    return get_record(session, Branch, caller.organization_id, branch_id)


def load_attributes(
    session: Session, caller: Caller, attribute_ids: list[UUID]
) -> Sequence[CustomAttribute]:
    if not attribute_ids:
        return []
    require_references(
        session, CustomAttribute, caller.organization_id, attribute_ids, "attributeIds"
    )
    statement = select(CustomAttribute).where(CustomAttribute.id.in_(attribute_ids))
    return session.scalars(statement.order_by(CustomAttribute.name_key)).all()


def build_section(
    session: Session,
    selection: EntrySelection,
    grouping: ReportGrouping,
    attributes: Sequence[CustomAttribute],
) -> ReportSection:
    groups = list_groups(session, selection, grouping)
    return ReportSection(
        group_by=resolve_grouping(selection.model, grouping),
        attributes=[
            schemas.ReportAttribute.model_validate(attribute)
            for attribute in attributes
            if attribute.entity in ATTRIBUTE_ENTITIES[selection.model]
        ],
        groups=groups,
        totals=sum_totals([group.totals for group in groups]),
    )


def get_daily_totals(
    session: Session, selection: EntrySelection, section: ReportSection
) -> DailyTotals:
    is_grouped_by_date = section.group_by == ReportGrouping.DATE
    days = (
        section.groups
        if is_grouped_by_date
        else list_groups(session, selection, ReportGrouping.DATE)
    )
    return {dt.date.fromisoformat(day.key): day.totals for day in days}


def resolve_period(
    query: ReportQuery, entry_dates: list[dt.date], organization: Organization
) -> tuple[dt.date, dt.date]:
    """Close an open side of the period at the first or last entry."""
    dates = [date for date in (query.start_date, query.end_date, *entry_dates) if date]
    today = get_current_date(organization.time_zone)
    return min(dates, default=today), max(dates, default=today)


def find_budget(session: Session, caller: Caller, project: Project) -> BudgetUsage | None:
    return next(iter(list_budget_usages(session, caller, Project.id == project.id)), None)


def describe_project(session: Session, project: Project) -> schemas.ReportProject:
    customer = find_customer(session, project)
    return schemas.ReportProject(
        id=project.id,
        name=project.name,
        customer_name=customer.name if customer else None,
        customer_email=customer.email if customer else None,
    )
