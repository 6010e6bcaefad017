import type { ReactNode } from "react";

import { Chip, ChipRow } from "@/components/ui";
import { useRecentWork } from "@/hooks/use-recent-work";
import { getWorkTitle } from "@/libs/time-entries";

import { useTimerControls } from "./use-timer-controls";

const CHIP_COUNT = 6;

/** Starts the timer on recent work in one tap. */
export function RecentWorkChips(): ReactNode {
  const recentWork = useRecentWork().slice(0, CHIP_COUNT);
  const { start } = useTimerControls();
  if (recentWork.length === 0) return null;

  return (
    <ChipRow>
      {recentWork.map((work) => (
        <Chip
          key={work.taskId ?? work.projectId}
          icon="play"
          label={getWorkTitle(work)}
          accessibilityLabel={`Start timer, ${getWorkTitle(work)}`}
          onPress={() => void start(work)}
        />
      ))}
    </ChipRow>
  );
}
