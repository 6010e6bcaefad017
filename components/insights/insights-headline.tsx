import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Insights } from "@/api/generated/types.gen";
import { getFigureVariant, HeadlineCard, Stack, Text, Touchable } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDuration } from "@/libs/duration-format";
import { getFraction } from "@/libs/money";
import { formatMoney, formatPercent } from "@/libs/number-format";
import { spacing, TOUCH_TARGET, useTheme, type TextVariant } from "@/theme";

import type { OpenEntries } from "./entry-links";

type Figure = { label: string; value: string; onPress: () => void };

function HeadlineFigure({ figure, variant }: { figure: Figure; variant: TextVariant }): ReactNode {
  return (
    <Touchable
      aria-label={`${figure.label}, ${figure.value}`}
      onPress={figure.onPress}
      style={styles.figure}
    >
      <Text variant="captionStrong" color="onHeadlineSecondary">
        {figure.label}
      </Text>
      <Text variant={variant} color="onHeadline" tabular>
        {figure.value}
      </Text>
    </Touchable>
  );
}

type InsightsHeadlineProps = {
  insights: Insights;
  openExpenses: OpenEntries;
  openTime: OpenEntries;
};

export function InsightsHeadline({
  insights,
  openExpenses,
  openTime,
}: InsightsHeadlineProps): ReactNode {
  const { colors } = useTheme();
  const { baseCurrency } = useCurrentUser().organization;
  const { spend, hours } = insights;
  const openBillableTime = (): void => openTime({ billable: "true", title: "Billable time" });

  const figures: Figure[] = [];
  if (spend) {
    figures.push({
      label: "Spent",
      value: formatMoney(spend.totalAmount, baseCurrency),
      onPress: () => openExpenses(),
    });
  }
  if (hours) {
    const billableShare = formatPercent(getFraction(hours.billableMinutes, hours.totalMinutes));
    figures.push(
      { label: "Hours", value: formatDuration(hours.totalMinutes), onPress: () => openTime() },
      { label: "Billable", value: billableShare, onPress: openBillableTime },
    );
  }
  if (hours?.billableAmount) {
    const value = formatMoney(hours.billableAmount, baseCurrency, { compact: true });
    figures.push({ label: "Billable value", value, onPress: openBillableTime });
  }
  const [mainFigure, ...otherFigures] = figures;
  if (!mainFigure) return null;

  return (
    <HeadlineCard>
      <HeadlineFigure figure={mainFigure} variant={getFigureVariant(mainFigure.value)} />
      {otherFigures.length > 0 && (
        <>
          <View style={[styles.divider, { backgroundColor: colors.onHeadline }]} />
          <Stack direction="row" gap={spacing.sm} wrap>
            {otherFigures.map((figure) => (
              <HeadlineFigure key={figure.label} figure={figure} variant="rowTitle" />
            ))}
          </Stack>
        </>
      )}
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    gap: 2,
  },
  divider: { height: 1, opacity: 0.22 },
});
