import type { Page } from "@playwright/test";

import type { LookupPage, ProjectPage } from "@/api/generated/types.gen";
import { addCalendarDays, getToday } from "@/libs/calendar";
import { getMonthRange } from "@/libs/date-range";

import { answerDialog, expect, getDemoAccount, signIn, test, waitForEmail } from "./support";
import { pickOption, pressButton } from "./support/controls";
import { exportRecords } from "./support/csv";

const PAYMENT_REFERENCE = "Month-end payroll";

async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

// The only flow that writes to the demo firm.
test("an Administrator closes last month on the demo data", async ({ page }) => {
  test.slow();
  const [maya, leo] = await Promise.all([getDemoAccount("Maya"), getDemoAccount("Leo")]);
  const lastMonth = getMonthRange(getToday(), -1);
  const projects = (await maya.api.get<ProjectPage>("/projects?type=customer&status=active")).items;
  await signIn(page, maya);

  await test.step("remind", async () => {
    await page.goto(`/team-week?weekStart=${addCalendarDays(getToday(), -7)}`);
    await pressButton(page, "Remind Leo Castillo");
    await waitForEmail(leo.email, "Maya Okafor");
  });

  await test.step("approve", async () => {
    await page.goto("/approvals");
    await pressButton(page, "Select");
    await pressButton(page, "Select all");
    await page.getByRole("button", { name: /^Approve \d+ items$/ }).click();
    await expectText(page, "All caught up");
  });

  await test.step("reimburse", async () => {
    await page.goto("/reimbursements");
    await pressButton(page, "Mark as paid");
    await page.getByRole("textbox", { name: "Reference" }).fill(PAYMENT_REFERENCE);
    await pressButton(page, "Save");
    await expect(page.getByRole("heading", { name: "Payment" })).toBeVisible();
  });

  await test.step("invoice", async () => {
    for (const project of projects) {
      await page.goto(`/reports?projectId=${project.id}`);
      await page.getByRole("radio", { name: "Last month" }).click();
      await pressButton(page, "Mark as invoiced");
      await answerDialog(page, "Mark as invoiced");
      await expectText(page, "Marked as invoiced");
    }
  });

  await test.step("export", async () => {
    await page.goto("/export?entity=expense");
    await page.getByRole("radio", { name: "Last month" }).click();
    await pickOption(page, "State", "Approved");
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

  const types = await maya.api.get<LookupPage>("/lookups?kind=expenseType");
  const lateExpense = await maya.api.sendRequest("POST", "/expenses", {
    projectId: projects[0]!.id,
    typeId: types.items[0]!.id,
    date: lastMonth.endDate,
    amount: "12.00",
    currency: "USD",
  });
  expect(await lateExpense.json()).toMatchObject({ code: "period_locked" });
});
