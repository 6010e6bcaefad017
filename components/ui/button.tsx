import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing, TOUCH_TARGET, useTheme, type ColorName } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import type { Action } from "./text-button";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "tinted" | "danger" | "plain";

type ButtonProps = Action & {
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  tinted: { foreground: "primary", background: "primaryTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  plain: { foreground: "primary" },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      onPress={onPress}
      disabled={disabled || loading}
      style={[
        styles.button,
        (compact || !background) && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} color={foreground} />}
      <Text
        variant={background ? "rowTitle" : "bodyStrong"}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 14,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: radius.field },
  label: { flexShrink: 1 },
});
