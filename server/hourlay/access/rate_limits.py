"""Fixed-window rate limits, counted in MySQL so that all API processes share them."""

import datetime as dt
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hourlay.access.models import RateLimitCounter
from hourlay.clock import get_current_instant
from hourlay.errors import ApiError, RateLimitedError
from hourlay.secret_codes import hash_secret

MAX_EMAILS_PER_USER_PER_HOUR = 100
MAX_WRONG_CODES_PER_ADDRESS_PER_HOUR = 100


@dataclass(frozen=True)
class RateLimit:
    # Names the action and who attempts it, such as "sign-up:203.0.113.7".
    key: str
    max_attempts: int
    window: dt.timedelta = dt.timedelta(hours=1)

    def get_window_end(self) -> dt.datetime:
        window_seconds = self.window.total_seconds()
        window_index = get_current_instant().timestamp() // window_seconds
        return dt.datetime.fromtimestamp((window_index + 1) * window_seconds, dt.UTC)


def build_code_limit(client_address: str) -> RateLimit:
    """Limits wrong invite and reset codes."""
    return RateLimit(f"code:{client_address}", MAX_WRONG_CODES_PER_ADDRESS_PER_HOUR)


def consume_attempt(session: Session, limit: RateLimit) -> None:
    require_remaining_attempts(session, limit)
    count_attempt(session, limit)


def consume_email_quota(session: Session, user_id: UUID) -> None:
    """Count one email that the user causes the server to send."""
    consume_attempt(session, RateLimit(f"email:{user_id}", MAX_EMAILS_PER_USER_PER_HOUR))


@contextmanager
def limit_failures(session: Session, *limits: RateLimit) -> Iterator[None]:
    """Count an `ApiError` from the block against `limits`. Successes are not counted.

    The failure commits the session, so enter the block before the request's other writes.
    """
    for limit in limits:
        require_remaining_attempts(session, limit)
    try:
        yield
    except ApiError:
        for limit in limits:
            count_attempt(session, limit)
        session.commit()
        raise


def require_remaining_attempts(session: Session, limit: RateLimit) -> None:
    window_end = limit.get_window_end()
    attempt_count = session.scalar(
        select(RateLimitCounter.attempt_count).where(
            RateLimitCounter.key_hash == hash_secret(limit.key),
            RateLimitCounter.expires_at == window_end,
        )
    )
    if (attempt_count or 0) >= limit.max_attempts:
        raise RateLimitedError(
            "rate_limited",
            f"The limit of {limit.max_attempts} attempts resets at {window_end.isoformat()}.",
        )


def count_attempt(session: Session, limit: RateLimit) -> None:
    session.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_secret(limit.key), expires_at=limit.get_window_end(), attempt_count=1)
        .on_duplicate_key_update(attempt_count=RateLimitCounter.attempt_count + 1)
    )


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < get_current_instant())
    )
