import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { distanceUnitSchema } from "@/api/generated/zod.gen";
import { mileageRateTextSchema } from "@/components/expenses/form/form-schema";
import {
  FormSheet,
  InlineTextField,
  nameSchema,
  optionalDecimalTextSchema,
  PickerField,
  TextField,
  useZodForm,
} from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useLookupOptions } from "@/hooks/use-lookups";
import { useTimeZoneOptions, useUpdateOrganization } from "@/hooks/use-organization";
import { getWeekdayOptions } from "@/libs/date-format";
import { trimDecimal } from "@/libs/decimal-input";
import { DISTANCE_UNIT_OPTIONS } from "@/libs/expenses/mileage";

const organizationFormSchema = z.object({
  name: nameSchema,
  baseCurrency: z.string(),
  timeZone: z.string(),
  weekStartDay: z.string().transform(Number),
  distanceUnit: distanceUnitSchema,
  mileageRate: mileageRateTextSchema,
  receiptThreshold: optionalDecimalTextSchema({ maxDecimals: 2, allowZero: true }),
});

export function OrganizationForm(): ReactNode {
  const { organization } = useCurrentUser();
  const updateOrganization = useUpdateOrganization();
  const currencyOptions = useLookupOptions("currency");
  const timeZoneOptions = useTimeZoneOptions();
  const { showSuccess } = useOutcome();
  const form = useZodForm(organizationFormSchema, {
    ...organization,
    mileageRate: trimDecimal(organization.mileageRate, 2),
    weekStartDay: String(organization.weekStartDay),
    receiptThreshold: organization.receiptThreshold ?? "",
  });
  const { control } = form;
  const [baseCurrency, distanceUnit] = useWatch({
    control,
    name: ["baseCurrency", "distanceUnit"],
  });

  return (
    <FormSheet
      title="Organization"
      form={form}
      onSave={async (values) => {
        await updateOrganization.mutateAsync(values);
        showSuccess("Organization saved");
      }}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <RowGroup title="Money" footer="It can't change once there are expenses.">
        <PickerField
          control={control}
          name="baseCurrency"
          label="Base currency"
          options={currencyOptions}
          fallbackLabel={baseCurrency}
        />
      </RowGroup>
      <RowGroup
        footer={`An expense above this amount in ${baseCurrency} is flagged when it has no receipt.`}
      >
        <InlineTextField
          decimal
          control={control}
          name="receiptThreshold"
          label="Receipt needed above"
          placeholder="Never"
        />
      </RowGroup>
      <RowGroup title="Mileage">
        <PickerField
          control={control}
          name="distanceUnit"
          label="Unit"
          options={DISTANCE_UNIT_OPTIONS}
        />
        <InlineTextField
          decimal
          control={control}
          name="mileageRate"
          label="Rate"
          suffix={`${baseCurrency} per ${distanceUnit}`}
        />
      </RowGroup>
      <RowGroup title="Calendar" footer="Timesheets that are already submitted keep their weeks.">
        <PickerField
          control={control}
          name="timeZone"
          label="Time zone"
          options={timeZoneOptions}
          fallbackLabel={organization.timeZone}
        />
        <PickerField
          control={control}
          name="weekStartDay"
          label="Week starts on"
          options={getWeekdayOptions()}
        />
      </RowGroup>
    </FormSheet>
  );
}
