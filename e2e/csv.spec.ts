import type { Page } from "@playwright/test";

import type { CsvTable, ExpensePage } from "@/api/generated/types.gen";

import { expect, openTab, signIn, test } from "./support";
import { chooseCsvFile, shareCsvText } from "./support/csv";

const EXPENSE_HEADER = "Date,Project,Type,Merchant,Amount,Currency,Note";

function buildExpenseLine(amount: number, currency = "USD", note = ""): string {
  return `2026-03-10,Harbor Office,Meals,Café Müller,${amount}.00,${currency},${note}`;
}

function buildTimeFile(rowCount: number): string {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.UTC(2020, 0, 1 + Math.floor(index / 50))).toISOString().slice(0, 10);
    return `${date},Harbor Office,0:15,Entry ${index}`;
  });
  return ["Date,Project,Duration,Note", ...lines].join("\n");
}

function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

test.beforeEach(({ organization }) => organization.createProject());

test("acceptance check 10: nine of ten expenses are imported, and row 4 is reported", async ({
  page,
  organization,
}) => {
  const lines = Array.from({ length: 10 }, (_, index) =>
    buildExpenseLine(index + 1, index === 3 ? "XQZ" : "USD"),
  );
  await signIn(page, organization.administrator);
  await openTab(page, "More");
  await page.getByRole("button", { name: "Import and export" }).click();
  await page.getByRole("button", { name: /^Expenses and mileage/ }).click();

  await chooseCsvFile(page, [EXPENSE_HEADER, ...lines].join("\n"));
  await page.getByRole("button", { name: "Import 9 expenses" }).click();

  await expect(getHeading(page, "Imported 9 expenses")).toBeVisible();
  await expect(page.getByText("Row 4 · Currency")).toBeVisible();
  expect((await organization.administrator.api.get<ExpensePage>("/expenses")).items).toHaveLength(
    9,
  );
});

test("an export keeps a formula as text and imports back unchanged", async ({
  page,
  organization,
}) => {
  const rows = [EXPENSE_HEADER, buildExpenseLine(50, "USD", "=1+1")].map((line) => line.split(","));
  await organization.administrator.api.post("/csv/import", { entity: "expense", rows });
  await signIn(page, organization.administrator, "/export?entity=expense");

  const text = await shareCsvText(page, "Export CSV");
  await page.goto("/import?entity=expense");
  await chooseCsvFile(page, text);

  expect(text).toMatch(/^\uFEFFDate,.*Café Müller.*"'=1\+1"/s);
  await expect(page.getByText("1 already here", { exact: true })).toBeVisible();
});

test("a retry after a lost response doubles nothing", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/import?entity=expense");
  await chooseCsvFile(page, [EXPENSE_HEADER, buildExpenseLine(50)].join("\n"));
  const importButton = page.getByRole("button", { name: "Import 1 expense" });
  await expect(importButton).toBeEnabled();
  await page.route(
    "**/csv/import",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await importButton.click();
  await expect(page.getByRole("alert")).toBeVisible();
  await importButton.click();

  await expect(getHeading(page, "Already imported")).toBeVisible();
  expect((await organization.administrator.api.get<ExpensePage>("/expenses")).items).toHaveLength(
    1,
  );
});

test("a file of 50,000 rows is imported whole", async ({ page, organization }) => {
  test.slow();
  await signIn(page, organization.administrator, "/import?entity=time");

  await chooseCsvFile(page, buildTimeFile(50_000));
  await page
    .getByRole("button", { name: "Import 50,000 time entries" })
    .click({ timeout: 120_000 });

  await expect(getHeading(page, "Imported 50,000 time entries")).toBeVisible({ timeout: 120_000 });
  const table = await organization.administrator.api.get<CsvTable>("/csv/export?entity=time");
  expect(table.rows).toHaveLength(50_000);
});

test("one row past the limit is refused with the limit named", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/import?entity=time");

  await chooseCsvFile(page, buildTimeFile(50_001));

  await expect(page.getByText("over the limit of 50,000 rows")).toBeVisible();
});
