import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TimesheetDetail } from "@/api/generated/types.gen";
import { ApprovalStateBadge } from "@/components/approvals/approval-state-badge";
import { DayBars } from "@/components/time/day-bars";
import { Card, ProgressBar, Separator, Stack, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDuration } from "@/libs/duration-format";
import { sumMoney } from "@/libs/money";
import { formatMoney } from "@/libs/number-format";
import { radius, spacing, useTheme, type Accent } from "@/theme";

type TimesheetSummaryProps = {
  timesheet: TimesheetDetail;
  getProjectAccent: (projectId: string) => Accent;
};

/** The total, and its breakdown by day and by project. */
export function TimesheetSummary({
  timesheet,
  getProjectAccent,
}: TimesheetSummaryProps): ReactNode {
  const { accents } = useTheme();
  const today = useToday();
  const { baseCurrency } = useCurrentUser().organization;
  const amounts = timesheet.entries.flatMap(({ billableAmount }) => billableAmount ?? []);
  const shares = [
    ...timesheet.projects.map(({ projectId, projectName, minutes }) => ({
      key: projectId,
      name: projectName,
      minutes,
      color: accents[getProjectAccent(projectId)].solid,
    })),
    {
      key: "personal",
      name: "Personal time",
      minutes: timesheet.personalMinutes,
      color: accents.gray.solid,
    },
  ].filter(({ minutes }) => minutes > 0);

  return (
    <Card large>
      <View>
        <Stack direction="row" align="center" justify="space-between" wrap>
          <Text variant="figure" tabular>
            {formatDuration(timesheet.totalMinutes)}
          </Text>
          <ApprovalStateBadge state={timesheet.state} />
        </Stack>
        <Text variant="notice" color="secondaryText">
          {formatDuration(timesheet.billableMinutes)} billable
          {amounts.length > 0 && ` · ${formatMoney(sumMoney(amounts), baseCurrency)}`}
        </Text>
      </View>
      <DayBars days={timesheet.days} today={today} />
      {shares.length > 0 && (
        <>
          <Separator />
          <ProgressBar
            separated
            label="Share of each project"
            segments={shares.map(({ minutes, color }) => ({
              fraction: minutes / timesheet.totalMinutes,
              color,
            }))}
          />
        </>
      )}
      {shares.map(({ key, name, minutes, color }) => (
        <Stack key={key} direction="row" align="center" gap={spacing.sm}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text style={styles.name}>{name}</Text>
          <Text variant="bodyStrong" tabular>
            {formatDuration(minutes)}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
});
