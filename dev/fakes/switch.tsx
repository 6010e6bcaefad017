import { Pressable, StyleSheet, View } from "react-native";

import type { SwitchProps } from "@/adapters/control-types";
import { radius } from "@/theme";

export function Switch({ label, value, onValueChange, disabled, onColor, offColor }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[
        styles.track,
        { backgroundColor: value ? onColor : offColor, opacity: disabled ? 0.5 : 1 },
      ]}
    >
      <View style={[styles.thumb, { alignSelf: value ? "flex-end" : "flex-start" }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radius.pill },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.pill,
    backgroundColor: "#FFFFFF",
    boxShadow: "0 2px 4px #0003",
  },
});
