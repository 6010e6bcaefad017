import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, TOUCH_TARGET, useTheme, type ColorName } from "@/theme";

import { Icon, type IconName } from "./icon";
import type { Action } from "./text-button";
import { Touchable } from "./touchable";

type IconButtonProps = Omit<Action, "loading"> & {
  icon: IconName;
  variant?: "plain" | "tinted";
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = "primary",
  ...pressProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const isTinted = variant === "tinted";
  return (
    <Touchable aria-label={label} style={styles.target} {...pressProps}>
      <View style={[styles.circle, isTinted && { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} size={isTinted ? 19 : 22} color={color} />
      </View>
    </Touchable>
  );
}

export function FloatingAddButton({ label, onPress }: Action): ReactNode {
  const { colors } = useTheme();
  const boxShadow = `0 8px 20px ${colors.headlineShadow}`;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.circle, styles.floating, { backgroundColor: colors.primary, boxShadow }]}
    >
      <Icon name="plus" size={26} color="onPrimary" />
    </Touchable>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  target: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { ...centered, width: 36, height: 36, borderRadius: radius.pill },
  floating: { width: 56, height: 56 },
});
