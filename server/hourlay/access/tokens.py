import datetime as dt
from enum import StrEnum
from uuid import UUID

import jwt

from hourlay.clock import get_current_instant
from hourlay.config import Settings
from hourlay.errors import UnauthenticatedError

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {
    TokenKind.ACCESS: dt.timedelta(minutes=15),
    TokenKind.REFRESH: dt.timedelta(days=60),
}


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, kind: TokenKind, auth_session_id: UUID) -> str:
    claims = {
        "sub": str(auth_session_id),
        "aud": kind,
        "exp": get_current_instant() + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, kind: TokenKind, token: str) -> UUID:
    """Return the id of the token's auth session."""
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), algorithms=[ALGORITHM], audience=kind
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(
            "invalid_token", f"The {kind} token is invalid or expired."
        ) from error
    return UUID(claims["sub"])
