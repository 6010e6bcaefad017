import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui";
import { radius, TONE_COLORS, useTheme, type Tone } from "@/theme";

import { MARK_SIZE } from "./app-mark";

export function IconMark({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={36} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
