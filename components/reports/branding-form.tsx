import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import type { Branding } from "@/api/generated/types.gen";
import { brandingInputSchema, reportFontSchema } from "@/api/generated/zod.gen";
import {
  ColorField,
  FieldLabel,
  FormSheet,
  hexColorSchema,
  SegmentedField,
  TextField,
  useZodForm,
} from "@/components/form";
import { LogoField } from "@/components/settings/logo-field";
import { useOutcome } from "@/components/ui";
import { useUpdateBranding } from "@/hooks/use-branding";
import { useCurrentUser } from "@/hooks/use-current-user";
import { REPORT_FONTS } from "@/theme/report-fonts";

import { BrandingSample } from "./branding-sample";

export const BRANDING_TITLE = "Report branding";

const FONT_OPTIONS = Object.entries(REPORT_FONTS).map(([value, { name }]) => ({
  value,
  label: name,
}));

const brandingTextSchema = brandingInputSchema.shape.headerText.unwrap().unwrap();

const brandingFormSchema = z.object({
  font: reportFontSchema,
  headerText: brandingTextSchema,
  footerText: brandingTextSchema,
  primaryColor: hexColorSchema,
  logoKey: z.string().nullable(),
});

export function BrandingForm({ branding }: { branding: Branding }): ReactNode {
  const { organization } = useCurrentUser();
  const { showSuccess } = useOutcome();
  const updateBranding = useUpdateBranding();
  const form = useZodForm(brandingFormSchema, branding);
  const { control } = form;

  return (
    <FormSheet
      title={BRANDING_TITLE}
      form={form}
      onSave={async (values) => {
        await updateBranding.mutateAsync(values);
        showSuccess("Branding saved");
      }}
    >
      <BrandingSample control={control} savedColor={branding.primaryColor} />
      <View>
        <FieldLabel label="Font" />
        <SegmentedField control={control} name="font" label="Font" options={FONT_OPTIONS} />
      </View>
      <ColorField control={control} name="primaryColor" label="Color" />
      <LogoField
        control={control}
        name="logoKey"
        label="Logo"
        hint={organization.logoKey ? "Replaces the company logo" : "Shown on every page"}
      />
      <TextField
        multiline
        control={control}
        name="headerText"
        label="Header"
        placeholder="Address and contact details"
      />
      <TextField
        multiline
        control={control}
        name="footerText"
        label="Footer"
        placeholder="Registration number, terms or a thank-you"
      />
    </FormSheet>
  );
}
