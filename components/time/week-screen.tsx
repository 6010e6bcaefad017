import { router } from "expo-router";
import type { ReactNode } from "react";

import type { TimeEntry } from "@/api/generated/types.gen";
import { SyncBanner } from "@/components/sync/sync-banner";
import { RecentWorkChips } from "@/components/timer/recent-work-chips";
import { RunningTimerRow } from "@/components/timer/running-timer-row";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import {
  Card,
  IconButton,
  ListScreen,
  RowGroup,
  TextButton,
  useStableCallback,
} from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useMergedEntries, useWeekQuery } from "@/hooks/use-time-entries";
import { useRunningMinutes, useRunningTimer } from "@/hooks/use-timer";
import { getWeekDates } from "@/libs/calendar";
import { formatDuration } from "@/libs/duration-format";
import { filterByWeek, sumDayMinutes, sumMinutes } from "@/libs/time-entries";
import type { Timer } from "@/state/timer";

import { DayBars } from "./day-bars";
import { formatDayTitle } from "./day-title";
import { EmptyWeek } from "./empty-week";
import { TimeEntryRow } from "./time-entry-row";
import { TimeMenu } from "./time-menu";
import { useSelectedWeek } from "./use-selected-week";
import { findWeekAction } from "./week-action";
import { WeekActionButton } from "./week-action-button";
import { WeekNavigator } from "./week-navigator";
import { WeekStatus } from "./week-status";

type WeekItem = TimeEntry | { id: "timer"; date: string; timer: Timer };

function addTime(date: string): void {
  router.push({ pathname: "/time-form", params: { date } });
}

function insertTimer(entries: TimeEntry[], timer: Timer, today: string): WeekItem[] {
  return [
    ...entries.filter(({ date }) => date > today),
    { id: "timer", date: today, timer },
    ...entries.filter(({ date }) => date <= today),
  ];
}

export function WeekScreen(): ReactNode {
  const { weekStart, isCurrentWeek, selectWeek, selectCurrentWeek } = useSelectedWeek();
  const today = useToday();
  const can = useCan();
  const { lockDate } = useCurrentUser().organization;
  const query = useWeekQuery(weekStart);
  const merged = useMergedEntries(query.data?.entries, query.dataUpdatedAt);
  const timer = useRunningTimer();
  const runningMinutes = filterByWeek(useRunningMinutes(), weekStart);
  const startTimer = useStableCallback(useTimerControls().start);

  const entries = filterByWeek(merged.entries, weekStart);
  const timesheets = query.data?.timesheets ?? [];
  const countedTime = [...entries, ...runningMinutes];
  const billableTime = [
    ...entries.filter(({ billable }) => billable),
    ...(timer?.work.billable ? runningMinutes : []),
  ];
  const summary = `${formatDuration(sumMinutes(countedTime))} · ${formatDuration(sumMinutes(billableTime))} billable`;
  const days = getWeekDates(weekStart).map((date) => ({
    date,
    minutes: sumDayMinutes(countedTime, date),
  }));
  const hasMixedStates = new Set(entries.map(({ state }) => state)).size > 1;
  const canAdd = can("time", "add");
  const canSubmit = query.data !== undefined && (canAdd || can("time", "update"));
  const action = canSubmit && findWeekAction(entries, timesheets, lockDate);
  const addOnDefaultDate = (): void => addTime(isCurrentWeek ? today : weekStart);

  return (
    <ListScreen<WeekItem>
      title="Time"
      actions={
        <>
          {!isCurrentWeek && <TextButton label="This week" onPress={selectCurrentWeek} />}
          <TimeMenu weekStart={weekStart} />
          {canAdd && (
            <IconButton variant="tinted" icon="plus" label="Add time" onPress={addOnDefaultDate} />
          )}
        </>
      }
      footer={action && <WeekActionButton weekStart={weekStart} action={action} />}
      query={query}
      items={timer && isCurrentWeek ? insertTimer(entries, timer, today) : entries}
      getKey={(item) => item.id}
      getSection={({ date }) => ({
        title: formatDayTitle(date, today),
        detail: formatDuration(sumDayMinutes(countedTime, date)),
      })}
      renderItem={(item) =>
        "timer" in item ? (
          <RunningTimerRow timer={item.timer} />
        ) : (
          <TimeEntryRow
            entry={item}
            showsState={hasMixedStates}
            isRejected={merged.rejectedIds.has(item.id)}
            onStartTimer={startTimer}
          />
        )
      }
      empty={
        <EmptyWeek
          weekStart={weekStart}
          isCurrentWeek={isCurrentWeek}
          onAddTime={addOnDefaultDate}
        />
      }
    >
      <SyncBanner />
      <Card>
        <WeekNavigator
          weekStart={weekStart}
          summary={query.data || countedTime.length > 0 ? summary : " "}
          onChange={selectWeek}
        />
        <DayBars days={days} today={today} onAddTime={canAdd ? addTime : undefined} />
      </Card>
      {query.data && <WeekStatus week={query.data} entries={entries} />}
      {timer && !isCurrentWeek && (
        <RowGroup title="Running now">
          <RunningTimerRow timer={timer} />
        </RowGroup>
      )}
      {timer === null && isCurrentWeek && canAdd && <RecentWorkChips />}
    </ListScreen>
  );
}
