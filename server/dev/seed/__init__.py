"""The demo firm: two branches, a user for each role and three months of history."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo_logins import read_demo_logins
from dev.seed.administration import seed_administration
from dev.seed.budgets import seed_budgets
from dev.seed.expenses import seed_expenses
from dev.seed.favorites import seed_favorites
from dev.seed.firm import create_firm
from dev.seed.fx_rates import seed_fx_rates
from dev.seed.projects import seed_projects
from dev.seed.receipts import seed_receipts
from dev.seed.reimbursements import seed_reimbursements
from dev.seed.reports import seed_reports
from dev.seed.tasks import seed_tasks
from dev.seed.time_tracking import seed_time_tracking
from dev.settings import DevSettings
from hourlay.database import create_database_engine
from hourlay.users.models import User

SEED_STEPS = [
    seed_projects,
    seed_tasks,
    seed_fx_rates,
    seed_expenses,
    seed_receipts,
    seed_time_tracking,
    seed_budgets,
    seed_reimbursements,
    seed_reports,
    seed_favorites,
    seed_administration,
]


def seed_demo_firm(settings: DevSettings) -> None:
    """Create the demo firm unless it exists."""
    with Session(create_database_engine(settings)) as session, session.begin():
        first_email = read_demo_logins().logins[0].email
        if session.scalar(select(User.id).where(User.email == first_email)):
            return
        firm = create_firm(session, settings)
        for seed_step in SEED_STEPS:
            seed_step(session, firm)
            session.flush()
