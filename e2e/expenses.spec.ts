import type { Page } from "@playwright/test";

import type { Expense, ExpensePage, LookupPage } from "@/api/generated/types.gen";

import { answerDialog, expect, openTab, setOffline, signIn, test, type Account } from "./support";
import { buildExpenseBody, createExpense, getUtcToday } from "./support/expenses";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function chooseMenuItem(page: Page, menuLabel: string, itemLabel: string): Promise<void> {
  await getButton(page, menuLabel).click();
  await page.getByRole("menuitem", { name: itemLabel, exact: true }).click();
}

async function chooseOption(page: Page, fieldLabel: string, optionLabel: string): Promise<void> {
  await getButton(page, new RegExp(`^${fieldLabel}, `)).click();
  const picker = page.getByRole("dialog", { name: fieldLabel });
  await picker.getByRole("searchbox").fill(optionLabel);
  await picker.getByText(new RegExp(`^(Add “)?${optionLabel}”?$`)).click();
}

async function listExpenses(account: Account): Promise<Expense[]> {
  return (await account.api.get<ExpensePage>("/expenses")).items;
}

test("acceptance 3: submitting 50.00 EUR at 1.10 fixes a base amount of 55.00", async ({
  page,
  organization,
}) => {
  const [member, project] = [await organization.createMember(), await organization.createProject()];
  const rate = { base: "EUR", quote: "USD", rate: "1.10", date: getUtcToday() };
  await organization.administrator.api.post("/fx-rates", rate);
  await createExpense(member, { projectId: project.id, currency: "EUR", note: "Lunch" });
  await signIn(page, member);

  await openTab(page, "Expenses");
  await getButton(page, /^Lunch/).click();
  await getButton(page, "Submit").click();

  await expect(getVisibleText(page, "Submitted")).toBeVisible();
  await expect(getVisibleText(page, "$55.00")).toBeVisible();
  expect(await listExpenses(member)).toMatchObject([{ state: "submitted", baseAmount: "55.00" }]);
});

test("acceptance 5: 120 km at 0.50, logged in two taps from Home, is 60.00", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member);

  await getButton(page, "Add mileage").click();
  await expect(page.getByRole("textbox", { name: "Distance" })).toBeFocused();
  await page.keyboard.type("120");
  await getButton(page, "Save").click();

  await openTab(page, "Expenses");
  await expect(getButton(page, /\$60\.00.*120 km at \$0\.50/)).toBeVisible();
  await expect.poll(() => listExpenses(member)).toMatchObject([{ amount: "60.00" }]);
});

test("acceptance 11: a role that only views expenses cannot add one", async ({
  page,
  organization,
}) => {
  const reader = await organization.createMember([{ entity: "expense", actions: ["view"] }]);
  const project = await organization.createProject();
  await signIn(page, reader);

  await openTab(page, "Expenses");
  const body = await buildExpenseBody(reader, { projectId: project.id });
  const response = await reader.api.send("POST", "/expenses", body);

  await expect(page.getByRole("heading", { name: "No expenses yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Add .*expense/ })).toHaveCount(0);
  expect(response.status).toBe(403);
});

test("two taps from Home log an expense that is prefilled from the last one", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject({ name: "Alder Street" });
  const { id: projectId } = await organization.createProject({ name: "Harbor Office" });
  const types = await member.api.get<LookupPage>("/lookups?kind=expenseType");
  const typeId = types.items.find(({ name }) => name === "Travel")!.id;
  await createExpense(member, { projectId, typeId });
  await signIn(page, member);

  await getButton(page, "Add expense").click();
  await expect(page.getByRole("textbox", { name: "Amount" })).toBeFocused();
  await page.keyboard.type("12.5");
  await getButton(page, "Save").dblclick();

  await expect
    .poll(() => listExpenses(member))
    .toMatchObject([{ amount: "12.50", projectId, typeId }, { amount: "50.00" }]);
});

test("a currency without a rate is submitted with a typed one", async ({ page, organization }) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member, "/expense-form");
  await page.getByRole("textbox", { name: "Amount" }).fill("50");
  await chooseOption(page, "Currency", "CHF");

  await page.getByRole("textbox", { name: "Exchange rate" }).fill("1.2");
  await getButton(page, "Save and submit").click();
  await answerDialog(page, "Submit");

  await expect
    .poll(() => listExpenses(member))
    .toMatchObject([{ state: "submitted", baseAmount: "60.00", flags: ["typedRate"] }]);
});

test("a merchant added offline reaches the server with its expense", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member, "/expenses");
  await getButton(page, "Add expense").click();
  await page.getByRole("textbox", { name: "Amount" }).fill("9");
  await setOffline(page, true);

  await chooseOption(page, "Merchant", "Corner Deli");
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Corner Deli.*\$9\.00/)).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listExpenses(member)).toMatchObject([{ merchantName: "Corner Deli" }]);
});

test("several drafts are submitted at once", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, amount: "10.00" });
  await createExpense(member, { projectId, amount: "20.00" });
  await signIn(page, member, "/expenses");

  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Submit 2 expenses · $30.00").click();

  await expect(getButton(page, /^Meals.*Submitted/)).toHaveCount(2);
});

test("a withdrawn expense is edited and keeps its history", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  const { id } = await createExpense(member, { projectId });
  await member.api.post(`/expenses/${id}/submit`);
  await signIn(page, member, `/expenses/${id}`);

  await getButton(page, "Withdraw").click();
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Amount" }).fill("45");
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "$45.00")).toBeVisible();
  await expect(getVisibleText(page, "Withdrawn by Ben Carter")).toBeVisible();
});

test("a favorite opens a prefilled form", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, amount: "38.40", merchantName: "City Rail" });
  await signIn(page, member, "/expenses");

  await chooseMenuItem(page, "Actions for City Rail", "Save as favorite");
  await getButton(page, "Favorites").click();
  await getButton(page, /^City Rail/).click();

  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("38.40");
  await expect(getButton(page, "Merchant, City Rail")).toBeVisible();
});

test("an entered rate converts a draft that had none", async ({ page, organization }) => {
  const { administrator } = organization;
  const { id: projectId } = await organization.createProject();
  await createExpense(administrator, { projectId, currency: "EUR" });
  await signIn(page, administrator, "/settings/exchange-rates");

  await getButton(page, "Add rate").click();
  await page.getByRole("textbox", { name: "Rate" }).fill("1.1");
  await chooseOption(page, "From", "EUR");
  await getButton(page, "Save").click();
  await expect(getButton(page, /^EUR to USD.*1\.10/)).toBeVisible();

  await openTab(page, "Expenses");
  await expect(getButton(page, /^Meals.*\$55\.00.*€50\.00/)).toBeVisible();
});
