import { captureScreen, expect, getDemoAccount, setOffline, signIn, test } from "../support";
import { chooseCsvFile } from "../support/csv";

const EXPENSE_FILE = `Expenses from the old spreadsheet
Date;Project;Category;Vendor;Amount;Currency;Checked by
03/04/2026;Harbor Office;Meals;Café Müller;18,60;EUR;Ruth
05/04/2026;Harbor Office;Travel;City Rail;38,40;USD;Ruth
06/04/2026;Pier 9 Warehouse Conversion;Permits;Port Authority Building Department;1.234.567,50;USD;
07/04/2026;Harbor Office;Supplies;Hardware Depot;214,25;US Dollars;
08/04/2026;Harbor Office;Lodging;Hotel Bellevue;about 380;USD;
Total;;;;1.234.838,75;;`;

test("choosing what to import or export", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/import-export");
  await captureScreen(page, "csv/import-export");
  await page.getByRole("tab", { name: "Export" }).click();
  await page.getByRole("button", { name: /^Expenses and mileage/ }).click();
  await page.getByRole("radio", { name: "Last month" }).click();
  await captureScreen(page, "csv/export");
  await setOffline(page, true);
  await page.getByRole("button", { name: "Export CSV" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "csv/export-offline");
});

test("an export without rows", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/export?entity=customer");
  await page.getByRole("button", { name: "Export CSV" }).click();
  await expect(page.getByText("nothing to export")).toBeVisible();
  await captureScreen(page, "csv/export-empty");
});

test("an import from file to outcome", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, organization.administrator, "/import?entity=expense");
  await captureScreen(page, "csv/import-choose");
  await chooseCsvFile(page, EXPENSE_FILE, "april-expenses.csv");
  await expect(page.getByText("Day or month first?")).toBeVisible();
  await captureScreen(page, "csv/import-question");
  await page.getByRole("button", { name: /^Day first/ }).click();
  await expect(page.getByRole("button", { name: "Import 2 expenses" })).toBeVisible();
  await captureScreen(page, "csv/import-preview");
  await page.getByRole("switch", { name: "Create what's missing" }).click();
  await page.getByRole("button", { name: /columns matched/ }).click();
  await expect(page.getByRole("button", { name: "Import 3 expenses" })).toBeEnabled();
  await captureScreen(page, "csv/import-columns");

  await page.route("**/csv/import", async (route) => {
    await captureScreen(page, "csv/import-progress");
    await route.fallback();
  });
  await page.getByRole("button", { name: "Import 3 expenses" }).click();
  await expect(page.getByText("Imported 3 expenses")).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText("Import finished")).toBeHidden();
  await captureScreen(page, "csv/import-outcome");
});

test("files that cannot be imported", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/import?entity=time");
  await chooseCsvFile(page, Buffer.from("Date,Note\n2026-03-04,Café", "latin1"));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "csv/import-not-utf8");
  await chooseCsvFile(page, "2026-03-04,Harbor Office,1:30");
  await expect(page.getByText("no header row")).toBeVisible();
  await captureScreen(page, "csv/import-refused");
});

test("an import while offline", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/import?entity=expense");
  await setOffline(page, true);
  await chooseCsvFile(page, EXPENSE_FILE);
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await captureScreen(page, "csv/import-offline");
});

test("an import without permission", async ({ page }) => {
  await signIn(page, await getDemoAccount("Ruth"), "/import?entity=expense");
  await captureScreen(page, "csv/import-no-permission");
});

test("an import with nothing to save", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/import?entity=time");
  const fileName = "Clockify_Time_Report_Detailed_01_01_2026-31_03_2026 (copy 2).csv";
  await chooseCsvFile(page, "Date,Hours\n2026-03-04,1.5", fileName);
  await expect(page.getByRole("button", { name: "Nothing to import" })).toBeVisible();
  await captureScreen(page, "csv/import-nothing");
});

test("import and export without permission", async ({ page, organization }) => {
  const member = await organization.createMember([{ entity: "lookup", actions: ["view"] }]);
  await signIn(page, member, "/import-export");
  await captureScreen(page, "csv/import-export-no-permission");
  await page.goto("/export?entity=expense");
  await captureScreen(page, "csv/export-no-permission");
});
