"""Checks and resolves the lookups that other domains' records refer to."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hourlay.changes import Resource, mark_changed
from hourlay.columns import generate_id
from hourlay.errors import InvalidFieldError
from hourlay.lookups.models import Lookup, LookupKind
from hourlay.names import normalize_name


def require_lookup(
    session: Session,
    organization_id: UUID,
    kind: LookupKind,
    lookup_id: UUID,
    field: str,
    current_id: UUID | None = None,
) -> None:
    """Check the id in the request field `field`. A record may keep its inactive `current_id`."""
    if lookup_id == current_id:
        return
    lookup = session.get(Lookup, lookup_id)
    if lookup is None or lookup.organization_id != organization_id or lookup.kind != kind:
        raise InvalidFieldError(field, "not_found", f"{field} {lookup_id} is not a {kind}.")
    if not lookup.active:
        raise InvalidFieldError(field, "lookup_inactive", f"{field} {lookup_id} is inactive.")


def find_lookup(
    session: Session, organization_id: UUID, kind: LookupKind, name: str
) -> Lookup | None:
    return session.scalar(
        select(Lookup).where(
            Lookup.organization_id == organization_id,
            Lookup.kind == kind,
            Lookup.name_key == normalize_name(name),
        )
    )


def require_active_currency(
    session: Session, organization_id: UUID, code: str, field: str = "currency"
) -> None:
    lookup = find_lookup(session, organization_id, LookupKind.CURRENCY, code)
    if lookup is None or not lookup.active:
        raise InvalidFieldError(field, "unknown_currency", f"{code!r} is not an active currency.")


def get_or_create_lookups(
    session: Session, organization_id: UUID, kind: LookupKind, names: Iterable[str]
) -> dict[str, UUID]:
    """Return lookup ids by name key. Concurrent calls with one name end with one lookup."""
    names_by_key = {normalize_name(name): name for name in names}
    select_ids = select(Lookup.name_key, Lookup.id).where(
        Lookup.organization_id == organization_id,
        Lookup.kind == kind,
        Lookup.name_key.in_(names_by_key),
    )
    ids_by_key = dict(session.execute(select_ids).all())
    # Sorted so that concurrent transactions take their index locks in the same order.
    missing_keys = sorted(names_by_key.keys() - ids_by_key.keys())
    if not missing_keys:
        return ids_by_key
    session.execute(
        insert(Lookup).on_duplicate_key_update(id=Lookup.id),
        [
            {
                "id": generate_id(),
                "organization_id": organization_id,
                "kind": kind,
                "name": names_by_key[name_key],
                "name_key": name_key,
            }
            for name_key in missing_keys
        ],
    )
    mark_changed(session, organization_id, Resource.LOOKUPS)
    return dict(session.execute(select_ids).all())


def get_or_create_lookup(
    session: Session, organization_id: UUID, kind: LookupKind, name: str
) -> UUID:
    return get_or_create_lookups(session, organization_id, kind, [name])[normalize_name(name)]
