from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from hourlay.projects.models import Project, ProjectRate
from hourlay.users.models import User


def load_hourly_rates(
    session: Session, user_id: UUID, project_ids: Collection[UUID]
) -> dict[UUID, Decimal | None]:
    """Return the user's rate by project id: the project's override, or else their own rate."""
    rows = session.execute(
        select(Project.id, func.coalesce(ProjectRate.hourly_rate, User.hourly_rate))
        .select_from(Project)
        .join(User, User.id == user_id)
        .outerjoin(
            ProjectRate, and_(ProjectRate.project_id == Project.id, ProjectRate.user_id == user_id)
        )
        .where(Project.id.in_(project_ids))
    )
    return dict(rows.all())
