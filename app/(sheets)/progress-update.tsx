import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProgressUpdateForm } from "@/components/reports/progress-update-form";

export default function ProgressUpdateScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProgressUpdateForm projectId={projectId} />;
}
