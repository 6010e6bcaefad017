from uuid import UUID

from pydantic import Field

from hourlay.custom_attributes.schemas import AttributeValues
from hourlay.expenses.schemas import Distance
from hourlay.favorites.models import FavoriteKind
from hourlay.organizations.models import DistanceUnit
from hourlay.pagination import Page
from hourlay.schemas import (
    Amount,
    ApiModel,
    CurrencyCode,
    MileageRate,
    Name,
    NonNegativeAmount,
    Note,
)
from hourlay.time_tracking.models import TimeKind
from hourlay.time_tracking.rules import MAX_MINUTES_PER_DAY


class PresetInput(ApiModel):
    project_id: UUID
    note: Note = ""
    billable: bool = False
    attributes: AttributeValues = Field(default_factory=dict)


class ExpensePresetInput(PresetInput):
    type_id: UUID
    merchant_name: Name | None = None
    payment_type_id: UUID | None = None
    location_name: Name | None = None
    amount: Amount | None = None
    currency: CurrencyCode | None = None
    tax_amount: NonNegativeAmount | None = None
    is_mileage: bool = False
    distance: Distance | None = None
    distance_unit: DistanceUnit | None = None
    rate: MileageRate | None = Field(default=None, description="Null follows the organization's.")


class TimePresetInput(PresetInput):
    task_id: UUID | None = None
    minutes: int = Field(ge=1, le=MAX_MINUTES_PER_DAY)
    kind: TimeKind


class FavoriteUpdate(ApiModel):
    name: Name


class FavoriteCreate(FavoriteUpdate):
    """Exactly one of `expense` and `time` is set."""

    id: UUID | None = None
    expense: ExpensePresetInput | None = None
    time: TimePresetInput | None = None


class ExpensePreset(ExpensePresetInput):
    pass


class TimePreset(TimePresetInput):
    pass


class Favorite(ApiModel):
    id: UUID
    kind: FavoriteKind
    name: str
    project_name: str
    expense: ExpensePreset | None
    time: TimePreset | None


class FavoritePage(Page[Favorite]):
    pass
