import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { Report } from "@/api/generated/types.gen";
import { Banner, HeadlineCard, Stack, Text } from "@/components/ui";
import { formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { getReportSubject, listHeadlineFigures } from "@/libs/report-document/summary";
import { useTheme } from "@/theme";

// The longest values that fit half the card on a 320-point screen, in each type.
const MAX_LARGE_LENGTH = 9;
const MAX_HALF_WIDTH_LENGTH = 11;

type ReportTotalsCardProps = { report: Report; includesSubmitted: boolean; isOutdated: boolean };

export function ReportTotalsCard({
  report,
  includesSubmitted,
  isOutdated,
}: ReportTotalsCardProps): ReactNode {
  const { colors } = useTheme();
  const unratedMinutes = report.time?.totals.unratedMinutes ?? 0;
  const figures = listHeadlineFigures(report);
  const maxLength = Math.max(...figures.map(({ value }) => value.length));
  const variant = maxLength > MAX_LARGE_LENGTH ? "section" : "heading";
  const widthStyle = maxLength > MAX_HALF_WIDTH_LENGTH ? styles.fullWidth : styles.halfWidth;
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
            <View key={label} style={widthStyle}>
              <Text variant="caption" color="onHeadlineSecondary">
                {label}
              </Text>
              <Text variant={variant} color="onHeadline" tabular>
                {value}
              </Text>
            </View>
          ))}
        </Stack>
        <Text variant="caption" color="onHeadlineSecondary">
          {includesSubmitted ? "Approved and submitted entries" : "Approved entries only"}
        </Text>
      </HeadlineCard>
      {report.entryCount === 0 && (
        <Banner
          message={`No entries match. Try another period${includesSubmitted ? "" : ", or include submitted entries"}.`}
        />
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
