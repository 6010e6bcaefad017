import type { CustomAttribute, LookupPage } from "@/api/generated/types.gen";

import { answerDialog, expect, openTab, setOffline, signIn, test } from "./support";
import { chooseMenuItem, getRow, pickOption, pressButton } from "./support/controls";
import { getVisibleText, listAllExpenses, takePhoto } from "./support/drafts";
import { buildExpenseBody, createExpense, getUtcToday } from "./support/expenses";

test("acceptance check 3: submitting 50.00 EUR at 1.10 fixes a base amount of 55.00", async ({
  page,
  organization,
}) => {
  const [member, project] = [await organization.createMember(), await organization.createProject()];
  const rate = { base: "EUR", quote: "USD", rate: "1.10", date: getUtcToday() };
  await organization.administrator.api.post("/fx-rates", rate);
  await createExpense(member, { projectId: project.id, currency: "EUR", note: "Lunch" });
  await signIn(page, member);

  await openTab(page, "Expenses");
  await getRow(page, "Lunch").click();
  await pressButton(page, "Submit");

  await expect(getVisibleText(page, /^Submitted$/)).toBeVisible();
  await expect(getVisibleText(page, "$55.00")).toBeVisible();
  expect(await listAllExpenses(member)).toMatchObject([
    { state: "submitted", baseAmount: "55.00" },
  ]);
});

test("acceptance check 5: 120 km at 0.50, logged in two taps from Home, is 60.00", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member);

  await pressButton(page, "Add mileage");
  await expect(page.getByRole("textbox", { name: "Distance" })).toBeFocused();
  await page.keyboard.type("120");
  await pressButton(page, "Save");

  await openTab(page, "Expenses");
  await expect(page.getByRole("button", { name: /\$60\.00.*120 km at \$0\.50/ })).toBeVisible();
  await expect.poll(() => listAllExpenses(member)).toMatchObject([{ amount: "60.00" }]);
});

test("acceptance check 11: a role that only views expenses cannot add one", async ({
  page,
  organization,
}) => {
  const reader = await organization.createMember([{ entity: "expense", actions: ["view"] }]);
  const project = await organization.createProject();
  await signIn(page, reader);

  await openTab(page, "Expenses");
  const body = await buildExpenseBody(reader, { projectId: project.id });
  const response = await reader.api.sendRequest("POST", "/expenses", body);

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

  await pressButton(page, "Add expense");
  await expect(page.getByRole("textbox", { name: "Amount" })).toBeFocused();
  await page.keyboard.type("12.5");
  await page.getByRole("button", { name: "Save", exact: true }).dblclick();

  await expect
    .poll(() => listAllExpenses(member))
    .toMatchObject([{ amount: "12.50", projectId, typeId }, { amount: "50.00" }]);
});

test("four taps from Home log an expense with a photo", async ({ page, organization }) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member);

  await pressButton(page, "Add expense");
  await page.getByRole("textbox", { name: "Amount" }).fill("12");
  await takePhoto(page);
  await pressButton(page, "Save");

  await expect
    .poll(() => listAllExpenses(member))
    .toMatchObject([{ receiptKeys: [expect.any(String)] }]);
});

test("a currency without a rate is submitted with a typed one", async ({ page, organization }) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member, "/expense-form");
  await page.getByRole("textbox", { name: "Amount" }).fill("50");
  await pickOption(page, "Currency", "CHF");

  await page.getByRole("textbox", { name: "Exchange rate" }).fill("1.2");
  await pressButton(page, "Save and submit");
  await answerDialog(page, "Submit");

  await expect
    .poll(() => listAllExpenses(member))
    .toMatchObject([{ state: "submitted", baseAmount: "60.00", flags: ["typedRate"] }]);
});

