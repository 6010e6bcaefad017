import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { addCalendarDays, getWeekEnd } from "@/libs/calendar";
import { formatDateRange } from "@/libs/date-format";

type WeekNavigatorProps = {
  weekStart: string;
  summary: string;
  onChange: (weekStart: string) => void;
};

/** The top of a week's card. */
export function WeekNavigator({ weekStart, summary, onChange }: WeekNavigatorProps): ReactNode {
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        onPress={() => onChange(addCalendarDays(weekStart, -7))}
      />
      <View style={styles.text}>
        <Text role="heading" variant="rowTitle" align="center">
          {formatDateRange(weekStart, getWeekEnd(weekStart))}
        </Text>
        <Text variant="caption" color="secondaryText" align="center" tabular>
          {summary}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next week"
        onPress={() => onChange(addCalendarDays(weekStart, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -10,
    marginVertical: -4,
  },
  text: { flex: 1, gap: 2 },
});
