from hourlay.access.caller import Caller
from hourlay.errors import ForbiddenError
from hourlay.users.permissions import Action, Entity


def require_approver(caller: Caller) -> None:
    if not (
        caller.has_permission(Entity.EXPENSE, Action.APPROVE)
        or caller.has_permission(Entity.TIME, Action.APPROVE)
    ):
        raise ForbiddenError("permission_denied", "The caller lacks approve on expense and time.")
