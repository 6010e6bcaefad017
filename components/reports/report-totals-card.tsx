import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { Report } from "@/api/generated/types.gen";
import { Banner, HeadlineCard, Stack, Text } from "@/components/ui";
import { formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { getReportSubject, listHeadlineFigures } from "@/libs/report-document/summary";
import { useTheme } from "@/theme";

const MAX_HALF_WIDTH_LENGTH = 11;

type ReportTotalsCardProps = { report: Report; isOutdated: boolean };

export function ReportTotalsCard({ report, isOutdated }: ReportTotalsCardProps): ReactNode {
  const { colors } = useTheme();
  const unratedMinutes = report.time?.totals.unratedMinutes ?? 0;
  const figures = listHeadlineFigures(report);
  const hasLongValue = figures.some(({ value }) => value.length > MAX_HALF_WIDTH_LENGTH);
  return (
    <>
      <HeadlineCard>
        <Stack direction="row" align="center">
          <Text variant="captionStrong" color="onHeadline" style={styles.caption}>
            {getReportSubject(report)} · {formatDateRange(report.startDate, report.endDate)}
          </Text>
          {isOutdated && (
            <ActivityIndicator aria-label="Loading" size={16} color={colors.onHeadline} />
          )}
        </Stack>
        <Stack direction="row" wrap>
          {figures.map(({ label, value }) => (
            <View key={label} style={hasLongValue ? styles.fullWidth : styles.halfWidth}>
              <Text variant="caption" color="onHeadlineSecondary">
                {label}
              </Text>
              <Text variant={hasLongValue ? "section" : "heading"} color="onHeadline" tabular>
                {value}
              </Text>
            </View>
          ))}
        </Stack>
      </HeadlineCard>
      {report.entryCount === 0 && (
        <Banner message="No entries match. Try another period, or include submitted entries." />
      )}
      {report.invoiceStatus && unratedMinutes > 0 && (
        <Banner
          tone="warning"
          message={`${formatDuration(unratedMinutes)} of billable time had no hourly rate, so it has no amount.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  halfWidth: { minWidth: "47%" },
  fullWidth: { width: "100%" },
});
