import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TimesheetScreen } from "@/components/timesheets/timesheet-screen";

export default function TimesheetRoute(): ReactNode {
  return <TimesheetScreen {...useLocalSearchParams<{ id: string }>()} />;
}
