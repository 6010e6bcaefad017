import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { signInOnNewDevice } from "../support/auth-steps";
import { createExpense } from "../support/expenses";
import { createLongNamedWork } from "./long-names";

test("Home", async ({ page }) => {
  await page.clock.install();
  await signIn(page, await getDemoAccount("Maya"));
  await captureScreen(page, "home/idle");

  await page.getByRole("button", { name: "Start timer, Lighting plan" }).last().click();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 72 * 60_000);
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, "home/timer-running");
});

test("Home of a member with a denied week", async ({ page }) => {
  await signIn(page, await getDemoAccount("Leo"));
  await captureScreen(page, "home/denied");
});

test("Home of an Administrator with a pending device", async ({
  page,
  secondPage,
  organization,
}) => {
  await organization.createProject();
  await signInOnNewDevice(secondPage, await organization.createMember());
  await signIn(page, organization.administrator);
  await expect(page.getByText("1 device asks for access.")).toBeVisible();
  await captureScreen(page, "home/pending-device");
});

test("Home of a viewer", async ({ page }) => {
  await signIn(page, await getDemoAccount("Ruth"));
  await captureScreen(page, "home/viewer");
});

test("Home of a new organization", async ({ page, secondPage, organization }) => {
  await signIn(page, organization.administrator);
  await captureScreen(page, "home/empty");
  await signIn(secondPage, await organization.createMember());
  await captureScreen(secondPage, "home/empty-member");
});

test("Home with long names", async ({ page, organization }) => {
  const { owner, task } = await createLongNamedWork(organization);
  await createExpense(owner, { projectId: task.projectId, amount: "999999999999.99" });
  await signIn(page, owner);
  await captureScreen(page, "home/long-names");
});

test("Home of a role that sees no entries", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, await organization.createMember([{ entity: "project", actions: ["view"] }]));
  await captureScreen(page, "home/nothing-to-log");
  for (const form of ["time", "expense", "task"]) {
    await page.goto(`/${form}-form`);
    await captureScreen(page, `home/${form}-form-no-permission`);
  }
});

test("Home states", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  await captureStates(page, "home/home", {
    screenPath: "/",
    apiPath: "/home",
    states: ["loading", "error", "offline"],
  });
});
