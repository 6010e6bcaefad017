import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { createUniqueEmail } from "../support/accounts";
import { pressButton } from "../support/controls";

test("More and the admin lists", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/more");
  await captureScreen(page, "admin/more");

  for (const name of ["people", "roles", "branches", "devices", "access-log"]) {
    await page.goto(`/admin/${name}`);
    await captureScreen(page, `admin/${name}`);
  }
});

test("a person and the admin forms", async ({ page }) => {
  const { userId } = await getDemoAccount("Jonas");
  await signIn(page, await getDemoAccount("Maya"), `/admin/people/${userId}`);
  await captureScreen(page, "admin/person");
  await pressButton(page, "Edit");
  await captureScreen(page, "admin/person-form");

  await page.goto("/admin/roles");
  await page.getByRole("button", { name: /^Member/ }).click();
  await captureScreen(page, "admin/predefined-role");
  await pressButton(page, "Close");
  await pressButton(page, "New role");
  await page.getByRole("checkbox", { name: "View projects" }).click();
  await captureScreen(page, "admin/role-form");

  await page.goto("/admin/roles");
  await pressButton(page, "New list");
  await captureScreen(page, "admin/access-list-form");

  await page.goto("/admin/branches");
  await pressButton(page, "Add branch");
  await captureScreen(page, "admin/branch-form");
});

test("inviting someone with a long name", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/people");
  await captureScreen(page, "admin/people-alone");
  await pressButton(page, "Invite someone");
  await pressButton(page, "Invite");
  await captureScreen(page, "admin/invite-form-errors");

  await page
    .getByRole("textbox", { name: "Name" })
    .fill("Maria-Alexandra Featherstonehaugh-Papadopoulos");
  await page.getByRole("textbox", { name: "Email" }).fill(createUniqueEmail());
  await pressButton(page, "Invite");
  await expect(page.getByRole("button", { name: "Share invite" })).toBeVisible();
  await captureScreen(page, "admin/invite-code");

  await pressButton(page, "Done");
  await captureScreen(page, "admin/people-invited");
});

test("More for a member", async ({ page }) => {
  await signIn(page, await getDemoAccount("Jonas"), "/more");
  await captureScreen(page, "admin/more-member");
});

for (const [name, apiPath] of [
  ["people", "/users"],
  ["roles", "/roles"],
  ["branches", "/branches"],
  ["devices", "/devices"],
  ["access-log", "/access-events"],
] as const) {
  test(`the states of ${name}`, async ({ page }) => {
    await signIn(page, await getDemoAccount("Maya"));
    await captureStates(page, `admin/${name}`, { screenPath: `/admin/${name}`, apiPath });
  });
}
