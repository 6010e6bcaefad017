import type { Branch, Role } from "@/api/generated/types.gen";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { createUniqueEmail } from "../support/accounts";
import { pickOption, pressButton } from "../support/controls";

test("More and the admin lists", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/more");
  await expect(page.getByText(/\d+ pending/)).toBeVisible();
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
  await page.goto("/admin/people");
  await captureScreen(page, "admin/administrator-only");
  await page.goto("/invite-form");
  await captureScreen(page, "admin/administrator-only-sheet");
});

test("long names, a large rate and a deactivated person", async ({ page, organization }) => {
  const { api } = organization.administrator;
  const { userId } = await organization.createMember(
    "Member",
    "Maria-Alexandra Featherstonehaugh-Papadopoulos",
  );
  const permissions = [{ entity: "expense", actions: ["view", "add", "update", "approve"] }];
  const role = await api.post<Role>("/roles", {
    name: "Regional procurement and facilities coordinator",
    permissions,
  });
  const branch = await api.post<Branch>("/branches", {
    name: "Llanfairpwllgwyngyll distribution and returns center",
    kind: "department",
  });
  await api.post("/access-lists", {
    name: "Weekend and public holiday duty supervisors",
    userIds: [userId],
    roleIds: [role.id],
    branchIds: [branch.id],
    permissions,
  });
  await api.put(`/users/${userId}`, {
    roleId: role.id,
    branchIds: [organization.branchId, branch.id],
    hourlyRate: "99999.99",
  });
  await api.post(`/users/${userId}/deactivate`);
  await signIn(page, organization.administrator);

  for (const name of ["people", "roles", "branches", "devices", "access-log"]) {
    await page.goto(`/admin/${name}`);
    await captureScreen(page, `admin/${name}-long-names`);
  }
  await page.goto(`/admin/people/${userId}`);
  await captureScreen(page, "admin/person-deactivated");
  await pressButton(page, "Edit");
  await captureScreen(page, "admin/person-form-long-names");
});

test("admin lists without rows", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/roles");
  await captureScreen(page, "admin/access-lists-empty");
  await page.goto("/admin/access-log");
  await pickOption(page, "Action", "Failed sign-in");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "admin/access-log-no-results");
});

test("the states of a person", async ({ page, organization }) => {
  const { userId } = organization.administrator;
  await signIn(page, organization.administrator);
  await captureStates(page, "admin/person", {
    screenPath: `/admin/people/${userId}`,
    apiPath: `/users/${userId}`,
  });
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
