"""Describes an import's plan to the client."""

from hourlay.csv_transfer import schemas
from hourlay.csv_transfer.cells.text import clean_text
from hourlay.csv_transfer.fields import EURO_RATE_PREFIX, Field
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.table import Column, Table

PREVIEW_ROW_COUNT = 20
MAX_SAMPLE_LENGTH = 100


def build_result(
    plan: ImportPlan, table: Table, fields: list[Field], records: list[PlannedRecord]
) -> schemas.ImportResult:
    updated_count = sum(record.row.stored is not None for record in records)
    mapped_keys = {column.field.key for column in table.columns if column.field}
    return schemas.ImportResult(
        created_count=len(records) - updated_count,
        updated_count=updated_count,
        unchanged_count=plan.unchanged_count,
        errors=list_errors(plan),
        header_line_number=table.header_line_number,
        totals_line_numbers=table.totals_line_numbers,
        fields=[
            schemas.ImportField(key=field.key, label=field.label)
            for field in fields
            if field.key in mapped_keys or not field.key.startswith(EURO_RATE_PREFIX)
        ],
        columns=[describe_column(column) for column in table.columns],
        missing_records=[
            schemas.MissingRecord(kind=record.kind, name=record.name)
            for record in plan.missing_records.values()
            if record.kind
        ],
        preview_rows=[describe_record(plan, record) for record in records[:PREVIEW_ROW_COUNT]],
    )


def list_errors(plan: ImportPlan) -> list[schemas.ImportRowError]:
    # The rates of one line of the European Central Bank's file can repeat one error.
    errors = dict.fromkeys(
        (row.row_number, row.line_number, error.field_key, error.code) for row, error in plan.errors
    )
    return [
        schemas.ImportRowError(
            row_number=row_number, line_number=line_number, field=field, code=code
        )
        for row_number, line_number, field, code in sorted(errors, key=lambda error: error[0])
    ]


def describe_column(column: Column) -> schemas.ImportColumn:
    sample = next((cell for cell in column.cells if cell.strip()), "")
    return schemas.ImportColumn(
        header=column.header,
        field=column.field.key if column.field else None,
        sample=clean_text(sample[:MAX_SAMPLE_LENGTH]),
    )


def describe_record(plan: ImportPlan, record: PlannedRecord) -> schemas.ImportPreviewRow:
    columns = record.columns
    amount = columns.get("amount") or columns.get("budget")
    return schemas.ImportPreviewRow(
        line_number=record.row.line_number,
        is_update=record.row.stored is not None,
        title=record.title,
        detail=record.detail,
        date=columns.get("date") or columns.get("due_date"),
        amount=amount,
        currency=columns.get("currency", plan.organization.base_currency) if amount else None,
        minutes=columns.get("minutes"),
    )
