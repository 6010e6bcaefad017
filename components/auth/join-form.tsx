import type { ReactNode } from "react";

import { inviteAcceptanceSchema } from "@/api/generated/zod.gen";
import { FormError, useFormSubmit, useZodForm } from "@/components/form";
import { Button } from "@/components/ui";
import { useAcceptInvite } from "@/hooks/use-session";

import { buildNextKeyProps, CodeField, NewPasswordField } from "./account-fields";

const formSchema = inviteAcceptanceSchema.omit({ deviceKey: true });

export function JoinForm({ initialCode }: { initialCode: string }): ReactNode {
  const acceptInvite = useAcceptInvite();
  const form = useZodForm(formSchema, { inviteCode: initialCode, password: "" });
  const { control } = form;
  const { submit, isSubmitting } = useFormSubmit(form, acceptInvite.mutateAsync);

  return (
    <>
      <CodeField
        control={control}
        name="inviteCode"
        label="Invite code"
        autoFocus={initialCode === ""}
        {...buildNextKeyProps(() => form.setFocus("password"))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="Choose a password"
        autoFocus={initialCode !== ""}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Join" loading={isSubmitting} onPress={submit} />
    </>
  );
}
