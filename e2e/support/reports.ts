import { expect, type Page } from "@playwright/test";
import { execFileSync } from "node:child_process";

import type { Report } from "@/api/generated/types.gen";
import { buildExpenseRow, buildReport, buildTimeRow } from "@/testing/report-factory";

import { getApiUrl } from "./environment";

const MAX_OUTPUT_BYTES = 100 * 1024 * 1024;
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

/** Presses Share on the preview and returns the path of the file that the share sheet received. */
export async function sharePdf(page: Page): Promise<string> {
  const download = page.waitForEvent("download", { timeout: PDF_TIMEOUT_MS });
  await page.getByRole("button", { name: "Share" }).click();
  return (await download).path();
}

/** Runs a program of poppler-utils and returns its output. */
export function runPoppler(program: string, ...options: string[]): Buffer {
  return execFileSync(program, options, { maxBuffer: MAX_OUTPUT_BYTES });
}

export function readPageTexts(pdfPath: string): string[] {
  return runPoppler("pdftotext", "-layout", pdfPath, "-").toString().split("\f").slice(0, -1);
}

export interface PageImage {
  width: number;
  height: number;
  /** `#RRGGBB` of each pixel, row by row. */
  colors: string[];
}

/** Renders a page at one pixel per point. */
export function renderPage(pdfPath: string, pageNumber: number): PageImage {
  const range = ["-f", String(pageNumber), "-l", String(pageNumber)];
  const image = runPoppler("pdftoppm", "-r", "72", ...range, pdfPath);
  const [header = "", width, height] =
    /^P6\s(\d+)\s(\d+)\s255\s/.exec(image.toString("latin1")) ?? [];
  const pixels = image.subarray(header.length).toString("hex").toUpperCase().match(/.{6}/g) ?? [];
  return { width: Number(width), height: Number(height), colors: pixels.map((hex) => `#${hex}`) };
}
