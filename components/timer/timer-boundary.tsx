import { useState, type ReactNode } from "react";

import { EmptyState, ListSkeleton, Sheet } from "@/components/ui";
import { useRunningTimer } from "@/hooks/use-timer";
import type { Timer } from "@/state/timer";

/** Gives a sheet the timer that ran when it opened, so that it keeps its content while it closes. */
export function TimerBoundary({ children }: { children: (timer: Timer) => ReactNode }): ReactNode {
  const runningTimer = useRunningTimer();
  const [openedTimer, setOpenedTimer] = useState(runningTimer);
  if (openedTimer === undefined && runningTimer !== undefined) setOpenedTimer(runningTimer);
  if (openedTimer) return children(openedTimer);

  return (
    <Sheet title="Timer" cancelLabel="Close">
      {openedTimer === undefined ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon="clock"
          title="No timer is running"
          message="Start one from a task on Home, or from the Time tab."
        />
      )}
    </Sheet>
  );
}
