import type { ImportResult, ImportRowError } from "@/api/generated/types.gen";

import type { CsvRows } from "./csv";
import { getMessageForCode } from "./error-messages";

/** Worded for a cell of a file. Other codes have the same sentence as in the forms. */
const CAUSES: Record<string, string> = {
  missing: "This is required.",
  invalid_date: "This isn't a date.",
  date_out_of_range: "Use a date from 1970 to 2099.",
  invalid_number: "This isn't a number.",
  invalid_duration: "Write a duration like 90, 1:30 or 1.5h.",
  duration_out_of_range: "An entry lasts from 1 minute to 24 hours.",
  duration_mismatch: "The hours and the minutes don't agree.",
  invalid_boolean: "Write Yes or No.",
  invalid_choice: "This isn't one of the choices.",
  invalid_distance_unit: "Use km or mi.",
  value_error: "This isn't an email address.",
  greater_than: "Use a number greater than 0.",
  greater_than_equal: "This number is too small.",
  less_than_equal: "This number is too large.",
  decimal_max_digits: "This number has too many digits.",
  decimal_whole_digits: "This number is too large.",
  decimal_max_places: "This number has too many decimals.",
  string_too_long: "This text is too long.",
  unknown_currency: "This isn't one of your currencies.",
  currency_mismatch: "The symbol doesn't match the currency.",
  mileage_currency: "Mileage is always in your base currency.",
  mileage_amount_mismatch: "This isn't the distance times the mileage rate.",
  history_rate_missing: "No exchange rate for this date. Import rates first, or add a rate column.",
  unknown_name: "Nothing with this name exists in your branches.",
  ambiguous_name: "More than one has this name.",
  unknown_person: "Nobody on your team has this name or email.",
  person_inactive: "This person is deactivated.",
  person_outside_branch: "This person isn't in the project's branch.",
  other_person_denied: "Only an approver can import entries for someone else.",
  task_project_fixed: "An import can't move a task to another project.",
  duplicate_id: "An earlier row has the same ID.",
  duplicate_rate: "These currencies already have a rate on this date.",
  id_conflict: "This ID belongs to a record you can't see. Clear it to add the row as new.",
  too_many_cells: "More cells than the header has. Put quotes around text that holds a comma.",
};

interface RowErrorDescription {
  /** The header in the file, or the field's name when the file has no such column. */
  columnName: string | null;
  cell: string;
  cause: string;
}

export function describeRowError(
  error: ImportRowError,
  result: ImportResult,
  rows: CsvRows,
): RowErrorDescription {
  const cause = CAUSES[error.code] ?? getMessageForCode(error.code, "This can't be imported.");
  const columnIndex = result.columns.findIndex(({ field }) => field && field === error.field);
  const fieldLabel = result.fields.find(({ key }) => key === error.field)?.label;
  return {
    columnName: result.columns[columnIndex]?.header || (fieldLabel ?? null),
    cell: rows[error.lineNumber - 1]?.[columnIndex]?.trim() ?? "",
    cause,
  };
}

export function countFailedRows(result: ImportResult): number {
  return new Set(result.errors.map((error) => error.rowNumber)).size;
}

/** Returns the header and the failed rows, after a Problem column that an import ignores. */
export function buildFailedRows(result: ImportResult, rows: CsvRows): CsvRows {
  const problemsByLine = new Map([[result.headerLineNumber, ["Problem"]]]);
  for (const error of result.errors) {
    const { columnName, cause } = describeRowError(error, result, rows);
    const problems = problemsByLine.get(error.lineNumber) ?? [];
    problemsByLine.set(error.lineNumber, [
      ...problems,
      columnName ? `${columnName}: ${cause}` : cause,
    ]);
  }
  return [...problemsByLine].map(([lineNumber, problems]) => [
    problems.join(" "),
    ...(rows[lineNumber - 1] ?? []),
  ]);
}
