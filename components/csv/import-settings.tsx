import type { ReactNode } from "react";

import type {
  CsvEntity,
  ImportOptions,
  ImportResult,
  MissingKind,
  MissingRecord,
} from "@/api/generated/types.gen";
import { PickerRow } from "@/components/form";
import { RowGroup, SwitchRow } from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useLookupOptions } from "@/hooks/use-lookups";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import { formatCount } from "@/libs/number-format";

import { isEntryEntity } from "./csv-entities";
import { FORMAT_OPTIONS, FORMAT_QUESTIONS } from "./format-question";

const MISSING_NOUNS: Record<MissingKind, [singular: string, plural?: string]> = {
  project: ["project"],
  task: ["task"],
  customer: ["customer"],
  expenseType: ["expense type"],
  paymentType: ["payment type"],
  taskStatus: ["task status", "task statuses"],
};
const LISTED_NAME_COUNT = 5;

type ImportSettingsProps = {
  entity: CsvEntity;
  result: ImportResult;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
};

/** "2 projects, 1 task: Pier 9, Studio, Survey" */
function describeMissingRecords(records: MissingRecord[]): string {
  const kinds = [...new Set(records.map(({ kind }) => kind))];
  const counts = kinds.map((kind) =>
    formatCount(records.filter((record) => record.kind === kind).length, ...MISSING_NOUNS[kind]),
  );
  const names = records.slice(0, LISTED_NAME_COUNT).map(({ name }) => name);
  return `${counts.join(", ")}: ${names.join(", ")}${records.length > names.length ? "…" : ""}`;
}

/** Shows each setting only once the file needs it. */
export function ImportSettings({
  entity,
  result,
  options,
  onChange,
}: ImportSettingsProps): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const projectOptions = useProjectPickerOptions();
  const typeOptions = useLookupOptions("expenseType");
  const branchOptions = useBranchOptions();

  const isFieldMissing = (key: string): boolean =>
    result.errors.some(({ field, code }) => field === key && code === "missing");
  const hasUnknownPeople = result.errors.some(({ code }) => code === "unknown_person");
  const createsProjects =
    entity === "project" ||
    (options.createMissing && result.missingRecords.some(({ kind }) => kind === "project"));

  return (
    <RowGroup>
      {(isFieldMissing("project") || Boolean(options.projectId)) && (
        <PickerRow
          label="Project for rows without one"
          options={projectOptions}
          value={options.projectId}
          onChange={(projectId) => onChange({ projectId })}
        />
      )}
      {(isFieldMissing("type") || Boolean(options.typeId)) && (
        <PickerRow
          label="Type for rows without one"
          options={typeOptions}
          value={options.typeId}
          onChange={(typeId) => onChange({ typeId })}
        />
      )}
      {result.missingRecords.length > 0 && (
        <SwitchRow
          title="Create what's missing"
          subtitle={describeMissingRecords(result.missingRecords)}
          value={Boolean(options.createMissing)}
          onValueChange={(createMissing) => onChange({ createMissing })}
        />
      )}
      {createsProjects && branchOptions.length > 1 && (
        <PickerRow
          label="Branch for new projects"
          placeholder="My first branch"
          options={branchOptions}
          value={options.branchId}
          onChange={(branchId) => onChange({ branchId })}
        />
      )}
      {isEntryEntity(entity) && (hasUnknownPeople || options.assignUnknownToCaller) && (
        <SwitchRow
          title="Import unknown people as me"
          subtitle="Rows of people who aren't on your team become yours"
          value={Boolean(options.assignUnknownToCaller)}
          onValueChange={(assignUnknownToCaller) => onChange({ assignUnknownToCaller })}
        />
      )}
      {FORMAT_OPTIONS.filter((option) => options[option]).map((option) => (
        <PickerRow<string>
          key={option}
          label={FORMAT_QUESTIONS[option].label}
          options={FORMAT_QUESTIONS[option].answers}
          value={options[option]}
          onChange={(value) => onChange({ [option]: value })}
        />
      ))}
      {isEntryEntity(entity) && isAdministrator && (
        <SwitchRow
          title="Import as history"
          subtitle={
            options.asHistory
              ? "Counts as approved, and is never owed or invoiced"
              : "When off, the rows become drafts"
          }
          value={Boolean(options.asHistory)}
          onValueChange={(asHistory) => onChange({ asHistory })}
        />
      )}
    </RowGroup>
  );
}
