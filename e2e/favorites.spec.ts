import type { Page } from "@playwright/test";

import { answerDialog, expect, signIn, test, type TestOrganization } from "./support";
import { chooseMenuItem, pressButton } from "./support/controls";
import { createExpense } from "./support/expenses";

/** Saves a 38.40 expense at City Rail as a favorite, and opens Favorites. */
async function openFavorites(page: Page, organization: TestOrganization): Promise<void> {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, amount: "38.40", merchantName: "City Rail" });
  await signIn(page, member, "/expenses");
  await chooseMenuItem(page, "Actions for City Rail", "Save as favorite");
  await pressButton(page, "Favorites");
}

test("a favorite opens a prefilled form", async ({ page, organization }) => {
  await openFavorites(page, organization);

  await page.getByRole("button", { name: /^City Rail/ }).click();

  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("38.40");
  await expect(
    page.getByRole("button", { name: "Merchant, City Rail", exact: true }),
  ).toBeVisible();
});

test("a favorite is renamed", async ({ page, organization }) => {
  await openFavorites(page, organization);

  await chooseMenuItem(page, "Actions for City Rail", "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Commute");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /^Commute.*\$38\.40/ })).toBeVisible();
});

test("a favorite is removed", async ({ page, organization }) => {
  await openFavorites(page, organization);

  await chooseMenuItem(page, "Actions for City Rail", "Remove");
  await answerDialog(page, "Remove");

  await expect(page.getByRole("heading", { name: "No favorites yet" })).toBeVisible();
});
