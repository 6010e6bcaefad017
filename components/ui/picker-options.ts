import type { Accent } from "@/theme";

import type { IconName } from "./icon";

export type PickerOption<Value extends string = string> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  accent?: Accent;
  /** Options with a higher count come first. Ties keep their given order. */
  usageCount?: number;
};

export function sortByUsage<Option extends PickerOption>(options: readonly Option[]): Option[] {
  return [...options].sort((first, second) => (second.usageCount ?? 0) - (first.usageCount ?? 0));
}
