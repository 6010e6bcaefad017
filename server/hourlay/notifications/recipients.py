from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from hourlay.access.caller import Caller
from hourlay.access.resolver import list_callers
from hourlay.organizations.models import Organization
from hourlay.users.models import User

OPT_OUT_FOOTNOTE = "You can turn this email off on your profile in Hourlay."


def list_recipients(
    session: Session, organization: Organization, preference: InstrumentedAttribute[bool]
) -> list[tuple[Caller, str]]:
    """Return each active user who has `preference` on, with their email address."""
    rows = session.execute(
        select(User.id, User.email).where(User.organization_id == organization.id, preference)
    )
    addresses = {row.id: row.email for row in rows}
    return [
        (caller, addresses[caller.user_id])
        for caller in list_callers(session, organization.id)
        if caller.user_id in addresses
    ]
