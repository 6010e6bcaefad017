import datetime as dt
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hourlay.access.auth_sessions import end_auth_sessions
from hourlay.access.events import record_user_event
from hourlay.access.models import AccessAction
from hourlay.access.rate_limits import (
    RateLimit,
    build_code_limit,
    consume_attempt,
    limit_failures,
)
from hourlay.auth import schemas
from hourlay.auth.emails import send_password_reset_email
from hourlay.auth.models import PasswordReset
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.config import Settings
from hourlay.errors import InvalidFieldError
from hourlay.secret_codes import generate_code, hash_code
from hourlay.users.models import User
from hourlay.users.passwords import hash_password, verify_password
from hourlay.users.service import find_user_by_email

RESET_CODE_LIFETIME = dt.timedelta(hours=1)


def request_password_reset(session: Session, client_address: str, email: str) -> None:
    """Behaves alike for known and unknown addresses, rate limits included."""
    consume_attempt(session, RateLimit(f"reset-email:{email}", 5))
    consume_attempt(session, RateLimit(f"reset-address:{client_address}", 100))
    user = find_user_by_email(session, email)
    if user is None or not user.active:
        return
    code = generate_code()
    expires_at = get_current_instant() + RESET_CODE_LIFETIME
    session.merge(PasswordReset(user_id=user.id, code_hash=hash_code(code), expires_at=expires_at))
    send_password_reset_email(session, user, code)


def reset_password(
    session: Session, settings: Settings, client_address: str, values: schemas.PasswordReset
) -> None:
    with limit_failures(session, build_code_limit(client_address)):
        reset = session.scalar(
            select(PasswordReset)
            .where(PasswordReset.code_hash == hash_code(values.reset_code))
            .with_for_update()
        )
        if reset is None or reset.expires_at < get_current_instant():
            raise InvalidFieldError("resetCode", "invalid_code", "resetCode is invalid or expired.")
    set_password(session, settings, session.get_one(User, reset.user_id), values.password, None)


def require_password(
    session: Session, settings: Settings, user: User, password: str, field: str
) -> None:
    with limit_failures(session, RateLimit(f"password-check:{user.id}", 10)):
        if not verify_password(settings, password, user.password_hash):
            raise InvalidFieldError(field, "wrong_password", f"{field} is wrong.")


def set_password(
    session: Session, settings: Settings, user: User, password: str, auth_session_id: UUID | None
) -> None:
    """Store the password and end every auth session other than `auth_session_id`."""
    user.password_hash = hash_password(settings, password)
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    end_auth_sessions(session, user.id, except_id=auth_session_id)
    record_user_event(session, user, None, AccessAction.PASSWORD_CHANGED)
    mark_changed(session, user.organization_id, Resource.ACCOUNT)
