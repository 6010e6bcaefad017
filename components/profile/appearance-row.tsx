import type { ReactNode } from "react";

import { PickerRow } from "@/components/form";
import { useOutcome, type PickerOption } from "@/components/ui";
import { usePreferences, useUpdatePreferences } from "@/hooks/use-preferences";
import type { Appearance } from "@/theme";

const APPEARANCE_OPTIONS: PickerOption<Appearance>[] = [
  { value: "system", label: "Same as phone", icon: "smartphone", accent: "gray" },
  { value: "light", label: "Light", icon: "sun", accent: "orange" },
  { value: "dark", label: "Dark", icon: "moon", accent: "violet" },
];

export function AppearanceRow(): ReactNode {
  const { appearance } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { showError } = useOutcome();
  return (
    <PickerRow
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={(choice) => updatePreferences({ appearance: choice ?? "system" }).catch(showError)}
    />
  );
}
