import type { CurrentUser } from "@/api/generated/types.gen";

import { expect, signIn, test } from "./support";
import { createTestApi } from "./support/api";
import { pressButton } from "./support/controls";

test.beforeEach(({ organization, page }) => signIn(page, organization.administrator, "/profile"));

test("a new name shows on the profile", async ({ page }) => {
  await page.getByRole("button", { name: /^Name/ }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ada Berg");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /^Name.*Ada Berg/ })).toBeVisible();
});

test("a chosen photo is stored on the account", async ({ organization, page }) => {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add a photo");
  await (await fileChooser).setFiles("assets/icon.png");

  await expect(page.getByText("Photo saved")).toBeVisible();
  const { user } = await organization.administrator.api.get<CurrentUser>("/me");
  expect(user.photoKey).not.toBeNull();
});

test("a changed password is the one that signs in", async ({ organization, page }) => {
  const { email, password, deviceKey } = organization.administrator;

  await pressButton(page, "Change password");
  await page.getByRole("textbox", { name: "Current password" }).fill(password);
  await page.getByRole("textbox", { name: "New password" }).fill("a brand new password");
  await pressButton(page, "Save");

  await expect(page.getByText("Password changed")).toBeVisible();
  const credentials = { email, deviceKey, password: "a brand new password" };
  expect((await createTestApi().sendRequest("POST", "/auth/login", credentials)).status).toBe(200);
});

test("a renewed recovery code is shown", async ({ organization, page }) => {
  await pressButton(page, "Recovery code");
  await page
    .getByRole("textbox", { name: "Your password" })
    .fill(organization.administrator.password);
  await pressButton(page, "Create");

  await expect(page.getByText(/^(\w{4}-){4}\w{4}$/)).not.toHaveText(organization.recoveryCode);
});

test("turning off the daily summary is stored on the account", async ({ organization, page }) => {
  await page.getByRole("switch", { name: "Daily summary" }).click();

  await expect
    .poll(() => organization.administrator.api.get<CurrentUser>("/me"))
    .toMatchObject({ dailyDigestEnabled: false, weeklyReminderEnabled: true });
});

test("the dark appearance outlasts a relaunch", async ({ page }) => {
  await page.getByRole("button", { name: /^Appearance/ }).click();
  await page.getByRole("radio", { name: "Dark" }).click();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Profile" })).toHaveCSS(
    "color",
    "rgb(255, 255, 255)",
  );
});
