"""An approver's reminder to submit a week."""

import datetime as dt
from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.colleagues import require_colleagues
from hourlay.access.rate_limits import consume_email_quota
from hourlay.changes import Resource, mark_changed
from hourlay.clock import get_current_instant
from hourlay.mail.content import EmailContent, Figure
from hourlay.mail.formatting import format_duration, format_period
from hourlay.mail.outbox import enqueue_email
from hourlay.organizations.models import Organization
from hourlay.records import require_references
from hourlay.time_tracking import schemas
from hourlay.time_tracking.models import WeekReminder
from hourlay.time_tracking.rules import get_week_end
from hourlay.time_tracking.team_week import get_team_week
from hourlay.time_tracking.weeks import require_week_start
from hourlay.users.locks import lock_users
from hourlay.users.models import User
from hourlay.users.permissions import Action, Entity


def send_reminders(
    session: Session, caller: Caller, week_start: dt.date, user_ids: list[UUID]
) -> schemas.ReminderResult:
    """Email those of `user_ids` who can be reminded, and skip the others."""
    require_permission(caller, Entity.TIME, Action.APPROVE)
    require_week_start(session, caller, week_start)
    require_references(session, User, caller.organization_id, user_ids, "userIds")
    require_colleagues(session, caller, user_ids)
    lock_users(session, user_ids)
    recipients = [
        member
        for member in get_team_week(session, caller, week_start).members
        if member.can_remind and member.user_id in user_ids
    ]
    organization = session.get_one(Organization, caller.organization_id)
    sender = session.get_one(User, caller.user_id)
    consume_email_quota(session, caller.user_id)
    for member in recipients:
        enqueue_email(
            session,
            organization,
            session.get_one(User, member.user_id).email,
            build_reminder(caller, week_start, member.unsubmitted_minutes),
            reply_to=sender.email,
        )
        session.merge(
            WeekReminder(
                user_id=member.user_id, week_start=week_start, sent_at=get_current_instant()
            )
        )
    mark_changed(session, caller.organization_id, Resource.TIME)
    return schemas.ReminderResult(sent_count=len(recipients))


def build_reminder(caller: Caller, week_start: dt.date, unsubmitted_minutes: int) -> EmailContent:
    period = format_period(week_start, get_week_end(week_start))
    return EmailContent(
        subject=f"Please submit your time for {period}",
        heading="Your timesheet is due",
        subheading=period,
        paragraphs=[
            f"{caller.display_name} is waiting for your time for this week. "
            "Open the Time tab in Hourlay, check your entries and tap Submit week."
        ],
        figures=[Figure("Not submitted", format_duration(unsubmitted_minutes))]
        if unsubmitted_minutes
        else [],
    )
