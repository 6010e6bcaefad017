import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Stopwatch } from "@/components/timer/stopwatch";
import { TimerButton } from "@/components/timer/timer-button";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import { HeadlineCard, Stack, Text, Touchable, useHasLargeText } from "@/components/ui";
import { useCurrentWeekStart, useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useRecentWork } from "@/hooks/use-recent-work";
import { useHomeEntries } from "@/hooks/use-time-entries";
import { useRunningMinutes, useRunningTimer } from "@/hooks/use-timer";
import { formatDuration } from "@/libs/duration-format";
import {
  filterByWeek,
  getWorkTitle,
  sumDayMinutes,
  sumMinutes,
  type Work,
} from "@/libs/time-entries";
import { spacing, TOUCH_TARGET, useTheme } from "@/theme";

function Totals(): ReactNode {
  const canOpenWeek = useCan()("time", "view");
  const today = useToday();
  const weekStart = useCurrentWeekStart();
  const time = filterByWeek([...useHomeEntries().entries, ...useRunningMinutes()], weekStart);
  const todayTotal = formatDuration(sumDayMinutes(time, today));
  const weekTotal = formatDuration(sumMinutes(time));
  const hasLargeText = useHasLargeText();
  const weekAlign = hasLargeText ? "left" : "right";
  const figures = (
    <>
      <View>
        <Text variant="captionStrong" color="onHeadlineSecondary">
          Today
        </Text>
        <Text variant="figure" color="onHeadline" tabular>
          {todayTotal}
        </Text>
      </View>
      <View style={hasLargeText && styles.fullWidth}>
        <Text variant="captionStrong" color="onHeadlineSecondary" align={weekAlign}>
          This week
        </Text>
        <Text variant="section" color="onHeadline" align={weekAlign} tabular>
          {weekTotal}
        </Text>
      </View>
    </>
  );
  // A role without the Time tab has no week to open.
  if (!canOpenWeek) return <View style={styles.totals}>{figures}</View>;
  return (
    <Touchable
      aria-label={`Today ${todayTotal}, this week ${weekTotal}`}
      onPress={() => router.navigate({ pathname: "/time", params: { weekStart: undefined } })}
      style={styles.totals}
    >
      {figures}
    </Touchable>
  );
}

function describeProject(work: Work, fallback: string): string {
  return getWorkTitle(work) === work.projectName ? fallback : work.projectName;
}

/** The running timer, or else the latest work, ready to start again. */
function TimerLine(): ReactNode {
  const { colors } = useTheme();
  const timer = useRunningTimer();
  const [latestWork] = useRecentWork();
  const { start, stop } = useTimerControls();
  const hasLargeText = useHasLargeText();
  const work = timer?.work ?? latestWork;
  if (!work) return null;

  const title = getWorkTitle(work);
  const stopwatch = timer && (
    <Stopwatch startedAt={timer.startedAt} variant="section" color="onHeadline" />
  );
  return (
    <>
      <View style={[styles.divider, { backgroundColor: colors.onHeadline }]} />
      <Stack direction="row" align="center">
        <Touchable
          onPress={() => router.push(timer ? "/timer-form" : "/time-form")}
          style={styles.work}
        >
          <Text variant="rowTitle" color="onHeadline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onHeadlineSecondary" numberOfLines={2}>
            {describeProject(work, timer ? "Timer running" : "Pick up where you left off")}
          </Text>
          {hasLargeText && stopwatch}
        </Touchable>
        {!hasLargeText && stopwatch}
        <TimerButton
          onHeadline
          isRunning={Boolean(timer)}
          title={title}
          onPress={timer ? stop : () => start(work)}
        />
      </Stack>
    </>
  );
}

export function TodayCard(): ReactNode {
  const can = useCan();
  return (
    <HeadlineCard>
      <Totals />
      {can("time", "add") && <TimerLine />}
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  fullWidth: { width: "100%" },
  divider: { height: 1, marginBottom: 2, opacity: 0.25 },
  work: { flex: 1, justifyContent: "center", gap: 2, minHeight: TOUCH_TARGET },
});
