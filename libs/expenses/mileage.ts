import Big from "big.js";

import type { DistanceUnit, Organization } from "@/api/generated/types.gen";
import { trimDecimal } from "@/libs/decimal-input";

const KILOMETERS_PER_MILE = "1.609344";
export const MILEAGE_RATE_DECIMALS = 4;

export const DISTANCE_UNIT_OPTIONS: { value: DistanceUnit; label: string }[] = [
  { value: "km", label: "Kilometers" },
  { value: "mi", label: "Miles" },
];

type MileageSettings = Pick<Organization, "mileageRate" | "distanceUnit">;

/** The organization's rate per `unit`, converted and rounded as the server does. */
export function getDefaultMileageRate(settings: MileageSettings, unit: DistanceUnit): string {
  const rate = new Big(settings.mileageRate);
  if (unit === settings.distanceUnit) return trimDecimal(rate, 2);
  const convertedRate =
    unit === "mi" ? rate.times(KILOMETERS_PER_MILE) : rate.div(KILOMETERS_PER_MILE);
  return trimDecimal(convertedRate.round(MILEAGE_RATE_DECIMALS, Big.roundHalfUp), 2);
}
