import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  PROGRESS_UPDATE_TITLE,
  ProgressUpdateForm,
} from "@/components/reports/progress-update-form";
import { NoPermissionSheet } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

export default function ProgressUpdateScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const canSend = useCan()("report", "add");
  if (!canSend) return <NoPermissionSheet title={PROGRESS_UPDATE_TITLE} />;
  return <ProgressUpdateForm projectId={projectId} />;
}
