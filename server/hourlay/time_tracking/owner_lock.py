from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.users.models import User


def lock_owners(session: Session, user_ids: Collection[UUID]) -> None:
    """Serialize writes to these users' time until the transaction ends.

    Call it before reading what the write depends on: a day's total, or an entry's state.
    """
    session.execute(
        select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update()
    )
