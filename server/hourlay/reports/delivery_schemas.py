import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hourlay.pagination import Page
from hourlay.reports.models import DeliveryKind
from hourlay.reports.schemas import OpenPeriod
from hourlay.schemas import ApiModel, CalendarDate, Note


class DeliveryState(StrEnum):
    QUEUED = "queued"
    # The mail server could not be reached, and the worker keeps trying.
    RETRYING = "retrying"
    SENT = "sent"
    FAILED = "failed"
    # Handed to the phone's mail app, which does not report delivery.
    MAIL_APP = "mailApp"


class Delivery(ApiModel):
    id: UUID
    kind: DeliveryKind
    state: DeliveryState
    start_date: dt.date
    end_date: dt.date
    recipient: str | None
    sender_name: str
    created_at: dt.datetime


class DeliveryPage(Page[Delivery]):
    pass


class Period(OpenPeriod):
    start_date: CalendarDate
    end_date: CalendarDate


class DeliveryCreate(Period):
    id: UUID | None = None


class ReportEmailCreate(DeliveryCreate):
    # The key of the uploaded PDF.
    file_key: UUID
    message: Note = ""


class ProgressUpdateCreate(DeliveryCreate):
    message: Note = ""


class ProgressUpdatePreview(ApiModel):
    subject: str
    recipient: str | None
    html: str


class ProgressScheduleInput(ApiModel):
    enabled: bool
    # 0 is Sunday.
    weekday: int = Field(ge=0, le=6)
    message: Note = ""


class ProgressSchedule(ApiModel):
    enabled: bool
    weekday: int
    message: str
    sender_name: str | None
    # Null when the schedule is off or cannot send: see `progress_schedules.find_sender`.
    next_date: dt.date | None
