import Big from "big.js";

const MINUTES_PER_HOUR = 60;
const HOUR_UNIT = "(?:h|hrs?|hours?)";
const MINUTE_UNIT = "(?:m|mins?|minutes?)";

const WHOLE_MINUTES_PATTERN = new RegExp(`^(\\d+) ?${MINUTE_UNIT}?$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  `^(\\d*) ?(?::|${HOUR_UNIT}) ?([0-5]?\\d) ?${MINUTE_UNIT}?$`,
);
const DECIMAL_HOURS_PATTERN = new RegExp(`^(\\d*\\.?\\d+) ?${HOUR_UNIT}?$`);

/**
 * Returns the minutes in "90", "1:30", "1h30" or "1.5h", or null when `text` is none of these.
 * Without a unit, a whole number is minutes and a decimal number is hours.
 */
export function parseDuration(text: string): number | null {
  const duration = text.trim().toLowerCase().replace(",", ".").replace(/\s+/g, " ");

  const [, wholeMinutes] = WHOLE_MINUTES_PATTERN.exec(duration) ?? [];
  if (wholeMinutes) return Number(wholeMinutes);

  const [, hours, minutes] = HOURS_AND_MINUTES_PATTERN.exec(duration) ?? [];
  if (minutes) return Number(hours) * MINUTES_PER_HOUR + Number(minutes);

  const [, decimalHours] = DECIMAL_HOURS_PATTERN.exec(duration) ?? [];
  if (decimalHours) return new Big(decimalHours).times(MINUTES_PER_HOUR).round().toNumber();

  return null;
}
