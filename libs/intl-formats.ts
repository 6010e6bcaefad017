// Constructing an Intl formatter costs far more than using one, most of all on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([languageTag, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(key, format);
  return format;
}

/** The formatter is fixed to UTC, so that it stays valid when the phone changes time zone. */
export function getUtcDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([languageTag, options]);
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" });
  dateFormats.set(key, format);
  return format;
}
