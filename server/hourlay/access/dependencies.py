from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hourlay.access.auth_sessions import get_auth_session
from hourlay.access.caller import Caller, require_administrator
from hourlay.access.models import AuthSession
from hourlay.access.resolver import resolve_caller
from hourlay.access.tokens import TokenKind, decode_token
from hourlay.dependencies import SessionDep
from hourlay.errors import UnauthenticatedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_auth_session_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("invalid_token", "The Authorization header is missing.")
    return decode_token(request.app.state.settings, TokenKind.ACCESS, credentials.credentials)


AuthSessionIdDep = Annotated[UUID, Depends(get_auth_session_id)]


def load_auth_session(auth_session_id: AuthSessionIdDep, session: SessionDep) -> AuthSession:
    return get_auth_session(session, auth_session_id)


# For the few routes that a pending or revoked device may call.
AuthSessionDep = Annotated[AuthSession, Depends(load_auth_session)]


def get_caller(auth_session_id: AuthSessionIdDep, session: SessionDep) -> Caller:
    return resolve_caller(session, auth_session_id)


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_administrator(caller: CallerDep) -> Caller:
    require_administrator(caller)
    return caller


AdministratorDep = Annotated[Caller, Depends(get_administrator)]
