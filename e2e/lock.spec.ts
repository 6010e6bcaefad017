import type { Page } from "@playwright/test";

import { answerDialog, expect, test } from "./support";
import { signInAndEnableLock } from "./support/auth-steps";
import { submitSignIn } from "./support/phone";

const LOCK_DELAY_MS = 300_000;

async function setVisibilityState(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

async function lockApp(page: Page): Promise<void> {
  await setVisibilityState(page, "hidden");
  await page.clock.fastForward(LOCK_DELAY_MS);
  await setVisibilityState(page, "visible");
}

test.beforeEach(async ({ organization, page }) => {
  await organization.createProject();
  await page.clock.install();
  await signInAndEnableLock(page, organization.administrator);
  await page.goto("/expense-form");
  await answerDialog(page, "Matching face");
  await page.getByRole("textbox", { name: "Amount" }).fill("12.50");
  await page.getByRole("button", { name: /^Currency/ }).click();
  await page.getByRole("searchbox").fill("euro");
  await lockApp(page);
});

test("the lock hides a form and its open picker", async ({ page }) => {
  await answerDialog(page, "Cancel");

  await expect(page.getByRole("heading")).toHaveText(["Welcome back"]);
});

test("the password returns to the open picker and the typed amount", async ({
  organization,
  page,
}) => {
  const { email, password } = organization.administrator;
  await answerDialog(page, "Cancel");

  await submitSignIn(page, email, password);

  await expect(page.getByRole("searchbox")).toHaveValue("euro");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("12.50");
});
