"""What an import is going to write. A dry run reports the plan, and a real run also applies it."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.columns import Base
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.csv_transfer.schemas import CsvEntity, ImportOptions, MissingKind
from hourlay.custom_attributes.models import CustomAttribute
from hourlay.errors import ForbiddenError, InvalidFieldError
from hourlay.organizations.models import Organization

ItemT = TypeVar("ItemT")

BATCH_SIZE = 2000


@dataclass(slots=True)
class PlannedRecord:
    row: Row
    # Values by column name. An update has the same names as a create.
    columns: dict[str, Any]
    # Describe the record in the preview.
    title: str
    detail: str = ""


@dataclass(frozen=True, slots=True)
class PendingRecord:
    """A project, task, customer or lookup that a row names and that does not exist yet."""

    model: type[Base]
    name: str
    columns: dict[str, Any]
    field_key: str
    # None for merchants and locations, which anyone adds without being asked.
    kind: MissingKind | None


@dataclass(slots=True)
class ImportPlan:
    session: Session
    caller: Caller
    organization: Organization
    entity: CsvEntity
    options: ImportOptions
    is_dry_run: bool
    attributes: dict[str, CustomAttribute]
    pending_records: dict[UUID, PendingRecord] = field(default_factory=dict)
    # The pending records that need the user's consent and that an otherwise valid row names.
    missing_records: dict[UUID, PendingRecord] = field(default_factory=dict)
    unchanged_count: int = 0
    errors: list[tuple[Row, RowError]] = field(default_factory=list)

    def build_records(
        self, rows: Iterable[Row], build_record: Callable[[Row], PlannedRecord]
    ) -> list[PlannedRecord]:
        """Return a record for each valid row that differs from what is stored."""
        records = []
        for row in rows:
            try:
                record = build_record(row)
            except (RowError, InvalidFieldError, ForbiddenError) as error:
                self.reject_row(row, error)
                continue
            stored = row.stored
            if stored and all(stored[name] == value for name, value in record.columns.items()):
                self.unchanged_count += 1
            else:
                records.append(record)
        return records

    def filter_records(
        self, records: Iterable[PlannedRecord], check_record: Callable[[PlannedRecord], None]
    ) -> list[PlannedRecord]:
        """Return the records for which `check_record` raises no error."""
        valid_records = []
        for record in records:
            try:
                check_record(record)
            except (RowError, InvalidFieldError, ForbiddenError) as error:
                self.reject_row(record.row, error)
            else:
                valid_records.append(record)
        return valid_records

    def find_pending_records(self, columns: dict[str, Any]) -> dict[UUID, PendingRecord]:
        """Return the pending records that `columns` refers to, directly or through another."""
        found_records: dict[UUID, PendingRecord] = {}
        if not self.pending_records:
            return found_records
        for name, value in columns.items():
            if name.endswith("_id") and (record := self.pending_records.get(value)):
                found_records |= {**self.find_pending_records(record.columns), value: record}
        return found_records

    def reject_row(self, row: Row, error: RowError | InvalidFieldError | ForbiddenError) -> None:
        """Report an error of the import, or of a rule that it shares with the forms."""
        if isinstance(error, InvalidFieldError):
            # A request's "projectId" is a file's "project".
            self.errors.append((row, RowError(error.field.removesuffix("Id"), error.code)))
        elif isinstance(error, ForbiddenError):
            self.errors.append((row, RowError(None, error.code)))
        else:
            self.errors.append((row, error.with_traceback(None)))


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]
