import type { Page } from "@playwright/test";

import type { ExpensePage } from "@/api/generated/types.gen";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { chooseMenuItem, pickOption, pressButton } from "../support/controls";
import { createExpense } from "../support/expenses";

async function openDemoExpense(page: Page, query: string): Promise<string> {
  const maya = await getDemoAccount("Maya");
  const [expense] = (await maya.api.get<ExpensePage>(`/expenses?${query}`)).items;
  await signIn(page, maya, `/expenses/${expense!.id}`);
  return expense!.id;
}

test("expense list", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/expenses");
  await captureScreen(page, "expenses/list");

  await pressButton(page, "Select");
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "expenses/list-selection");

  await pressButton(page, "Cancel");
  await pressButton(page, "Show filters");
  await page.getByRole("searchbox").fill("helicopter");
  await expect(page.getByRole("heading", { name: "No results" })).toBeVisible();
  await captureScreen(page, "expenses/list-no-results");
});

test("team expense list", async ({ page }) => {
  const path = "/expense-list?state=submitted,approved&title=Team spend";
  await signIn(page, await getDemoAccount("Ruth"), path);
  await captureScreen(page, "expenses/list-team");
});

test("expense list states", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/expenses");
  await captureScreen(page, "expenses/list-empty");
  await pressButton(page, "Add expense");
  await captureScreen(page, "expenses/form-no-project");
  await captureStates(page, "expenses/list", { screenPath: "/expenses", apiPath: "/expenses" });
});

test("expense form", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/expenses");
  await pressButton(page, "Add expense");
  await page.getByRole("textbox", { name: "Amount" }).fill("50.00");
  await pickOption(page, "Merchant", "Brasserie Nord");
  await captureScreen(page, "expenses/form");

  await pressButton(page, "Currency, EUR");
  await captureScreen(page, "expenses/form-currencies");
  await page.getByRole("dialog", { name: "Currency" }).getByRole("searchbox").fill("CHF");
  await page.getByRole("radio", { name: /^CHF/ }).click();
  await expect(page.getByRole("textbox", { name: "Exchange rate" })).toBeVisible();
  await pressButton(page, "Save and submit");
  await captureScreen(page, "expenses/form-rate-missing");

  await page.getByRole("tab", { name: "Mileage" }).click();
  await page.getByRole("textbox", { name: "Distance" }).fill("120");
  await captureScreen(page, "expenses/form-mileage");
});

test("expense form states", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  await captureStates(page, "expenses/form", {
    screenPath: "/expense-form",
    apiPath: "/lookups",
    states: ["loading", "error", "offline"],
  });
});

const DETAIL_QUERIES = {
  draft: "state=draft&search=Brasserie",
  denied: "state=denied",
  flagged: "state=submitted&search=Fixings",
  approved: "state=approved&search=Site visit",
};

for (const [name, query] of Object.entries(DETAIL_QUERIES)) {
  test(`${name} expense`, async ({ page }) => {
    await openDemoExpense(page, query);
    await captureScreen(page, `expenses/detail-${name}`);
  });
}

test("expense detail states", async ({ page }) => {
  const path = `/expenses/${await openDemoExpense(page, "state=denied")}`;
  await captureStates(page, "expenses/detail", { screenPath: path, apiPath: path });
});

test("expense with long names and a large amount", async ({ page, organization }) => {
  const { administrator } = organization;
  const project = await organization.createProject({
    name: "Headquarters relocation and interior refurbishment, phase two",
  });
  const merchantName = "Schwarzwälder Möbelwerkstätten und Innenausbau Gesellschaft";
  const { id } = await createExpense(administrator, {
    projectId: project.id,
    amount: "999999999999.99",
    merchantName,
    note: "Reception desks, conference tables and acoustic panels for all fourteen floors.",
  });
  await signIn(page, administrator, "/expenses");
  await captureScreen(page, "expenses/list-long");
  await chooseMenuItem(page, `Actions for ${merchantName}`, "Save as favorite");
  await expect(page.getByText("Added to favorites")).toBeVisible();
  await page.goto("/favorites");
  await captureScreen(page, "expenses/favorites-long");
  await chooseMenuItem(page, `Actions for ${merchantName}`, "Rename");
  await captureScreen(page, "expenses/favorite-form");
  await page.goto(`/expense-form?id=${id}`);
  await captureScreen(page, "expenses/form-long");
  await administrator.api.post(`/expenses/${id}/submit`);
  await page.goto(`/expenses/${id}`);
  await captureScreen(page, "expenses/detail-long");
  await page.goto(`/expense-form?id=${id}`);
  await captureScreen(page, "expenses/form-read-only");
  await page.goto("/expense-list?state=denied&title=Denied");
  await captureScreen(page, "expenses/list-linked-empty");
});

test("exchange rates and favorites", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/settings/exchange-rates");
  await captureScreen(page, "expenses/rates");
  await pressButton(page, "Add rate");
  await page.getByRole("textbox", { name: "Rate" }).fill("1.0875");
  await captureScreen(page, "expenses/rate-form");
  await page.goto("/favorites");
  await captureScreen(page, "expenses/favorites");
});

test("exchange rate states", async ({ page, organization }) => {
  const screenPath = "/settings/exchange-rates";
  await signIn(page, organization.administrator, screenPath);
  await captureScreen(page, "expenses/rates-empty");
  await captureStates(page, "expenses/rates", { screenPath, apiPath: "/fx-rates" });
});

test("favorite states", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/favorites");
  await captureScreen(page, "expenses/favorites-empty");
  await captureStates(page, "expenses/favorites", {
    screenPath: "/favorites",
    apiPath: "/favorites",
    states: ["loading", "error", "offline"],
  });
});
