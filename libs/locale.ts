import { getLocales } from "expo-localization";

type DeviceLocale = { languageTag: string; decimalSeparator: string };

let cachedLocale: DeviceLocale | undefined;

/** Returns the phone's locale. It is read once, because formatters run for every list row. */
export function getDeviceLocale(): DeviceLocale {
  if (!cachedLocale) {
    const [{ languageTag, decimalSeparator }] = getLocales();
    cachedLocale = { languageTag, decimalSeparator: decimalSeparator ?? "." };
  }
  return cachedLocale;
}
