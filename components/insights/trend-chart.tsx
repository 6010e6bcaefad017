import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrendInterval } from "@/api/generated/types.gen";
import { Card, Icon, Stack, Text, Touchable } from "@/components/ui";
import { formatDate, formatDateRange, formatMonth, formatWeekday } from "@/libs/date-format";
import type { DateRange } from "@/libs/date-range";
import { spacing, TOUCH_TARGET, useTheme } from "@/theme";

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const LABEL_WIDTH = 64;
const MAX_LABEL_COUNTS: Record<TrendInterval, number> = { day: 7, week: 4, month: 6, year: 6 };

export type TrendBar = DateRange & { value: number; valueText: string };

function formatAxisLabel(date: string, interval: TrendInterval): string {
  switch (interval) {
    case "day":
      return formatWeekday(date, "short");
    case "week":
      return formatDate(date).replace(/,? \d{4}$/, "");
    case "month":
      return formatMonth(date, "short");
    case "year":
      return date.slice(0, 4);
  }
}

type TrendChartProps = {
  bars: TrendBar[];
  interval: TrendInterval;
  onOpen: (period: DateRange) => void;
};

/** A tap on a bar selects it. The row above the bars gives its figure and opens its entries. */
export function TrendChart({ bars, interval, onOpen }: TrendChartProps): ReactNode {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const selectedBar =
    bars.find((bar) => bar.startDate === selectedDate) ??
    bars.filter((bar) => bar.value > 0).at(-1);
  if (!selectedBar) return null;

  const { startDate, endDate } = selectedBar;
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNTS[interval]);
  return (
    <Card>
      <Touchable onPress={() => onOpen({ startDate, endDate })} style={styles.selection}>
        <View style={styles.selectionText}>
          <Text variant="captionStrong" color="secondaryText">
            {formatDateRange(startDate, endDate)}
          </Text>
          <Text variant="section" tabular>
            {selectedBar.valueText}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </Touchable>
      <Stack direction="row" gap={0}>
        {bars.map((bar, index) => (
          <View key={bar.startDate} style={styles.column}>
            <Touchable
              role="radio"
              aria-checked={bar === selectedBar}
              aria-label={`${formatDateRange(bar.startDate, bar.endDate)}, ${bar.valueText}`}
              onPress={() => setSelectedDate(bar.startDate)}
              style={styles.target}
            >
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max((bar.value / maxValue) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
                    backgroundColor: bar.value > 0 ? colors.primary : colors.muted,
                  },
                  bar !== selectedBar && styles.unselected,
                ]}
              />
            </Touchable>
            {index % labelStep === Math.floor((labelStep - 1) / 2) && (
              <Text
                aria-hidden
                variant="caption"
                color="secondaryText"
                align="center"
                allowFontScaling={false}
                style={styles.label}
              >
                {formatAxisLabel(bar.startDate, interval)}
              </Text>
            )}
          </View>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET },
  selectionText: { flex: 1, gap: 2 },
  column: { flex: 1, minWidth: 0, alignItems: "center", gap: spacing.xs },
  target: {
    alignSelf: "stretch",
    height: PLOT_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  bar: { width: "70%", maxWidth: 36, borderRadius: 6 },
  unselected: { opacity: 0.4 },
  label: { width: LABEL_WIDTH, fontSize: 12 },
});
