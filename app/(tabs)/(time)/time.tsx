import type { ReactNode } from "react";

import { WeekScreen } from "@/components/time/week-screen";
import { NoPermissionState, Screen } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

export default function TimeRoute(): ReactNode {
  const can = useCan();
  if (can("time", "view")) return <WeekScreen />;
  return (
    <Screen title="Time">
      <NoPermissionState />
    </Screen>
  );
}
