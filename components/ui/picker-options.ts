import Fuse from "fuse.js";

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

/** Returns the fuzzy matches for `searchText`, best first, or all options when it is blank. */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  searchText: string,
): Option[] {
  const sortedOptions = sortByUsage(options);
  if (searchText.trim() === "") return sortedOptions;

  const index = new Fuse(sortedOptions, {
    keys: [{ name: "label", weight: 2 }, "detail"],
    threshold: 0.3,
    ignoreDiacritics: true,
    ignoreLocation: true,
  });
  return index.search(searchText.trim()).map((result) => result.item);
}
