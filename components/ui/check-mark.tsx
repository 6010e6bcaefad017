import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "@/theme";

import { Icon } from "./icon";

/** Draws a checkbox's state. The control around it carries the role and handles presses. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const { colors } = useTheme();
  const stateStyle = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.muted };
  return (
    <View style={[styles.circle, stateStyle]}>
      {checked && <Icon name="check" size={14} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
