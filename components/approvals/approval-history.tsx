import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { HistoryEntry, TransitionAction } from "@/api/generated/types.gen";
import { Card, Icon, SectionHeader, Stack, Text, type IconName } from "@/components/ui";
import { formatInstant } from "@/libs/date-format";
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from "@/theme";

const ACTIONS: Record<TransitionAction, { label: string; icon: IconName; tone: Tone }> = {
  submitted: { label: "Submitted", icon: "send", tone: "primary" },
  withdrawn: { label: "Withdrawn", icon: "corner-up-left", tone: "neutral" },
  approved: { label: "Approved", icon: "check", tone: "success" },
  denied: { label: "Denied", icon: "x", tone: "danger" },
  reopened: { label: "Reopened", icon: "rotate-ccw", tone: "warning" },
};

function HistoryStep({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }): ReactNode {
  const { colors } = useTheme();
  const { label, icon, tone } = ACTIONS[entry.action];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Stack direction="row">
      <View style={styles.markerColumn}>
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={14} color={foreground} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.separator }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">
          {label} by {entry.actorName}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatInstant(entry.at)}
        </Text>
        {entry.reason ? <Text>“{entry.reason}”</Text> : null}
      </View>
    </Stack>
  );
}

/** The "History" section of an expense or a timesheet, oldest step first. */
export function ApprovalHistory({ history }: { history: HistoryEntry[] }): ReactNode {
  if (history.length === 0) return null;
  return (
    <>
      <SectionHeader title="History" />
      <Card style={styles.card}>
        {history.map((entry, index) => (
          <HistoryStep key={entry.id} entry={entry} isLast={index === history.length - 1} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  markerColumn: { alignItems: "center", gap: spacing.xs },
  marker: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  connector: { flex: 1, width: 2, borderRadius: 1 },
  text: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.md },
});
