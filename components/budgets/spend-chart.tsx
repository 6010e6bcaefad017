import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import type { SpendPoint } from "@/api/generated/types.gen";
import { Text } from "@/components/ui";
import { getToday } from "@/libs/calendar";
import { formatDate } from "@/libs/date-format";
import { buildSpendChart, type AxisLabel } from "@/libs/spend-chart";
import { useTheme } from "@/theme";

const PLOT_HEIGHT = 92;
const POINT_RADIUS = 4.5;
const LABEL_WIDTH = 80;
const LABEL_HEIGHT = 16;
/** LineChart draws its plot this far below its own top edge. */
const PLOT_TOP = 4;

type SpendChartProps = { points: SpendPoint[]; budget: string | null; runOutDate: string | null };

function AxisText({ label, width }: { label: AxisLabel; width: number }): ReactNode {
  const centeredLeft = label.position * width - LABEL_WIDTH / 2;
  const left = Math.min(Math.max(centeredLeft, 0), width - LABEL_WIDTH);
  const edgeAlignment = centeredLeft < 0 ? "left" : "right";
  return (
    <Text
      variant="caption"
      color="secondaryText"
      align={left === centeredLeft ? "center" : edgeAlignment}
      allowFontScaling={false}
      style={[styles.label, { left, bottom: 0 }]}
    >
      {label.text}
    </Text>
  );
}

/** The cumulative spend, with the budget as a dotted line and the forecast as a dashed one. */
export function SpendChart({ points, budget, runOutDate }: SpendChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const today = getToday();
  const forecast = budget && runOutDate ? { budget, runOutDate } : null;
  const { history, projection, labels } = buildSpendChart(points, forecast, today);
  const values = [...history, ...projection];
  const lastIndex = history.length - 1;
  const maxValue = Math.max(...values, Number(budget));
  const budgetTop = PLOT_TOP + PLOT_HEIGHT * (1 - Number(budget) / maxValue);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of the total spent since ${formatDate(points[0]?.date ?? today)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <LineChart
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxValue}
            initialSpacing={0}
            endSpacing={0}
            spacing={(width - POINT_RADIUS) / (values.length - 1)}
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            dataSet={[
              {
                data: history.map((value, index) => ({ value, hideDataPoint: index < lastIndex })),
                color: colors.primary,
                thickness: 2.5,
                areaChart: true,
                startFillColor: colors.primary,
                endFillColor: colors.primary,
                startOpacity: 0.14,
                endOpacity: 0.1,
                dataPointsColor: colors.primary,
                dataPointsRadius: POINT_RADIUS,
              },
              {
                data: values.map((value) => ({ value })),
                startIndex: lastIndex,
                color: colors.primary,
                thickness: 2,
                strokeDashArray: [4, 4],
                hideDataPoints: true,
              },
            ]}
            showReferenceLine1={budget !== null}
            referenceLine1Position={Number(budget)}
            referenceLine1Config={{
              width,
              color: colors.muted,
              dashWidth: 2,
              dashGap: 4,
              thickness: 1.5,
            }}
          />
          {budget !== null && (
            <Text
              variant="caption"
              color="secondaryText"
              allowFontScaling={false}
              style={[styles.label, { top: budgetTop - LABEL_HEIGHT - 2 }]}
            >
              Budget
            </Text>
          )}
          {labels.map((label) => (
            <AxisText key={label.position} label={label} width={width} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT + 10,
    // Leaves room for the label of a budget line at the top of the plot.
    marginTop: LABEL_HEIGHT + 4,
    pointerEvents: "none",
  },
  label: { position: "absolute", width: LABEL_WIDTH, fontSize: 12, lineHeight: LABEL_HEIGHT },
});
