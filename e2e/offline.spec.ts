import type { DevicePage, TimeEntryPage } from "@/api/generated/types.gen";

import { answerDialog, expect, expectHome, openTab, setOffline, signIn, test } from "./support";
import { chooseMenuItem, getRow, pickOption, pressButton } from "./support/controls";
import {
  duplicateQueuedWrite,
  getVisibleText,
  goOffline,
  listAllExpenses,
  openExpenseForm,
  openExpensesAsMember,
  saveForm,
} from "./support/drafts";

test("a cold start in airplane mode opens Home, and the forms work", async ({
  page,
  organization,
}) => {
  const { member } = await openExpensesAsMember(page, organization);
  await goOffline(page);

  await page.goto("/");
  await expectHome(page);
  await page.getByRole("button", { name: "Add mileage" }).click();
  await page.getByRole("textbox", { name: "Distance" }).fill("120");
  await saveForm(page);
  await page.getByRole("button", { name: "Add time" }).click();
  await page.getByRole("textbox", { name: "Duration" }).fill("1:30");
  await saveForm(page);
  await expect(getVisibleText(page, "You're offline. 2 drafts will sync later.")).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listAllExpenses(member)).toMatchObject([{ amount: "60.00" }]);
  await expect
    .poll(() => member.api.get<TimeEntryPage>("/time-entries"))
    .toMatchObject({ items: [{ minutes: 90 }] });
});

test("offline time that passes the daily limit waits in Needs attention", async ({
  page,
  organization,
}) => {
  const { member, project } = await openExpensesAsMember(page, organization);
  await goOffline(page);
  await page.goto("/");
  await page.getByRole("button", { name: "Add time" }).click();
  await page.getByRole("textbox", { name: "Duration" }).fill("2h");
  await saveForm(page);
  const date = await page.evaluate(() => new Date().toLocaleDateString("en-CA"));
  await member.api.post("/time-entries", {
    projectId: project.id,
    date,
    minutes: 1380,
    kind: "business",
  });

  await setOffline(page, false);
  await page.getByRole("button", { name: "Review" }).click();
  await expect(getVisibleText(page, /Not saved\..*24 hours/)).toBeVisible();
  await page.getByRole("button", { name: /^Edit Harbor Office/ }).click();
  await page.getByRole("textbox", { name: "Duration" }).fill("1h");
  await saveForm(page);

  await expect
    .poll(() => member.api.get<TimeEntryPage>("/time-entries"))
    .toMatchObject({ items: [{}, {}] });
});

test("a timer runs through a restart in airplane mode and syncs afterwards", async ({
  page,
  organization,
}) => {
  const project = await organization.createProject();
  const member = await organization.createMember();
  const task = { projectId: project.id, title: "Lighting plan", assigneeId: member.userId };
  await organization.administrator.api.post("/tasks", task);
  await signIn(page, member);
  await goOffline(page);

  await page
    .getByRole("button", { name: /^Start .*Lighting plan/ })
    .last()
    .click();
  await expect(page.getByRole("button", { name: /^Stop/ }).first()).toBeVisible();
  await page.reload();
  await page.getByRole("button", { name: /^Stop/ }).first().click();
  await expect(getVisibleText(page, "1 draft will sync later.")).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => member.api.get<TimeEntryPage>("/time-entries"))
    .toMatchObject({ items: [{ taskTitle: "Lighting plan" }] });
});

