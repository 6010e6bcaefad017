import type { ReactNode } from "react";

import type { ApprovalState } from "@/api/generated/types.gen";
import { Chip, FilterChip, type PickerOption } from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { useCanViewTeamEntries } from "@/hooks/use-current-user";
import { usePersonOptions } from "@/hooks/use-people";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import { useTaskQuery } from "@/hooks/use-tasks";

import type { EntryFilter } from "./entry-filter";

const STATE_CHOICES: (PickerOption & { states: ApprovalState[] })[] = [
  { value: "draft", label: "Draft", states: ["draft"] },
  { value: "submitted", label: "Submitted", states: ["submitted"] },
  { value: "approved", label: "Approved", states: ["approved"] },
  { value: "denied", label: "Denied", states: ["denied"] },
  { value: "denied,draft", label: "Not submitted", states: ["draft", "denied"] },
  {
    value: "approved,submitted",
    label: "Submitted or approved",
    states: ["submitted", "approved"],
  },
];

const KIND_CHOICES: (PickerOption & Pick<EntryFilter, "kind" | "billable">)[] = [
  { value: "business", label: "Business", kind: "business" },
  { value: "billable", label: "Billable", kind: "business", billable: true },
  { value: "nonBillable", label: "Non-billable", kind: "business", billable: false },
  { value: "personal", label: "Personal", kind: "personal" },
];

function getKindChoice({ kind, billable }: EntryFilter): string | undefined {
  if (billable === undefined) return kind;
  return billable ? "billable" : "nonBillable";
}

/** Only a link from a task sets this filter, so its chip can only clear it. */
function TaskChip({ taskId, onClear }: { taskId: string; onClear: () => void }): ReactNode {
  const title = useTaskQuery(taskId).data?.title ?? "One task";
  return <Chip selected label={title} trailingIcon="x" onPress={onClear} />;
}

type EntryFilterChipsProps = { filter: EntryFilter; onChange: (filter: EntryFilter) => void };

export function EntryFilterChips({ filter, onChange }: EntryFilterChipsProps): ReactNode {
  const canViewTeamTime = useCanViewTeamEntries()("time");
  const people = usePersonOptions();
  const projects = useProjectPickerOptions({ includeArchived: true });
  const branches = useBranchOptions();
  const changeFilter = (changes: EntryFilter): void => onChange({ ...filter, ...changes });

  function selectKind(value: string | null): void {
    const choice = KIND_CHOICES.find((candidate) => candidate.value === value);
    changeFilter({ kind: choice?.kind, billable: choice?.billable });
  }

  return (
    <>
      {filter.taskId ? (
        <TaskChip taskId={filter.taskId} onClear={() => changeFilter({ taskId: undefined })} />
      ) : null}
      {canViewTeamTime && (
        <FilterChip
          label="Person"
          options={people}
          value={filter.userId}
          onChange={(userId) => changeFilter({ userId: userId ?? undefined })}
        />
      )}
      <FilterChip
        label="Project"
        options={projects}
        value={filter.projectId}
        onChange={(projectId) =>
          changeFilter({ projectId: projectId ?? undefined, taskId: undefined })
        }
      />
      {branches.length > 1 && (
        <FilterChip
          label="Branch"
          options={branches}
          value={filter.branchId}
          onChange={(branchId) => changeFilter({ branchId: branchId ?? undefined })}
        />
      )}
      <FilterChip
        label="Kind"
        options={KIND_CHOICES}
        value={getKindChoice(filter)}
        onChange={selectKind}
      />
      <FilterChip
        label="Status"
        options={STATE_CHOICES}
        value={filter.state && [...filter.state].sort().join(",")}
        onChange={(value) =>
          changeFilter({ state: STATE_CHOICES.find((choice) => choice.value === value)?.states })
        }
      />
    </>
  );
}
