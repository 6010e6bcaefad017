import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { CurrentUser, InvitePage, Session } from "@/api/generated/types.gen";

import {
  answerDialog,
  expect,
  openTab,
  readPreviewCalls,
  setOffline,
  signIn,
  test,
  waitForEmail,
} from "./support";
import { createUniqueEmail } from "./support/accounts";
import { createTestApi } from "./support/api";
import { chooseMenuItem, pickOption, pressButton } from "./support/controls";

function getRow(page: Page, name: string) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function deleteRecord(page: Page, name: string): Promise<void> {
  await chooseMenuItem(page, `Actions for ${name}`, "Delete");
  await answerDialog(page, "Delete");
}

test("an invite is emailed and can be shared from the phone", async ({ page, organization }) => {
  const email = createUniqueEmail();
  await signIn(page, organization.administrator, "/admin/people");
  await pressButton(page, "Invite someone");
  await page.getByRole("textbox", { name: "Name" }).fill("Noor Haddad");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Invite");

  await pressButton(page, "Share invite");

  const [sharedText] = await readPreviewCalls<string>(page, "shareText");
  const inviteCode = /hourlay:\/\/join\?code=(\S+)/.exec(sharedText!)![1]!;
  expect(await waitForEmail(email)).toContain(inviteCode);
});

