import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AttributeEntity, ReportGrouping, ReportType } from "@/api/generated/types.gen";
import { MAX_RECEIPT_IMAGES } from "@/api/report-assets";
import { PickerRow, ValueRow } from "@/components/form";
import {
  MultiPicker,
  Row,
  RowGroup,
  SwitchRow,
  useOutcome,
  type PickerOption,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useCustomAttributesQuery } from "@/hooks/use-custom-attributes";
import { formatInteger } from "@/libs/number-format";
import { MAX_ATTRIBUTE_COLUMNS } from "@/libs/report-options";

import type { OptionRowsProps } from "./report-filter-rows";

const GROUPING_OPTIONS: PickerOption<ReportGrouping>[] = [
  { value: "person", label: "Person" },
  { value: "date", label: "Date" },
  { value: "project", label: "Project" },
  { value: "task", label: "Task", detail: "Expenses go by type" },
  { value: "type", label: "Type", detail: "Expense type, and billable or not for time" },
];

const ENTITY_NAMES: Record<AttributeEntity, string> = {
  time: "Time entry",
  task: "Task",
  expense: "Expense",
  project: "Project",
};

const ENTITIES_BY_TYPE: Record<ReportType, AttributeEntity[]> = {
  time: ["time", "task", "project"],
  expense: ["expense", "project"],
  combined: ["time", "task", "expense", "project"],
};

function ColumnsRow({
  choices,
  options,
  onChange,
}: OptionRowsProps & { choices: PickerOption[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { showWarning } = useOutcome();
  const chosen = choices.filter(({ value }) => options.attributeIds.includes(value));

  function chooseColumns(attributeIds: string[]): void {
    if (attributeIds.length > MAX_ATTRIBUTE_COLUMNS) {
      showWarning(`A page has room for ${MAX_ATTRIBUTE_COLUMNS} extra columns.`);
    }
    onChange({ attributeIds: attributeIds.slice(0, MAX_ATTRIBUTE_COLUMNS) });
  }

  return (
    <ValueRow
      label="Extra columns"
      text={chosen.map(({ label }) => label).join(", ") || "None"}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <MultiPicker
          title="Extra columns"
          options={choices}
          values={chosen.map(({ value }) => value)}
          onChange={chooseColumns}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ValueRow>
  );
}

type ReportLayoutRowsProps = OptionRowsProps & {
  /** The number of rows that a document can list, when the report has more. */
  rowLimit: number | null;
};

export function ReportLayoutRows({
  options,
  rowLimit,
  onChange,
}: ReportLayoutRowsProps): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const columnChoices = (useCustomAttributesQuery().data ?? [])
    .filter(({ entity }) => ENTITIES_BY_TYPE[options.type].includes(entity))
    .map(({ id, name, entity }) => ({ value: id, label: name, detail: ENTITY_NAMES[entity] }));
  const listsRows = options.includeRows && rowLimit === null;

  return (
    <RowGroup title="Document">
      <PickerRow
        label="Group by"
        options={GROUPING_OPTIONS}
        value={options.groupBy}
        onChange={(groupBy) => groupBy && onChange({ groupBy })}
      />
      <SwitchRow
        title="List every entry"
        subtitle={
          rowLimit === null
            ? "Turn off for subtotals only"
            : `Up to ${formatInteger(rowLimit)} entries. Choose a shorter period to list them.`
        }
        value={listsRows}
        disabled={rowLimit !== null}
        onValueChange={(includeRows) => onChange({ includeRows })}
      />
      {listsRows && columnChoices.length > 0 && (
        <ColumnsRow choices={columnChoices} options={options} onChange={onChange} />
      )}
      {listsRows && options.type !== "time" && (
        <SwitchRow
          title="Attach receipts"
          subtitle={`Up to ${MAX_RECEIPT_IMAGES} photos, after the tables`}
          value={options.includeReceipts}
          onValueChange={(includeReceipts) => onChange({ includeReceipts })}
        />
      )}
      {options.projectId !== null && (
        <SwitchRow
          title="Show the budget"
          subtitle="If the project has one"
          value={options.includeBudget}
          onValueChange={(includeBudget) => onChange({ includeBudget })}
        />
      )}
      {isAdministrator && (
        <Row plain chevron title="Branding" onPress={() => router.push("/branding-form")} />
      )}
    </RowGroup>
  );
}
