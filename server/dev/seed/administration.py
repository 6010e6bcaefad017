"""A pending device, an open invite, a custom role, an access list and a week of sign-ins."""

import datetime as dt
import secrets

from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from hourlay.access.access_lists import create_access_list
from hourlay.access.models import AccessAction, AccessEvent
from hourlay.access.schemas import AccessListCreate
from hourlay.auth.invites import create_invite
from hourlay.auth.schemas import InviteCreate
from hourlay.clock import get_current_instant
from hourlay.custom_attributes.models import AttributeEntity, AttributeType
from hourlay.custom_attributes.schemas import CustomAttributeCreate
from hourlay.custom_attributes.service import create_attribute
from hourlay.devices.models import Device, DeviceState
from hourlay.secret_codes import hash_secret
from hourlay.users.models import Role, User
from hourlay.users.permissions import WRITE_ACTIONS, Action, Entity
from hourlay.users.roles import save_role
from hourlay.users.schemas import Permission, RoleUpdate

PHONES = {
    "elena": ("iPhone 16", "ios"),
    "jonas": ("Galaxy S25", "android"),
    "priya": ("iPhone 15", "ios"),
}


def seed_administration(session: Session, firm: DemoFirm) -> None:
    seed_devices(session, firm)
    seed_permissions(session, firm)
    contract_type = CustomAttributeCreate(
        entity=AttributeEntity.PROJECT,
        name="Contract",
        type=AttributeType.CHOICE,
        choices=["Fixed fee", "Hourly"],
    )
    create_attribute(session, firm.callers["maya"], contract_type)


def seed_devices(session: Session, firm: DemoFirm) -> None:
    now = get_current_instant()
    for first_name, (name, platform) in PHONES.items():
        device = build_device(firm.users[first_name], name, platform, DeviceState.AUTHORIZED)
        device.requested_at = device.decided_at = now - dt.timedelta(days=90)
        device.decided_by = firm.users["maya"].id
        session.add(device)
        session.flush()
        for action in (AccessAction.SIGN_IN_FAILED, *[AccessAction.SIGNED_IN] * 3):
            age = dt.timedelta(minutes=firm.random.randrange(7 * 24 * 60))
            add_event(session, device, action, now - age)
    pending_device = build_device(firm.users["sam"], "Pixel 9", "android", DeviceState.PENDING)
    session.add(pending_device)
    session.flush()
    add_event(session, pending_device, AccessAction.DEVICE_REQUESTED, now)


def build_device(user: User, name: str, platform: str, state: DeviceState) -> Device:
    return Device(
        organization_id=user.organization_id,
        user_id=user.id,
        key_hash=hash_secret(secrets.token_hex()),
        name=name,
        platform=platform,
        state=state,
    )


def add_event(session: Session, device: Device, action: AccessAction, at: dt.datetime) -> None:
    session.add(
        AccessEvent(
            organization_id=device.organization_id,
            user_id=device.user_id,
            device_id=device.id,
            action=action,
            detail="",
            at=at,
        )
    )


def seed_permissions(session: Session, firm: DemoFirm) -> None:
    administrator = firm.callers["maya"]
    contractor = Role(organization_id=firm.organization.id)
    contractor_permissions = [
        Permission(entity=Entity.TASK, actions=[Action.VIEW]),
        Permission(entity=Entity.TIME, actions=WRITE_ACTIONS),
    ]
    save_role(
        session, contractor, RoleUpdate(name="Contractor", permissions=contractor_permissions)
    )
    site_leads = AccessListCreate(
        name="Site leads",
        user_ids=[firm.users["leo"].id],
        permissions=[Permission(entity=Entity.TASK, actions=[Action.ADD, Action.UPDATE])],
    )
    create_access_list(session, administrator, site_leads)
    invite = InviteCreate(
        email="noor@example.com",
        display_name="Noor Haddad",
        role_id=contractor.id,
        branch_ids=[firm.riverside.id],
    )
    create_invite(session, administrator, invite)
