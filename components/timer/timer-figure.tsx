import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Stack, Text } from "@/components/ui";
import { spacing } from "@/theme";

import { Stopwatch } from "./stopwatch";

type TimerFigureProps = { startedAt?: number; caption: string };

/** Takes the position of the duration field in a form. */
export function TimerFigure({ startedAt, caption }: TimerFigureProps): ReactNode {
  return (
    <Stack gap={spacing.xs} align="center" style={styles.figure}>
      <Stopwatch startedAt={startedAt} variant="figure" color={startedAt ? "primary" : "text"} />
      <Text variant="notice" color="secondaryText" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { paddingTop: spacing.md, paddingBottom: 6 } });
