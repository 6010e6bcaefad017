import { formatDuration } from "@/libs/duration-format";
import { formatMoney } from "@/libs/number-format";

import { buildSpacer, stackBlocks } from "./blocks";
import type { DocumentBrand } from "./brand";
import { renderPages } from "./pages";
import { getContentWidth, getPageHeight, getPageWidth, type PaperSize } from "./paper";
import { SCREEN_GAP } from "./style-sheet";
import { buildFigureBand, buildTitle } from "./summary";

/** A small sheet, so that the header and the footer are both legible on a phone. */
const SAMPLE_PAPER: PaperSize = { width: 440, height: 290 };

export const SAMPLE_ASPECT_RATIO =
  (getPageWidth(SAMPLE_PAPER) + 2 * SCREEN_GAP) /
  (getPageHeight(SAMPLE_PAPER) + 2 * SCREEN_GAP + 2);

/** Returns a one-page sample that uses the header, footer, font and color as a report does. */
export function renderBrandingSample(brand: DocumentBrand, currency: string): string {
  const width = getContentWidth(SAMPLE_PAPER);
  const figures = [
    { label: "Hours", value: formatDuration(2550) },
    { label: "Expenses", value: formatMoney("1280.00", currency) },
  ];
  const block = stackBlocks([
    buildTitle("Time and expense report", "Sample project", width),
    buildSpacer(16),
    buildFigureBand(figures, width),
  ]);
  return renderPages("Sample report", [{ block }], brand, SAMPLE_PAPER);
}
