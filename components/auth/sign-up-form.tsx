import type { ReactNode } from "react";
import { z } from "zod";

import type { SignUpSession } from "@/api/generated/types.gen";
import { signUpSchema } from "@/api/generated/zod.gen";
import {
  FormError,
  nameSchema,
  PickerField,
  TextField,
  useFormSubmit,
  useZodForm,
} from "@/components/form";
import { Button, RowGroup, SectionHeader } from "@/components/ui";
import { useIsoCurrencyOptions } from "@/hooks/use-lookups";
import { useCreateOrganization } from "@/hooks/use-session";
import { getRegionalDefaults } from "@/libs/regional-defaults";

import { buildNextKeyProps, EmailField, emailTextSchema, NewPasswordField } from "./account-fields";

const formSchema = z.object({
  name: nameSchema,
  branchName: nameSchema,
  baseCurrency: signUpSchema.shape.baseCurrency,
  displayName: nameSchema,
  email: emailTextSchema,
  password: signUpSchema.shape.password,
});

export function SignUpForm({
  onCreated,
}: {
  onCreated: (session: SignUpSession) => void;
}): ReactNode {
  const createOrganization = useCreateOrganization();
  const currencyOptions = useIsoCurrencyOptions();
  const regionalDefaults = getRegionalDefaults();
  const form = useZodForm(formSchema, {
    name: "",
    branchName: "Main office",
    baseCurrency: regionalDefaults.baseCurrency,
    displayName: "",
    email: "",
    password: "",
  });
  const { control } = form;
  const { submit, isSubmitting } = useFormSubmit(form, async (values) =>
    onCreated(await createOrganization.mutateAsync({ ...regionalDefaults, ...values })),
  );

  return (
    <>
      <SectionHeader title="Your organization" />
      <TextField
        control={control}
        name="name"
        label="Organization name"
        icon="briefcase"
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus("branchName"))}
      />
      <TextField
        control={control}
        name="branchName"
        label="First branch"
        icon="map-pin"
        hint="A store, location or department. Add more later."
        {...buildNextKeyProps(() => form.setFocus("displayName"))}
      />
      <RowGroup footer="Budgets and reports add up in this currency.">
        <PickerField
          control={control}
          name="baseCurrency"
          label="Base currency"
          options={currencyOptions}
          fallbackLabel={regionalDefaults.baseCurrency}
          disabled={currencyOptions.length === 0}
        />
      </RowGroup>
      <SectionHeader title="Your account" />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        icon="user"
        autoCapitalize="words"
        autoComplete="name"
        {...buildNextKeyProps(() => form.setFocus("email"))}
      />
      <EmailField
        control={control}
        name="email"
        label="Email"
        {...buildNextKeyProps(() => form.setFocus("password"))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Create organization" loading={isSubmitting} onPress={submit} />
    </>
  );
}
