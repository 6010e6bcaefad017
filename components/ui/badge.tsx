import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, TONE_COLORS, useTheme, type Tone } from "@/theme";

import { Text } from "./text";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="small" color={foreground} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2.5,
    borderRadius: radius.field,
  },
});
