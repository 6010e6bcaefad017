import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { z } from "zod";

import { hasErrorCode } from "@/api/errors";
import { credentialsSchema } from "@/api/generated/zod.gen";
import { FormError, PasswordField, useFormSubmit, useZodForm } from "@/components/form";
import { Button } from "@/components/ui";
import { useMarkUserVerified } from "@/hooks/use-biometrics";
import { useSignIn } from "@/hooks/use-session";
import { getErrorMessage } from "@/libs/error-messages";

import { buildNextKeyProps, EmailField, emailTextSchema } from "./account-fields";

const formSchema = z.object({ email: emailTextSchema, password: credentialsSchema.shape.password });

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const signIn = useSignIn();
  const markUserVerified = useMarkUserVerified();
  const form = useZodForm(formSchema, { email: initialEmail, password: "" });
  const { control, resetField } = form;
  const pathname = usePathname();

  // The form stays mounted behind Forgot password, and its old error would outlive the reset.
  useEffect(() => resetField("password"), [pathname, resetField]);

  const { submit, isSubmitting } = useFormSubmit(form, async (credentials) => {
    try {
      await signIn.mutateAsync(credentials);
      await markUserVerified();
    } catch (error) {
      if (!hasErrorCode(error, "invalid_credentials")) throw error;
      form.setError("password", { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label="Email"
        hideLabel
        {...buildNextKeyProps(() => form.setFocus("password"))}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hideLabel
        icon="lock"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
    </>
  );
}
