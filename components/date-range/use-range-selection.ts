import { useState } from "react";

import { useCurrentUser } from "@/hooks/use-current-user";
import { getToday } from "@/libs/calendar";
import { getPresetRange, type DateRange, type RangePreset } from "@/libs/date-range";

export type DateRangeSelection = RangePreset | DateRange;

type DateRangeState = {
  range: DateRange;
  selection: DateRangeSelection;
  setSelection: (selection: DateRangeSelection) => void;
};

export function useRangeSelection(initialSelection: DateRangeSelection): DateRangeState {
  const { weekStartDay } = useCurrentUser().organization;
  const [selection, setSelection] = useState(initialSelection);
  const range =
    typeof selection === "string" ? getPresetRange(selection, getToday(), weekStartDay) : selection;
  return { range, selection, setSelection };
}
