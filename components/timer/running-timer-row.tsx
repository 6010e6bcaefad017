import { router } from "expo-router";
import type { ReactNode } from "react";

import { getWorkAccent } from "@/components/time/work-accent";
import { ColorBar, Row } from "@/components/ui";
import { describeWork, getWorkTitle } from "@/libs/time-entries";
import type { Timer } from "@/state/timer";

import { Stopwatch } from "./stopwatch";
import { TimerButton } from "./timer-button";
import { useTimerControls } from "./use-timer-controls";

export function RunningTimerRow({ timer }: { timer: Timer }): ReactNode {
  const { stop } = useTimerControls();
  const title = getWorkTitle(timer.work);
  return (
    <Row
      title={title}
      subtitle={describeWork(timer.work)}
      leading={<ColorBar accent={getWorkAccent(timer.work)} />}
      figure={<Stopwatch startedAt={timer.startedAt} variant="rowTitle" color="primary" />}
      trailing={<TimerButton isRunning title={title} onPress={stop} />}
      onPress={() => router.push("/timer-form")}
    />
  );
}
