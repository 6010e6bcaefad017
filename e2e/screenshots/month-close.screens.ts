import {
  answerDialog,
  captureScreen,
  captureStates,
  expect,
  getDemoAccount,
  signIn,
  test,
} from "../support";

test("reimbursements of the team", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/reimbursements");
  await expect(page.getByText("Owed to the team")).toBeVisible();
  await captureScreen(page, "reimbursements/team");
  await page.getByRole("button", { name: "Mark as paid" }).click();
  await captureScreen(page, "reimbursements/mark-as-paid");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page
    .getByRole("button", { name: /payroll/ })
    .first()
    .click();
  await captureScreen(page, "reimbursements/payment");
  await captureStates(page, "reimbursements/payment", {
    screenPath: new URL(page.url()).pathname,
    apiPath: "/reimbursements",
  });
  await captureStates(page, "reimbursements/team", {
    screenPath: "/reimbursements",
    apiPath: "/reimbursements",
  });
});

test("a member's own reimbursements", async ({ page }) => {
  await signIn(page, await getDemoAccount("Jonas"), "/reimbursements");
  await expect(page.getByText("Owed to you")).toBeVisible();
  await captureScreen(page, "reimbursements/member");
});

test("no reimbursements yet", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/reimbursements");
  await expect(page.getByText("Owed to the team")).toBeVisible();
  await captureScreen(page, "reimbursements/empty");
});

test("the lock date with open items", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/settings/lock-date");
  await captureScreen(page, "month-close/open-items");
  await captureStates(page, "month-close/open-items", {
    screenPath: "/settings/lock-date",
    apiPath: "/month-close",
  });
});

test("a locked period", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings/lock-date");
  await page.getByRole("button", { name: /^Lock through/ }).click();
  await answerDialog(page, "Lock");
  await expect(page.getByText(/^Locked through/)).toBeVisible();
  await expect(page.getByText("Period locked")).toBeHidden();
  await captureScreen(page, "month-close/locked");
});
