import type { Page } from "@playwright/test";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Customer, DeliveryPage, ProjectOptionPage } from "@/api/generated/types.gen";
import { ROOT_DIRECTORY } from "@/scripts/project";
import { buildExpenseRow, buildReport, buildTimeRow } from "@/testing/report-factory";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { buildLongNoteReport, previewReport, sharePdf } from "../support/reports";

const PDF_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots", "reports", "pdf");

/** Signs in as the Administrator and returns the id of the demo's main customer project. */
async function signInToDemo(page: Page): Promise<string> {
  const account = await getDemoAccount("Maya");
  await signIn(page, account);
  const { items } = await account.api.get<ProjectOptionPage>("/projects/options");
  return items.find(({ name }) => name.startsWith("Harbor"))!.id;
}

async function savePdf(page: Page, name: string): Promise<void> {
  const { bytes } = await sharePdf(page);
  mkdirSync(PDF_DIRECTORY, { recursive: true });
  writeFileSync(path.join(PDF_DIRECTORY, `${name}.pdf`), bytes);
}

test("builder, preview and email", async ({ page }) => {
  const projectId = await signInToDemo(page);
  await page.goto("/reports");
  await captureScreen(page, "reports/builder");

  await page.goto(`/reports?projectId=${projectId}`);
  await page.getByRole("radio", { name: "Last 3 months" }).click();
  await captureScreen(page, "reports/builder-project");

  await page.getByRole("radio", { name: "This month" }).click();
  for (const name of ["Include submitted", "Attach receipts", "Show the budget"]) {
    await page.getByRole("switch", { name }).click();
  }
  await page.getByRole("button", { name: "Preview" }).click();
  await savePdf(page, "project");
  await captureScreen(page, "reports/preview");

  await page.getByRole("button", { name: "Email" }).click();
  await captureScreen(page, "reports/email");
});

test("builder without entries", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/reports");
  await captureScreen(page, "reports/builder-empty");
});

test("builder with long names and large amounts", async ({ page }) => {
  await signInToDemo(page);
  const report = buildReport([buildTimeRow(), buildExpenseRow({ baseAmount: "999999999999.99" })]);
  report.project!.name =
    "Harbor Office Fit-out, Phase Two: Reception, Kitchenette and Roof Terrace";
  await previewReport(page, report);
  await savePdf(page, "large-amounts");
  await page.goto("/reports");
  await captureScreen(page, "reports/builder-long");
});

test("branding", async ({ page }) => {
  await signInToDemo(page);
  await page.goto("/branding-form");
  await captureScreen(page, "reports/branding");
});

test("customer updates", async ({ page }) => {
  const projectId = await signInToDemo(page);
  await page.route("**/deliveries?*", async (route) => {
    const deliveries: DeliveryPage = await (await route.fetch()).json();
    const [latest] = deliveries.items;
    const states = ["retrying", "failed"] as const;
    deliveries.items.unshift(
      ...states.map((state) => ({ ...latest!, id: crypto.randomUUID(), state })),
    );
    await route.fulfill({ json: deliveries });
  });
  await page.goto(`/projects/${projectId}`);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await page.getByText("Sent", { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "reports/deliveries");

  await page.getByRole("button", { name: /^Weekly update/ }).click();
  await captureScreen(page, "reports/weekly-update");

  await page.goto(`/progress-update?projectId=${projectId}`);
  await captureScreen(page, "reports/progress-update");
});

for (const rowCount of [0, 3, 120, 2000]) {
  test(`PDF of ${rowCount} rows`, async ({ page }) => {
    test.slow();
    await signInToDemo(page);
    await previewReport(page, buildLongNoteReport(rowCount));
    await savePdf(page, `rows-${rowCount}`);
  });
}

for (const [name, screenPath, apiPath] of [
  ["builder", "/reports", "/reports"],
  ["preview", "/reports/preview?options=%7B%7D", "/reports"],
  ["branding", "/branding-form", "/branding"],
  ["progress-update", "/progress-update?projectId=any", "/projects/any"],
] as const) {
  test(`${name} states`, async ({ page }) => {
    await signInToDemo(page);
    await captureStates(page, `reports/${name}`, { screenPath, apiPath });
  });
}

test("progress update without an address", async ({ page, organization }) => {
  const { administrator } = organization;
  const customer = await administrator.api.post<Customer>("/customers", { name: "Meridian" });
  const { id } = await organization.createProject({ type: "customer", customerId: customer.id });
  await signIn(page, administrator, `/progress-update?projectId=${id}`);
  await page.getByRole("button", { name: "Add email" }).waitFor();
  await captureScreen(page, "reports/progress-update-no-address");
});
