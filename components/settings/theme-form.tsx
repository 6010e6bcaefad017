import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { signInImageSchema } from "@/api/generated/zod.gen";
import {
  ColorField,
  FieldLabel,
  FormSheet,
  hexColorSchema,
  SegmentedField,
  useZodForm,
} from "@/components/form";
import { HeadlineCard, Text, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useUpdateOrganization } from "@/hooks/use-organization";
import { ThemeProvider, useTheme } from "@/theme";

import { LogoField } from "./logo-field";

const SIGN_IN_IMAGE_OPTIONS = [
  { value: "logo", label: "Company logo" },
  { value: "photo", label: "Last user's photo" },
];

const themeFormSchema = z.object({
  logoKey: z.string().nullable(),
  themeColor: hexColorSchema,
  signInImage: signInImageSchema,
});

export function ThemeForm(): ReactNode {
  const { organization } = useCurrentUser();
  const { scheme } = useTheme();
  const updateOrganization = useUpdateOrganization();
  const { showSuccess } = useOutcome();
  const form = useZodForm(themeFormSchema, organization);
  const { control } = form;
  const typedColor = useWatch({ control, name: "themeColor" });
  const previewColor = hexColorSchema.safeParse(typedColor).data ?? organization.themeColor;

  return (
    <ThemeProvider appearance={scheme} themeColor={previewColor}>
      <FormSheet
        title="Logo and color"
        form={form}
        onSave={async (values) => {
          await updateOrganization.mutateAsync(values);
          showSuccess("Saved for everyone");
        }}
      >
        <HeadlineCard>
          <View>
            <Text variant="captionStrong" color="onHeadlineSecondary">
              Preview
            </Text>
            <Text variant="heading" color="onHeadline">
              {organization.name}
            </Text>
          </View>
          <Text variant="caption" color="onHeadlineSecondary">
            Pale colors are deepened to stay readable.
          </Text>
        </HeadlineCard>
        <ColorField control={control} name="themeColor" label="Theme color" />
        <LogoField control={control} name="logoKey" label="Logo" hint="For sign-in and reports" />
        <View>
          <FieldLabel label="The sign-in screen shows" />
          <SegmentedField
            control={control}
            name="signInImage"
            label="The sign-in screen shows"
            options={SIGN_IN_IMAGE_OPTIONS}
          />
        </View>
      </FormSheet>
    </ThemeProvider>
  );
}
