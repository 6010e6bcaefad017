import Big, { type BigSource } from "big.js";

/**
 * Converts typed or pasted text to a decimal string with a dot. One comma or dot is always the
 * decimal separator. Text with both, such as "1.234,50", is grouped by the one that comes first.
 * Anything else stays as typed, for the form's schema to refuse.
 */
export function parseDecimalInput(text: string): string {
  const compactText = text.replace(/\s/g, "");
  if (/^\d{1,3}(\.\d{3})+,\d*$/.test(compactText)) {
    return compactText.replaceAll(".", "").replace(",", ".");
  }
  if (/^\d{1,3}(,\d{3})+\.\d*$/.test(compactText)) {
    return compactText.replaceAll(",", "");
  }
  return compactText.replaceAll(",", ".");
}

export function formatDecimalInput(value: string, decimalSeparator: string): string {
  return value.replaceAll(".", decimalSeparator);
}

/** Drops a stored decimal's trailing zeros, down to `minimumDecimals`: "0.5000" gives "0.50". */
export function trimDecimal(value: BigSource, minimumDecimals = 0): string {
  const decimal = new Big(value);
  return decimal.round(minimumDecimals).eq(decimal)
    ? decimal.toFixed(minimumDecimals)
    : decimal.toFixed();
}
