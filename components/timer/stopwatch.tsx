import type { ReactNode } from "react";

import { Text } from "@/components/ui";
import { useElapsedUnits } from "@/hooks/use-clock";
import { formatStopwatch } from "@/libs/duration-format";
import type { ColorName, TextVariant } from "@/theme";

type StopwatchProps = { startedAt: number | undefined; variant: TextVariant; color: ColorName };

/** The only component that renders every second. */
export function Stopwatch({ startedAt, variant, color }: StopwatchProps): ReactNode {
  const elapsedSeconds = useElapsedUnits(startedAt, 1000);
  return (
    <Text role="timer" variant={variant} color={color} tabular>
      {formatStopwatch(elapsedSeconds)}
    </Text>
  );
}
