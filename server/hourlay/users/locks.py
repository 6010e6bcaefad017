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

    A create call locks its caller before it looks for the client-generated id, so that the second
    of two concurrent repeats waits and then finds the first one's record.
    """
    session.execute(LOCK_USERS, {"user_ids": list(user_ids)})
