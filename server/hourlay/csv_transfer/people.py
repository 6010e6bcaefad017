"""Matches the people in a file to the organization's users."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from hourlay.csv_transfer.plan import ImportPlan
from hourlay.csv_transfer.rows import RowError
from hourlay.names import normalize_name
from hourlay.users.models import Role, User
from hourlay.users.permissions import PredefinedRole


@dataclass(frozen=True, slots=True)
class Person:
    id: UUID
    name: str
    active: bool
    hourly_rate: Decimal | None
    # None for an Administrator, who is in every branch.
    branch_ids: frozenset[UUID] | None


class People:
    def __init__(self, plan: ImportPlan) -> None:
        self.by_id: dict[UUID, Person] = {}
        self.by_key: dict[str, list[Person]] = defaultdict(list)
        users = plan.session.execute(
            select(User, Role.predefined_role)
            .join(Role, Role.id == User.role_id)
            .where(User.organization_id == plan.organization.id)
        )
        for user, role in users:
            branch_ids = (
                None if role == PredefinedRole.ADMINISTRATOR else frozenset(user.branch_ids)
            )
            person = self.by_id[user.id] = Person(
                user.id, user.display_name, user.active, user.hourly_rate, branch_ids
            )
            for key in {
                normalize_name(user.display_name),
                normalize_name(user.email),
                str(user.id),
            }:
                self.by_key[key].append(person)

    def find_person(self, name_or_email: str | None, field_key: str) -> Person | None:
        people = self.by_key.get(normalize_name(name_or_email or ""), [])
        if len(people) > 1:
            raise RowError(field_key, "ambiguous_name")
        return people[0] if people else None


def require_project_member(person: Person, branch_id: UUID, field_key: str) -> None:
    """Check that `person` could open a draft or a task that is created for them."""
    if not person.active:
        raise RowError(field_key, "person_inactive")
    if person.branch_ids is not None and branch_id not in person.branch_ids:
        raise RowError(field_key, "person_outside_branch")
