import type { ReactNode } from "react";

import { recoveryCodeRequestSchema } from "@/api/generated/zod.gen";
import { RecoveryCodeCard } from "@/components/auth/recovery-code-card";
import { FormSheet, PasswordField, useZodForm } from "@/components/form";
import { Banner, NoPermissionSheet, Sheet } from "@/components/ui";
import { useRenewRecoveryCode } from "@/hooks/use-account";
import { useCurrentUser } from "@/hooks/use-current-user";

const TITLE = "Recovery code";

export function RecoveryCodeSheet(): ReactNode {
  const { isAdministrator, hasRecoveryCode } = useCurrentUser();
  const renewCode = useRenewRecoveryCode();
  const form = useZodForm(recoveryCodeRequestSchema, { password: "" });

  if (!isAdministrator) {
    return <NoPermissionSheet title={TITLE} />;
  }

  if (renewCode.data) {
    return (
      <Sheet title={TITLE} cancelLabel="Done">
        <RecoveryCodeCard recoveryCode={renewCode.data.recoveryCode} />
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={TITLE}
      saveLabel="Create"
      form={form}
      onSave={renewCode.mutateAsync}
      // The sheet stays open to show the code.
      onSaved={() => form.reset()}
    >
      <Banner
        icon="shield"
        message={`If you lose your phone, a recovery code authorizes a new one. Enter your password to ${hasRecoveryCode ? "replace your code" : "create one"}.`}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        icon="lock"
        autoFocus
      />
    </FormSheet>
  );
}
