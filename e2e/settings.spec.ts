import type { Page } from "@playwright/test";

import type {
  CurrentUser,
  CustomAttribute,
  ExpenseCreate,
  Lookup,
  LookupPage,
  OwedSummary,
  TaskStatusPage,
} from "@/api/generated/types.gen";

import { answerDialog, expect, signIn, test, type TestOrganization } from "./support";
import { approveExpense, submitExpense } from "./support/approvals";
import { chooseMenuItem, pickOption, pressButton } from "./support/controls";
import { createExpense } from "./support/expenses";

async function findLookup(organization: TestOrganization, kind: string, name: string) {
  const page = await organization.administrator.api.get<LookupPage>(
    `/lookups?kind=${kind}&limit=200`,
  );
  return page.items.find((lookup) => lookup.name === name) as Lookup;
}

async function createMealExpense(organization: TestOrganization, values?: Partial<ExpenseCreate>) {
  const projectId = (await organization.createProject()).id;
  return createExpense(organization.administrator, { projectId, ...values });
}

function createAttribute(organization: TestOrganization) {
  return organization.administrator.api.post<CustomAttribute>("/custom-attributes", {
    entity: "expense",
    name: "Purchase order",
    type: "text",
  });
}

async function createApprovedExpense(organization: TestOrganization, paymentTypeName: string) {
  const expense = await submitExpense(await organization.createMember("Member"), {
    projectId: (await organization.createProject()).id,
    paymentTypeId: (await findLookup(organization, "paymentType", paymentTypeName)).id,
  });
  await approveExpense(organization.administrator, expense);
}

async function getOwedAmount(organization: TestOrganization) {
  return (await organization.administrator.api.get<OwedSummary>("/reimbursements/owed")).amount;
}

async function submitPayerChange(page: Page, paymentTypeName: string) {
  await chooseMenuItem(page, `Actions for ${paymentTypeName}`, "Edit");
  await page.getByRole("switch", { name: "Paid by the employee" }).click();
  await pressButton(page, "Save");
}

function getBackLabel(page: Page) {
  return page.getByRole("button", { name: "Back" }).getByText("More");
}

test("a new theme color reaches another phone at once", async ({
  page,
  secondPage,
  organization,
}) => {
  await signIn(secondPage, await organization.createMember("Member"), "/settings");
  await expect(getBackLabel(secondPage)).toHaveCSS("color", "rgb(47, 79, 216)");
  await signIn(page, organization.administrator, "/settings");

  await pressButton(page, "Logo and color");
  await page.getByRole("radio", { name: "Crimson" }).click();
  await pressButton(page, "Save");

  await expect(getBackLabel(page)).toHaveCSS("color", "rgb(190, 30, 60)");
  await expect(getBackLabel(secondPage)).toHaveCSS("color", "rgb(190, 30, 60)");
});

test("a Member's Settings opens their profile", async ({ page, organization }) => {
  await signIn(page, await organization.createMember("Member"), "/more");

  await pressButton(page, "Settings");

  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
});

test("a logo from the gallery is saved with the organization", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/theme-form");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Add logo/ }).click();
  await (await fileChooser).setFiles("assets/icon.png");
  await expect(page.getByRole("button", { name: "Remove logo" })).toBeVisible();

  await pressButton(page, "Save");

  await expect(page.getByText("Saved for everyone")).toBeVisible();
  const currentUser = await organization.administrator.api.get<CurrentUser>("/me");
  expect(currentUser.organization.logoKey).toEqual(expect.any(String));
});

test("the organization's settings are saved", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/organization-form");

  await page.getByRole("textbox", { name: "Rate" }).fill("0.4163");
  await page.getByRole("textbox", { name: "Receipt needed above" }).fill("25");
  await pickOption(page, "Time zone", "America/New York");
  await pickOption(page, "Week starts on", "Sunday");
  await pressButton(page, "Save");

  await expect(page.getByText("Organization saved")).toBeVisible();
  expect((await organization.administrator.api.get<CurrentUser>("/me")).organization).toMatchObject(
    {
      mileageRate: "0.4163",
      receiptThreshold: "25.00",
      timeZone: "America/New_York",
      weekStartDay: 0,
    },
  );
});

test("leaving an edited sheet asks before discarding", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings");
  await pressButton(page, "General");
  await page.getByRole("textbox", { name: "Name" }).fill("Fernhill Group");

  await pressButton(page, "Cancel");
  await answerDialog(page, "Keep editing");

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Fernhill Group");
});

test("an expense type is added with its icon, account code and limit", async ({
  page,
  organization,
}) => {
  await signIn(page, organization.administrator, "/settings/lookups/expenseType");
  await pressButton(page, "Add expense type");

  await page.getByRole("textbox", { name: "Name" }).fill("Freight");
  await page.getByRole("radio", { name: "Truck" }).click();
  await page.getByRole("textbox", { name: "Account code" }).fill("5200");
  await page.getByRole("textbox", { name: "Limit" }).fill("400");
  await pressButton(page, "Save");

  await expect(page.getByText("Account 5200 · Limit $400.00")).toBeVisible();
  expect((await findLookup(organization, "expenseType", "Freight")).icon).toBe("truck");
});

