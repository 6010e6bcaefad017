"""The lookups and task statuses that a new organization starts with."""

from typing import Any

from sqlalchemy.orm import Session

from hourlay.lookups.currencies import list_circulating_currencies
from hourlay.lookups.models import Lookup, LookupKind, TaskStatus
from hourlay.names import normalize_name
from hourlay.organizations.models import Organization

EXPENSE_TYPE_ICONS = {
    "Meals": "coffee",
    "Travel": "map",
    "Supplies": "package",
    "Lodging": "moon",
    "Mileage": "navigation",
    "Software": "monitor",
    "Other": "tag",
}
PAYMENT_TYPE_EMPLOYEE_PAID = {"Personal card": True, "Company card": False, "Cash": True}
TASK_STATUS_CLOSED = {"To do": False, "In progress": False, "Done": True}


def create_default_lookups(session: Session, organization: Organization) -> None:
    def add_lookup(kind: LookupKind, name: str, **values: Any) -> None:  # noqa: ANN401
        session.add(
            Lookup(
                organization_id=organization.id,
                kind=kind,
                name=name,
                name_key=normalize_name(name),
                **values,
            )
        )

    for name, icon in EXPENSE_TYPE_ICONS.items():
        add_lookup(LookupKind.EXPENSE_TYPE, name, icon=icon)
    for name, employee_paid in PAYMENT_TYPE_EMPLOYEE_PAID.items():
        add_lookup(LookupKind.PAYMENT_TYPE, name, employee_paid=employee_paid)
    for code in {*list_circulating_currencies(), organization.base_currency}:
        add_lookup(LookupKind.CURRENCY, code)
    for order, (name, closed) in enumerate(TASK_STATUS_CLOSED.items()):
        session.add(
            TaskStatus(
                organization_id=organization.id,
                name=name,
                name_key=normalize_name(name),
                order=order,
                closed=closed,
            )
        )
