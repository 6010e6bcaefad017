import type { ReactNode } from "react";
import { z } from "zod";

import { passwordResetSchema } from "@/api/generated/zod.gen";
import { FormError, useFormSubmit, useZodForm } from "@/components/form";
import { Button } from "@/components/ui";
import { useRequestPasswordReset, useResetPassword } from "@/hooks/use-account";

import {
  buildNextKeyProps,
  CodeField,
  EmailField,
  emailTextSchema,
  NewPasswordField,
} from "./account-fields";

const requestSchema = z.object({ email: emailTextSchema });

type ResetRequestFormProps = { initialEmail: string; onSent: (email: string) => void };

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps): ReactNode {
  const requestReset = useRequestPasswordReset();
  const form = useZodForm(requestSchema, { email: initialEmail });
  const { submit, isSubmitting } = useFormSubmit(form, async (request) => {
    await requestReset.mutateAsync(request);
    onSent(request.email);
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoFocus={initialEmail === ""}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button label="Send code" loading={isSubmitting} onPress={submit} />
    </>
  );
}

export function NewPasswordForm({ onReset }: { onReset: () => void }): ReactNode {
  const resetPassword = useResetPassword();
  const form = useZodForm(passwordResetSchema, { resetCode: "", password: "" });
  const { control } = form;
  const { submit, isSubmitting } = useFormSubmit(form, async (reset) => {
    await resetPassword.mutateAsync(reset);
    onReset();
  });

  return (
    <>
      <CodeField
        control={control}
        name="resetCode"
        label="Reset code"
        autoFocus
        {...buildNextKeyProps(() => form.setFocus("password"))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Set password" loading={isSubmitting} onPress={submit} />
    </>
  );
}
