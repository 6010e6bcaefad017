import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectRateList } from "@/components/projects/project-rate-list";

export default function ProjectRatesScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectRateList projectId={projectId} />;
}
