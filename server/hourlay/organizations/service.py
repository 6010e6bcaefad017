from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.errors import InvalidFieldError
from hourlay.organizations.models import Organization
from hourlay.organizations.schemas import OrganizationUpdate


def update_organization(
    session: Session, organization: Organization, values: OrganizationUpdate, *, has_expenses: bool
) -> None:
    if has_expenses and values.base_currency != organization.base_currency:
        raise InvalidFieldError(
            "baseCurrency", "base_currency_fixed", "baseCurrency is fixed once an expense exists."
        )
    for field, value in values:
        setattr(organization, field, value)
    # The week start regroups time, and the receipt threshold changes expense flags.
    mark_changed(session, organization.id, Resource.ACCOUNT, Resource.TIME, Resource.EXPENSES)
