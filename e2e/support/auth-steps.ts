import { expect, type Page } from "@playwright/test";
import { openAsBlob } from "node:fs";

import type { CurrentUser, DevicePage, OrganizationUpdate } from "@/api/generated/types.gen";

import { createUniqueEmail, TEST_PASSWORD, type Account } from "./accounts";
import { pressButton } from "./controls";
import { answerDialog, signIn, submitSignIn } from "./phone";

export async function submitSignUp(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.getByRole("textbox", { name: "Organization name" }).fill("Fernhill Studio");
  await page.getByRole("textbox", { name: "Your name" }).fill("Ada Lindqvist");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(TEST_PASSWORD);
  await pressButton(page, "Create organization");
}

/** Signs in with a device key that the server has not seen, which ends on Device Pending. */
export async function signInOnNewDevice(page: Page, account: Account): Promise<void> {
  await page.goto("/sign-in");
  await submitSignIn(page, account.email, account.password);
  await expect(page.getByText("Request sent")).toBeVisible();
}

export async function signInAndEnableLock(page: Page, account: Account): Promise<void> {
  await signIn(page, account, "/profile");
  const lockSwitch = page.getByRole("switch", { name: "Unlock with Face ID" });
  await lockSwitch.click();
  await answerDialog(page, "Matching face");
  await expect(lockSwitch).toBeChecked();
}

export async function revokePendingDevice(administrator: Account): Promise<void> {
  const { items } = await administrator.api.get<DevicePage>("/devices?state=pending");
  await administrator.api.post(`/devices/${items[0]?.id}/revoke`);
}

export async function setLogoAndColor(administrator: Account, themeColor: string): Promise<void> {
  const { api } = administrator;
  const upload = new FormData();
  upload.append("file", await openAsBlob("assets/splash-icon.png"), "logo.png");
  const { key: logoKey } = await api.post<{ key: string }>("/receipts", upload);
  const { id, lockDate, ...settings } = (await api.get<CurrentUser>("/me")).organization;
  await api.put("/organization", { ...settings, logoKey, themeColor } satisfies OrganizationUpdate);
}

/** Signs out once the device has stored the logo for the sign-in screen. */
export async function signOutWithLogo(page: Page): Promise<void> {
  await page.waitForFunction(() => localStorage.getItem("signInBranding")?.includes("data:image"));
  await pressButton(page, "Sign out");
}
