"""Sizes the demo budgets from the seeded entries, so that each budget state appears."""

from decimal import Decimal

from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.budgets.totals import compute_spending, load_totals


def seed_budgets(session: Session, firm: DemoFirm) -> None:
    projects = load_demo_projects(session, firm)
    project_ids = [project.id for project in projects.values()]
    totals = load_totals(session, project_ids, project_ids)

    projects["alder"].budget_includes_time = True
    for key, used_fraction in {"alder": "0.62", "showroom": "1.15", "bakery": "0.8"}.items():
        spent_amount = compute_spending(projects[key], totals[projects[key].id]).spent_amount
        projects[key].budget = max(round(spent_amount / Decimal(used_fraction), -2), Decimal(100))

    for key, used_fraction in {"alder": "0.55", "lakeside": "0.4"}.items():
        project_totals = totals[projects[key].id]
        used_hours = (
            Decimal(project_totals.approved.minutes + project_totals.submitted.minutes) / 60
        )
        projects[key].budget_minutes = (
            max(int(round(used_hours / Decimal(used_fraction), -1)), 10) * 60
        )
