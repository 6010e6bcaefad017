import { expect, expectHome, openTab, signIn, test } from "./support";
import { pressButton } from "./support/controls";

test("a screen opened from a tab stays in that tab", async ({ organization, page }) => {
  await signIn(page, organization.administrator);
  await openTab(page, "More");

  await page.getByRole("button", { name: /Ada Lindqvist/ }).click();

  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "More", selected: true })).toBeVisible();
});

test("a link opens its screen above Home", async ({ organization, page }) => {
  await signIn(page, organization.administrator, "/profile");

  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Hi, Ada" })).toBeVisible();
});

test("a tab that the role may not view is absent", async ({ organization, page }) => {
  const member = await organization.createMember([{ entity: "expense", actions: ["view"] }]);

  await signIn(page, member);

  await expect(page.getByRole("tab")).toHaveText([/Home/, /Expenses/, /More/]);
});

test("an unknown link offers the way to Home", async ({ organization, page }) => {
  await signIn(page, organization.administrator, "/no-such-screen");

  await pressButton(page, "Go to Home");

  await expectHome(page);
});

test("a tab is still shown after the theme changed under a sheet", async ({
  organization,
  page,
}) => {
  await signIn(page, organization.administrator, "/profile");
  await pressButton(page, "Change password");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(page.getByRole("heading", { name: "Change password" })).toHaveCSS(
    "color",
    "rgb(255, 255, 255)",
  );

  await pressButton(page, "Cancel");

  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
});

test("a chip that is selected at the end of its row is scrolled into view", async ({
  organization,
  page,
}) => {
  const path = "/time-entries?startDate=2026-03-03&endDate=2026-03-20";

  await signIn(page, organization.administrator, path);

  await expect(page.getByRole("radio", { checked: true })).toBeInViewport({ ratio: 1 });
});