test("a name that is in the list is refused for a new entry", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings/lookups/expenseType");
  await pressButton(page, "Add expense type");

  await page.getByRole("textbox", { name: "Name" }).fill("meals");
  await pressButton(page, "Save");

  await expect(page.getByText("That name is already in use.")).toBeVisible();
});

test("past expenses become owed after a warning about the change of payer", async ({
  page,
  organization,
}) => {
  await createApprovedExpense(organization, "Company card");
  await signIn(page, organization.administrator, "/settings/lookups/paymentType");

  await submitPayerChange(page, "Company card");
  await expect(page.getByRole("alertdialog")).toContainText("becomes owed");
  await answerDialog(page, "Change");

  await expect(page.getByText("Company card saved")).toBeVisible();
  expect(await getOwedAmount(organization)).toBe("50.00");
});

test("past expenses stay owed when the change of payer is cancelled", async ({
  page,
  organization,
}) => {
  await createApprovedExpense(organization, "Cash");
  await signIn(page, organization.administrator, "/settings/lookups/paymentType");

  await submitPayerChange(page, "Cash");
  await expect(page.getByRole("alertdialog")).toContainText("stops being owed");
  await answerDialog(page, "Cancel");

  await expect(page.getByRole("button", { name: "Save" })).toBeEnabled();
  expect(await getOwedAmount(organization)).toBe("50.00");
});

test("deleting a lookup that is in use deactivates it", async ({ page, organization }) => {
  await createMealExpense(organization);
  await signIn(page, organization.administrator, "/settings/lookups/expenseType");

  await chooseMenuItem(page, "Actions for Meals", "Delete");
  await answerDialog(page, "Delete");

  await expect(page.getByRole("button", { name: /^Meals/ })).toContainText("Inactive");
});

test("a currency is found by name and turned off", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings/lookups/currency");

  await page.getByRole("searchbox").fill("swiss franc");
  await page.getByRole("switch", { name: "CHF" }).click();

  await expect
    .poll(async () => (await findLookup(organization, "currency", "CHF")).active)
    .toBe(false);
});

test("a task status moves up", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/settings/task-statuses");

  await chooseMenuItem(page, "Actions for In progress", "Move up");

  await expect(page.getByText("Order saved")).toBeVisible();
  const { items } = await organization.administrator.api.get<TaskStatusPage>("/task-statuses");
  expect(items.map(({ name }) => name)).toEqual(["In progress", "To do", "Done"]);
});

test("a new choice attribute is offered by the expense form and shown on the expense", async ({
  page,
  organization,
}) => {
  const expense = await createMealExpense(organization);
  await signIn(page, organization.administrator, "/settings/attributes");
  await page.getByRole("button", { name: "Add attribute" }).first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Phase");
  await pickOption(page, "Type", "Choice");
  await page.getByRole("textbox", { name: "Choices" }).fill("Design\nBuild");
  await pressButton(page, "Save");
  await expect(page.getByText("Design, Build")).toBeVisible();

  await page.goto(`/expense-form?id=${expense.id}`);
  await pickOption(page, "Phase", "Build");
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Edit expense" })).toHaveCount(0);

  await page.goto(`/expenses/${expense.id}`);
  await expect(page.getByText("Build", { exact: true })).toBeVisible();
});

test("a removed attribute's stored value stays visible", async ({ page, organization }) => {
  const attribute = await createAttribute(organization);
  const expense = await createMealExpense(organization, {
    attributes: { [attribute.id]: "PO-77" },
  });
  await signIn(page, organization.administrator, "/settings/attributes");
  await chooseMenuItem(page, "Actions for Purchase order", "Remove");
  await answerDialog(page, "Remove");
  await expect(page.getByText("Inactive")).toBeVisible();

  await page.goto(`/expenses/${expense.id}`);

  await expect(page.getByText("PO-77")).toBeVisible();
});

test("an attribute filters the expense list", async ({ page, organization }) => {
  const attribute = await createAttribute(organization);
  await createMealExpense(organization, {
    merchantName: "Brasserie Nord",
    attributes: { [attribute.id]: "PO-77" },
  });
  await createMealExpense(organization, { merchantName: "City Rail" });
  await signIn(page, organization.administrator, "/expenses");
  await expect(page.getByText("City Rail")).toBeVisible();

  await pressButton(page, "Show filters");
  await pressButton(page, "Purchase order");
  await page.getByRole("textbox", { name: "Purchase order" }).fill("77");
  await pressButton(page, "Apply");

  await expect(page.getByText("City Rail")).toHaveCount(0);
  await expect(page.getByText("Brasserie Nord")).toBeVisible();
});
