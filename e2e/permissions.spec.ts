import type { CurrentUser } from "@/api/generated/types.gen";

import { expect, openTab, signIn, test } from "./support";
import { chooseMenuItem, deleteRecord, getRow, pickOption, pressButton } from "./support/controls";

test("a new role reaches the person's controls without a new sign-in", async ({
  page,
  secondPage,
  organization,
}) => {
  const member = await organization.createMember("Member");
  await signIn(secondPage, member);
  await openTab(secondPage, "More");
  await expect(getRow(secondPage, "Settings")).toBeVisible();
  await expect(getRow(secondPage, "Approvals")).toHaveCount(0);
  await signIn(page, organization.administrator, `/admin/people/${member.userId}`);

  await pressButton(page, "Edit");
  await pickOption(page, "Role", "Manager");
  await pressButton(page, "Save");

  await expect(getRow(secondPage, "Approvals")).toBeVisible();
});

test("removing a permission from a role hides its control without a new sign-in", async ({
  page,
  secondPage,
  organization,
}) => {
  const member = await organization.createMember([{ entity: "report", actions: ["view"] }]);
  await signIn(secondPage, member, "/more");
  await expect(getRow(secondPage, "Reports")).toBeVisible();
  await signIn(page, organization.administrator, "/admin/roles");

  await getRow(page, "Role ").click();
  await page.getByRole("checkbox", { name: "View reports" }).click();
  await pressButton(page, "Save");

  await expect(getRow(secondPage, "Reports")).toHaveCount(0);
});

test("a person's page names the access list that a permission comes from", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember("Member");
  await signIn(page, organization.administrator, "/admin/roles");
  await pressButton(page, "New list");
  await page.getByRole("textbox", { name: "Name" }).fill("Site leads");
  await getRow(page, "Branches,").click();
  await page.getByRole("checkbox", { name: "Main office" }).click();
  await pressButton(page, "Done");
  await page.getByRole("checkbox", { name: "Approve expenses" }).click();
  await pressButton(page, "Save");
  await expect(getRow(page, "Site leads")).toContainText("1 branch");

  await page.goto(`/admin/people/${member.userId}`);

  await expect(page.getByText("Approve · Site leads access list")).toBeVisible();
});

test("a duplicated role starts with the original's permissions", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/roles");

  await chooseMenuItem(page, "Actions for Member", "Duplicate");
  await pressButton(page, "Save");

  await expect(getRow(page, "Member copy")).toContainText("Projects, Tasks, Time, Expenses");
});

test("a deleted role leaves the list", async ({ page, organization }) => {
  await organization.administrator.api.post("/roles", { name: "Contractor", permissions: [] });
  await signIn(page, organization.administrator, "/admin/roles");

  await deleteRecord(page, "Contractor");

  await expect(page.getByText("Contractor deleted")).toBeVisible();
  await expect(getRow(page, "Contractor")).toHaveCount(0);
});

test("a role that a person has is not deleted", async ({ page, organization }) => {
  const member = await organization.createMember([{ entity: "report", actions: ["view"] }]);
  const { roleName } = (await member.api.get<CurrentUser>("/me")).user;
  await signIn(page, organization.administrator, "/admin/roles");

  await deleteRecord(page, roleName);

  await expect(page.getByText("People or invites have this role.")).toBeVisible();
  await expect(getRow(page, roleName)).toBeVisible();
});

test("deleting an access list takes its permissions from the people on it", async ({
  page,
  secondPage,
  organization,
}) => {
  const member = await organization.createMember("Member");
  await organization.administrator.api.post("/access-lists", {
    name: "Site leads",
    userIds: [member.userId],
    roleIds: [],
    branchIds: [],
    permissions: [{ entity: "report", actions: ["view"] }],
  });
  await signIn(secondPage, member, "/more");
  await expect(getRow(secondPage, "Reports")).toBeVisible();
  await signIn(page, organization.administrator, "/admin/roles");

  await deleteRecord(page, "Site leads");

  await expect(page.getByText("No access lists yet")).toBeVisible();
  await expect(getRow(secondPage, "Reports")).toHaveCount(0);
});

test("on a narrow phone each permission has its own label", async ({ page, organization }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await signIn(page, organization.administrator, "/admin/roles");

  await pressButton(page, "New role");

  await expect(page.getByRole("checkbox", { name: "Approve expenses" })).toHaveText("Approve");
});
