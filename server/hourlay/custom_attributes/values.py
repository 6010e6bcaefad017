"""Validates and filters the attribute values that records hold."""

import re
from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, false, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.errors import InvalidFieldError
from hourlay.names import normalize_name
from hourlay.schemas import CalendarDate, format_decimal

NUMBER_PATTERN = re.compile(r"-?[0-9]{1,15}(\.[0-9]{1,10})?")
DATE_ADAPTER = TypeAdapter(CalendarDate)


def load_definitions(
    session: Session, organization_id: UUID, entity: AttributeEntity
) -> dict[str, CustomAttribute]:
    """Return the entity's attributes, inactive ones included, by id in creation order."""
    definitions = session.scalars(
        select(CustomAttribute)
        .where(CustomAttribute.organization_id == organization_id, CustomAttribute.entity == entity)
        .order_by(CustomAttribute.id)
    )
    return {str(definition.id): definition for definition in definitions}


def validate_attributes(
    session: Session,
    organization_id: UUID,
    entity: AttributeEntity,
    values: Mapping[str, str],
    stored_values: Mapping[str, str] | None = None,
) -> dict[str, str]:
    """Return the values to store. Runs no query when there are none."""
    if not values and not stored_values:
        return {}
    definitions = load_definitions(session, organization_id, entity)
    return merge_values(definitions, values, stored_values or {})


def merge_values(
    definitions: Mapping[str, CustomAttribute],
    values: Mapping[str, str],
    stored_values: Mapping[str, str],
) -> dict[str, str]:
    # Forms do not offer inactive attributes, so omitting one must not clear it.
    merged_values = {
        attribute_id: value
        for attribute_id, value in stored_values.items()
        if attribute_id not in values and not definitions[attribute_id].active
    }
    for attribute_id, value in values.items():
        if attribute_id not in definitions:
            raise InvalidFieldError(
                f"attributes.{attribute_id}", "not_found", f"Attribute {attribute_id!r} is unknown."
            )
        # An unchanged value stays valid after its choice was removed.
        if value == stored_values.get(attribute_id):
            merged_values[attribute_id] = value
        elif value:
            merged_values[attribute_id] = normalize_value(definitions[attribute_id], value)
    return merged_values


def normalize_value(definition: CustomAttribute, value: str) -> str:
    """Return `value` in its stored form, so that equal values are equal strings."""
    match definition.type:
        case AttributeType.TEXT:
            return value
        case AttributeType.NUMBER:
            if NUMBER_PATTERN.fullmatch(value):
                return format_decimal(Decimal(value).normalize())
        case AttributeType.DATE:
            try:
                return DATE_ADAPTER.validate_strings(value, strict=True).isoformat()
            except ValidationError:
                pass
        case AttributeType.CHOICE:
            for choice in definition.choices:
                if normalize_name(choice) == normalize_name(value):
                    return choice
    raise InvalidFieldError(
        f"attributes.{definition.id}",
        f"invalid_{definition.type}",
        f"{value!r} is not a valid {definition.type} for attribute {definition.name!r}.",
    )


def build_attribute_conditions(
    session: Session,
    organization_id: UUID,
    entity: AttributeEntity,
    column: InstrumentedAttribute[dict[str, str]],
    filters: list[str],
) -> list[ColumnElement[bool]]:
    """Text matches by substring, other types by equality. Runs no query without `filters`."""
    definitions = load_definitions(session, organization_id, entity) if filters else {}
    conditions: list[ColumnElement[bool]] = []
    for attribute_filter in filters:
        attribute_id, value = attribute_filter.split(":", 1)
        definition = definitions.get(attribute_id)
        if definition is None:
            conditions.append(false())
        elif definition.type == AttributeType.TEXT:
            conditions.append(column[attribute_id].as_string().icontains(value, autoescape=True))
        else:
            conditions.append(
                column[attribute_id].as_string() == normalize_value(definition, value)
            )
    return conditions
