import { Switch as SystemSwitch } from "react-native";

import type { SwitchProps } from "../control-types";

export function Switch({ label, onColor, offColor, ...switchProps }: SwitchProps) {
  return (
    <SystemSwitch
      aria-label={label}
      trackColor={{ false: offColor, true: onColor }}
      thumbColor="#FFFFFF"
      {...switchProps}
    />
  );
}
