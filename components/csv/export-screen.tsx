import { useState, type ReactNode } from "react";

import type { ExportFilter } from "@/api/csv";
import type { ApprovalState, CsvEntity } from "@/api/generated/types.gen";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import { PickerRow } from "@/components/form";
import {
  Banner,
  Button,
  IconTile,
  Row,
  RowGroup,
  Screen,
  Stack,
  useOutcome,
} from "@/components/ui";
import { useExportCsv } from "@/hooks/use-csv-export";
import { useCanViewTeamEntries } from "@/hooks/use-current-user";
import { usePersonOptions } from "@/hooks/use-people";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import { getToday } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";
import { getErrorMessage } from "@/libs/error-messages";

import { buildFileBaseName, CSV_ENTITIES, formatRecordCount, isEntryEntity } from "./csv-entities";

const STATE_OPTIONS: { value: ApprovalState; label: string }[] = [
  { value: "approved", label: "Approved" },
  { value: "submitted", label: "Submitted" },
  { value: "denied", label: "Denied" },
  { value: "draft", label: "My drafts" },
];

export function ExportScreen({ entity }: { entity: CsvEntity }): ReactNode {
  const { title, plural, icon, accent } = CSV_ENTITIES[entity];
  const canViewTeamEntries = useCanViewTeamEntries();
  const { showSuccess } = useOutcome();
  const exportMutation = useExportCsv();
  const projectOptions = useProjectPickerOptions({ includeArchived: true });
  const personOptions = usePersonOptions();
  const { range, selection, setSelection } = useRangeSelection("allTime");
  const [projectId, setProjectId] = useState<string | null>(null);
  const [userId, setUserId] = useState<string | null>(null);
  const [state, setState] = useState<ApprovalState | null>(null);

  const isEntry = isEntryEntity(entity);
  const hasDates = isEntry || entity === "fxRate";
  const hasPeople = entity === "task" || canViewTeamEntries(entity);
  const isAllTime = selection === "allTime";
  const baseName = buildFileBaseName(
    entity,
    isAllTime ? getToday() : `${range.startDate}-to-${range.endDate}`,
  );
  const filter: ExportFilter = { entity, projectId, userId, state: state ? [state] : [], ...range };

  const exportFile = (): void =>
    exportMutation.mutate(
      { filter, baseName },
      {
        onSuccess: (count) => {
          if (count > 0) showSuccess(`Exported ${formatRecordCount(entity, count)}`);
        },
      },
    );

  const footer = (
    <Stack>
      {exportMutation.data === 0 && (
        <Banner
          tone="warning"
          message={`No ${plural} were found, so there was nothing to export.`}
        />
      )}
      {exportMutation.error && (
        <Banner tone="danger" message={getErrorMessage(exportMutation.error)} />
      )}
      <Button
        label="Export CSV"
        icon="share"
        loading={exportMutation.isPending}
        onPress={exportFile}
      />
    </Stack>
  );
  return (
    <Screen
      title={`Export ${plural}`}
      subtitle={
        isAllTime
          ? `All ${hasDates ? "dates" : plural}`
          : formatDateRange(range.startDate, range.endDate)
      }
      backLabel="Back"
      footer={footer}
    >
      {hasDates && <DateRangeChips selection={selection} onChange={setSelection} allowsAllTime />}
      <RowGroup>
        {(isEntry || entity === "task") && (
          <PickerRow
            label="Project"
            clearLabel="All projects"
            options={projectOptions}
            value={projectId}
            onChange={setProjectId}
          />
        )}
        {hasPeople && (
          <PickerRow
            label={isEntry ? "Person" : "Assignee"}
            clearLabel="Everyone"
            options={personOptions}
            value={userId}
            onChange={setUserId}
          />
        )}
        {isEntry && (
          <PickerRow
            label="Status"
            clearLabel="Any status"
            options={STATE_OPTIONS}
            value={state}
            onChange={setState}
          />
        )}
      </RowGroup>
      <RowGroup
        title="File"
        footer="Each row has an ID. Keep it when you edit the file, and an import updates that record."
      >
        <Row
          title={title}
          subtitle={`${baseName}.csv`}
          leading={<IconTile icon={icon} accent={accent} />}
        />
      </RowGroup>
    </Screen>
  );
}
