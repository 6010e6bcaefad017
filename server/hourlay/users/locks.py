from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from hourlay.users.models import User

# Ordered, so that two transactions lock the same users in the same order.
LOCK_USERS = (
    select(User.id).where(User.id.in_(bindparam("user_ids"))).order_by(User.id).with_for_update()
)


def lock_users(session: Session, user_ids: Collection[UUID]) -> None:
    """Lock the users' rows until the transaction ends.

    Call it before reading what a write depends on: the owner's total for a day, the state of their
    time entry, or the record that a concurrent repeat of a create call stored.
    """
    session.execute(LOCK_USERS, {"user_ids": list(user_ids)})
