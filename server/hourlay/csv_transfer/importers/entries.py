"""The rules that imported expenses and time entries share."""

from collections import Counter
from collections.abc import Callable, Iterable
from hashlib import blake2b
from uuid import UUID

from sqlalchemy import select

from hourlay.access.caller import require_unlocked_date
from hourlay.csv_transfer.people import People, Person, require_project_member
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord, split_batches
from hourlay.csv_transfer.references import References
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.expenses.models import Expense
from hourlay.time_tracking.models import TimeEntry
from hourlay.users.locks import lock_users
from hourlay.users.permissions import Action, Entity
from hourlay.workflow.models import ApprovalState
from hourlay.workflow.service import require_editable, require_owner

OWNER_KEYS = ("person", "email", "firstName", "lastName")


def resolve_owner(plan: ImportPlan, people: People, row: Row) -> Person:
    if stored := row.get_stored_if_unchanged(*OWNER_KEYS):
        return people.by_id[stored["user_id"]]
    values = row.values
    # In an update, a cell that still holds the stored owner must not outvote the edited one.
    if row.stored:
        values = {key: values[key] for key in row.changed_keys}
    email = values.get("email")
    name = values.get("person") or " ".join(
        filter(None, (values.get("firstName"), values.get("lastName")))
    )
    person = people.find_person(email, "email") or people.find_person(name, "person")
    if person:
        return person
    if (email or name) and not plan.options.assign_unknown_to_caller:
        raise RowError("person" if name else "email", "unknown_person")
    return people.by_id[row.stored["user_id"] if row.stored else plan.caller.user_id]


def build_state_columns(plan: ImportPlan, row: Row) -> dict[str, object]:
    """An update keeps its state, so history cannot approve an existing entry."""
    if row.stored:
        return {"state": row.stored["state"], "imported": row.stored["imported"]}
    is_history = plan.options.as_history
    return {
        "state": ApprovalState.APPROVED if is_history else ApprovalState.DRAFT,
        "imported": is_history,
    }


def drop_imported_entries(
    plan: ImportPlan,
    model: type[Expense] | type[TimeEntry],
    records: list[PlannedRecord],
    list_fingerprint_values: Callable[[PlannedRecord], Iterable[object]],
) -> list[PlannedRecord]:
    """Return the records that no earlier import of the same rows created.

    A fingerprint includes how many equal rows came before, so equal rows in one file all count.
    """
    owner_ids: set[UUID] = {record.columns["user_id"] for record in records}
    if not plan.is_dry_run:
        # A repeated request waits here for the first one, and then finds its fingerprints.
        lock_users(plan.session, owner_ids)

    occurrences: Counter[str] = Counter()
    fingerprints = []
    for record in records:
        stored = record.row.stored
        fingerprint = stored["import_fingerprint"] if stored else None
        if not record.row.values.get("id"):
            content = "\0".join(map(str, list_fingerprint_values(record)))
            occurrences[content] += 1
            digest = blake2b(f"{content}\0{occurrences[content]}".encode(), digest_size=16)
            fingerprint = digest.digest()
            fingerprints.append(fingerprint)
        record.columns["import_fingerprint"] = fingerprint

    statement = select(model.import_fingerprint).where(model.user_id.in_(owner_ids))
    stored_fingerprints = {
        fingerprint
        for batch in split_batches(fingerprints)
        for fingerprint in plan.session.scalars(
            statement.where(model.import_fingerprint.in_(batch))
        )
    }
    plan.unchanged_count += len(stored_fingerprints)
    return [
        record
        for record in records
        if record.row.stored or record.columns["import_fingerprint"] not in stored_fingerprints
    ]


def check_entry(
    plan: ImportPlan, references: References, people: People, record: PlannedRecord
) -> None:
    caller, stored = plan.caller, record.row.stored
    owner_id, project_id = record.columns["user_id"], record.columns["project_id"]
    if stored:
        require_owner(caller, stored["user_id"])
        require_owner(caller, owner_id)
        require_editable(stored["state"])
        require_unlocked_date(caller, stored["date"])
    elif owner_id != caller.user_id and not plan.options.as_history:
        if not caller.has_permission(Entity(plan.entity), Action.APPROVE):
            raise RowError("person", "other_person_denied")
        branch_id = references.get_project_branch_id(project_id)
        require_project_member(people.by_id[owner_id], branch_id, "person")
    require_unlocked_date(caller, record.columns["date"])
    references.require_active_project(record.row, project_id)
