import type { ReactNode } from "react";

import { TimerBoundary } from "@/components/timer/timer-boundary";
import { TimerForm } from "@/components/timer/timer-form";

export default function TimerFormRoute(): ReactNode {
  return <TimerBoundary Content={TimerForm} />;
}
