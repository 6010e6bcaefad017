"""What can be granted, and what the predefined roles grant."""

from enum import StrEnum


class Entity(StrEnum):
    PROJECT = "project"
    TASK = "task"
    CUSTOMER = "customer"
    TIME = "time"
    EXPENSE = "expense"
    REPORT = "report"
    LOOKUP = "lookup"
    FX_RATE = "fxRate"


class Action(StrEnum):
    VIEW = "view"
    ADD = "add"
    UPDATE = "update"
    DELETE = "delete"
    APPROVE = "approve"


class PredefinedRole(StrEnum):
    ADMINISTRATOR = "administrator"
    MANAGER = "manager"
    MEMBER = "member"
    VIEWER = "viewer"


# Maps an `Entity` value to `Action` values. Roles and access lists store this form.
Grants = dict[str, list[str]]

WRITE_ACTIONS: list[str] = [Action.VIEW, Action.ADD, Action.UPDATE, Action.DELETE]

ALL_GRANTS: Grants = {
    Entity.PROJECT: WRITE_ACTIONS,
    Entity.TASK: WRITE_ACTIONS,
    Entity.CUSTOMER: WRITE_ACTIONS,
    Entity.TIME: [*WRITE_ACTIONS, Action.APPROVE],
    Entity.EXPENSE: [*WRITE_ACTIONS, Action.APPROVE],
    Entity.REPORT: WRITE_ACTIONS,
    Entity.LOOKUP: WRITE_ACTIONS,
    Entity.FX_RATE: WRITE_ACTIONS,
}

PREDEFINED_GRANTS: dict[PredefinedRole, Grants] = {
    PredefinedRole.ADMINISTRATOR: ALL_GRANTS,
    PredefinedRole.MANAGER: ALL_GRANTS,
    PredefinedRole.MEMBER: {
        Entity.PROJECT: [Action.VIEW],
        Entity.TASK: [Action.VIEW],
        Entity.TIME: WRITE_ACTIONS,
        Entity.EXPENSE: WRITE_ACTIONS,
    },
    PredefinedRole.VIEWER: {entity: [Action.VIEW] for entity in Entity},
}


def merge_grants(*all_grants: Grants) -> frozenset[tuple[str, str]]:
    """Return every (entity, action) pair that any of `all_grants` holds."""
    return frozenset(
        (entity, action)
        for grants in all_grants
        for entity, actions in grants.items()
        for action in actions
    )
