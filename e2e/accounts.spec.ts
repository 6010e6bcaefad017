import { answerDialog, expect, expectHome, openTab, signIn, test, waitForEmail } from "./support";
import { createUniqueEmail, TEST_PASSWORD } from "./support/accounts";
import {
  revokePendingDevice,
  setLogoAndColor,
  signInAndEnableLock,
  signInOnNewDevice,
  signOutWithLogo,
  submitSignUp,
} from "./support/auth-steps";
import { pressButton } from "./support/controls";
import { submitSignIn } from "./support/phone";

const CODE_PATTERN = /\b[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}\b/;

test("acceptance check 1: a new organization opens on Home, as Administrator, without projects", async ({
  page,
}) => {
  await page.goto("/");

  await submitSignUp(page);
  await pressButton(page, "I've saved it");

  await expectHome(page);
  await expect(page.getByRole("heading", { name: "Create your first project" })).toBeVisible();
  await openTab(page, "More");
  await expect(page.getByText("Administrator · Fernhill Studio")).toBeVisible();
  await openTab(page, "Projects");
  await expect(page.getByRole("heading", { name: "No projects yet" })).toBeVisible();
});

test("acceptance check 2: a new phone waits, and reaches Home within 30 s of its authorization", async ({
  organization,
  page,
  secondPage,
}) => {
  await signInOnNewDevice(page, await organization.createMember("Member", "Ben Carter"));

  await signIn(secondPage, organization.administrator, "/admin/devices");
  await secondPage.getByRole("button", { name: "Authorize Ben Carter's Browser preview" }).click();

  await expectHome(page, 30_000);
});

test("acceptance check 12: after a relaunch, a biometric match opens Home", async ({
  organization,
  page,
}) => {
  await signInAndEnableLock(page, organization.administrator);

  await page.goto("/");
  await expect(page.getByText("Sign in to Fernhill Studio")).toBeVisible();
  await expect(page.getByText("Hi, Ada")).toHaveCount(0);
  await answerDialog(page, "Matching face");

  await expect(page.getByRole("heading", { name: "Hi, Ada" })).toBeVisible();
});

test("an email address in use is reported beside its field, with the input kept", async ({
  organization,
  page,
}) => {
  await page.goto("/");

  await submitSignUp(page, organization.administrator.email);

  await expect(page.getByText("That email address already has an account.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Your name" })).toHaveValue("Ada Lindqvist");
});

test("an invite's link and a password lead to Device Pending", async ({ organization, page }) => {
  const { inviteCode } = await organization.createInvite("Member");
  await page.goto(`/join?code=${inviteCode}`);

  await page.getByRole("textbox", { name: "Choose a password" }).fill(TEST_PASSWORD);
  await pressButton(page, "Join");

  await expect(page.getByText("Request sent")).toBeVisible();
});

test("a declined device can ask again", async ({ organization, page }) => {
  await signInOnNewDevice(page, await organization.createMember());
  await revokePendingDevice(organization.administrator);

  await pressButton(page, "Ask again");

  await expect(page.getByText("Request sent")).toBeVisible();
});

test("the recovery code authorizes an Administrator's new phone", async ({
  organization,
  page,
}) => {
  await signInOnNewDevice(page, organization.administrator);

  await pressButton(page, "Use a recovery code");
  await page.getByRole("textbox", { name: "Recovery code" }).fill(organization.recoveryCode);
  await pressButton(page, "Continue");

  await expectHome(page);
});

test("the emailed code sets a new password", async ({ organization, page }) => {
  const { email } = organization.administrator;
  await signIn(page, organization.administrator, "/profile");
  await pressButton(page, "Sign out");

  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");
  const [resetCode = ""] = CODE_PATTERN.exec(await waitForEmail(email, "password")) ?? [];
  await page.getByRole("textbox", { name: "Reset code" }).fill(resetCode);
  await page.getByRole("textbox", { name: "New password" }).fill("a brand new password");
  await pressButton(page, "Set password");
  await expect(page.getByRole("heading", { name: "Welcome back" })).toBeVisible();
  await submitSignIn(page, email, "a brand new password");

  await expectHome(page);
});

test("a wrong password is cleared on the way to Forgot password", async ({ page }) => {
  await page.goto("/sign-in");
  await submitSignIn(page, createUniqueEmail(), "wrong password");
  await expect(page.getByText("don't match")).toBeVisible();

  await pressButton(page, "Forgot password?");
  await pressButton(page, "Back");

  await expect(page.getByRole("textbox", { name: "Password" })).toHaveValue("");
  await expect(page.getByText("don't match")).toHaveCount(0);
});

test("sign-in shows the logo and the color of the last session", async ({ organization, page }) => {
  await setLogoAndColor(organization.administrator, "#0B6B5D");
  await signIn(page, organization.administrator, "/profile");
  await signOutWithLogo(page);

  await page.reload();

  await expect(page.getByRole("img", { name: "Fernhill Studio logo" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in" })).toHaveCSS(
    "background-color",
    "rgb(11, 107, 93)",
  );
});
