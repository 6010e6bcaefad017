import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProjectDetail } from "@/components/projects/project-detail";

export default function ProjectScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectDetail projectId={id} />;
}
