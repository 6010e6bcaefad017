"""Organizations, users and signed-in API clients."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from hourlay.access.models import AuthSession
from hourlay.access.tokens import TokenKind, encode_token
from hourlay.auth.provisioning import provision_organization
from hourlay.devices.models import Device, DeviceState
from hourlay.lookups.models import LookupKind, TaskStatus
from hourlay.lookups.references import find_lookup
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch, BranchKind, DistanceUnit, Organization
from hourlay.secret_codes import hash_secret
from hourlay.users.models import Role, User
from hourlay.users.passwords import hash_password
from hourlay.users.permissions import PredefinedRole

PASSWORD = "correct horse battery"


@dataclass
class UserClient:
    """Calls the API as `user`, from `device`."""

    http_client: object
    user: User
    device: Device
    device_key: str
    auth_session_id: UUID
    access_token: str

    def request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.http_client.request(method, url, headers=headers, **options)

    def get(self, url, **options):
        return self.request("GET", url, **options)

    def post(self, url, **options):
        return self.request("POST", url, **options)

    def put(self, url, **options):
        return self.request("PUT", url, **options)

    def delete(self, url, **options):
        return self.request("DELETE", url, **options)


@pytest.fixture
def create_organization(session):
    def _create_organization(**overrides):
        defaults = {
            "name": "Acme",
            "base_currency": "USD",
            "distance_unit": DistanceUnit.KM,
            "time_zone": "UTC",
            "week_start_day": 1,
        }
        organization = Organization(**defaults | overrides)
        provision_organization(session, organization)
        session.commit()
        return organization

    return _create_organization


@pytest.fixture
def organization(create_organization):
    """Base currency USD, 0.50 per km, UTC, weeks start on Monday."""
    return create_organization()


@pytest.fixture
def lock_through(save, organization):
    def _lock_through(date):
        organization.lock_date = dt.date.fromisoformat(date)
        save(organization)

    return _lock_through


@pytest.fixture
def create_branch(save, organization):
    def _create_branch(name=None, organization=organization):
        name = name or f"Branch {uuid4().hex[:8]}"
        return save(
            Branch(
                organization_id=organization.id,
                name=name,
                name_key=normalize_name(name),
                kind=BranchKind.LOCATION,
            )
        )

    return _create_branch


@pytest.fixture
def branch(create_branch):
    return create_branch("Main")


@pytest.fixture
def get_role(session, organization):
    def _get_role(predefined_role, organization=organization):
        return session.scalars(
            select(Role).filter_by(
                organization_id=organization.id, predefined_role=PredefinedRole(predefined_role)
            )
        ).one()

    return _get_role


@pytest.fixture
def create_role(save, organization):
    def _create_role(grants, organization=organization):
        name = f"role {uuid4().hex[:8]}"
        return save(Role(organization_id=organization.id, name=name, name_key=name, grants=grants))

    return _create_role


@pytest.fixture
def create_user(save, settings, organization, branch, get_role, create_role):
    """`role` names a predefined role. `grants`, such as {"expense": ["view"]}, replaces it."""

    def _create_user(
        role="member", *, grants=None, branches=None, organization=organization, **overrides
    ):
        if branches is None:
            branches = [branch] if branch.organization_id == organization.id else []
        user_role = (
            get_role(role, organization) if grants is None else create_role(grants, organization)
        )
        defaults = {
            "organization_id": organization.id,
            "email": f"{uuid4().hex}@example.com",
            "display_name": f"Test {role}",
            "role_id": user_role.id,
            "branch_ids": [user_branch.id for user_branch in branches],
            "password_hash": hash_password(settings, PASSWORD),
        }
        return save(User(**defaults | overrides))

    return _create_user


@pytest.fixture
def sign_in(save, settings, client):
    def sign_in_user(user, device_state=DeviceState.AUTHORIZED):
        device_key = uuid4().hex
        device = save(
            Device(
                organization_id=user.organization_id,
                user_id=user.id,
                key_hash=hash_secret(device_key),
                name="Test phone",
                platform="ios",
                state=device_state,
            )
        )
        auth_session = save(
            AuthSession(
                user_id=user.id,
                device_key_hash=device.key_hash,
                expires_at=dt.datetime(2099, 1, 1, tzinfo=dt.UTC),
            )
        )
        access_token = encode_token(settings, TokenKind.ACCESS, auth_session.id)
        return UserClient(client, user, device, device_key, auth_session.id, access_token)

    return sign_in_user


@pytest.fixture
def create_client(create_user, sign_in):
    """Takes the arguments of `create_user` and signs the new user in."""
    return lambda *arguments, **options: sign_in(create_user(*arguments, **options))


@pytest.fixture
def admin_client(create_client):
    return create_client("administrator")


@pytest.fixture
def manager_client(create_client):
    return create_client("manager")


@pytest.fixture
def member_client(create_client):
    return create_client("member")


@pytest.fixture
def viewer_client(create_client):
    return create_client("viewer")


@pytest.fixture
def get_lookup(session, organization):
    """Returns a default lookup, such as `get_lookup("expenseType", "Meals")`."""

    def _get_lookup(kind, name, organization=organization):
        return find_lookup(session, organization.id, LookupKind(kind), name)

    return _get_lookup


@pytest.fixture
def get_task_status(session, organization):
    """Returns "To do", "In progress" or "Done"."""

    def _get_task_status(name, organization=organization):
        return session.scalars(
            select(TaskStatus).filter_by(organization_id=organization.id, name=name)
        ).one()

    return _get_task_status
