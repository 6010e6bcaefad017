import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, RowGroup, SectionHeader } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";

import { ShortcutRow } from "./shortcut-row";

/** Home while the user's branches have no project. */
export function FirstSteps(): ReactNode {
  const can = useCan();
  const { isAdministrator } = useCurrentUser();

  if (!can("project", "add")) {
    return (
      <EmptyState
        icon="briefcase"
        title="No projects yet"
        message={
          can("time", "add") || can("expense", "add")
            ? "You can log time and expenses once a manager creates a project in your branch."
            : "Projects of your branches appear here once a manager creates them."
        }
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="briefcase"
        title="Create your first project"
        message="Projects hold your tasks, time and expenses, and keep them within budget."
        action={{ label: "New project", onPress: () => router.push("/project-form") }}
      />
      {isAdministrator && (
        <>
          <SectionHeader title="Set up your team" />
          <RowGroup>
            <ShortcutRow
              icon="user-plus"
              accent="teal"
              title="Invite people"
              subtitle="They join with a code"
              href="/invite-form"
            />
            <ShortcutRow
              icon="image"
              accent="pink"
              title="Add your logo and color"
              subtitle="For sign-in and reports"
              href="/theme-form"
            />
            <ShortcutRow
              icon="upload"
              accent="blue"
              title="Import from a CSV file"
              subtitle="Bring your history with you"
              href="/import-export"
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
