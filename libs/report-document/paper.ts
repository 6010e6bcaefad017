/** In points (1/72 inch). */
export interface PaperSize {
  width: number;
  height: number;
}

export const A4: PaperSize = { width: 595, height: 842 };
export const LETTER: PaperSize = { width: 612, height: 792 };

/** The territories for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGIONS = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

const PIXELS_PER_POINT = 96 / 72;

export const PAGE_MARGIN = 56;

export function choosePaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? LETTER : A4;
}

export function getPageWidth(paper: PaperSize): number {
  return Math.floor(paper.width * PIXELS_PER_POINT);
}

/** Slightly less than the paper, because a page that rounds up would add a blank sheet. */
export function getPageHeight(paper: PaperSize): number {
  return Math.floor(paper.height * PIXELS_PER_POINT) - 3;
}

export function getContentWidth(paper: PaperSize): number {
  return getPageWidth(paper) - 2 * PAGE_MARGIN;
}
