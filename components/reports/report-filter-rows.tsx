import type { ReactNode } from "react";

import { PickerRow } from "@/components/form";
import { RowGroup, SwitchRow } from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { usePersonOptions } from "@/hooks/use-people";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import type { ReportOptions } from "@/libs/report-options";

export type OptionRowsProps = {
  options: ReportOptions;
  onChange: (change: Partial<ReportOptions>) => void;
};

export function ReportFilterRows({ options, onChange }: OptionRowsProps): ReactNode {
  const projectOptions = useProjectPickerOptions({ includeArchived: true });
  const personOptions = usePersonOptions();
  const branchOptions = useBranchOptions();
  return (
    <RowGroup title="Entries" footer="Drafts, denied entries and personal time are never included.">
      <PickerRow
        label="Project"
        clearLabel="All projects"
        fallbackLabel="One project"
        options={projectOptions}
        value={options.projectId}
        onChange={(projectId) => onChange({ projectId })}
      />
      <PickerRow
        label="Person"
        clearLabel="Everyone"
        options={personOptions}
        value={options.userId}
        onChange={(userId) => onChange({ userId })}
      />
      {options.projectId === null && branchOptions.length > 1 && (
        <PickerRow
          label="Branch"
          clearLabel="All branches"
          options={branchOptions}
          value={options.branchId}
          onChange={(branchId) => onChange({ branchId })}
        />
      )}
      <SwitchRow
        title="Include submitted"
        subtitle="Marked as not yet approved"
        value={options.includeSubmitted}
        onValueChange={(includeSubmitted) => onChange({ includeSubmitted })}
      />
      <SwitchRow
        title="Only not invoiced"
        subtitle="Billable work for customers"
        value={options.uninvoicedOnly}
        onValueChange={(uninvoicedOnly) => onChange({ uninvoicedOnly })}
      />
    </RowGroup>
  );
}
