from collections import Counter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.expenses.models import Expense
from hourlay.time_tracking.models import TimeEntry

SAMPLE_SIZE = 100


def count_project_usage(session: Session, caller: Caller) -> Counter[UUID]:
    """Count the projects of the caller's latest expenses and time entries, to order pickers."""
    usage_counts: Counter[UUID] = Counter()
    for model in (Expense, TimeEntry):
        usage_counts.update(
            session.scalars(
                select(model.project_id)
                .where(model.user_id == caller.user_id)
                .order_by(model.date.desc())
                .limit(SAMPLE_SIZE)
            )
        )
    return usage_counts
