import { test as baseTest, expect, type Page } from "@playwright/test";

import { createOrganization, type TestOrganization } from "./accounts";
import { getPreviewUrl } from "./environment";
import { preparePhone } from "./phone";

interface Fixtures {
  /** A new organization with one branch and its Administrator. */
  organization: TestOrganization;
  /** Another phone, which shares no storage with `page`. */
  secondPage: Page;
}

/** Prepares the page, and fails the test if the app throws an uncaught error in it. */
async function usePhone(page: Page, use: (page: Page) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await preparePhone(page);
  await use(page);
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, use) => use(getPreviewUrl()),
  organization: async ({}, use) => use(await createOrganization()),
  page: ({ page }, use) => usePhone(page, use),
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await usePhone(await context.newPage(), use);
    await context.close();
  },
});

export { expect };
