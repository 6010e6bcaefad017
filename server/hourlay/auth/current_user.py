from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.auth.schemas import CurrentUser
from hourlay.organizations.branches import select_branches
from hourlay.organizations.models import Branch, Organization
from hourlay.users.models import User
from hourlay.users.schemas import convert_to_permissions
from hourlay.users.service import describe_user


def describe_current_user(session: Session, caller: Caller) -> CurrentUser:
    user = session.get_one(User, caller.user_id)
    branches = select_branches(caller.organization_id, caller.get_branch_limit())
    return CurrentUser(
        user=describe_user(session, user),
        organization=session.get_one(Organization, caller.organization_id),
        permissions=convert_to_permissions(caller.permissions),
        is_administrator=caller.is_administrator,
        branches=session.execute(branches.order_by(Branch.name_key)).all(),
        daily_digest_enabled=user.daily_digest_enabled,
        weekly_reminder_enabled=user.weekly_reminder_enabled,
        has_recovery_code=user.recovery_code_hash is not None,
    )
