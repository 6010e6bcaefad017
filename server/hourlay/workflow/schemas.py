import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from hourlay.schemas import ApiModel
from hourlay.workflow.models import MAX_REASON_LENGTH, TransitionAction

# The most items that one call submits or approves.
MAX_BATCH_SIZE = 200

Reason = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=3, max_length=MAX_REASON_LENGTH)
]


class Approval(ApiModel):
    version: int


class Denial(ApiModel):
    version: int
    reason: Reason


class Reopening(ApiModel):
    reason: Reason


class HistoryEntry(ApiModel):
    id: UUID
    action: TransitionAction
    actor_name: str
    reason: str | None
    at: dt.datetime
