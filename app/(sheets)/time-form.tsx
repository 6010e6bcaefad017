import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TimeFormScreen, type TimeFormParameters } from "@/components/time/time-form-screen";

export default function TimeFormRoute(): ReactNode {
  return <TimeFormScreen {...useLocalSearchParams<TimeFormParameters>()} />;
}
