import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";

/** `subject` completes "Nobody else can approve …". */
export function NoApproverBanner({ subject = "this" }: { subject?: string }): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const advice = isAdministrator
    ? "Invite an approver."
    : "Ask an administrator to invite an approver.";
  const inviteAction = { label: "Invite", onPress: () => router.push("/invite-form") };
  return (
    <Banner
      tone="primary"
      icon="user-plus"
      message={`Nobody else can approve ${subject} yet. ${advice}`}
      action={isAdministrator ? inviteAction : undefined}
    />
  );
}
