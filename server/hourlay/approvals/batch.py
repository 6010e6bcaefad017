from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.approvals.permissions import require_approver
from hourlay.approvals.schemas import (
    ApprovalKind,
    ApprovalRefusal,
    BatchApproval,
    BatchApprovalResult,
)
from hourlay.errors import ApiError
from hourlay.expenses.decisions import approve_expense
from hourlay.time_tracking.timesheets import approve_timesheet


def approve_batch(session: Session, caller: Caller, batch: BatchApproval) -> BatchApprovalResult:
    """Approve each item on its own: a refused item does not hold back the others."""
    require_approver(caller)
    result = BatchApprovalResult(approved_ids=[], refusals=[])
    # Sorted so that concurrent batches lock rows in the same order.
    for item in sorted(batch.items, key=lambda item: (item.kind, item.id)):
        try:
            with session.begin_nested():
                if item.kind == ApprovalKind.EXPENSE:
                    approve_expense(session, caller, item.id, item)
                else:
                    approve_timesheet(session, caller, item.id, item)
        except ApiError as error:
            result.refusals.append(ApprovalRefusal(id=item.id, code=error.code))
        else:
            result.approved_ids.append(item.id)
    return result
