import datetime as dt
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.access.rate_limits import build_code_limit, consume_email_quota, limit_failures
from hourlay.auth import schemas
from hourlay.auth.emails import send_invite_email
from hourlay.auth.models import Invite
from hourlay.auth.sign_in import open_session
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.config import Settings
from hourlay.errors import InvalidFieldError
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import find_record, get_record
from hourlay.secret_codes import generate_code, hash_code
from hourlay.users.models import User
from hourlay.users.passwords import hash_password
from hourlay.users.service import require_role_and_branches, require_unused_email

INVITE_LIFETIME = dt.timedelta(days=7)


def list_invites(session: Session, caller: Caller, query: PageQuery) -> schemas.InvitePage:
    statement = select(Invite.__table__).where(Invite.organization_id == caller.organization_id)
    rows, next_cursor = fetch_page(session, statement, query, [Invite.id], descending=True)
    return schemas.InvitePage(items=rows, next_cursor=next_cursor)


def create_invite(
    session: Session, caller: Caller, values: schemas.InviteCreate
) -> schemas.IssuedInvite:
    """Inviting an address again replaces its earlier invite and code."""
    require_role_and_branches(session, caller.organization_id, values.role_id, values.branch_ids)
    require_unused_email(session, values.email)
    invite = session.scalar(
        select(Invite).where(
            Invite.organization_id == caller.organization_id, Invite.email == values.email
        )
    ) or Invite(organization_id=caller.organization_id, email=values.email)
    invite.display_name = values.display_name
    invite.role_id = values.role_id
    invite.branch_ids = list(dict.fromkeys(values.branch_ids))
    return issue_invite(session, caller, invite)


def resend_invite(session: Session, caller: Caller, invite_id: UUID) -> schemas.IssuedInvite:
    invite = get_record(session, Invite, caller.organization_id, invite_id)
    return issue_invite(session, caller, invite)


def issue_invite(session: Session, caller: Caller, invite: Invite) -> schemas.IssuedInvite:
    consume_email_quota(session, caller.user_id)
    code = generate_code()
    invite.code_hash = hash_code(code)
    invite.expires_at = get_current_instant() + INVITE_LIFETIME
    session.add(invite)
    session.flush()
    send_invite_email(session, invite, caller.display_name, code)
    record_event(session, caller, AccessAction.USER_INVITED, invite.email)
    mark_changed(session, caller.organization_id, Resource.PEOPLE)
    return schemas.IssuedInvite(**dict(schemas.Invite.model_validate(invite)), invite_code=code)


def cancel_invite(session: Session, caller: Caller, invite_id: UUID) -> None:
    if invite := find_record(session, Invite, caller.organization_id, invite_id):
        session.delete(invite)
        mark_changed(session, caller.organization_id, Resource.PEOPLE)


def accept_invite(
    session: Session, settings: Settings, client_address: str, values: schemas.InviteAcceptance
) -> schemas.Session:
    with limit_failures(session, build_code_limit(client_address)):
        invite = session.scalar(
            select(Invite)
            .where(Invite.code_hash == hash_code(values.invite_code))
            .with_for_update()
        )
        if invite is None or invite.expires_at < get_current_instant():
            raise InvalidFieldError(
                "inviteCode", "invalid_code", "inviteCode is invalid or expired."
            )
    require_unused_email(session, invite.email, "inviteCode")
    user = User(
        organization_id=invite.organization_id,
        email=invite.email,
        display_name=invite.display_name,
        role_id=invite.role_id,
        branch_ids=invite.branch_ids,
        password_hash=hash_password(settings, values.password),
    )
    session.add(user)
    session.delete(invite)
    session.flush()
    mark_changed(session, user.organization_id, Resource.PEOPLE)
    return open_session(session, settings, user, values.device_key)


def remove_branch_from_invites(session: Session, organization_id: UUID, branch_id: UUID) -> None:
    for invite in session.scalars(select(Invite).where(Invite.organization_id == organization_id)):
        invite.branch_ids = [item for item in invite.branch_ids if item != branch_id]
