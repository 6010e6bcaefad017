import type { Page } from "@playwright/test";

import type { ApprovalPage, Customer, ProjectPage, Report } from "@/api/generated/types.gen";
import { addCalendarDays } from "@/libs/calendar";
import { getMonthRange, type DateRange } from "@/libs/date-range";

import {
  answerDialog,
  expect,
  getDemoAccount,
  signIn,
  test,
  waitForEmail,
  type Account,
} from "./support";
import { approveExpense, submitExpense } from "./support/approvals";
import { pickOption, pressButton } from "./support/controls";
import { exportRecords } from "./support/csv";
import { buildExpenseBody, getUtcToday } from "./support/expenses";

const PAYMENT_REFERENCE = "Month-end payroll";

async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Archived projects count too: one of the demo's can have entries early in last month. */
async function listUninvoicedProjectIds({ api }: Account, range: DateRange): Promise<string[]> {
  const { items } = await api.get<ProjectPage>("/projects?type=customer");
  const projectIds = [];
  for (const { id } of items) {
    const query = new URLSearchParams({ ...range, projectId: id, includeRows: "false" });
    const { invoiceStatus } = await api.get<Report>(`/reports?${query}`);
    if (invoiceStatus!.waiting.entryCount > 0) projectIds.push(id);
  }
  return projectIds;
}

async function approveQueue({ api }: Account): Promise<void> {
  const { items } = await api.get<ApprovalPage>("/approvals");
  await api.post("/approvals/approve", {
    items: items.map(({ kind, id, version }) => ({ kind, id, version })),
  });
}

// This flow locks the demo firm, so no other flow may use that firm.
test("an Administrator closes last month on the demo data", async ({ page }) => {
  test.slow();
  const [maya, elena, leo] = await Promise.all([
    getDemoAccount("Maya"),
    getDemoAccount("Elena"),
    getDemoAccount("Leo"),
  ]);
  const today = getUtcToday();
  const lastMonth = getMonthRange(today, -1);
  const [project] = (await leo.api.get<ProjectPage>("/projects?status=active")).items;
  const monthEndEntry = { projectId: project!.id, date: lastMonth.endDate };
  // The demo's trips have random dates, so last month may have none.
  await submitExpense(leo, {
    ...monthEndEntry,
    isMileage: true,
    distance: "40",
    amount: null,
    currency: null,
  });
  await signIn(page, maya);

  await test.step("remind", async () => {
    await page.goto(`/team-week?weekStart=${addCalendarDays(today, -7)}`);
    await pressButton(page, "Remind Leo Castillo");
    await waitForEmail(leo.email, "Maya Okafor");
  });

  await test.step("approve", async () => {
    await page.goto("/approvals");
    await pressButton(page, "Select");
    await pressButton(page, "Select all");
    await page.getByRole("button", { name: /^Approve \d+ items$/ }).click();
    await expectText(page, "All caught up");
    // Maya's own submitted expenses fall in last month during the first days of a month.
    await approveQueue(elena);
  });

  await test.step("reimburse", async () => {
    await page.goto("/reimbursements");
    await pressButton(page, "Mark as paid");
    await page.getByRole("textbox", { name: "Reference" }).fill(PAYMENT_REFERENCE);
    await pressButton(page, "Save");
    await expect(page.getByRole("heading", { name: "Payment" })).toBeVisible();
  });

  await test.step("invoice", async () => {
    const projectIds = await listUninvoicedProjectIds(maya, lastMonth);
    expect(projectIds).not.toEqual([]);
    for (const projectId of projectIds) {
      await page.goto(`/reports?projectId=${projectId}`);
      await page.getByRole("radio", { name: "Last month" }).click();
      await pressButton(page, "Mark as invoiced");
      await answerDialog(page, "Mark as invoiced");
      await expectText(page, "Marked as invoiced");
    }
  });

  await test.step("export", async () => {
    await page.goto("/export?entity=expense");
    await page.getByRole("radio", { name: "Last month" }).click();
    await pickOption(page, "Status", "Approved");
    const records = await exportRecords(page);
    const tripReferences = records
      .filter((record) => record["Distance"])
      .map((record) => record["Reimbursement reference"]);
    expect(new Set(tripReferences)).toEqual(new Set([PAYMENT_REFERENCE]));
  });

  await test.step("lock", async () => {
    await page.goto("/settings/lock-date");
    await expect(page.getByRole("button", { name: /^Lock through/ })).toBeEnabled();
    await expect(page.getByRole("heading", { name: "Still to do" })).toBeHidden();
    await page.getByRole("button", { name: /^Lock through/ }).click();
    await answerDialog(page, "Lock");
    await expectText(page, /^Locked through/);
  });

  const lateExpense = await maya.api.sendRequest(
    "POST",
    "/expenses",
    await buildExpenseBody(maya, monthEndEntry),
  );
  expect(await lateExpense.json()).toMatchObject({ code: "period_locked" });
});

test("an open item leads to invoicing", async ({ page, organization }) => {
  const { administrator } = organization;
  const customer = await administrator.api.post<Customer>("/customers", { name: "Meridian" });
  const project = await organization.createProject({ type: "customer", customerId: customer.id });
  const values = { projectId: project.id, date: "2024-03-04", billable: true };
  await approveExpense(
    administrator,
    await submitExpense(await organization.createMember(), values),
  );
  await signIn(page, administrator, "/settings/lock-date");

  await page.getByRole("button", { name: /^Not invoiced/ }).click();
  await expectText(page, "Choose a project to mark its entries as invoiced.");
  await pickOption(page, "Project", "Harbor Office");

  await expect(page.getByRole("button", { name: "Mark as invoiced" })).toBeEnabled();
});
