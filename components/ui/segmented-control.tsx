import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { radius, spacing, TOUCH_TARGET, useTheme } from "@/theme";

import type { Choice } from "./chip";
import { Text } from "./text";
import { Touchable } from "./touchable";

type SegmentedControlProps<Value> = {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  return (
    <View role="tablist" style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.fill }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.playHaptic("selection");
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}
            >
              <Text
                variant="control"
                color={isSelected ? "text" : "secondaryText"}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn 3 points inside the touch targets, above and below.
const styles = StyleSheet.create({
  control: { flexDirection: "row", marginVertical: -3, paddingHorizontal: 3 },
  track: { position: "absolute", top: 3, bottom: 3, left: 0, right: 0, borderRadius: radius.field },
  target: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: 6 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
});
