import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import type { MailDraft } from "@/adapters/device-types";
import type { Customer, Expense, LookupPage, Project } from "@/api/generated/types.gen";
import { ROOT_DIRECTORY } from "@/scripts/project";

import {
  answerDialog,
  expect,
  readPreviewCalls,
  signIn,
  test,
  waitForEmail,
  type TestOrganization,
} from "./support";
import { pressButton } from "./support/controls";
import { countImages, renderPage } from "./support/pdf";
import { readPageTexts, sharePdf } from "./support/reports";

const IMAGE_PATH = path.join(ROOT_DIRECTORY, "assets", "icon.png");

interface CustomerProject {
  project: Project;
  customerEmail: string;
}

/** The project has one approved, billable expense of 120.00, dated today, with a receipt. */
async function createCustomerProject(
  organization: TestOrganization,
  merchantName = "Hardware Depot",
  note = "",
): Promise<CustomerProject> {
  const { api } = organization.administrator;
  const customerEmail = `customer-${randomUUID().slice(0, 8)}@example.com`;
  const customer = await api.post<Customer>("/customers", {
    name: "Meridian",
    email: customerEmail,
  });
  const project = await organization.createProject({ type: "customer", customerId: customer.id });
  const member = await organization.createMember();
  const upload = new FormData();
  upload.append("file", new Blob([readFileSync(IMAGE_PATH)]), "receipt.png");
  const expense = await member.api.post<Expense>("/expenses", {
    projectId: project.id,
    typeId: (await api.get<LookupPage>("/lookups?kind=expenseType")).items[0]!.id,
    date: new Date().toISOString().slice(0, 10),
    amount: "120.00",
    currency: "USD",
    billable: true,
    receiptKeys: [(await member.api.post<{ key: string }>("/receipts", upload)).key],
    merchantName,
    note,
  });
  const { version } = await member.api.post<Expense>(`/expenses/${expense.id}/submit`);
  await api.post(`/expenses/${expense.id}/approve`, { version });
  return { project, customerEmail };
}

async function openBuilder(page: Page, organization: TestOrganization, project: Project) {
  await signIn(page, organization.administrator, `/reports?projectId=${project.id}`);
}

test("acceptance check 9: the PDF shows the branding, and the share sheet receives it", async ({
  page,
  organization,
}) => {
  const { project } = await createCustomerProject(organization);
  await openBuilder(page, organization, project);
  await pressButton(page, "Branding");
  await page.getByRole("textbox", { name: "Header" }).fill("12 Harbor Road");
  await page.getByRole("textbox", { name: "Footer" }).fill("Registered in Oregon");
  await page.getByRole("textbox", { name: "Hex code" }).fill("#0F766E");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /Add logo/ }).click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await expect(page.getByRole("button", { name: /Change logo/ })).toBeEnabled();
  await pressButton(page, "Save");
  await expect(page.getByText("Branding saved")).toBeVisible();

  await pressButton(page, "Preview");
  const pdf = await sharePdf(page);

  const [text] = readPageTexts(pdf);
  expect(text).toContain("12 Harbor Road");
  expect(text).toContain("Registered in Oregon");
  expect(text).toContain("Total expenses $120.00");
  expect(countImages(pdf)).toBe(1);
  expect((await renderPage(pdf.pages[0]!)).colors.includes("#0F766E")).toBe(true);
});

test("the branding preview follows what is typed", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/branding-form");

  await page.getByRole("textbox", { name: "Header" }).fill("12 Harbor Road");

  const preview = page.getByTitle("Branding preview").contentFrame();
  await expect(preview.getByText("12 Harbor Road")).toBeVisible();
});

test("Japanese text and HTML tags appear in the PDF as typed", async ({ page, organization }) => {
  const { project } = await createCustomerProject(organization, "東京出張", "<b>x</b>");
  await openBuilder(page, organization, project);

  await pressButton(page, "Preview");

  const [text] = readPageTexts(await sharePdf(page));
  expect(text).toContain("東京出張");
  expect(text).toContain("<b>x</b>");
});

test("receipts are attached on request", async ({ page, organization }) => {
  const { project } = await createCustomerProject(organization);
  await openBuilder(page, organization, project);

  await page.getByRole("switch", { name: "Attach receipts" }).click();
  await pressButton(page, "Preview");

  const pdf = await sharePdf(page);
  expect(readPageTexts(pdf).join()).toContain("1. Hardware Depot");
  expect(countImages(pdf)).toBe(1);
});

test("the server emails the PDF, and the project shows it as sent", async ({
  page,
  organization,
}) => {
  const { project, customerEmail } = await createCustomerProject(organization);
  await openBuilder(page, organization, project);
  await pressButton(page, "Preview");

  await pressButton(page, "Email");
  await page.getByRole("textbox", { name: "Message" }).fill("As discussed.");
  await pressButton(page, "Send");

  expect(await waitForEmail(customerEmail, "As discussed.")).toContain("application/pdf");
  await page.goto(`/projects/${project.id}`);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
});

test("the mail app opens with the customer's address and the PDF", async ({
  page,
  organization,
}) => {
  const { project, customerEmail } = await createCustomerProject(organization);
  await openBuilder(page, organization, project);
  await pressButton(page, "Preview");

  await pressButton(page, "Email");
  await pressButton(page, "Use my mail app instead");

  await expect
    .poll(() => readPreviewCalls<MailDraft>(page, "composeMail"))
    .toMatchObject([
      { recipients: [customerEmail], attachments: [{ mimeType: "application/pdf" }] },
    ]);
});

test("a progress update is previewed and sent", async ({ page, organization }) => {
  const { project, customerEmail } = await createCustomerProject(organization);
  await signIn(page, organization.administrator, `/projects/${project.id}`);

  await page.getByRole("button", { name: /Send a progress update/ }).click();
  await page.getByRole("textbox", { name: "Message" }).fill("We are on track.");
  await expect(
    page.getByTitle("Email preview").contentFrame().getByText("We are on track."),
  ).toBeVisible();
  await pressButton(page, "Send");

  const email = await waitForEmail(customerEmail, "We are on track.");
  expect(email).toContain(`Reply-To: ${organization.administrator.email}`);
});

test("the weekly update is turned on from the project", async ({ page, organization }) => {
  const { project } = await createCustomerProject(organization);
  await signIn(page, organization.administrator, `/projects/${project.id}`);

  await page.getByRole("button", { name: /Weekly update\s*Off/ }).click();
  await page.getByRole("switch", { name: "Send every week" }).click();
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /Next on Tuesday/ })).toBeVisible();
});

test("invoiced entries leave the report of what is not invoiced", async ({
  page,
  organization,
}) => {
  const { project } = await createCustomerProject(organization);
  await openBuilder(page, organization, project);

  await pressButton(page, "Mark as invoiced");
  await answerDialog(page, "Mark as invoiced");
  await expect(page.getByText("Marked as invoiced")).toBeVisible();
  await page.getByRole("switch", { name: "Only not invoiced" }).click();

  await expect(page.getByText("No entries match")).toBeVisible();
});
