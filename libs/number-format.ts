import Big, { type BigSource } from "big.js";

import { getNumberFormat } from "./intl-formats";
import { getDeviceLocale } from "./locale";

function countDecimals(value: BigSource): number {
  return new Big(value).toFixed().split(".")[1]?.length ?? 0;
}

function formatNumber(value: BigSource, options: Intl.NumberFormatOptions): string {
  // Hermes formats only doubles. Their 15 digits hold the largest amount, which has 14.
  return getNumberFormat(getDeviceLocale().languageTag, options).format(new Big(value).toNumber());
}

function usesMinorUnit(currency: string): boolean {
  const format = getNumberFormat("en-US", { style: "currency", currency });
  return format.resolvedOptions().maximumFractionDigits !== 0;
}

/** Formats an amount without hiding a stored digit. `compact` omits decimals that are all zero. */
export function formatMoney(
  amount: BigSource,
  currency: string,
  { compact = false }: { compact?: boolean } = {},
): string {
  const storedDecimalCount = countDecimals(amount);
  const omitsDecimals = storedDecimalCount === 0 && (compact || !usesMinorUnit(currency));
  const decimalCount = omitsDecimals ? 0 : Math.max(storedDecimalCount, 2);
  return formatNumber(amount, {
    style: "currency",
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Formats a rate or distance with all of its significant decimals. */
export function formatDecimal(value: BigSource, minimumDecimals = 0): string {
  const decimalCount = Math.max(countDecimals(value), minimumDecimals);
  return formatNumber(value, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function formatInteger(value: number): string {
  return formatNumber(value, { maximumFractionDigits: 0 });
}

export function formatPercent(fraction: number): string {
  return formatNumber(fraction, { style: "percent", maximumFractionDigits: 0 });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function getCurrencySymbol(currency: string): string {
  // Hermes on iOS has no formatToParts, so the symbol is what remains without the digits.
  return formatMoney(0, currency, { compact: true }).replace(/[\p{Nd}\p{Cf}\s]/gu, "");
}
