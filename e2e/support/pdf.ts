import { PDFiumLibrary, type PDFiumPage } from "@hyzyla/pdfium";

export interface Pdf {
  bytes: Buffer;
  pages: PDFiumPage[];
}

export interface PageImage {
  width: number;
  height: number;
  /** `#RRGGBB` of each pixel, row by row. */
  colors: string[];
}

export async function loadPdf(bytes: Buffer): Promise<Pdf> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  return { bytes, pages: [...document.pages()] };
}

/** Renders at one pixel per point. */
export async function renderPage(page: PDFiumPage): Promise<PageImage> {
  const { width, height, data } = await page.render({ scale: 1, render: "bitmap" });
  const pixels = Buffer.from(data).toString("hex").toUpperCase().match(/.{8}/g) ?? [];
  return { width, height, colors: pixels.map((rgba) => `#${rgba.slice(0, 6)}`) };
}

export function countImages({ pages }: Pdf): number {
  return pages.flatMap((page) => [...page.objects()]).filter(({ type }) => type === "image").length;
}
