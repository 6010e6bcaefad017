import type { Expense, Timesheet } from "@/api/generated/types.gen";

import {
  answerDialog,
  expect,
  setOffline,
  signIn,
  test as baseTest,
  type Account,
} from "./support";
import { approveExpense, submitExpense } from "./support/approvals";
import { chooseMenuItem, pressButton } from "./support/controls";

const test = baseTest.extend<{ member: Account; projectId: string }>({
  member: async ({ organization }, use) => use(await organization.createMember()),
  projectId: async ({ organization }, use) => use((await organization.createProject()).id),
});

async function getState(owner: Account, { id }: Expense): Promise<string> {
  return (await owner.api.get<Expense>(`/expenses/${id}`)).state;
}

test("acceptance check 4: a denial needs a reason, and then the owner can edit", async ({
  page,
  secondPage,
  organization,
  member,
  projectId,
}) => {
  const expense = await submitExpense(member, { projectId });
  await signIn(page, organization.administrator, "/approvals");
  await page.getByRole("button", { name: "Deny Ben Carter, $50.00" }).click();
  const sheet = page.getByRole("dialog", { name: "Deny expense" });

  await sheet.getByRole("button", { name: "Deny" }).click();
  await expect(sheet.getByText("Give a reason of at least 3 characters.")).toBeVisible();
  expect(await getState(member, expense)).toBe("submitted");

  await sheet.getByRole("textbox", { name: "Reason" }).fill("No receipt");
  await sheet.getByRole("button", { name: "Deny" }).click();
  await expect(page.getByText("All caught up")).toBeVisible();

  await signIn(secondPage, member, `/expenses/${expense.id}`);
  await expect(secondPage.getByText("Denied by Ada Lindqvist", { exact: true })).toBeVisible();
  await expect(secondPage.getByText("No receipt").first()).toBeVisible();
  await secondPage.getByRole("button", { name: "Edit", exact: true }).first().click();
  await secondPage.getByRole("textbox", { name: "Amount" }).fill("45");
  await secondPage.getByRole("button", { name: "Save", exact: true }).click();
  await expect
    .poll(async () => (await member.api.get<Expense>(`/expenses/${expense.id}`)).amount)
    .toBe("45.00");
});

test("an item is approved in two taps from Home", async ({
  page,
  organization,
  member,
  projectId,
}) => {
  const expense = await submitExpense(member, { projectId });
  await signIn(page, organization.administrator);

  await page.getByRole("button", { name: /1 waiting for your approval/ }).click();
  await page.getByRole("button", { name: "Approve Ben Carter, $50.00" }).click();

  await expect(page.getByText("All caught up")).toBeVisible();
  expect(await getState(member, expense)).toBe("approved");
});

test("the selected items are approved together", async ({
  page,
  organization,
  member,
  projectId,
}) => {
  for (const amount of ["10.00", "20.00", "30.00"])
    await submitExpense(member, { projectId, amount });
  await signIn(page, organization.administrator, "/approvals");

  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("checkbox", { name: /\$10\.00/ }).click();
  await page.getByRole("checkbox", { name: /\$30\.00/ }).click();
  await page.getByRole("button", { name: "Approve 2 items" }).click();

  await expect(page.getByRole("radio", { name: "All 1" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Approve Ben Carter, $20.00" })).toBeVisible();
});

test("approving all leaves the flagged items", async ({
  page,
  organization,
  member,
  projectId,
}) => {
  for (const amount of ["10.00", "20.00", "20.00"])
    await submitExpense(member, { projectId, amount });
  await signIn(page, organization.administrator, "/approvals");

  await page.getByRole("button", { name: "Approve all unflagged" }).click();
  await answerDialog(page, "Approve");

  await expect(page.getByRole("radio", { name: "All 2" })).toBeVisible();
  await expect(page.getByText("Possible duplicate").filter({ visible: true })).toHaveCount(2);
});

test("approving offline fails at once", async ({ page, organization, member, projectId }) => {
  const expense = await submitExpense(member, { projectId });
  await signIn(page, organization.administrator, "/approvals");
  const approveButton = page.getByRole("button", { name: "Approve Ben Carter, $50.00" });
  await approveButton.waitFor();
  await setOffline(page, true);

  await approveButton.click();

  await expect(page.getByText("You're offline. Connect and try again.")).toBeVisible();
  await expect(page.getByText("You're offline. Connect to approve or deny.")).toBeVisible();
  expect(await getState(member, expense)).toBe("submitted");
});

test("the only approver is offered an invite for their own item", async ({
  page,
  organization,
  projectId,
}) => {
  await submitExpense(organization.administrator, { projectId });
  await signIn(page, organization.administrator, "/approvals");

  await page.getByRole("button", { name: "Invite", exact: true }).click();

  await expect(page).toHaveURL(/invite-form/);
});

test("a reopened expense returns to its owner with the reason", async ({
  page,
  secondPage,
  organization,
  member,
  projectId,
}) => {
  const expense = await submitExpense(member, { projectId });
  await approveExpense(organization.administrator, expense);
  await signIn(page, organization.administrator, `/expenses/${expense.id}`);

  await chooseMenuItem(page, "More actions", "Reopen");
  await pressButton(page, "Wrong amount");
  await pressButton(page, "Reopen");

  await expect(page).toHaveURL(({ pathname }) => pathname === "/");
  await signIn(secondPage, member, `/expenses/${expense.id}`);
  await expect(secondPage.getByText("Reopened: “Wrong amount”")).toBeVisible();
});

test("reopening someone's timesheet leaves it, since only its owner sees a draft", async ({
  page,
  organization,
  member,
  projectId,
}) => {
  const weekStart = "2024-03-04";
  await member.api.post("/time-entries", {
    projectId,
    date: weekStart,
    minutes: 60,
    kind: "business",
  });
  const { id, version } = await member.api.post<Timesheet>("/timesheets/submit", { weekStart });
  await organization.administrator.api.post(`/timesheets/${id}/approve`, { version });
  await signIn(page, organization.administrator, `/timesheets/${id}`);

  await chooseMenuItem(page, "Timesheet actions", "Reopen");
  await page.getByRole("textbox", { name: "Reason" }).fill("Friday is missing");
  await pressButton(page, "Reopen");

  await expect(page).toHaveURL(({ pathname }) => pathname === "/");
  expect(await member.api.get(`/timesheets/${id}`)).toMatchObject({
    state: "draft",
    reason: "Friday is missing",
  });
});
