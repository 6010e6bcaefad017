import type { ReactNode } from "react";

import { passwordChangeSchema } from "@/api/generated/zod.gen";
import { buildNextKeyProps, NewPasswordField } from "@/components/auth/account-fields";
import { FormSheet, PasswordField, useZodForm } from "@/components/form";
import { Banner, useOutcome } from "@/components/ui";
import { useChangePassword } from "@/hooks/use-account";

export function PasswordForm(): ReactNode {
  const changePassword = useChangePassword();
  const { showSuccess } = useOutcome();
  const form = useZodForm(passwordChangeSchema, { currentPassword: "", newPassword: "" });

  return (
    <FormSheet
      title="Change password"
      form={form}
      onSave={(change) =>
        changePassword.mutateAsync(change).then(() => showSuccess("Password changed"))
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock"
        autoFocus
        {...buildNextKeyProps(() => form.setFocus("newPassword"))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
      />
      <Banner message="This signs you out on your other devices." />
    </FormSheet>
  );
}
