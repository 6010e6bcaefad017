import { useEffect, useState, type ReactNode } from "react";
import { Animated, StyleSheet, View, type DimensionValue } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { radius, spacing, useTheme } from "@/theme";

import { Card } from "./card";
import { RowGroup } from "./row-group";

const TITLE_WIDTHS = ["62%", "46%", "70%", "54%"] as const;

function Pulse({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const prefersReducedMotion = useReducedMotion();

  useEffect(() => {
    if (prefersReducedMotion) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, prefersReducedMotion]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

function Block({ width, height }: { width?: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.fill }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Pulse>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Block width={38} height={38} />
            <View style={styles.lines}>
              <Block width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={13} />
              <Block width="34%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Pulse>
  );
}

export function CardSkeleton({ height = 140 }: { height?: number }): ReactNode {
  return (
    <Pulse>
      <Card style={[styles.card, { height }]}>
        <Block width="28%" height={11} />
        <Block width="56%" height={26} />
      </Card>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.field },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: spacing.sm },
  card: { overflow: "hidden" },
});
