from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.users.locks import lock_users


def lock_owners(session: Session, user_ids: Collection[UUID]) -> None:
    """Serialize writes to these users' time until the transaction ends.

    Call it before reading what the write depends on: a day's total, or an entry's state.
    """
    lock_users(session, user_ids)
