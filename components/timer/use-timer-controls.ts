import { router } from "expo-router";

import { useAdapters } from "@/adapters/adapters-context";
import { useOutcome } from "@/components/ui";
import { useCopyAttributeValues } from "@/hooks/use-copy-attribute-values";
import { useTimerActions, type TimerOutcome } from "@/hooks/use-timer";
import { formatDuration } from "@/libs/duration-format";
import type { Work } from "@/libs/time-entries";

export interface TimerControls {
  start(work: Work): Promise<void>;
  stop(): Promise<void>;
}

/** The timer's actions, with their feedback and the review of a doubtful duration. */
export function useTimerControls(): TimerControls {
  const { startTimer, stopTimer } = useTimerActions();
  const copyAttributeValues = useCopyAttributeValues();
  const { haptics } = useAdapters();
  const { showSuccess, showError } = useOutcome();

  function showOutcome({ needsReview, savedMinutes }: TimerOutcome): void {
    if (needsReview) router.navigate("/timer-review");
    else if (savedMinutes > 0) showSuccess(`${formatDuration(savedMinutes)} saved`);
    else haptics.playHaptic("selection");
  }

  return {
    start: (work) =>
      startTimer({ ...work, attributes: copyAttributeValues(work.attributes) }).then(
        showOutcome,
        showError,
      ),
    stop: () => stopTimer().then(showOutcome, showError),
  };
}
