import { expect, signIn, test } from "./support";
import { pressButton } from "./support/controls";

test("a toast leaves the Back button uncovered", async ({ organization, page }) => {
  await signIn(page, organization.administrator, "/profile");
  await page.getByRole("button", { name: /^Name/ }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ada Berg");
  await pressButton(page, "Save");

  const toast = await page.locator("[aria-live]").filter({ hasText: "Name saved" }).boundingBox();
  const back = await page.getByRole("button", { name: "Back" }).boundingBox();

  expect(toast!.y).toBeGreaterThanOrEqual(back!.y + back!.height);
});
