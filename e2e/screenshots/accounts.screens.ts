import type { Page } from "@playwright/test";

import {
  answerDialog,
  captureScreen,
  createOrganization,
  expect,
  getDemoAccount,
  setOffline,
  signIn,
  test,
} from "../support";
import {
  revokePendingDevice,
  signInAndEnableLock,
  signInOnNewDevice,
  signOutWithLogo,
  submitSignUp,
} from "../support/auth-steps";
import { pressButton } from "../support/controls";
import { submitSignIn } from "../support/phone";

const WIDE_LOGO = `<svg width="360" height="96">
  <path d="M8 84 48 12l40 72z" fill="#0B6B5D" />
  <text x="104" y="70" font-family="serif" font-size="64" fill="#17352F">Fernhill</text>
</svg>`;
const PORTRAIT = `<svg width="240" height="320">
  <rect width="240" height="320" fill="#F3D9A4" />
  <circle cx="120" cy="120" r="62" fill="#3B2A20" />
  <circle cx="120" cy="142" r="50" fill="#C98F6B" />
  <ellipse cx="120" cy="310" rx="100" ry="108" fill="#2E5E7E" />
</svg>`;

/** Presses the button that opens the gallery, and chooses `svg` there as a PNG. */
async function chooseImage(page: Page, buttonName: string, svg: string): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(svg);
  const buffer = await drawingPage.locator("svg").screenshot({ omitBackground: true });
  await drawingPage.close();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: "image.png", mimeType: "image/png", buffer });
}

test("create an organization", async ({ page }) => {
  await page.goto("/");
  await captureScreen(page, "accounts/create-organization");
  await pressButton(page, "Create organization");
  await captureScreen(page, "accounts/create-organization-invalid");
  await submitSignUp(page);
  await expect(page.getByText("Save your recovery code")).toBeVisible();
  await captureScreen(page, "accounts/recovery-code");
});

test("sign-up closed and offline", async ({ page }) => {
  await page.goto("/");
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText("can't reach its server")).toBeVisible();
  await captureScreen(page, "accounts/create-organization-offline");

  await page.route("**/auth/sign-up-status", (route) =>
    route.fulfill({ json: { isOpen: false, hasOrganization: true } }),
  );
  await setOffline(page, false);
  await expect(page.getByText("already set up here")).toBeVisible();
  await captureScreen(page, "accounts/sign-up-closed");
});

test("sign in and unlock", async ({ page }) => {
  const account = await getDemoAccount("Maya");
  await signInAndEnableLock(page, account);
  await page.reload();
  await answerDialog(page, "Other face");
  await captureScreen(page, "accounts/locked");

  await pressButton(page, "Sign out");
  await submitSignIn(page, account.email, "wrong password");
  await expect(page.getByText("don't match")).toBeVisible();
  await captureScreen(page, "accounts/sign-in");
});

test("sign in with a logo and a color", async ({ organization, page }) => {
  await signIn(page, organization.administrator, "/theme-form");
  await page.getByRole("textbox", { name: "Hex code" }).fill("#0B6B5D");
  await chooseImage(page, "Add logo", WIDE_LOGO);
  await expect(page.getByRole("button", { name: "Remove logo" })).toBeVisible();
  await captureScreen(page, "settings/theme-form-logo");
  await pressButton(page, "Save");
  await expect(page.getByText("Saved for everyone")).toBeVisible();

  await page.goto("/profile");
  await signOutWithLogo(page);
  await captureScreen(page, "accounts/sign-in-logo");
});

test("join and reset the password", async ({ page }) => {
  await page.goto("/join?code=7KQ2-M9XD-4HTW");
  await captureScreen(page, "accounts/join");
  await page.goto("/forgot-password");
  await page.getByRole("textbox", { name: "Email" }).fill("nobody@example.com");
  await captureScreen(page, "accounts/forgot-password");
  await pressButton(page, "Send code");
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "accounts/reset-password");
});

test("device pending", async ({ organization, page }) => {
  await signInOnNewDevice(page, await organization.createMember());
  await captureScreen(page, "accounts/device-pending");
  await pressButton(page, "Use a recovery code");
  await captureScreen(page, "accounts/device-recovery");
  await pressButton(page, "Cancel");

  await setOffline(page, true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, "accounts/device-pending-offline");
  await setOffline(page, false);

  await revokePendingDevice(organization.administrator);
  await expect(page.getByText("Revoked")).toBeVisible();
  await captureScreen(page, "accounts/device-revoked");
});

test("profile", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  for (const name of ["profile", "name-form", "password-form", "recovery-code", "not-found"]) {
    await page.goto(`/${name}`);
    await captureScreen(page, `profile/${name}`);
  }
});

test("long names and a photo", async ({ page }) => {
  const { administrator } = await createOrganization({
    name: "Wolfeschlegelstein & Featherstonehaugh Architectural Partners",
    displayName: "Maximiliana Featherstonehaugh-Cholmondeley",
  });
  await signIn(page, administrator, "/theme-form");
  await page.getByRole("tab", { name: "photo" }).click();
  await pressButton(page, "Save");
  await expect(page.getByText("Saved for everyone")).toBeVisible();

  await page.goto("/more");
  await captureScreen(page, "admin/more-long-names");
  await page.goto("/profile");
  await chooseImage(page, "Add a photo", PORTRAIT);
  await expect(page.getByText("Photo saved")).toBeVisible();
  await captureScreen(page, "profile/long-names");
  await signOutWithLogo(page);
  await captureScreen(page, "accounts/sign-in-photo");
});
