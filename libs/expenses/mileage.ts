import Big, { type BigSource } from "big.js";

import type { DistanceUnit, Organization } from "@/api/generated/types.gen";

const KILOMETERS_PER_MILE = "1.609344";
export const MILEAGE_RATE_DECIMALS = 4;

type MileageSettings = Pick<Organization, "mileageRate" | "distanceUnit">;

/** Rounds half-up to 4 decimals, and drops trailing zeros after the second: "0.50", "0.655". */
export function toRateText(rate: BigSource): string {
  return new Big(rate).toFixed(MILEAGE_RATE_DECIMALS, Big.roundHalfUp).replace(/0{1,2}$/, "");
}

/** The organization's rate per `unit`, converted and rounded as the server does. */
export function getDefaultMileageRate(settings: MileageSettings, unit: DistanceUnit): string {
  const rate = new Big(settings.mileageRate);
  if (unit === settings.distanceUnit) return toRateText(rate);
  const convertedRate =
    unit === "mi" ? rate.times(KILOMETERS_PER_MILE) : rate.div(KILOMETERS_PER_MILE);
  return toRateText(convertedRate);
}
