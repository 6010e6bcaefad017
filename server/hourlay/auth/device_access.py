"""How a device asks for access, and how it gains or loses it."""

from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.events import record_event, record_user_event
from hourlay.access.models import AccessAction, AuthSession
from hourlay.access.rate_limits import RateLimit, consume_attempt, limit_failures
from hourlay.auth.emails import send_device_request_emails
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.devices.models import Device, DeviceState
from hourlay.devices.schemas import DeviceRequest
from hourlay.devices.service import decide_device, find_device
from hourlay.errors import ConflictError, ForbiddenError, InvalidFieldError
from hourlay.records import get_record
from hourlay.secret_codes import generate_code, hash_code
from hourlay.users.models import User
from hourlay.users.service import describe_user

MAX_DEVICE_REQUESTS_PER_HOUR = 20
MAX_RECOVERY_FAILURES_PER_HOUR = 10
RECOVERY_CODE_GROUP_COUNT = 5


def request_device(session: Session, auth_session: AuthSession, request: DeviceRequest) -> Device:
    """Return the session's device, which is pending when it is new or was revoked."""
    user = auth_session.user
    session.refresh(user, with_for_update=True)
    device = find_device(session, user.id, auth_session.device_key_hash)
    if device is not None and device.state != DeviceState.REVOKED:
        return device
    consume_attempt(session, RateLimit(f"device-request:{user.id}", MAX_DEVICE_REQUESTS_PER_HOUR))
    device = device or Device(
        organization_id=user.organization_id, user_id=user.id, key_hash=auth_session.device_key_hash
    )
    device.name = request.name
    device.platform = request.platform
    device.state = DeviceState.PENDING
    device.requested_at = get_current_instant()
    device.decided_by = None
    device.decided_at = None
    session.add(device)
    session.flush()
    record_user_event(session, user, device.id, AccessAction.DEVICE_REQUESTED)
    send_device_request_emails(session, user, device)
    mark_changed(session, user.organization_id, Resource.DEVICES)
    return device


def authorize_device(session: Session, caller: Caller, device_id: UUID) -> Device:
    return apply_decision(
        session, caller, device_id, DeviceState.AUTHORIZED, AccessAction.DEVICE_AUTHORIZED
    )


def revoke_device(session: Session, caller: Caller, device_id: UUID) -> Device:
    if device_id == caller.device_id:
        raise ConflictError("current_device", "A device cannot revoke itself.")
    return apply_decision(
        session, caller, device_id, DeviceState.REVOKED, AccessAction.DEVICE_REVOKED
    )


def apply_decision(
    session: Session, caller: Caller, device_id: UUID, state: DeviceState, action: AccessAction
) -> Device:
    device = get_record(session, Device, caller.organization_id, device_id)
    if device.state != state:
        decide_device(session, device, state, caller.user_id)
        owner = session.get_one(User, device.user_id)
        record_event(session, caller, action, f"{device.name} of {owner.display_name}")
    return device


def renew_recovery_code(user: User) -> str:
    recovery_code = generate_code(RECOVERY_CODE_GROUP_COUNT)
    user.recovery_code_hash = hash_code(recovery_code)
    return recovery_code


def recover_device(session: Session, auth_session: AuthSession, recovery_code: str) -> Device:
    """Authorize an Administrator's pending device with their single-use recovery code."""
    user = auth_session.user
    session.refresh(user, with_for_update=True)
    with limit_failures(session, RateLimit(f"recovery:{user.id}", MAX_RECOVERY_FAILURES_PER_HOUR)):
        is_administrator = describe_user(session, user).is_administrator
        if not is_administrator or user.recovery_code_hash != hash_code(recovery_code):
            raise InvalidFieldError("recoveryCode", "invalid_code", "recoveryCode is invalid.")
    device = find_device(session, user.id, auth_session.device_key_hash)
    if device is None:
        raise ForbiddenError("device_pending", "The device has not asked for access yet.")
    user.recovery_code_hash = None
    decide_device(session, device, DeviceState.AUTHORIZED, user.id)
    record_user_event(session, user, device.id, AccessAction.DEVICE_RECOVERED)
    return device
