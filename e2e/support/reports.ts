import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import type { Report } from "@/api/generated/types.gen";
import { buildExpenseRow, buildReport, buildTimeRow } from "@/testing/report-factory";

import { getApiUrl } from "./environment";
import { loadPdf, type Pdf } from "./pdf";

const JAPANESE_FONT_PATH =
  require.resolve("@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2");
const PDF_TIMEOUT_MS = 90_000;

const SENTENCE = "Walked the second floor with the contractor and marked every changed outlet. ";
const NOTES = [
  "",
  "Call with the client",
  SENTENCE,
  SENTENCE.repeat(3),
  "",
  SENTENCE.repeat(8),
  "東京出張の打ち合わせ。".repeat(9),
];
const NAMES = ["Jonas Thiel", "Priya Raman", "Leo Castillo"];

/** Each note starts with `start_<index>` and ends with `end_<index>`, to show a split row. */
export function buildLongNoteReport(rowCount: number): Report {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const columns = {
      userName: NAMES[index % NAMES.length],
      note: `start_${index} ${NOTES[index % NOTES.length]} end_${index}`,
      isSubmitted: index % 11 === 2,
    };
    return index % 4 === 2 ? buildExpenseRow(columns) : buildTimeRow(columns);
  });
  return buildReport(rows);
}

/** Opens the preview of `report`, for sizes that would take long to create through the API. */
export async function previewReport(page: Page, report: Report): Promise<void> {
  await page.route(`${getApiUrl()}/reports*`, (route) => route.fulfill({ json: report }));
  await page.goto("/reports/preview?options=%7B%7D");
  await expect(page.getByRole("button", { name: "Share" })).toBeVisible();
}

/** Stands in for the phone's Japanese system font, which the test machine may lack. */
async function addJapaneseFont(page: Page): Promise<void> {
  const source = `url(data:font/woff2;base64,${readFileSync(JAPANESE_FONT_PATH, "base64")})`;
  const fontFaces = [400, 600].map(
    (weight) =>
      `@font-face { font-family: Report; font-weight: ${weight}; src: ${source};
        unicode-range: U+3000-9FFF; }`,
  );
  await page.evaluate((css) => {
    const renderPdf = window.renderPdf!;
    window.renderPdf = (html, pageSize) =>
      renderPdf(html.replace("</style>", `${css}</style>`), pageSize);
  }, fontFaces.join(""));
}

/** Presses Share on the preview and returns the PDF that the share sheet received. */
export async function sharePdf(page: Page): Promise<Pdf> {
  await addJapaneseFont(page);
  const download = page.waitForEvent("download", { timeout: PDF_TIMEOUT_MS });
  await page.getByRole("button", { name: "Share" }).click();
  return loadPdf(readFileSync(await (await download).path()));
}

/** Returns each page's text, with one space between words. */
export function readPageTexts({ pages }: Pdf): string[] {
  return pages.map((page) => page.getText().replace(/\s+/g, " ").trim());
}
