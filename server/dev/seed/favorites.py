from decimal import Decimal

from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.favorites.schemas import ExpensePresetInput, FavoriteCreate, TimePresetInput
from hourlay.favorites.service import create_favorite
from hourlay.lookups.models import LookupKind
from hourlay.lookups.references import get_or_create_lookup
from hourlay.time_tracking.models import TimeKind


def seed_favorites(session: Session, firm: DemoFirm) -> None:
    projects = load_demo_projects(session, firm)
    travel_id, mileage_id = (
        get_or_create_lookup(session, firm.organization.id, LookupKind.EXPENSE_TYPE, name)
        for name in ("Travel", "Mileage")
    )
    team_planning = TimePresetInput(
        project_id=projects["studio"].id, minutes=90, kind=TimeKind.BUSINESS, note="Team planning"
    )
    clinic_drive = ExpensePresetInput(
        project_id=projects["alder"].id,
        type_id=mileage_id,
        is_mileage=True,
        distance=Decimal("120"),
        distance_unit=firm.organization.distance_unit,
        note="Drive to Alder Street",
        billable=True,
    )
    train_ticket = ExpensePresetInput(
        project_id=projects["harbor"].id,
        type_id=travel_id,
        merchant_name="City Rail",
        amount=Decimal("38.40"),
        currency="USD",
    )
    favorites = [
        FavoriteCreate(name="Team planning", time=team_planning),
        FavoriteCreate(name="Drive to Alder Street", expense=clinic_drive),
        FavoriteCreate(name="Train to the harbor", expense=train_ticket),
    ]
    for first_name in ("maya", "jonas"):
        for favorite in favorites:
            create_favorite(session, firm.callers[first_name], favorite)
