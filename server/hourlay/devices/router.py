from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.caller import require_administrator
from hourlay.access.dependencies import AdministratorDep, AuthSessionDep
from hourlay.access.resolver import resolve_caller
from hourlay.auth import device_access
from hourlay.dependencies import SessionDep
from hourlay.devices import schemas, service
from hourlay.devices.models import Device
from hourlay.records import get_record

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
def list_devices(
    session: SessionDep, caller: AdministratorDep, query: Annotated[schemas.DeviceQuery, Query()]
) -> schemas.DevicePage:
    """Pending devices come first."""
    return service.list_devices(session, caller.organization_id, query)


@router.post("", status_code=201)
def request_device(
    session: SessionDep, auth_session: AuthSessionDep, request: schemas.DeviceRequest
) -> schemas.Device:
    device = device_access.request_device(session, auth_session, request)
    return service.describe_device(session, device)


@router.post("/recover")
def recover_device(
    session: SessionDep, auth_session: AuthSessionDep, recovery: schemas.DeviceRecovery
) -> schemas.Device:
    device = device_access.recover_device(session, auth_session, recovery.recovery_code)
    return service.describe_device(session, device)


@router.get("/{device_id}")
def get_device(
    session: SessionDep, auth_session: AuthSessionDep, device_id: UUID
) -> schemas.Device:
    """A device reads itself in any state. Only an Administrator reads another one."""
    device = service.find_device(session, auth_session.user_id, auth_session.device_key_hash)
    if device is None or device.id != device_id:
        caller = resolve_caller(session, auth_session.id)
        require_administrator(caller)
        device = get_record(session, Device, caller.organization_id, device_id)
    return service.describe_device(session, device)


@router.post("/{device_id}/authorize")
def authorize_device(
    session: SessionDep, caller: AdministratorDep, device_id: UUID
) -> schemas.Device:
    device = device_access.authorize_device(session, caller, device_id)
    return service.describe_device(session, device)


@router.post("/{device_id}/revoke")
def revoke_device(session: SessionDep, caller: AdministratorDep, device_id: UUID) -> schemas.Device:
    device = device_access.revoke_device(session, caller, device_id)
    return service.describe_device(session, device)
