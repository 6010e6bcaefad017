import type { ReactNode } from "react";

import { TimerBoundary } from "@/components/timer/timer-boundary";
import { TimerReview } from "@/components/timer/timer-review";

export default function TimerReviewRoute(): ReactNode {
  return <TimerBoundary Content={TimerReview} />;
}
