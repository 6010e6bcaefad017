"""The demo organization and its people."""

import datetime as dt
from dataclasses import dataclass
from decimal import Decimal
from random import Random

from sqlalchemy.orm import Session

from dev.demo_logins import read_demo_logins
from dev.settings import DevSettings
from hourlay.access.caller import Caller
from hourlay.access.resolver import list_callers
from hourlay.auth.provisioning import provision_organization
from hourlay.clock import get_current_date
from hourlay.media.storage import MediaStorage
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch, BranchKind, DistanceUnit, Organization
from hourlay.users.models import User
from hourlay.users.passwords import hash_password
from hourlay.users.permissions import PredefinedRole

HISTORY_DAY_COUNT = 91
HOURLY_RATES = {"maya": "120", "elena": "105", "jonas": "85", "priya": "90", "leo": "70"}
DOWNTOWN_ONLY_USERS = {"jonas", "sam"}


@dataclass(frozen=True)
class DemoFirm:
    organization: Organization
    downtown: Branch
    riverside: Branch
    # Both by first name in lower case: maya, elena, jonas, priya, leo, ruth, sam.
    users: dict[str, User]
    callers: dict[str, Caller]
    first_day: dt.date
    today: dt.date
    random: Random
    media_storage: MediaStorage


def create_firm(session: Session, settings: DevSettings) -> DemoFirm:
    organization = Organization(
        name="Northwind Interiors",
        base_currency="USD",
        distance_unit=DistanceUnit.KM,
        time_zone="UTC",
        week_start_day=1,
        receipt_threshold=Decimal("75"),
    )
    roles = provision_organization(session, organization)
    downtown = create_branch(session, organization, "Downtown studio", BranchKind.LOCATION)
    riverside = create_branch(session, organization, "Riverside showroom", BranchKind.STORE)
    demo_logins = read_demo_logins()
    users = {}
    for login in demo_logins.logins:
        first_name = login.name.split()[0].lower()
        branches = [downtown] if first_name in DOWNTOWN_ONLY_USERS else [downtown, riverside]
        users[first_name] = User(
            organization_id=organization.id,
            email=login.email,
            display_name=login.name,
            role_id=roles[PredefinedRole(login.role.lower())].id,
            branch_ids=[branch.id for branch in branches],
            password_hash=hash_password(settings, demo_logins.password),
            hourly_rate=Decimal(HOURLY_RATES[first_name]) if first_name in HOURLY_RATES else None,
        )
    session.add_all(users.values())
    session.flush()
    callers_by_id = {caller.user_id: caller for caller in list_callers(session, organization.id)}
    today = get_current_date(organization.time_zone)
    return DemoFirm(
        organization=organization,
        downtown=downtown,
        riverside=riverside,
        users=users,
        callers={first_name: callers_by_id[user.id] for first_name, user in users.items()},
        first_day=today - dt.timedelta(days=HISTORY_DAY_COUNT),
        today=today,
        random=Random(1),
        media_storage=settings.create_media_storage(),
    )


def create_branch(
    session: Session, organization: Organization, name: str, kind: BranchKind
) -> Branch:
    branch = Branch(
        organization_id=organization.id, name=name, name_key=normalize_name(name), kind=kind
    )
    session.add(branch)
    session.flush()
    return branch
