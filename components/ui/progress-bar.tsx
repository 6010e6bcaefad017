import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme";

type Segment = { fraction: number; color: string; faded?: boolean };

type ProgressBarProps = {
  /** Read by screen readers in place of the drawing. */
  label: string;
  segments: Segment[];
  /** Leaves a gap between segments, for shares of a whole. */
  separated?: boolean;
};

export function ProgressBar({ label, segments, separated = false }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ fraction }) => fraction > 0);
  const total = visibleSegments.reduce((sum, { fraction }) => sum + fraction, 0);
  // Segments that add up to more than the bar are scaled down to fill it.
  const scale = 100 / Math.max(total, 1);
  const isFull = total > 0.999;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(total * scale)}
      style={[
        styles.track,
        separated && styles.separated,
        !isFull && { backgroundColor: colors.fill },
      ]}
    >
      {visibleSegments.map(({ fraction, color, faded }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            faded && styles.faded,
            { width: `${fraction * scale}%`, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 8, borderRadius: 4, overflow: "hidden" },
  separated: { gap: 2 },
  segment: { flexShrink: 1 },
  faded: { opacity: 0.4 },
});
