"""Payment runs on the 5th of past months. Last month stays open, so that it can be closed."""

import datetime as dt

from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from hourlay.expenses.models import Expense
from hourlay.expenses.scope import build_owed_condition
from hourlay.reimbursements.models import Reimbursement

PAYMENT_DAY = 5


def seed_reimbursements(session: Session, firm: DemoFirm) -> None:
    last_month_start = (firm.today.replace(day=1) - dt.timedelta(days=1)).replace(day=1)
    month_start = firm.first_day.replace(day=1)
    while month_start < last_month_start:
        next_month_start = (month_start + dt.timedelta(days=31)).replace(day=1)
        reimbursement = Reimbursement(
            organization_id=firm.organization.id,
            paid_on=next_month_start.replace(day=PAYMENT_DAY),
            reference=f"{month_start:%B} payroll",
            recorded_by_id=firm.users["maya"].id,
        )
        session.add(reimbursement)
        session.flush()
        session.execute(
            update(Expense)
            .where(
                Expense.organization_id == firm.organization.id,
                Expense.date < next_month_start,
                build_owed_condition(),
            )
            .values(reimbursement_id=reimbursement.id)
        )
        month_start = next_month_start
