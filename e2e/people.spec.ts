import type { InvitePage } from "@/api/generated/types.gen";

import { answerDialog, expect, readPreviewCalls, signIn, test, waitForEmail } from "./support";
import { createUniqueEmail } from "./support/accounts";
import { chooseMenuItem, getRow, pickOption, pressButton } from "./support/controls";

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

test("a link to an admin screen shows a manager no data", async ({ page, organization }) => {
  await signIn(page, await organization.createMember("Manager"), "/admin/people");

  await expect(page.getByText("You don't have access")).toBeVisible();
});
