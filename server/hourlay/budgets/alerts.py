"""Emails a project's approvers once when a budget reaches 90%, and once at 100%."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.resolver import list_approvers
from hourlay.budgets.rules import WARNING_PERCENT, can_view_spending, compute_used_percent
from hourlay.budgets.totals import ProjectTotals, compute_spending
from hourlay.budgets.usage import describe_budget_usage, list_budgeted_projects, load_budget_totals
from hourlay.mail.content import EmailContent, Figure, ProgressBar
from hourlay.mail.formatting import format_duration, format_money
from hourlay.mail.outbox import enqueue_email
from hourlay.organizations.models import Organization
from hourlay.projects.models import Project, ProjectStatus
from hourlay.projects.schemas import BudgetStatus, BudgetUsage
from hourlay.users.models import User

ALERT_KEY_PREFIX = "budget:"


@dataclass(frozen=True, kw_only=True)
class BudgetReading:
    """One budget of a project, in the terms that its email needs."""

    is_money: bool
    # Part of the deduplication key, so that a changed budget can alert again.
    limit_key: str
    used_percent: int
    used_text: str
    budget_text: str


def review_budgets(
    session: Session, caller: Caller, project_ids: Collection[UUID]
) -> list[BudgetUsage]:
    """Alert approvers where due, and return the budgets that warrant a warning to the caller."""
    projects = list_budgeted_projects(session, Project.id.in_(project_ids))
    totals = load_budget_totals(session, projects)
    usages = [describe_budget_usage(caller, project, totals[project.id]) for project in projects]
    warnings = [usage for usage in usages if usage.status != BudgetStatus.OK]
    if warnings:
        alert_approvers(session, caller.organization_id, projects, totals)
    return warnings


def send_budget_alerts(session: Session, organization: Organization) -> None:
    """A scheduled job for what no request saw: imports, and concurrent submissions."""
    projects = list_budgeted_projects(
        session, Project.organization_id == organization.id, Project.status == ProjectStatus.ACTIVE
    )
    alert_approvers(session, organization.id, projects, load_budget_totals(session, projects))


def alert_approvers(
    session: Session,
    organization_id: UUID,
    projects: Sequence[Project],
    totals: Mapping[UUID, ProjectTotals],
) -> None:
    organization = session.get_one(Organization, organization_id)
    approvers = list_approvers_by_email(session, organization_id)
    for project in projects:
        for reading in read_budgets(project, totals[project.id], organization.base_currency):
            if reading.used_percent < WARNING_PERCENT:
                continue
            threshold = 100 if reading.used_percent >= 100 else WARNING_PERCENT
            for email, approver in approvers.items():
                if not approver.can_access_branch(project.branch_id):
                    continue
                enqueue_email(
                    session,
                    organization,
                    email,
                    build_alert_content(approver, project, reading, threshold),
                    deduplication_key=(
                        f"{ALERT_KEY_PREFIX}{project.id}:{reading.limit_key}:{threshold}:"
                        f"{approver.user_id}"
                    ),
                )


def list_approvers_by_email(session: Session, organization_id: UUID) -> dict[str, Caller]:
    """Ordered by user id, so that concurrent transactions lock the same keys in the same order."""
    approvers = {caller.user_id: caller for caller in list_approvers(session, organization_id)}
    rows = session.execute(
        select(User.id, User.email).where(User.id.in_(approvers)).order_by(User.id)
    )
    return {email: approvers[user_id] for user_id, email in rows}


def read_budgets(project: Project, totals: ProjectTotals, currency: str) -> Iterator[BudgetReading]:
    if project.budget is not None:
        spent_amount = compute_spending(project, totals).spent_amount
        yield BudgetReading(
            is_money=True,
            limit_key=f"{project.budget:.2f}",
            used_percent=compute_used_percent(spent_amount, project.budget),
            used_text=format_money(spent_amount, currency),
            budget_text=format_money(project.budget, currency),
        )
    if project.budget_minutes is not None:
        used_minutes = totals.approved.minutes + totals.submitted.minutes
        yield BudgetReading(
            is_money=False,
            limit_key=f"{project.budget_minutes}m",
            used_percent=compute_used_percent(used_minutes, project.budget_minutes),
            used_text=format_duration(used_minutes),
            budget_text=format_duration(project.budget_minutes),
        )


def build_alert_content(
    approver: Caller, project: Project, reading: BudgetReading, threshold: int
) -> EmailContent:
    budget_name = "budget" if reading.is_money else "hours budget"
    share = "all" if threshold == 100 else f"{threshold}%"
    headline = f"{project.name} has used {share} of its {budget_name}"
    shows_figures = not reading.is_money or can_view_spending(approver, project)
    figures = [Figure("Used", reading.used_text), Figure("Budget", reading.budget_text)]
    progress_bar = ProgressBar(f"{reading.used_percent}% used", min(reading.used_percent, 100))
    return EmailContent(
        subject=headline,
        heading=headline,
        paragraphs=[
            "This counts approved and submitted entries. "
            "Open the project in Hourlay to review them or to change the budget."
        ],
        figures=figures if shows_figures else [],
        progress_bar=progress_bar if shows_figures else None,
        footnote="You get this email because you approve entries for this project's branch.",
    )
