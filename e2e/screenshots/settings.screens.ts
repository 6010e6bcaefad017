import { captureScreen, captureStates, getDemoAccount, signIn, test } from "../support";
import { setLogoAndColor } from "../support/auth-steps";
import { chooseMenuItem, pickOption, pressButton } from "../support/controls";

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

test("the payment type form", async ({ page, organization }) => {
  await signIn(page, organization.administrator, SCREEN_PATHS["payment-types"]);
  await chooseMenuItem(page, "Actions for Company card", "Edit");
  await page.getByRole("switch", { name: "Paid by the employee" }).click();
  await captureScreen(page, "settings/payment-type-form");
});

test("settings with long names and large amounts", async ({ page, organization }) => {
  const { api } = organization.administrator;
  const name = "Conference registration, exhibition stands and sponsorships";
  await api.post("/lookups", {
    kind: "expenseType",
    name,
    accountCode: "6400-MARKETING-EVENTS-INTERNATIONAL",
    limitAmount: "999999999999.99",
  });
  await api.post("/task-statuses", { name: "Waiting for the customer's written confirmation" });
  await api.post("/custom-attributes", {
    entity: "expense",
    name: "Cost center of the requesting department or subsidiary",
    type: "choice",
    choices: ["Research and development", "Marketing and communications", "Facilities"],
  });
  await api.post("/fx-rates", {
    base: "USD",
    quote: "VND",
    rate: "9999999999.9999999999",
    date: "2024-02-29",
  });
  await signIn(page, organization.administrator);

  for (const screen of ["task-statuses", "attributes", "expense-types"] as const) {
    await page.goto(SCREEN_PATHS[screen]);
    await captureScreen(page, `settings/${screen}-long-names`);
  }
  await chooseMenuItem(page, `Actions for ${name}`, "Edit");
  await captureScreen(page, "settings/expense-type-form-long-names");
  await page.goto("/settings/exchange-rates");
  await captureScreen(page, "settings/exchange-rates-large");
});

for (const [name, themeColor] of [
  ["pale", "#FFFBD6"],
  ["near-black", "#05060A"],
] as const) {
  test(`a ${name} theme color`, async ({ page, organization }) => {
    await setLogoAndColor(organization.administrator, themeColor);
    await signIn(page, organization.administrator);
    await captureScreen(page, `settings/theme-${name}-home`);
    await page.goto("/profile");
    await captureScreen(page, `settings/theme-${name}-profile`);
    await page.goto("/theme-form");
    await captureScreen(page, `settings/theme-${name}-form`);
  });
}

for (const [name, apiPath] of [
  ["expense-types", "/lookups"],
  ["currencies", "/lookups"],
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
