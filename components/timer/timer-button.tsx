import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { radius, TOUCH_TARGET, useTheme } from "@/theme";

type TimerButtonProps = {
  isRunning: boolean;
  /** The title of the work that the button starts or stops. */
  title: string;
  onHeadline?: boolean;
  onPress: () => void;
};

export function TimerButton({
  isRunning,
  title,
  onHeadline = false,
  onPress,
}: TimerButtonProps): ReactNode {
  const { colors } = useTheme();
  const foreground = onHeadline ? "headline" : "primary";
  const background = onHeadline ? "onHeadline" : "primaryTint";
  return (
    <Touchable
      aria-label={`${isRunning ? "Stop" : "Start"} timer, ${title}`}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          onHeadline && styles.target,
          { backgroundColor: colors[background] },
        ]}
      >
        {isRunning ? (
          <View style={[styles.stopSquare, { backgroundColor: colors[foreground] }]} />
        ) : (
          <View style={styles.playIcon}>
            <Icon name="play" size={onHeadline ? 19 : 16} color={foreground} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  target: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { ...centered, width: 34, height: 34, borderRadius: radius.pill },
  stopSquare: { width: 14, height: 14, borderRadius: 3.5 },
  // A triangle looks centered only when it is shifted toward its tip.
  playIcon: { marginLeft: 2 },
});
