import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { z } from "zod";

import { signUpSchema } from "@/api/generated/zod.gen";
import { PasswordField, TextField } from "@/components/form";

type AccountFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField<Values>>;

// A keyboard's suggestion ends with a space.
export const emailTextSchema = z.string().trim().pipe(signUpSchema.shape.email);

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactNode {
  return (
    <TextField
      icon="mail"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactNode {
  const hint = `At least ${signUpSchema.shape.password.minLength} characters.`;
  return <PasswordField isNew icon="lock" hint={hint} returnKeyType="go" {...props} />;
}

export function CodeField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="key"
      placeholder="XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      {...props}
    />
  );
}

/** Spread into a field so that the keyboard's Next key calls `focusNext` and stays open. */
export function buildNextKeyProps(focusNext: () => void) {
  return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focusNext } as const;
}
