import datetime as dt

from sqlalchemy.orm import Session

from hourlay.access.auth_sessions import compute_expiry, get_auth_session, start_auth_session
from hourlay.access.events import record_user_event
from hourlay.access.models import AccessAction, AuthSession
from hourlay.access.rate_limits import RateLimit, limit_failures
from hourlay.access.tokens import TokenKind, decode_token, encode_token
from hourlay.auth import schemas
from hourlay.clock import get_current_instant
from hourlay.config import Settings
from hourlay.devices.service import find_device
from hourlay.errors import UnauthenticatedError
from hourlay.users.models import User
from hourlay.users.passwords import verify_password
from hourlay.users.service import describe_user, find_user_by_email


def build_sign_in_limits(email: str, client_address: str) -> list[RateLimit]:
    # One person's typos exhaust the first limit long before their office's shared one.
    window = dt.timedelta(minutes=15)
    return [
        RateLimit(f"sign-in:{email}:{client_address}", 10, window),
        RateLimit(f"sign-in-email:{email}", 50, window),
        RateLimit(f"sign-in-address:{client_address}", 200, window),
    ]


def sign_in(
    session: Session, settings: Settings, client_address: str, credentials: schemas.Credentials
) -> schemas.Session:
    with limit_failures(session, *build_sign_in_limits(credentials.email, client_address)):
        user = verify_credentials(session, settings, credentials)
    return open_session(session, settings, user, credentials.device_key)


def verify_credentials(
    session: Session, settings: Settings, credentials: schemas.Credentials
) -> User:
    user = find_user_by_email(session, credentials.email)
    is_correct = verify_password(
        settings, credentials.password, user.password_hash if user else None
    )
    if user is not None and user.active and is_correct:
        return user
    if user is not None:
        record_user_event(session, user, None, AccessAction.SIGN_IN_FAILED)
    raise UnauthenticatedError("invalid_credentials", "email or password is wrong.")


def open_session(
    session: Session, settings: Settings, user: User, device_key: str
) -> schemas.Session:
    tokens = issue_tokens(session, settings, start_auth_session(session, user, device_key))
    device_id = tokens.device.id if tokens.device else None
    record_user_event(session, user, device_id, AccessAction.SIGNED_IN)
    return tokens


def refresh_session(session: Session, settings: Settings, refresh_token: str) -> schemas.Session:
    """The old token stays valid, so a lost response signs nobody out."""
    auth_session = get_auth_session(
        session, decode_token(settings, TokenKind.REFRESH, refresh_token)
    )
    auth_session.expires_at = compute_expiry()
    return issue_tokens(session, settings, auth_session)


def issue_tokens(
    session: Session, settings: Settings, auth_session: AuthSession
) -> schemas.Session:
    device = find_device(session, auth_session.user_id, auth_session.device_key_hash)
    if device is not None:
        # An app in use refreshes once per access token lifetime, so requests need no write.
        device.last_seen_at = get_current_instant()
    return schemas.Session(
        access_token=encode_token(settings, TokenKind.ACCESS, auth_session.id),
        refresh_token=encode_token(settings, TokenKind.REFRESH, auth_session.id),
        user=describe_user(session, auth_session.user),
        device=schemas.SessionDevice.model_validate(device) if device else None,
    )


def sign_out(session: Session, auth_session: AuthSession) -> None:
    device = find_device(session, auth_session.user_id, auth_session.device_key_hash)
    device_id = device.id if device else None
    record_user_event(session, auth_session.user, device_id, AccessAction.SIGNED_OUT)
    session.delete(auth_session)
