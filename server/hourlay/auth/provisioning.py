"""Creates an organization with everything it needs to be usable at once."""

from decimal import Decimal

from sqlalchemy.orm import Session

from hourlay.lookups.defaults import create_default_lookups
from hourlay.names import normalize_name
from hourlay.organizations.models import DistanceUnit, Organization
from hourlay.users.models import Role
from hourlay.users.permissions import PREDEFINED_GRANTS, PredefinedRole

DEFAULT_MILEAGE_RATES = {DistanceUnit.KM: Decimal("0.50"), DistanceUnit.MI: Decimal("0.70")}


def provision_organization(
    session: Session, organization: Organization
) -> dict[PredefinedRole, Role]:
    """Store `organization` with its default lookups, and return its predefined roles."""
    organization.mileage_rate = DEFAULT_MILEAGE_RATES[organization.distance_unit]
    session.add(organization)
    session.flush()
    roles = {
        predefined_role: Role(
            organization_id=organization.id,
            name=predefined_role.capitalize(),
            name_key=normalize_name(predefined_role),
            predefined_role=predefined_role,
            grants=grants,
        )
        for predefined_role, grants in PREDEFINED_GRANTS.items()
    }
    session.add_all(roles.values())
    create_default_lookups(session, organization)
    session.flush()
    return roles
