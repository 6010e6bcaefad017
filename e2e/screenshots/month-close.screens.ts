import type { Customer, LookupPage } from "@/api/generated/types.gen";

import {
  answerDialog,
  captureScreen,
  captureStates,
  expect,
  getDemoAccount,
  signIn,
  test,
} from "../support";
import { approveExpense, submitExpense } from "../support/approvals";
import { createExpense } from "../support/expenses";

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

test("month close with long names and large amounts", async ({ page, organization }) => {
  const { administrator } = organization;
  const customer = await administrator.api.post<Customer>("/customers", { name: "Meridian" });
  const project = await organization.createProject({ type: "customer", customerId: customer.id });
  const member = await organization.createMember(
    "Member",
    "Maximiliana Featherstonehaugh-Cholmondeley",
  );
  const paymentTypes = await member.api.get<LookupPage>("/lookups?kind=paymentType");
  const values = {
    projectId: project.id,
    paymentTypeId: paymentTypes.items.find(({ name }) => name === "Personal card")!.id,
    date: "2024-03-04",
    amount: "912345678901.25",
    billable: true,
  };
  await approveExpense(administrator, await submitExpense(member, values));
  await createExpense(member, values);
  await signIn(page, administrator, "/settings/lock-date");
  await captureScreen(page, "month-close/open-items-long");
  await page.getByRole("button", { name: /^Not invoiced/ }).click();
  await captureScreen(page, "reports/builder-uninvoiced");

  await page.goto("/reimbursements");
  await captureScreen(page, "reimbursements/team-long");
  await page.getByRole("button", { name: "Mark as paid" }).click();
  await page
    .getByRole("textbox", { name: "Reference" })
    .fill("International wire transfer 2024-03-0045-HARBOR-OFFICE, first of two");
  await captureScreen(page, "reimbursements/mark-as-paid-long");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Payment" })).toBeVisible();
  await page.reload();
  await captureScreen(page, "reimbursements/payment-long");
});
