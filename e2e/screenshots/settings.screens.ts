import { captureScreen, captureStates, getDemoAccount, signIn, test } from "../support";
import { pickOption, pressButton } from "../support/controls";

const SCREEN_PATHS = {
  menu: "/settings",
  "organization-form": "/organization-form",
  "theme-form": "/theme-form",
  "task-statuses": "/settings/task-statuses",
  "expense-types": "/settings/lookups/expenseType",
  "payment-types": "/settings/lookups/paymentType",
  merchants: "/settings/lookups/merchant",
  currencies: "/settings/lookups/currency",
  attributes: "/settings/attributes",
};

test("the settings screens", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));

  for (const [name, screenPath] of Object.entries(SCREEN_PATHS)) {
    await page.goto(screenPath);
    await captureScreen(page, `settings/${name}`);
  }
});

test("the settings forms and empty lists", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings/lookups/expenseType");
  await page.getByRole("button", { name: /^Meals/ }).click();
  await captureScreen(page, "settings/expense-type-form");

  await page.goto("/settings/task-statuses");
  await page.getByRole("button", { name: /^Done/ }).click();
  await captureScreen(page, "settings/task-status-form");

  await page.goto("/settings/lookups/location");
  await captureScreen(page, "settings/locations-empty");

  await page.goto("/settings/attributes");
  await captureScreen(page, "settings/attributes-empty");
  await page.getByRole("button", { name: "Add attribute" }).first().click();
  await pickOption(page, "Type", "Choice");
  await captureScreen(page, "settings/attribute-form");

  await page.goto("/organization-form");
  await pressButton(page, "Base currency, USD");
  await captureScreen(page, "settings/currency-picker");
});

for (const [name, apiPath] of [
  ["expense-types", "/lookups"],
  ["task-statuses", "/task-statuses"],
  ["attributes", "/custom-attributes"],
] as const) {
  test(`the states of ${name}`, async ({ page }) => {
    await signIn(page, await getDemoAccount("Maya"));
    await captureStates(page, `settings/${name}`, {
      screenPath: SCREEN_PATHS[name],
      apiPath,
      states: ["loading", "error", "offline"],
    });
  });
}
