import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { HoursByMonth } from "@/api/generated/types.gen";
import { Card, CardSkeleton, QueryBoundary, SectionHeader, Text, Touchable } from "@/components/ui";
import { useHoursByMonthQuery } from "@/hooks/use-insights";
import { formatMonth } from "@/libs/date-format";
import { getMonthRange, intersectRanges, type DateRange } from "@/libs/date-range";
import { formatClockDuration, formatDuration } from "@/libs/duration-format";
import { spacing, TOUCH_TARGET, useTheme } from "@/theme";

import type { OpenEntries } from "./entry-links";

/** Bounds the number of cells, since the table is not virtualized. */
const MAX_PROJECT_COUNT = 20;
const MAX_MONTH_COUNT = 12;
const MAX_SHADE_OPACITY = 0.3;

type MonthlyHoursProps = { range: DateRange; openEntries: OpenEntries };

function sumMinutes(minutes: number[]): number {
  return minutes.reduce((sum, value) => sum + value, 0);
}

function HoursTable({
  table,
  range,
  openEntries,
}: MonthlyHoursProps & { table: HoursByMonth }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The names and the cells scroll apart, so their rows need one fixed height.
  const rowSize = { height: TOUCH_TARGET * Math.max(fontScale, 1) };
  const months = table.months.slice(-MAX_MONTH_COUNT);
  const projects = table.projects
    .map((project) => ({ ...project, minutes: project.minutes.slice(-MAX_MONTH_COUNT) }))
    .sort((first, second) => sumMinutes(second.minutes) - sumMinutes(first.minutes))
    .slice(0, MAX_PROJECT_COUNT);
  const maxMinutes = Math.max(1, ...projects.flatMap((project) => project.minutes));
  const isPartial = projects.length < table.projects.length || months.length < table.months.length;

  return (
    <Card>
      <View style={styles.table}>
        <View style={styles.names}>
          {projects.map(({ projectId, projectName }) => (
            <View key={projectId} style={[styles.name, rowSize]}>
              <Text variant="captionStrong" numberOfLines={2}>
                {projectName}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {months.map((month, monthIndex) => (
            <View key={month} style={styles.column}>
              <Text
                variant="captionStrong"
                color="secondaryText"
                align="center"
                style={styles.month}
              >
                {formatMonth(month, "short")}
              </Text>
              {projects.map(({ projectId, projectName, minutes }) => {
                const cellMinutes = minutes[monthIndex] ?? 0;
                const period = intersectRanges(getMonthRange(month), range);
                const opacity = (cellMinutes / maxMinutes) * MAX_SHADE_OPACITY;
                return (
                  <Touchable
                    key={projectId}
                    aria-label={`${projectName}, ${formatMonth(month)}, ${formatDuration(cellMinutes)}`}
                    disabled={cellMinutes === 0}
                    onPress={() => openEntries({ ...period, projectId, title: projectName })}
                    style={[styles.cell, rowSize]}
                  >
                    <View style={[styles.shade, { backgroundColor: colors.primary, opacity }]} />
                    <Text variant="caption" align="center" tabular>
                      {cellMinutes === 0 ? "–" : formatClockDuration(cellMinutes)}
                    </Text>
                  </Touchable>
                );
              })}
            </View>
          ))}
        </ScrollView>
      </View>
      {isPartial && (
        <Text variant="caption" color="secondaryText">
          Shows the {projects.length} busiest projects in the latest {months.length} months.
        </Text>
      )}
    </Card>
  );
}

export function MonthlyHoursTable(props: MonthlyHoursProps): ReactNode {
  const tableQuery = useHoursByMonthQuery(props.range);
  return (
    <>
      <SectionHeader title="By project and month" />
      <QueryBoundary query={tableQuery} skeleton={<CardSkeleton height={200} />}>
        {(table) => <HoursTable table={table} {...props} />}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: "row", gap: spacing.sm },
  names: { width: "28%", justifyContent: "flex-end" },
  name: { justifyContent: "center" },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: 54 },
  month: { paddingBottom: spacing.xs },
  cell: { justifyContent: "center", paddingHorizontal: spacing.xs },
  shade: { position: "absolute", inset: 1.5, borderRadius: 8 },
});
