import { getWeekStart } from "@/libs/calendar";

import { expect, signIn, test } from "./support";
import { submitExpense } from "./support/approvals";
import { createExpense, getUtcToday } from "./support/expenses";

test("a project's share opens exactly the expenses behind it", async ({ page, organization }) => {
  const { administrator } = organization;
  const member = await organization.createMember();
  const harbor = await organization.createProject();
  const clinic = await organization.createProject({ name: "Clinic" });
  await submitExpense(member, { projectId: harbor.id, amount: "75.00", note: "Counted" });
  await submitExpense(member, { projectId: clinic.id, amount: "25.00", note: "Other project" });
  await submitExpense(member, { projectId: harbor.id, date: "2020-01-01", note: "Too old" });
  await createExpense(administrator, { projectId: harbor.id, note: "Own draft" });
  await signIn(page, administrator, "/insights");

  await page.getByRole("button", { name: "Harbor Office, $75.00, 75%" }).click();

  await expect(page.getByRole("button", { name: /^Counted/ })).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^(Other project|Too old|Own draft)/ }),
  ).toHaveCount(0);
});

test("the billable share opens the billable time", async ({ page, organization }) => {
  const member = await organization.createMember();
  const entry = {
    projectId: (await organization.createProject()).id,
    date: getUtcToday(),
    kind: "business",
  };
  await member.api.post("/time-entries", { ...entry, minutes: 90, billable: true });
  await member.api.post("/time-entries", { ...entry, minutes: 30, billable: false });
  await member.api.post("/timesheets/submit", { weekStart: getWeekStart(entry.date, 1) });
  await signIn(page, member, "/insights");

  await page.getByRole("button", { name: "Billable, 75%" }).click();

  await expect(page.getByRole("button", { name: /1h 30m/ })).toBeVisible();
  await expect(page.getByText("30m", { exact: true }).filter({ visible: true })).toHaveCount(0);
});
