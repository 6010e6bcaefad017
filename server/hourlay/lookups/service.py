from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.errors import InvalidFieldError
from hourlay.lookups import schemas
from hourlay.lookups.currencies import require_iso_currency
from hourlay.lookups.models import Lookup, LookupKind
from hourlay.lookups.references import find_lookup
from hourlay.names import normalize_name
from hourlay.organizations.models import Organization
from hourlay.pagination import fetch_page
from hourlay.records import (
    delete_if_unreferenced,
    find_record,
    flush_unique_name,
    get_record,
)
from hourlay.users.permissions import Action, Entity


def list_lookups(
    session: Session, caller: Caller, query: schemas.LookupQuery
) -> schemas.LookupPage:
    statement = select(Lookup.__table__).where(Lookup.organization_id == caller.organization_id)
    if query.kind is not None:
        statement = statement.where(Lookup.kind == query.kind)
    rows, next_cursor = fetch_page(session, statement, query, [Lookup.kind, Lookup.name_key])
    return schemas.LookupPage(items=rows, next_cursor=next_cursor)


def create_lookup(session: Session, caller: Caller, values: schemas.LookupCreate) -> Lookup:
    """Create a lookup. A name that already exists returns that lookup, reactivated."""
    require_permission(caller, Entity.LOOKUP, Action.ADD)
    if lookup := find_repeated_create(session, caller, Lookup, values.id):
        return lookup
    if values.kind == LookupKind.CURRENCY:
        values.name = values.name.upper()
        require_iso_currency(values.name, "name")
    lookup = find_lookup(session, caller.organization_id, values.kind, values.name) or Lookup(
        organization_id=caller.organization_id,
        name_key=normalize_name(values.name),
        **values.model_dump(),
    )
    lookup.active = True
    session.add(lookup)
    flush_unique_name(session, values.name)
    mark_changed(session, caller.organization_id, Resource.LOOKUPS)
    return lookup


def update_lookup(
    session: Session, caller: Caller, lookup_id: UUID, values: schemas.LookupUpdate
) -> Lookup:
    require_permission(caller, Entity.LOOKUP, Action.UPDATE)
    lookup = get_record(session, Lookup, caller.organization_id, lookup_id)
    if lookup.kind == LookupKind.CURRENCY and values.name != lookup.name:
        raise InvalidFieldError("name", "read_only", "A currency code cannot be renamed.")
    if not values.active:
        require_not_base_currency(session, lookup)
    lookup.name = values.name
    lookup.name_key = normalize_name(values.name)
    lookup.active = values.active
    lookup.icon = values.icon
    lookup.account_code = values.account_code or None
    lookup.limit_amount = values.limit_amount
    lookup.employee_paid = values.employee_paid
    flush_unique_name(session, values.name)
    mark_changed(session, caller.organization_id, Resource.LOOKUPS, Resource.EXPENSES)
    return lookup


def remove_lookup(session: Session, caller: Caller, lookup_id: UUID) -> schemas.Removal:
    """Delete the lookup, or deactivate it when it is in use."""
    require_permission(caller, Entity.LOOKUP, Action.DELETE)
    lookup = find_record(session, Lookup, caller.organization_id, lookup_id)
    if lookup is None:
        return schemas.Removal(deleted=True)
    require_not_base_currency(session, lookup)
    # Records hold a currency by its code, so no foreign key shows whether one is in use.
    deleted = lookup.kind != LookupKind.CURRENCY and delete_if_unreferenced(session, lookup)
    if not deleted:
        lookup.active = False
    mark_changed(session, caller.organization_id, Resource.LOOKUPS)
    return schemas.Removal(deleted=deleted)


def require_not_base_currency(session: Session, lookup: Lookup) -> None:
    organization = session.get_one(Organization, lookup.organization_id)
    if lookup.kind == LookupKind.CURRENCY and lookup.name == organization.base_currency:
        raise InvalidFieldError(
            "active", "base_currency_required", "The base currency cannot be deactivated."
        )
