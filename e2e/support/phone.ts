import { expect, type Page } from "@playwright/test";

import type { PreviewSettings } from "@/dev/preview-bridge";
import { DEVICE_KEY_STORAGE_KEY } from "@/sync/device-key";

import type { Account } from "./accounts";
import { emulateSafeArea, exposePdfRenderer } from "./browser";
import { getApiUrl } from "./environment";

async function storeBeforeLoad(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript(
    (entry) => {
      if (location.protocol === "http:") localStorage.setItem(entry.key, entry.value);
    },
    { key, value },
  );
}

/** Applies from the next page load on. */
export async function setPreviewSetting<Name extends keyof PreviewSettings>(
  page: Page,
  name: Name,
  value: PreviewSettings[Name],
): Promise<void> {
  await storeBeforeLoad(page, `preview:${name}`, value);
}

export async function preparePhone(page: Page): Promise<void> {
  await setPreviewSetting(page, "apiUrl", getApiUrl());
  await page.addInitScript(() => {
    const get = () => localStorage.getItem("connection") !== "offline";
    Object.defineProperty(navigator, "onLine", { get });
  });
  await emulateSafeArea(page);
  await exposePdfRenderer(page.context());
}

/** Returns the input of each call of a fake since the page loaded, such as "createPdf". */
export function readPreviewCalls<Input>(page: Page, name: string): Promise<Input[]> {
  return page.evaluate(
    (callName) =>
      (window.previewCalls ?? [])
        .filter((call) => call.name === callName)
        .map((call) => call.input as Input),
    name,
  );
}

/** Fills and submits the sign-in form that is on screen. */
export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function expectHome(page: Page, timeout?: number): Promise<void> {
  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible({ timeout });
}

/** Signs in on the account's authorized device, then opens `path` if it is given. */
export async function signIn(page: Page, account: Account, path?: string): Promise<void> {
  await storeBeforeLoad(page, `secure:${DEVICE_KEY_STORAGE_KEY}`, account.deviceKey);
  await page.goto("/sign-in");
  await submitSignIn(page, account.email, account.password);
  await expectHome(page);
  if (path) await page.goto(path);
}

export async function openTab(page: Page, label: string): Promise<void> {
  await page.getByRole("tab", { name: label, exact: true }).last().click();
}

/** Answers the system dialog that is on screen. */
export async function answerDialog(page: Page, buttonLabel: string): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name: buttonLabel }).click();
}

function isApiUrl(url: URL): boolean {
  return url.href.startsWith(getApiUrl());
}

/**
 * Switches airplane mode. The app's own files keep loading, as they do on a phone. Chromium's offline
 * emulation is not used, because `navigator.onLine` is true again after a reload.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.unroute(isApiUrl);
  if (isOffline) await page.route(isApiUrl, (route) => route.abort("internetdisconnected"));
  await page.evaluate(
    (state) => {
      localStorage.setItem("connection", state);
      window.dispatchEvent(new Event(state));
    },
    isOffline ? "offline" : "online",
  );
}
