import datetime as dt

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.access.events import record_event
from hourlay.access.models import AccessAction
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_date
from hourlay.errors import InvalidFieldError
from hourlay.organizations.models import Organization


def set_lock_date(session: Session, caller: Caller, lock_date: dt.date | None) -> None:
    organization = session.get_one(Organization, caller.organization_id)
    today = get_current_date(organization.time_zone)
    if lock_date is not None and lock_date > today:
        raise InvalidFieldError(
            "lockDate", "lock_date_in_future", f"lockDate {lock_date} is after today, {today}."
        )
    if lock_date == organization.lock_date:
        return
    detail = f"From {organization.lock_date or 'none'} to {lock_date or 'none'}"
    organization.lock_date = lock_date
    record_event(session, caller, AccessAction.LOCK_DATE_CHANGED, detail)
    mark_changed(session, organization.id, Resource.ACCOUNT)