test("inviting an address that has an account is refused beside the field", async ({
  page,
  organization,
}) => {
  const { email } = organization.administrator;
  await signIn(page, organization.administrator, "/invite-form");
  await page.getByRole("textbox", { name: "Name" }).fill("Ada again");
  await page.getByRole("textbox", { name: "Email" }).fill(email);

  await pressButton(page, "Invite");

  await expect(page.getByRole("alert").filter({ hasText: /already/ })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
});

test("resending an invite shows a new code", async ({ page, organization }) => {
  const { inviteCode } = await organization.createInvite("Member", "Noor Haddad");
  await signIn(page, organization.administrator, "/admin/people");

  await chooseMenuItem(page, "Actions for Noor Haddad", "Resend with a new code");

  await expect(page.getByText("Noor Haddad is invited")).toBeVisible();
  await expect(page.getByText(inviteCode)).toHaveCount(0);
});

test("a cancelled invite is gone", async ({ page, organization }) => {
  await organization.createInvite("Member", "Noor Haddad");
  await signIn(page, organization.administrator, "/admin/people");

  await chooseMenuItem(page, "Actions for Noor Haddad", "Cancel invite");
  await answerDialog(page, "Cancel invite");

  await expect(page.getByText("Noor Haddad", { exact: true })).toHaveCount(0);
  expect((await organization.administrator.api.get<InvitePage>("/invites")).items).toEqual([]);
});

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

test("a person's hourly rate is saved", async ({ page, organization }) => {
  const member = await organization.createMember("Member");
  await signIn(page, organization.administrator, `/admin/people/${member.userId}`);
  await pressButton(page, "Edit");

  await page.getByRole("textbox", { name: "Hourly rate" }).fill("32.25");
  await pressButton(page, "Save");

  await expect(page.getByText("$32.25")).toBeVisible();
});

test("a deactivated person is signed out", async ({ page, secondPage, organization }) => {
  const member = await organization.createMember("Member");
  await signIn(secondPage, member);
  await signIn(page, organization.administrator, `/admin/people/${member.userId}`);

  await pressButton(page, "Deactivate");
  await answerDialog(page, "Deactivate");

  await expect(secondPage.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
});

test("a reactivated person can sign in again", async ({ page, secondPage, organization }) => {
  const member = await organization.createMember("Member");
  await organization.administrator.api.post(`/users/${member.userId}/deactivate`);
  await signIn(page, organization.administrator, "/admin/people");
  await getRow(page, "Ben Carter").click();

  await pressButton(page, "Reactivate");
  await answerDialog(page, "Reactivate");

  await expect(page.getByRole("button", { name: "Deactivate" })).toBeVisible();
  await signIn(secondPage, member);
  await expect(secondPage.getByText("Hi, Ben")).toBeVisible();
});

test("the last administrator cannot give up the role", async ({ page, organization }) => {
  const { administrator } = organization;
  await signIn(page, administrator, `/admin/people/${administrator.userId}`);
  await pressButton(page, "Edit");

  await pickOption(page, "Role", "Member");
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("There must be one active administrator");
});

test("a device request is counted in More and can be authorized", async ({
  page,
  organization,
}) => {
  const { email, password } = await organization.createMember("Member");
  await signIn(page, organization.administrator, "/more");
  const credentials = { email, password, deviceKey: randomUUID() };
  const session = await createTestApi().post<Session>("/auth/login", credentials);
  const newDeviceApi = createTestApi(session.accessToken);
  await newDeviceApi.post("/devices", { name: "Pixel 9", platform: "android" });

  await page.getByRole("button", { name: /Devices\s*1 pending/ }).click();
  await pressButton(page, "Authorize Ben Carter's Pixel 9");

  await expect(page.getByText("Device authorized")).toBeVisible();
  expect((await newDeviceApi.sendRequest("GET", "/me")).status).toBe(200);
});

test("a revoked device is refused on its next request", async ({ page, organization }) => {
  const member = await organization.createMember("Member");
  await signIn(page, organization.administrator, "/admin/devices");

  await chooseMenuItem(page, "Actions for Ben Carter's iPhone", "Revoke");
  await answerDialog(page, "Revoke");

  await expect(page.getByText("Revoked by Ada Lindqvist")).toBeVisible();
  expect(await (await member.api.sendRequest("GET", "/me")).json()).toMatchObject({
    code: "device_revoked",
  });
});

test("a new branch appears in the list", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");
  await pressButton(page, "Add branch");

  await page.getByRole("tab", { name: "Store" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("High Street");
  await pressButton(page, "Save");

  await expect(getRow(page, "High Street")).toContainText("Store");
});

test("a deleted branch leaves the list", async ({ page, organization }) => {
  await organization.administrator.api.post("/branches", { name: "High Street", kind: "store" });
  await signIn(page, organization.administrator, "/admin/branches");

  await deleteRecord(page, "High Street");

  await expect(page.getByText("High Street deleted")).toBeVisible();
  await expect(getRow(page, "High Street")).toHaveCount(0);
});

test("a branch that has a project is not deleted", async ({ page, organization }) => {
  await organization.administrator.api.post("/branches", { name: "High Street", kind: "store" });
  await organization.createProject();
  await signIn(page, organization.administrator, "/admin/branches");

  await deleteRecord(page, "Main office");

  await expect(page.getByText("This branch has projects.")).toBeVisible();
  await expect(getRow(page, "Main office")).toBeVisible();
});

test("the only branch offers no Delete", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");

  await pressButton(page, "Actions for Main office");

  await expect(page.getByRole("menuitem")).toHaveText(["Edit"]);
});

test("saving offline says so and keeps the input", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");
  await pressButton(page, "Add branch");
  await page.getByRole("textbox", { name: "Name" }).fill("High Street");
  await setOffline(page, true);

  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("You're offline");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("High Street");
});

test("the access log is filtered by action", async ({ page, organization }) => {
  const { email, deviceKey } = await organization.createMember("Member");
  await createTestApi().sendRequest("POST", "/auth/login", {
    email,
    deviceKey,
    password: "mistyped",
  });
  await signIn(page, organization.administrator, "/admin/access-log");
  await expect(page.getByText("Invited someone")).toBeVisible();

  await pickOption(page, "Action", "Failed sign-in");

  await expect(page.getByText("Invited someone")).toHaveCount(0);
  await expect(page.getByText("Ben Carter", { exact: true })).toHaveCount(1);
});

test("the access log is filtered by person", async ({ page, organization }) => {
  await organization.createMember("Member");
  await signIn(page, organization.administrator, "/admin/access-log");
  await expect(page.getByText("Invited someone")).toBeVisible();

  await pickOption(page, "Person", "Ben Carter");

  await expect(page.getByText("Invited someone")).toHaveCount(0);
  await expect(page.getByText("Requested a device")).toBeVisible();
});

test("the access log is filtered by date until the filters are cleared", async ({
  page,
  organization,
}) => {
  await organization.createInvite("Member");
  await signIn(page, organization.administrator, "/admin/access-log");

  await page.getByRole("radio", { name: "Custom" }).click();
  await getRow(page, "From,").click();
  await page.getByLabel("From", { exact: true }).fill("2020-03-01");
  await getRow(page, "To,").click();
  await page.getByLabel("To", { exact: true }).fill("2020-03-31");
  await pressButton(page, "Apply");
  await expect(page.getByText("No results")).toBeVisible();

  await pressButton(page, "Clear filters");
  await expect(page.getByText("Invited someone")).toBeVisible();
});

test("a link to an admin screen shows a manager no data", async ({ page, organization }) => {
  await signIn(page, await organization.createMember("Manager"), "/admin/people");

  await expect(page.getByText("You don't have access")).toBeVisible();
});
