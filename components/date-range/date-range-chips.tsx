import { useState, type ReactNode } from "react";

import { Chip, ChoiceChips, type Choice } from "@/components/ui";
import { getToday } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";
import { getMonthRange, type RangePreset } from "@/libs/date-range";

import { CustomRangeSheet } from "./custom-range-sheet";
import type { DateRangeSelection } from "./use-range-selection";

const PRESET_CHOICES: Choice<RangePreset>[] = [
  { value: "thisMonth", label: "This month" },
  { value: "lastMonth", label: "Last month" },
  { value: "last3Months", label: "Last 3 months" },
  { value: "thisWeek", label: "This week" },
  { value: "lastWeek", label: "Last week" },
  { value: "thisYear", label: "This year" },
  { value: "lastYear", label: "Last year" },
];
const ALL_TIME_PRESET: Choice<RangePreset> = { value: "allTime", label: "All time" };

type DateRangeChipsProps = {
  selection: DateRangeSelection;
  onChange: (selection: DateRangeSelection) => void;
  /** Offers "All time", as the first chip. */
  allowsAllTime?: boolean;
};

export function DateRangeChips({
  selection,
  onChange,
  allowsAllTime,
}: DateRangeChipsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preset = typeof selection === "string" ? selection : null;
  const customRange = typeof selection === "string" ? null : selection;
  return (
    <>
      <ChoiceChips
        options={allowsAllTime ? [ALL_TIME_PRESET, ...PRESET_CHOICES] : PRESET_CHOICES}
        value={preset}
        onChange={onChange}
      >
        <Chip
          role="radio"
          icon="calendar"
          label={
            customRange ? formatDateRange(customRange.startDate, customRange.endDate) : "Custom"
          }
          selected={customRange !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChoiceChips>
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={customRange ?? getMonthRange(getToday())}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
