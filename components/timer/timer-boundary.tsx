import { useEffect, useState, type ReactNode } from "react";

import {
  Button,
  EmptyState,
  goBack,
  ListSkeleton,
  Sheet,
  useConfirmedAction,
} from "@/components/ui";
import { useRunningTimer, useTimerActions } from "@/hooks/use-timer";
import type { Timer } from "@/state/timer";

export type TimerSheetProps = { timer: Timer; discardButton: ReactNode };

type TimerBoundaryProps = { Content: (props: TimerSheetProps) => ReactNode };

/** Gives a sheet the timer that ran when it opened, so that it keeps its content while it closes. */
export function TimerBoundary({ Content }: TimerBoundaryProps): ReactNode {
  const runningTimer = useRunningTimer();
  const { finishTimer } = useTimerActions();
  const runConfirmed = useConfirmedAction();
  const [openedTimer, setOpenedTimer] = useState(runningTimer);
  const [isDiscarded, setIsDiscarded] = useState(false);
  if (openedTimer === undefined && runningTimer !== undefined) setOpenedTimer(runningTimer);

  // The form unmounts first, so that closing does not ask about its edits as well.
  useEffect(() => {
    if (isDiscarded) goBack();
  }, [isDiscarded]);

  async function discardTimer(): Promise<void> {
    const isConfirmed = await runConfirmed({
      title: "Discard this timer?",
      message: "Its time won't be saved.",
      confirmLabel: "Discard",
      run: () => finishTimer([]),
      successMessage: "Timer discarded",
    });
    setIsDiscarded(isConfirmed);
  }

  if (openedTimer && !isDiscarded) {
    const discardButton = <Button variant="danger" label="Discard timer" onPress={discardTimer} />;
    return <Content timer={openedTimer} discardButton={discardButton} />;
  }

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