test("a merchant added offline reaches the server with its expense", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject();
  await signIn(page, member, "/expenses");
  await pressButton(page, "Add expense");
  await page.getByRole("textbox", { name: "Amount" }).fill("9");
  await setOffline(page, true);

  await pressButton(page, "Merchant, None");
  await page.getByRole("dialog", { name: "Merchant" }).getByRole("searchbox").fill("Corner Deli");
  await pressButton(page, "Add “Corner Deli”");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /^Corner Deli.*\$9\.00/ })).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listAllExpenses(member)).toMatchObject([{ merchantName: "Corner Deli" }]);
});

test("several drafts are submitted at once", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, amount: "10.00" });
  await createExpense(member, { projectId, amount: "20.00" });
  await signIn(page, member, "/expenses");

  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await pressButton(page, "Submit 2 expenses · $30.00");

  await expect(page.getByRole("button", { name: /^Meals.*Submitted/ })).toHaveCount(2);
});

test("a withdrawn expense is edited and keeps its history", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  const { id } = await createExpense(member, { projectId });
  await member.api.post(`/expenses/${id}/submit`);
  await signIn(page, member, `/expenses/${id}`);

  await pressButton(page, "Withdraw");
  await pressButton(page, "Edit");
  await page.getByRole("textbox", { name: "Amount" }).fill("45");
  await pressButton(page, "Save");

  await expect(getVisibleText(page, "$45.00")).toBeVisible();
  await expect(getVisibleText(page, "Withdrawn by Ben Carter")).toBeVisible();
});

test("a duplicate is a second expense with the same values and a new date", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, date: "2026-02-10", merchantName: "City Rail" });
  await page.clock.setSystemTime("2026-03-04T09:00:00Z");
  await signIn(page, member, "/expenses");

  await chooseMenuItem(page, "Actions for City Rail", "Duplicate");
  await pressButton(page, "Save");

  await expect
    .poll(() => listAllExpenses(member))
    .toMatchObject([
      { date: "2026-03-04", amount: "50.00", merchantName: "City Rail" },
      { date: "2026-02-10" },
    ]);
});

test("a duplicate leaves out an attribute choice that was removed", async ({
  page,
  organization,
}) => {
  const { administrator } = organization;
  const { id: projectId } = await organization.createProject();
  const attribute = {
    entity: "expense",
    name: "Phase",
    type: "choice",
    choices: ["Design", "Build"],
  };
  const { id } = await administrator.api.post<CustomAttribute>("/custom-attributes", attribute);
  await createExpense(administrator, { projectId, attributes: { [id]: "Design" } });
  await administrator.api.put(`/custom-attributes/${id}`, { name: "Phase", choices: ["Build"] });
  await signIn(page, administrator, "/expenses");
  await pressButton(page, "Show filters");
  await page.getByRole("button", { name: "Phase, any" }).waitFor();

  await chooseMenuItem(page, "Actions for Meals", "Duplicate");
  await pressButton(page, "Save");

  await expect
    .poll(async () => (await listAllExpenses(administrator)).map(({ attributes }) => attributes))
    .toEqual([{}, { [id]: "Design" }]);
});

test("deleting an expense from its screen returns to the list without it", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  await createExpense(member, { projectId, merchantName: "City Rail" });
  await signIn(page, member, "/expenses");
  await getRow(page, "City Rail").click();

  await chooseMenuItem(page, "More actions", "Delete");
  await answerDialog(page, "Delete");

  await expect(page.getByRole("heading", { name: "No expenses yet" })).toBeVisible();
  await expect.poll(() => listAllExpenses(member)).toEqual([]);
});

test("an entered rate converts a draft that had none", async ({ page, organization }) => {
  const { administrator } = organization;
  const { id: projectId } = await organization.createProject();
  await createExpense(administrator, { projectId, currency: "EUR" });
  await signIn(page, administrator, "/settings/exchange-rates");

  await pressButton(page, "Add rate");
  await page.getByRole("textbox", { name: "Rate" }).fill("1.1");
  await pickOption(page, "From", "EUR");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /^EUR to USD.*1\.10/ })).toBeVisible();

  await openTab(page, "Expenses");
  await expect(page.getByRole("button", { name: /^Meals.*\$55\.00.*€50\.00/ })).toBeVisible();
});
