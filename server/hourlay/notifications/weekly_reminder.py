"""Reminds people, on the first day of the week, of earlier time that they have not submitted."""

import datetime as dt
from collections import Counter
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.clock import get_current_instant, get_week_start
from hourlay.mail.content import EmailContent, ListItem, ListSection
from hourlay.mail.formatting import format_duration, format_period
from hourlay.mail.outbox import enqueue_email
from hourlay.notifications.recipients import OPT_OUT_FOOTNOTE, list_recipients
from hourlay.organizations.models import Organization
from hourlay.projects.scope import select_project_ids
from hourlay.time_tracking.models import TimeEntry
from hourlay.time_tracking.rules import get_week_end
from hourlay.users.models import User
from hourlay.workflow.models import EDITABLE_STATES

SEND_TIME = dt.time(8)


def send_weekly_reminders(session: Session, organization: Organization) -> None:
    """Enqueue this week's reminders once the send time has passed. A rerun adds nothing."""
    now = get_current_instant().astimezone(ZoneInfo(organization.time_zone))
    today = now.date()
    if get_week_start(today, organization.week_start_day) != today or now.time() < SEND_TIME:
        return
    for caller, address in list_recipients(session, organization, User.weekly_reminder_enabled):
        if minutes_by_week := sum_unsubmitted_time(session, organization, caller, today):
            key = f"weekly-reminder:{caller.user_id}:{today}"
            content = build_reminder(minutes_by_week)
            enqueue_email(session, organization, address, content, deduplication_key=key)


def sum_unsubmitted_time(
    session: Session, organization: Organization, caller: Caller, before_date: dt.date
) -> Counter[dt.date]:
    """Map week starts to minutes. Leaves out locked dates and branches that the user left."""
    rows = session.execute(
        select(TimeEntry.date, func.sum(TimeEntry.minutes))
        .where(
            TimeEntry.state.in_(EDITABLE_STATES),
            TimeEntry.user_id == caller.user_id,
            TimeEntry.date < before_date,
            TimeEntry.project_id.in_(select_project_ids(caller)),
        )
        .group_by(TimeEntry.date)
    )
    minutes_by_week: Counter[dt.date] = Counter()
    for date, minutes in rows:
        if not caller.is_date_locked(date):
            minutes_by_week[get_week_start(date, organization.week_start_day)] += int(minutes)
    return minutes_by_week


def build_reminder(minutes_by_week: Counter[dt.date]) -> EmailContent:
    total = format_duration(minutes_by_week.total())
    weeks = [
        ListItem(format_period(start, get_week_end(start)), value=format_duration(minutes))
        for start, minutes in sorted(minutes_by_week.items(), reverse=True)
    ]
    return EmailContent(
        subject=f"You have {total} to submit",
        heading="Time to submit your hours",
        paragraphs=[
            f"You logged {total} that is not submitted yet. Open Time in Hourlay to submit it."
        ],
        sections=[ListSection("Not submitted", weeks)],
        footnote=OPT_OUT_FOOTNOTE,
    )
