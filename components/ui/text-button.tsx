import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { TOUCH_TARGET, useTheme } from "@/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

export type Action = { label: string; onPress: () => void; loading?: boolean; disabled?: boolean };

type TextButtonProps = Action & { strong?: boolean };

export function TextButton({
  label,
  onPress,
  strong = false,
  loading = false,
  disabled = false,
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={onPress}
      disabled={disabled || loading}
      style={styles.button}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Text variant={strong ? "rowTitle" : "label"} color="primary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
