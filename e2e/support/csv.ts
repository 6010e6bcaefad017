import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";

export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
  name = "march.csv",
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page
    .getByRole("button", { name: /^(Choose|Change|Import another).* file$|^Import another file$/ })
    .click();
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** Presses a button that opens the share sheet, and returns the shared file's text. */
export async function shareCsvText(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  return readFile(await (await download).path(), "utf8");
}

/** Exports from the screen that is open, and returns each row's cells by header. */
export async function exportRecords(page: Page): Promise<Record<string, string>[]> {
  const text = await shareCsvText(page, "Export CSV");
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}
