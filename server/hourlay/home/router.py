from fastapi import APIRouter

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.home import schemas, service
from hourlay.schemas import CalendarDate

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(
    session: SessionDep, caller: CallerDep, today: CalendarDate | None = None
) -> schemas.Home:
    """Everything on the Home screen. `today` is the phone's date, or else the organization's."""
    return service.get_home(session, caller, today)
