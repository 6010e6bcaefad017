from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.rate_limits import RateLimit, consume_attempt, limit_failures
from hourlay.auth import schemas
from hourlay.auth.device_access import renew_recovery_code
from hourlay.auth.provisioning import provision_organization
from hourlay.auth.sign_in import open_session
from hourlay.config import Settings
from hourlay.devices.models import Device, DeviceState
from hourlay.errors import ForbiddenError
from hourlay.lookups.currencies import require_iso_currency
from hourlay.organizations.branches import create_branch
from hourlay.organizations.models import BranchKind, Organization
from hourlay.organizations.schemas import BranchCreate
from hourlay.secret_codes import hash_secret
from hourlay.users.models import User
from hourlay.users.passwords import hash_password
from hourlay.users.permissions import PredefinedRole
from hourlay.users.service import require_unused_email


def get_sign_up_status(session: Session, settings: Settings) -> schemas.SignUpStatus:
    has_organization = session.scalar(select(Organization.id).limit(1)) is not None
    return schemas.SignUpStatus(
        is_open=settings.open_sign_up or not has_organization, has_organization=has_organization
    )


def sign_up(
    session: Session, settings: Settings, client_address: str, values: schemas.SignUp
) -> schemas.SignUpSession:
    """Create an organization whose creator is its Administrator, on an authorized device."""
    if not get_sign_up_status(session, settings).is_open:
        raise ForbiddenError("sign_up_closed", "This server takes no further organization.")
    require_iso_currency(values.base_currency, "baseCurrency")
    limit = RateLimit(f"sign-up:{client_address}", settings.sign_ups_per_hour)
    with limit_failures(session, limit):
        require_unused_email(session, values.email)
    consume_attempt(session, limit)

    organization = Organization(
        name=values.name,
        base_currency=values.base_currency,
        distance_unit=values.distance_unit,
        time_zone=values.time_zone,
        week_start_day=values.week_start_day,
    )
    roles = provision_organization(session, organization)
    branch = create_branch(
        session, organization.id, BranchCreate(name=values.branch_name, kind=BranchKind.LOCATION)
    )
    user = User(
        organization_id=organization.id,
        email=values.email,
        display_name=values.display_name,
        role_id=roles[PredefinedRole.ADMINISTRATOR].id,
        branch_ids=[branch.id],
        password_hash=hash_password(settings, values.password),
    )
    recovery_code = renew_recovery_code(user)
    session.add(user)
    session.flush()
    session.add(
        Device(
            organization_id=organization.id,
            user_id=user.id,
            key_hash=hash_secret(values.device_key),
            name=values.device_name,
            platform=values.platform,
            state=DeviceState.AUTHORIZED,
        )
    )
    tokens = open_session(session, settings, user, values.device_key)
    return schemas.SignUpSession(**dict(tokens), recovery_code=recovery_code)
