import { expect, type Page } from "@playwright/test";
import { format, subDays } from "date-fns";

import type { CsvEntity } from "@/api/generated/types.gen";

import type { Account } from "./accounts";

const ROWS_PER_DAY = 10;
const PROJECT_COUNT = 100;
const NOTE_PREFIX = "Imported row ";
const SCROLL_TIMEOUT_MS = 300_000;

const ENTITY_CELLS = {
  expense: { Type: "Meals", Amount: "12.50" },
  time: { Minutes: "30" },
} satisfies Partial<Record<CsvEntity, object>>;

/** Imports drafts of `account` that go back in time from yesterday, over 100 projects. */
export async function importNumberedRows(
  account: Account,
  entity: keyof typeof ENTITY_CELLS,
  rowCount: number,
): Promise<void> {
  const cells = ENTITY_CELLS[entity];
  const rows = Array.from({ length: rowCount }, (_, index) => [
    format(subDays(new Date(), 1 + Math.floor(index / ROWS_PER_DAY)), "yyyy-MM-dd"),
    `Project ${String(index % PROJECT_COUNT).padStart(2, "0")}`,
    `${NOTE_PREFIX}${index + 1}`,
    ...Object.values(cells),
  ]);
  await account.api.post("/csv/import", {
    entity,
    dryRun: false,
    options: { createMissing: true },
    rows: [["Date", "Project", "Note", ...Object.keys(cells)], ...rows],
  });
}

/**
 * Scrolls the list of `importNumberedRows` until its last row is mounted. Returns the number of
 * mounted rows at each step.
 */
export async function countRowsWhileScrolling(page: Page, rowCount: number): Promise<number[]> {
  const rows = page.getByText(NOTE_PREFIX);
  await expect(rows.first()).toBeVisible();
  const mountedRowCounts: number[] = [];

  async function scrollToEnd(): Promise<string[]> {
    await rows.first().evaluate((row) => {
      let scrollView = row;
      while (getComputedStyle(scrollView).overflowY !== "auto") {
        scrollView = scrollView.parentElement!;
      }
      scrollView.scrollTop = scrollView.scrollHeight;
    });
    const notes = await rows.allTextContents();
    mountedRowCounts.push(notes.length);
    return notes;
  }

  await expect
    .poll(scrollToEnd, { intervals: [50], timeout: SCROLL_TIMEOUT_MS })
    .toContain(`${NOTE_PREFIX}${rowCount}`);
  return mountedRowCounts;
}
