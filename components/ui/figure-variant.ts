import type { TextVariant } from "@/theme";

/** A longer text does not fit a card on a 320-point screen in the largest type. */
const MAX_LARGE_FIGURE_LENGTH = 11;

/** Returns the type for a card's main figure. */
export function getFigureVariant(text: string): TextVariant {
  return text.length > MAX_LARGE_FIGURE_LENGTH ? "heading" : "figure";
}
