import { getCalendars, getLocales } from "expo-localization";

import type { SignUp } from "@/api/generated/types.gen";

type RegionalDefaults = Required<
  Pick<SignUp, "baseCurrency" | "distanceUnit" | "timeZone" | "weekStartDay">
>;

/** Returns the settings that a new organization takes from its creator's phone. */
export function getRegionalDefaults(): RegionalDefaults {
  const [{ currencyCode, measurementSystem }] = getLocales();
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    baseCurrency: currencyCode ?? "USD",
    distanceUnit: measurementSystem === "us" || measurementSystem === "uk" ? "mi" : "km",
    timeZone: timeZone ?? "UTC",
    // expo-localization counts from Sunday = 1, and the API from Sunday = 0.
    weekStartDay: firstWeekday === null ? 1 : firstWeekday - 1,
  };
}
