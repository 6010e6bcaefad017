import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReportBuilder } from "@/components/reports/report-builder";
import { NoPermissionState, Screen } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

export default function ReportsScreen(): ReactNode {
  const { projectId = null, uninvoiced } = useLocalSearchParams<{
    projectId?: string;
    uninvoiced?: string;
  }>();
  const can = useCan();
  const backLabel = projectId ? "Project" : "Back";

  if (!can("report", "view")) {
    return (
      <Screen title="Reports" backLabel={backLabel}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <ReportBuilder
      initialProjectId={projectId}
      startsUninvoiced={uninvoiced === "true"}
      backLabel={backLabel}
    />
  );
}
