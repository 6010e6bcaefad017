from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.custom_attributes import schemas
from hourlay.custom_attributes.models import AttributeType, CustomAttribute
from hourlay.errors import InvalidFieldError
from hourlay.names import normalize_name
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import flush_unique_name, get_record


def list_attributes(
    session: Session, caller: Caller, query: PageQuery
) -> schemas.CustomAttributePage:
    statement = select(CustomAttribute.__table__).where(
        CustomAttribute.organization_id == caller.organization_id
    )
    rows, next_cursor = fetch_page(session, statement, query, [CustomAttribute.id])
    return schemas.CustomAttributePage(items=rows, next_cursor=next_cursor)


def create_attribute(
    session: Session, caller: Caller, values: schemas.CustomAttributeCreate
) -> CustomAttribute:
    organization_id = caller.organization_id
    if attribute := find_repeated_create(session, caller, CustomAttribute, values.id):
        return attribute
    attribute = CustomAttribute(
        id=values.id,
        organization_id=organization_id,
        entity=values.entity,
        name=values.name,
        name_key=normalize_name(values.name),
        type=values.type,
        choices=validate_choices(values.type, values.choices),
    )
    session.add(attribute)
    flush_unique_name(session, values.name)
    mark_changed(session, organization_id, Resource.CUSTOM_ATTRIBUTES)
    return attribute


def update_attribute(
    session: Session, caller: Caller, attribute_id: UUID, values: schemas.CustomAttributeUpdate
) -> CustomAttribute:
    attribute = get_record(session, CustomAttribute, caller.organization_id, attribute_id)
    attribute.name = values.name
    attribute.name_key = normalize_name(values.name)
    attribute.choices = validate_choices(attribute.type, values.choices)
    attribute.active = values.active
    flush_unique_name(session, values.name)
    mark_changed(session, caller.organization_id, Resource.CUSTOM_ATTRIBUTES)
    return attribute


def deactivate_attribute(session: Session, caller: Caller, attribute_id: UUID) -> None:
    """Attributes are never deleted: records and offline drafts may hold their values."""
    get_record(session, CustomAttribute, caller.organization_id, attribute_id).active = False
    mark_changed(session, caller.organization_id, Resource.CUSTOM_ATTRIBUTES)


def validate_choices(attribute_type: AttributeType, choices: list[str] | None) -> list[str]:
    if attribute_type != AttributeType.CHOICE:
        return []
    if not choices:
        raise InvalidFieldError("choices", "choices_required", "choices must not be empty.")
    if len({normalize_name(choice) for choice in choices}) != len(choices):
        raise InvalidFieldError("choices", "duplicate_choice", "choices must be distinct.")
    return choices
