import type { ReactNode } from "react";
import { z } from "zod";

import { FormSheet, nameSchema, TextField, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useUpdateProfile } from "@/hooks/use-account";
import { useCurrentUser } from "@/hooks/use-current-user";

const formSchema = z.object({ displayName: nameSchema });

export function NameForm(): ReactNode {
  const { displayName } = useCurrentUser().user;
  const updateProfile = useUpdateProfile();
  const { showSuccess } = useOutcome();
  const form = useZodForm(formSchema, { displayName });

  return (
    <FormSheet
      title="Your name"
      form={form}
      onSave={(values) => updateProfile.mutateAsync(values).then(() => showSuccess("Name saved"))}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Your team sees it on tasks, approvals and reports."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
    </FormSheet>
  );
}
