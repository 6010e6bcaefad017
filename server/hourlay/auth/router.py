from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import (
    AdministratorDep,
    AuthSessionDep,
    AuthSessionIdDep,
    CallerDep,
)
from hourlay.auth import invites, password_changes, schemas, sign_in, sign_up
from hourlay.auth.current_user import describe_current_user
from hourlay.auth.dependencies import PASSWORD_SEMAPHORE, ClientAddressDep
from hourlay.auth.device_access import renew_recovery_code
from hourlay.dependencies import SessionDep, SettingsDep
from hourlay.media.attachments import replace_attached_files
from hourlay.pagination import PageQuery
from hourlay.users import service as user_service
from hourlay.users.models import User
from hourlay.users.schemas import ProfileUpdate

router = APIRouter(tags=["auth"])


@router.get("/auth/sign-up-status")
def get_sign_up_status(session: SessionDep, settings: SettingsDep) -> schemas.SignUpStatus:
    return sign_up.get_sign_up_status(session, settings)


@router.post("/orgs", status_code=201, dependencies=[PASSWORD_SEMAPHORE])
def create_organization(
    session: SessionDep, settings: SettingsDep, address: ClientAddressDep, values: schemas.SignUp
) -> schemas.SignUpSession:
    return sign_up.sign_up(session, settings, address, values)


@router.post("/auth/login", dependencies=[PASSWORD_SEMAPHORE])
def log_in(
    session: SessionDep,
    settings: SettingsDep,
    address: ClientAddressDep,
    credentials: schemas.Credentials,
) -> schemas.Session:
    return sign_in.sign_in(session, settings, address, credentials)


@router.post("/auth/refresh")
def refresh_session(
    session: SessionDep, settings: SettingsDep, refresh: schemas.TokenRefresh
) -> schemas.Session:
    return sign_in.refresh_session(session, settings, refresh.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(session: SessionDep, auth_session: AuthSessionDep) -> None:
    sign_in.sign_out(session, auth_session)


@router.post("/auth/accept-invite", dependencies=[PASSWORD_SEMAPHORE])
def accept_invite(
    session: SessionDep,
    settings: SettingsDep,
    address: ClientAddressDep,
    values: schemas.InviteAcceptance,
) -> schemas.Session:
    return invites.accept_invite(session, settings, address, values)


@router.post("/auth/forgot-password", status_code=204)
def request_password_reset(
    session: SessionDep, address: ClientAddressDep, request: schemas.PasswordResetRequest
) -> None:
    password_changes.request_password_reset(session, address, request.email)


@router.post("/auth/reset-password", status_code=204, dependencies=[PASSWORD_SEMAPHORE])
def reset_password(
    session: SessionDep,
    settings: SettingsDep,
    address: ClientAddressDep,
    values: schemas.PasswordReset,
) -> None:
    password_changes.reset_password(session, settings, address, values)


@router.post("/auth/change-password", status_code=204, dependencies=[PASSWORD_SEMAPHORE])
def change_password(
    session: SessionDep,
    settings: SettingsDep,
    caller: CallerDep,
    auth_session_id: AuthSessionIdDep,
    change: schemas.PasswordChange,
) -> None:
    user = session.get_one(User, caller.user_id)
    password_changes.require_password(
        session, settings, user, change.current_password, "currentPassword"
    )
    password_changes.set_password(session, settings, user, change.new_password, auth_session_id)


@router.post("/auth/recovery-code", dependencies=[PASSWORD_SEMAPHORE])
def create_recovery_code(
    session: SessionDep,
    settings: SettingsDep,
    caller: AdministratorDep,
    request: schemas.RecoveryCodeRequest,
) -> schemas.RecoveryCode:
    """Replaces the Administrator's previous recovery code."""
    user = session.get_one(User, caller.user_id)
    password_changes.require_password(session, settings, user, request.password, "password")
    return schemas.RecoveryCode(recovery_code=renew_recovery_code(user))


@router.get("/me")
def get_current_user(session: SessionDep, caller: CallerDep) -> schemas.CurrentUser:
    return describe_current_user(session, caller)


@router.put("/me")
def update_profile(
    session: SessionDep, caller: CallerDep, values: ProfileUpdate
) -> schemas.CurrentUser:
    user = session.get_one(User, caller.user_id)
    replace_attached_files(
        session, caller, "photoKey", [user.photo_key], [values.photo_key], content="image"
    )
    user_service.update_profile(session, user, values)
    return describe_current_user(session, caller)


@router.get("/invites")
def list_invites(
    session: SessionDep, caller: AdministratorDep, query: Annotated[PageQuery, Query()]
) -> schemas.InvitePage:
    return invites.list_invites(session, caller, query)


@router.post("/invites", status_code=201)
def create_invite(
    session: SessionDep, caller: AdministratorDep, values: schemas.InviteCreate
) -> schemas.IssuedInvite:
    return invites.create_invite(session, caller, values)


@router.post("/invites/{invite_id}/resend")
def resend_invite(
    session: SessionDep, caller: AdministratorDep, invite_id: UUID
) -> schemas.IssuedInvite:
    """Replaces the invite's code."""
    return invites.resend_invite(session, caller, invite_id)


@router.delete("/invites/{invite_id}", status_code=204)
def cancel_invite(session: SessionDep, caller: AdministratorDep, invite_id: UUID) -> None:
    invites.cancel_invite(session, caller, invite_id)
