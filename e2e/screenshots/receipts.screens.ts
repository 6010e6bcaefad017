import {
  captureScreen,
  expect,
  getDemoAccount,
  setOffline,
  setPreviewSetting,
  signIn,
  test,
} from "../support";
import { getRow } from "../support/controls";
import {
  chooseFile,
  duplicateQueuedWrite,
  getVisibleText,
  goOffline,
  openExpenseForm,
  openExpensesAsMember,
  saveForm,
  takePhoto,
} from "../support/drafts";

const PDF = Buffer.from("%PDF-1.7\n%%EOF\n");

test("camera, field and viewer", async ({ page, organization }) => {
  await openExpensesAsMember(page, organization);
  await goOffline(page);
  await openExpenseForm(page, "50", "Team lunch");
  await page.getByRole("button", { name: "Take photo" }).click();
  await page.getByRole("tab", { name: "Several" }).click();
  await page.getByRole("button", { name: "Capture" }).click();
  await captureScreen(page, "receipts/camera");
  await page.getByRole("button", { name: "Done" }).click();
  await captureScreen(page, "receipts/field");
  await chooseFile(page, "invoice.pdf", PDF);
  await chooseFile(page, "notes.jpg", Buffer.from("Lunch"));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "receipts/field-refused");
  await page.getByRole("button", { name: /^Receipt 1/ }).click();
  await captureScreen(page, "receipts/viewer-pending");
  await page.getByRole("button", { name: "Next receipt" }).click();
  await captureScreen(page, "receipts/viewer-pdf");
});

test("camera without permission", async ({ page, organization }) => {
  await setPreviewSetting(page, "camera", "denied");
  await openExpensesAsMember(page, organization);
  await openExpenseForm(page, "50", "Team lunch");
  await page.getByRole("button", { name: "Take photo" }).click();
  await captureScreen(page, "receipts/camera-denied");
});

test("viewer of a stored receipt", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/expenses");
  await getRow(page, "Brasserie Nord").click();
  await page.getByRole("button", { name: "Receipt 1" }).click();
  await captureScreen(page, "receipts/viewer");
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect(page.getByRole("button", { name: "Zoom out" })).toBeVisible();
  await captureScreen(page, "receipts/viewer-zoomed");
});

test("offline banner and Needs attention", async ({ page, organization }) => {
  const { project } = await openExpensesAsMember(page, organization);
  await goOffline(page);
  await openExpenseForm(page, "50", "Team lunch");
  await takePhoto(page);
  await saveForm(page);
  await openExpenseForm(page, "1284.90", "Courier for the reception desk and the acoustic panels");
  await saveForm(page);
  await page.reload();
  await captureScreen(page, "sync/offline");
  await organization.administrator.api.post(`/projects/${project.id}/archive`);
  await setOffline(page, false);
  await expect(getVisibleText(page, "2 drafts need attention.")).toBeVisible();
  await captureScreen(page, "sync/rejected");
  await page.getByRole("button", { name: "Review" }).click();
  await captureScreen(page, "sync/needs-attention");
});

test("nothing needs attention", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/needs-attention");
  await captureScreen(page, "sync/needs-attention-empty");
});

test("replay progress", async ({ page, organization }) => {
  await openExpensesAsMember(page, organization);
  await goOffline(page);
  await openExpenseForm(page, "5", "Coffee");
  await saveForm(page);
  await duplicateQueuedWrite(page, 11);
  await page.reload();
  let createCount = 0;
  // The sixth create never gets an answer.
  await page.route("**/expenses", (route) => (++createCount <= 5 ? route.fallback() : undefined));
  await setOffline(page, false);
  await expect(getVisibleText(page, "5 of 12 done")).toBeVisible();
  await captureScreen(page, "sync/progress");
});
