import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ApprovalState } from "@/api/generated/types.gen";
import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import {
  Chip,
  ChipRow,
  ChoiceChips,
  FilterChip,
  IconButton,
  SearchField,
  Stack,
  type Choice,
} from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { useCanViewTeamEntries, useCurrentUser } from "@/hooks/use-current-user";
import { useLookupsQuery } from "@/hooks/use-lookups";
import { usePersonOptions } from "@/hooks/use-people";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import { getToday } from "@/libs/calendar";
import { getPresetRange, type DateRange, type RangePreset } from "@/libs/date-range";
import type { ExpenseFilter } from "@/libs/expenses/filter";
import { spacing } from "@/theme";

const STATE_CHOICES: Choice<ApprovalState>[] = [
  { value: "draft", label: "Drafts" },
  { value: "submitted", label: "Submitted" },
  { value: "approved", label: "Approved" },
  { value: "denied", label: "Denied" },
];

type FilterProps = { filter: ExpenseFilter; onChange: (changes: ExpenseFilter) => void };

/** A link can ask for several states at once, which then get a chip of their own. */
function StateChips({ filter, onChange }: FilterProps): ReactNode {
  const states = filter.state ?? [];
  const choices = STATE_CHOICES.filter((choice) => states.includes(choice.value));
  const combination = choices.map((choice) => choice.label).join(" + ");
  const options = [
    { value: "All", label: "All" },
    ...(choices.length > 1 ? [{ value: combination, label: combination }] : []),
    ...STATE_CHOICES.map(({ label }) => ({ value: label, label })),
  ];
  const selectLabel = (label: string): void => {
    const choice = STATE_CHOICES.find((other) => other.label === label);
    if (label !== combination) onChange({ state: choice && [choice.value] });
  };
  return <ChoiceChips options={options} value={combination || "All"} onChange={selectLabel} />;
}

function DateChips({ filter, onChange }: FilterProps): ReactNode {
  const { weekStartDay } = useCurrentUser().organization;
  // The filter holds only dates, and two presets can give the same ones.
  const [preset, setPreset] = useState<RangePreset | null>(null);
  const { startDate, endDate } = filter;

  function selectRange(selection: RangePreset | DateRange): void {
    setPreset(typeof selection === "string" ? selection : null);
    if (selection === "allTime") onChange({ startDate: undefined, endDate: undefined });
    else if (typeof selection === "object") onChange(selection);
    else onChange(getPresetRange(selection, getToday(), weekStartDay));
  }

  return (
    <DateRangeChips
      allowsAllTime
      selection={startDate && endDate ? (preset ?? { startDate, endDate }) : "allTime"}
      onChange={selectRange}
    />
  );
}

function PersonChip({ filter, onChange }: FilterProps): ReactNode {
  const { user } = useCurrentUser();
  const colleagues = usePersonOptions().filter(({ value }) => value !== user.id);
  const options = [{ value: user.id, label: "Mine" }, ...colleagues];
  return (
    <FilterChip
      label="Person"
      options={options}
      value={filter.userId}
      onChange={(userId) => onChange({ userId: userId ?? undefined })}
    />
  );
}

function FieldChips({ filter, onChange }: FilterProps): ReactNode {
  const canViewTeamEntries = useCanViewTeamEntries();
  const projectOptions = useProjectPickerOptions({ includeArchived: true });
  const branchOptions = useBranchOptions();
  const types = useLookupsQuery("expenseType").data ?? [];
  const typeOptions = types.map(({ id, name }) => ({ value: id, label: name }));
  const bindChip = (key: "projectId" | "typeId" | "branchId") => ({
    value: filter[key],
    onChange: (value: string | null) => onChange({ [key]: value ?? undefined }),
  });
  return (
    <ChipRow>
      {canViewTeamEntries("expense") && <PersonChip filter={filter} onChange={onChange} />}
      <FilterChip label="Project" options={projectOptions} {...bindChip("projectId")} />
      <FilterChip label="Type" options={typeOptions} {...bindChip("typeId")} />
      {branchOptions.length > 1 && (
        <FilterChip label="Branch" options={branchOptions} {...bindChip("branchId")} />
      )}
      <Chip
        label="Billable"
        selected={filter.billable === true}
        onPress={() => onChange({ billable: filter.billable ? undefined : true })}
      />
      <Chip
        label="To reimburse"
        selected={filter.owed === true}
        onPress={() => onChange({ owed: filter.owed ? undefined : true })}
      />
      <AttributeFilterChips
        entity="expense"
        values={filter.attributes ?? {}}
        onChange={(attributes) =>
          onChange({ attributes: Object.keys(attributes).length > 0 ? attributes : undefined })
        }
      />
    </ChipRow>
  );
}

type ExpenseFiltersProps = FilterProps & { hasActiveFilters: boolean };

/** Search and states are always shown. The other filters expand from a button. */
export function ExpenseFilters({
  filter,
  onChange,
  hasActiveFilters,
}: ExpenseFiltersProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Stack direction="row" align="center" gap={spacing.xs}>
        <View style={styles.search}>
          <SearchField
            placeholder="Search merchant or note"
            value={filter.search ?? ""}
            onChangeText={(search) => onChange({ search: search || undefined })}
          />
        </View>
        <IconButton
          icon="sliders"
          label={isExpanded ? "Hide filters" : "Show filters"}
          variant={isExpanded || hasActiveFilters ? "tinted" : "plain"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Stack>
      <StateChips filter={filter} onChange={onChange} />
      {isExpanded && <FieldChips filter={filter} onChange={onChange} />}
      {isExpanded && <DateChips filter={filter} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
