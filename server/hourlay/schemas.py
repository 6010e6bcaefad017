"""The base models and field types of requests and responses."""

import datetime as dt
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from hourlay.names import MAX_NAME_LENGTH

MIN_DATE = dt.date(1970, 1, 1)
MAX_DATE = dt.date(2099, 12, 31)


class ApiModel(BaseModel):
    """A request or response with camelCase JSON names. Validates ORM objects and rows too."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        # Any length constraint makes Pydantic reject lone surrogates, which MySQL cannot store.
        str_min_length=0,
    )


def format_decimal(value: Decimal) -> str:
    return f"{value:f}"


def check_date_range(date: dt.date) -> dt.date:
    if not MIN_DATE <= date <= MAX_DATE:
        raise PydanticCustomError("date_out_of_range", f"Date must be {MIN_DATE} to {MAX_DATE}")
    return date


# A decimal in a response, or the base of a constrained one. Never written with an exponent.
DecimalString = Annotated[
    Decimal,
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"}),
]
Amount = Annotated[DecimalString, Field(gt=0, max_digits=14, decimal_places=2)]
NonNegativeAmount = Annotated[DecimalString, Field(ge=0, max_digits=14, decimal_places=2)]
MileageRate = Annotated[DecimalString, Field(gt=0, max_digits=12, decimal_places=4)]
ExchangeRate = Annotated[DecimalString, Field(gt=0, max_digits=20, decimal_places=10)]

CalendarDate = Annotated[dt.date, AfterValidator(check_date_range)]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]
SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
TypedCode = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
