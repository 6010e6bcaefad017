import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, Sheet } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

/** Takes the place of a form for a new record while no project is active. */
export function NoProjectSheet({ title }: { title: string }): ReactNode {
  const canAddProject = useCan()("project", "add");
  const nextStep = canAddProject ? "Create one first." : "Ask a manager to add one to your branch.";
  return (
    <Sheet title={title} cancelLabel="Close">
      <EmptyState
        icon="briefcase"
        title="No project yet"
        message={`Tasks, time and expenses belong to a project. ${nextStep}`}
        action={
          canAddProject
            ? { label: "New project", onPress: () => router.push("/project-form") }
            : undefined
        }
      />
    </Sheet>
  );
}
