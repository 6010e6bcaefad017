"""One email a day for each person who has news: items to approve, or their items decided."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.clock import get_current_instant
from hourlay.mail.content import EmailContent, ListItem, ListSection
from hourlay.mail.formatting import format_count
from hourlay.mail.outbox import enqueue_email, is_deduplication_key_used
from hourlay.notifications.digest_items import (
    DigestItem,
    Window,
    list_decided_items,
    list_submitted_items,
)
from hourlay.notifications.recipients import OPT_OUT_FOOTNOTE, list_recipients
from hourlay.organizations.models import Organization
from hourlay.users.models import User
from hourlay.workflow.models import ApprovalState

SEND_TIME = dt.time(8)


def send_daily_digests(session: Session, organization: Organization) -> None:
    """Enqueue today's digests once the send time has passed. Running it again adds nothing."""
    now = get_current_instant().astimezone(ZoneInfo(organization.time_zone))
    send_instant = dt.datetime.combine(now.date(), SEND_TIME, now.tzinfo)
    if now < send_instant:
        return
    window = Window(send_instant - dt.timedelta(days=1), send_instant)
    for caller, address in list_recipients(session, organization, User.daily_digest_enabled):
        key = f"daily-digest:{caller.user_id}:{now.date()}"
        if is_deduplication_key_used(session, organization, key):
            continue
        if content := build_digest(session, caller, window, organization.base_currency):
            enqueue_email(session, organization, address, content, deduplication_key=key)


def build_digest(
    session: Session, caller: Caller, window: Window, currency: str
) -> EmailContent | None:
    submitted_items = [
        ListItem(item.title, item.owner_name, item.value)
        for item in list_submitted_items(session, caller, window, currency)
    ]
    decided_items = list_decided_items(session, caller, window, currency)
    sections_by_summary = {
        "to approve": ListSection("Waiting for your approval", submitted_items),
        "denied": ListSection("Denied", filter_items(decided_items, ApprovalState.DENIED)),
        "approved": ListSection("Approved", filter_items(decided_items, ApprovalState.APPROVED)),
    }
    news = {summary: section for summary, section in sections_by_summary.items() if section.items}
    if not news:
        return None
    headline = ", ".join(
        f"{format_count(len(section.items), 'item')} {summary}" for summary, section in news.items()
    )
    return EmailContent(
        subject=headline,
        heading="Your daily summary",
        subheading=headline,
        sections=list(news.values()),
        footnote=OPT_OUT_FOOTNOTE,
    )


def filter_items(items: list[DigestItem], state: ApprovalState) -> list[ListItem]:
    return [
        ListItem(item.title, f"“{item.reason}”" if item.reason else "", item.value)
        for item in items
        if item.state == state
    ]
