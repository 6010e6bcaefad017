import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, TONE_COLORS, TOUCH_TARGET, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import type { Action } from "./text-button";
import { Touchable } from "./touchable";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  primary: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
};

type BannerProps = { message: string; tone?: Tone; icon?: IconName; action?: Action };

export function Banner({ message, tone = "neutral", icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={foreground} />
      <Text variant="notice" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} disabled={action.disabled} style={styles.action}>
          <Text variant="control" color={tone === "neutral" ? "primary" : foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: 14,
  },
  message: { flex: 1, paddingVertical: 11 },
  action: {
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    maxWidth: "35%",
    minHeight: TOUCH_TARGET,
  },
});
