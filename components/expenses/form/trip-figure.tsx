import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { DistanceUnit } from "@/api/generated/types.gen";
import { AmountField } from "@/components/form";
import { DISTANCE_UNIT_OPTIONS, getDefaultMileageRate } from "@/libs/expenses/mileage";
import { multiplyMoney } from "@/libs/money";
import { formatMoney } from "@/libs/number-format";

import {
  distanceTextSchema,
  mileageRateTextSchema,
  type ExpenseFormSectionProps,
} from "./form-schema";
import { UnitChip } from "./unit-chip";

type TripFigureProps = ExpenseFormSectionProps & { autoFocus: boolean };

/** The distance with its unit and the amount that it gives. */
export function TripFigure({ form, context, autoFocus }: TripFigureProps): ReactNode {
  const { control, setValue } = form;
  const { organization } = context.currentUser;
  const [distanceText, unit, rateText] = useWatch({
    control,
    name: ["distance", "distanceUnit", "rate"],
  });

  const changeUnit = (newUnit: DistanceUnit): void => {
    setValue("distanceUnit", newUnit, { shouldDirty: true });
    if (rateText === getDefaultMileageRate(organization, unit)) {
      setValue("rate", getDefaultMileageRate(organization, newUnit));
    }
  };

  const formatBaseMoney = (value: string): string => formatMoney(value, organization.baseCurrency);
  const distance = distanceTextSchema.safeParse(distanceText).data ?? "0";
  const rate = mileageRateTextSchema.safeParse(rateText).data;
  const caption =
    rate &&
    `${formatBaseMoney(multiplyMoney(distance, rate))} at ${formatBaseMoney(rate)} per ${unit}`;

  return (
    <AmountField
      control={control}
      name="distance"
      label="Distance"
      caption={caption}
      autoFocus={autoFocus}
      trailing={
        <UnitChip label="Unit" options={DISTANCE_UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      }
    />
  );
}
