import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditProjectSheet, NewProjectSheet } from "@/components/projects/project-sheets";

export default function ProjectFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditProjectSheet projectId={id} /> : <NewProjectSheet />;
}