test("a create whose response is lost stores one expense", async ({ page, organization }) => {
  const { member } = await openExpensesAsMember(page, organization);
  await openExpenseForm(page, "18", "Taxi");
  let createCount = 0;
  await page.route("**/expenses", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    const response = await route.fetch();
    await (++createCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await saveForm(page);

  await expect.poll(() => createCount).toBe(2);
  await expect(getRow(page, "Taxi")).toHaveCount(1);
  expect(await listAllExpenses(member)).toHaveLength(1);
});

test("500 offline drafts replay with progress while the app stays usable", async ({
  page,
  organization,
}) => {
  test.slow();
  const { member } = await openExpensesAsMember(page, organization);
  await goOffline(page);
  await openExpenseForm(page, "5", "Coffee");
  await saveForm(page);
  await duplicateQueuedWrite(page, 499);
  await page.reload();
  await expect(getVisibleText(page, "500 drafts will sync later.")).toBeVisible();

  await setOffline(page, false);
  await expect(getVisibleText(page, /Syncing drafts: \d+ of 500 done/)).toBeVisible();
  await openExpenseForm(page, "9", "Parking");
  await saveForm(page);

  const progress = getVisibleText(page, /Syncing drafts: \d+ of 501 done/);
  await expect(progress).toBeVisible();
  await expect(progress).toBeHidden({ timeout: 240_000 });
  await expect.poll(() => listAllExpenses(member)).toHaveLength(501);
});

test.describe("a draft for a project that was archived meanwhile", () => {
  test.beforeEach(async ({ page, organization }) => {
    const { project } = await openExpensesAsMember(page, organization);
    await goOffline(page);
    await openExpenseForm(page, "18", "Taxi");
    await saveForm(page);
    await organization.administrator.api.post(`/projects/${project.id}/archive`);
    await organization.createProject({ name: "Alder Street" });
    await setOffline(page, false);
    await page.getByRole("button", { name: "Review" }).click();
    await expect(getVisibleText(page, /Not saved\..*archived/)).toBeVisible();
  });

  test("can be moved to another project from Needs attention", async ({ page }) => {
    await page.getByRole("button", { name: /^Edit Taxi/ }).click();
    await pickOption(page, "Project", "Alder Street");
    const response = page.waitForResponse((candidate) => candidate.request().method() === "PUT");
    await saveForm(page);

    expect(await (await response).json()).toMatchObject({ projectName: "Alder Street" });
    await expect(getVisibleText(page, "Nothing needs attention")).toBeVisible();
  });

  test("can be discarded", async ({ page }) => {
    await page.getByRole("button", { name: /^Discard Taxi/ }).click();
    await answerDialog(page, "Discard");

    await expect(getVisibleText(page, "Nothing needs attention")).toBeVisible();
    await page.getByRole("button", { name: "Done" }).click();
    await expect(getRow(page, "Taxi")).toHaveCount(0);
  });
});

test("a device that was revoked while offline signs out on reconnecting", async ({
  page,
  organization,
}) => {
  const { member } = await openExpensesAsMember(page, organization);
  await goOffline(page);
  const { api } = organization.administrator;
  const devices = await api.get<DevicePage>(`/devices?userId=${member.userId}`);
  await api.post(`/devices/${devices.items[0]?.id}/revoke`);

  await setOffline(page, false);

  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
});

test("a submitted expense is not among the drafts offline", async ({ page, organization }) => {
  await openExpensesAsMember(page, organization);
  await openExpenseForm(page, "12", "Taxi");
  await pressButton(page, "Save and submit");
  await expect(getRow(page, "Taxi")).toContainText("Submitted");
  await goOffline(page);
  await openExpenseForm(page, "8.50", "Coffee");
  await saveForm(page);

  await openTab(page, "Home");
  await page.getByRole("button", { name: /draft expense/ }).click();

  await expect(page.getByRole("heading", { name: "Drafts" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Coffee|Taxi)/ })).toHaveText([/Coffee/]);
});

test("an entry of a submitted week is not a draft offline", async ({ page, organization }) => {
  await openExpensesAsMember(page, organization);
  await openTab(page, "Time");
  await pressButton(page, "Add time");
  await page.getByRole("textbox", { name: "Duration" }).fill("45");
  await saveForm(page);
  await pressButton(page, "Submit week");
  await answerDialog(page, "Submit");
  await page.getByRole("button", { name: "Withdraw" }).waitFor();
  await goOffline(page);

  await chooseMenuItem(page, "More time options", "All entries");

  await expect(page.getByRole("button", { name: /^Harbor Office.*45m.*Submitted/ })).toBeVisible();
});
