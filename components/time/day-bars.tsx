import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { formatLongDate, formatWeekday } from "@/libs/date-format";
import { formatClockDuration, formatDuration } from "@/libs/duration-format";
import type { DayMinutes } from "@/libs/time-entries";
import { spacing, useTheme } from "@/theme";

// A full bar stands for at least this long, so that a short day looks short.
const MIN_SCALE_MINUTES = 9 * 60;
const TRACK_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

type DayBarProps = DayMinutes & {
  scaleMinutes: number;
  isToday: boolean;
  isFaded: boolean;
  onPress?: () => void;
};

function DayBar({
  date,
  minutes,
  scaleMinutes,
  isToday,
  isFaded,
  onPress,
}: DayBarProps): ReactNode {
  const { colors } = useTheme();
  const height = minutes && Math.max((minutes / scaleMinutes) * TRACK_HEIGHT, MIN_BAR_HEIGHT);
  const description = `${formatLongDate(date)}, ${formatDuration(minutes)}`;
  const content = (
    <>
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.1}
        style={styles.total}
      >
        {minutes ? formatClockDuration(minutes) : " "}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <View style={[{ height, backgroundColor: colors.primary }, isFaded && styles.faded]} />
      </View>
      <Text
        variant="small"
        color={isToday ? "primary" : "secondaryText"}
        maxFontSizeMultiplier={1.1}
      >
        {formatWeekday(date, "narrow")} {Number(date.slice(-2))}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={`${description}. Add time`} onPress={onPress} style={styles.day}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.day}>
      {content}
    </View>
  );
}

type DayBarsProps = { days: DayMinutes[]; today: string; onAddTime?: (date: string) => void };

export function DayBars({ days, today, onAddTime }: DayBarsProps): ReactNode {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const includesToday = days.some(({ date }) => date === today);
  return (
    <View style={styles.days}>
      {days.map((day) => (
        <DayBar
          key={day.date}
          {...day}
          scaleMinutes={scaleMinutes}
          isToday={day.date === today}
          isFaded={includesToday && day.date !== today}
          onPress={onAddTime && (() => onAddTime(day.date))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
  total: { fontSize: 12, lineHeight: 15 },
  track: {
    justifyContent: "flex-end",
    width: 22,
    height: TRACK_HEIGHT,
    marginBottom: 2,
    borderRadius: 7,
    overflow: "hidden",
  },
  faded: { opacity: 0.45 },
});
