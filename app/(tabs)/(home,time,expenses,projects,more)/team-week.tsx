import type { ReactNode } from "react";

import { TeamWeekScreen } from "@/components/timesheets/team-week-screen";

export default function TeamWeekRoute(): ReactNode {
  return <TeamWeekScreen />;
}
