import datetime as dt
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hourlay.access.models import AuthSession
from hourlay.access.tokens import TOKEN_LIFETIMES, TokenKind
from hourlay.clock import get_current_instant
from hourlay.errors import UnauthenticatedError
from hourlay.secret_codes import hash_secret
from hourlay.users.models import User


def compute_expiry() -> dt.datetime:
    return get_current_instant() + TOKEN_LIFETIMES[TokenKind.REFRESH]


def start_auth_session(session: Session, user: User, device_key: str) -> AuthSession:
    auth_session = AuthSession(
        user_id=user.id, device_key_hash=hash_secret(device_key), expires_at=compute_expiry()
    )
    session.add(auth_session)
    session.flush()
    return auth_session


def get_auth_session(session: Session, auth_session_id: UUID) -> AuthSession:
    """Return the auth session of an active user, whatever the state of its device."""
    auth_session = session.get(AuthSession, auth_session_id)
    if auth_session is None or not auth_session.user.active:
        raise UnauthenticatedError("session_ended", "The auth session has ended.")
    return auth_session


def end_auth_sessions(session: Session, user_id: UUID, except_id: UUID | None = None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_id)
    )


def delete_expired_auth_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_instant()))
