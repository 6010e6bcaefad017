import { readFileSync } from "node:fs";
import path from "node:path";

import type { MailDraft } from "@/adapters/device-types";
import type { Customer, ExpenseCreate } from "@/api/generated/types.gen";
import { ROOT_DIRECTORY } from "@/scripts/project";

import {
  answerDialog,
  expect,
  readPreviewCalls,
  signIn,
  test as baseTest,
  waitForEmail,
  type TestOrganization,
} from "./support";
import { createUniqueEmail } from "./support/accounts";
import { approveExpense, submitExpense } from "./support/approvals";
import { pressButton } from "./support/controls";
import { countImages, renderPage } from "./support/pdf";
import { readPageTexts, sharePdf } from "./support/reports";

const IMAGE_PATH = path.join(ROOT_DIRECTORY, "assets", "icon.png");

interface CustomerProject {
  id: string;
  customerEmail: string;
}

async function createCustomerProject(
  organization: TestOrganization,
  expenseValues: Partial<ExpenseCreate>,
): Promise<CustomerProject> {
  const { administrator } = organization;
  const customerEmail = createUniqueEmail();
  const customer = await administrator.api.post<Customer>("/customers", {
    name: "Meridian",
    email: customerEmail,
  });
  const { id } = await organization.createProject({ type: "customer", customerId: customer.id });
  const member = await organization.createMember();
  const upload = new FormData();
  upload.append("file", new Blob([readFileSync(IMAGE_PATH)]), "receipt.png");
  const { key } = await member.api.post<{ key: string }>("/receipts", upload);
  const expense = await submitExpense(member, {
    projectId: id,
    amount: "120.00",
    billable: true,
    receiptKeys: [key],
    merchantName: "Hardware Depot",
    ...expenseValues,
  });
  await approveExpense(administrator, expense);
  return { id, customerEmail };
}

const test = baseTest.extend<{ project: CustomerProject; expenseValues: Partial<ExpenseCreate> }>({
  expenseValues: [{}, { option: true }],
  /** Has one approved, billable expense of 120.00, dated today, with a receipt. */
  project: async ({ organization, expenseValues }, use) =>
    use(await createCustomerProject(organization, expenseValues)),
});

test.describe("from the builder", () => {
  test.beforeEach(({ page, organization, project }) =>
    signIn(page, organization.administrator, `/reports?projectId=${project.id}`),
  );

  test("acceptance check 9: the PDF shows the branding, and the share sheet receives it", async ({
    page,
  }) => {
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

  test.describe("with Japanese text and HTML tags", () => {
    test.use({ expenseValues: { merchantName: "東京出張", note: "<b>x</b>" } });

    test("the PDF shows them as typed", async ({ page }) => {
      await pressButton(page, "Preview");

      const [text] = readPageTexts(await sharePdf(page));
      expect(text).toContain("東京出張");
      expect(text).toContain("<b>x</b>");
    });
  });

  test("receipts are attached on request", async ({ page }) => {
    await page.getByRole("switch", { name: "Attach receipts" }).click();
    await pressButton(page, "Preview");

    const pdf = await sharePdf(page);
    expect(readPageTexts(pdf).join()).toContain("1. Hardware Depot");
    expect(countImages(pdf)).toBe(1);
  });

  test("the server emails the PDF, and the project shows it as sent", async ({ page, project }) => {
    await pressButton(page, "Preview");

    await pressButton(page, "Email");
    await page.getByRole("textbox", { name: "Message" }).fill("As discussed.");
    await pressButton(page, "Send");

    expect(await waitForEmail(project.customerEmail, "As discussed.")).toContain("application/pdf");
    await page.goto(`/projects/${project.id}`);
    await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  });

  test("the mail app opens with the customer's address and the PDF", async ({ page, project }) => {
    await pressButton(page, "Preview");

    await pressButton(page, "Email");
    await pressButton(page, "Use my mail app instead");

    await expect
      .poll(() => readPreviewCalls<MailDraft>(page, "composeMail"))
      .toMatchObject([
        { recipients: [project.customerEmail], attachments: [{ mimeType: "application/pdf" }] },
      ]);
  });

  test("invoiced entries leave the report of what is not invoiced", async ({ page }) => {
    await pressButton(page, "Mark as invoiced");
    await answerDialog(page, "Mark as invoiced");
    await expect(page.getByText("Marked as invoiced")).toBeVisible();
    await page.getByRole("switch", { name: "Only not invoiced" }).click();

    await expect(page.getByText("No entries match")).toBeVisible();
  });
});

test.describe("from the project", () => {
  test.beforeEach(({ page, organization, project }) =>
    signIn(page, organization.administrator, `/projects/${project.id}`),
  );

  test("a progress update is previewed and sent", async ({ page, organization, project }) => {
    await page.getByRole("button", { name: /Send a progress update/ }).click();
    await page.getByRole("textbox", { name: "Message" }).fill("We are on track.");
    await expect(
      page.getByTitle("Email preview").contentFrame().getByText("We are on track."),
    ).toBeVisible();
    await pressButton(page, "Send");

    const email = await waitForEmail(project.customerEmail, "We are on track.");
    expect(email).toContain(`Reply-To: ${organization.administrator.email}`);
  });

  test("the weekly update is turned on from the project", async ({ page }) => {
    await page.getByRole("button", { name: /Weekly update\s*Off/ }).click();
    await page.getByRole("switch", { name: "Send every week" }).click();
    await pressButton(page, "Save");

    await expect(page.getByRole("button", { name: /Next on Tuesday/ })).toBeVisible();
  });
});

test("the branding preview follows what is typed", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/branding-form");

  await page.getByRole("textbox", { name: "Header" }).fill("12 Harbor Road");

  const preview = page.getByTitle("Branding preview").contentFrame();
  await expect(preview.getByText("12 Harbor Road")).toBeVisible();
});

test("the branding form opens with a change made since it was last open", async ({
  page,
  organization,
}) => {
  const { administrator } = organization;
  await signIn(page, administrator, "/reports");
  await pressButton(page, "Branding");
  await page.getByRole("textbox", { name: "Hex code" }).waitFor();
  await pressButton(page, "Cancel");
  await page.getByRole("textbox", { name: "Hex code" }).waitFor({ state: "detached" });
  await administrator.api.put("/branding", { font: "inter", primaryColor: "#0F766E" });

  await pressButton(page, "Branding");

  await expect(page.getByRole("textbox", { name: "Hex code" })).toHaveValue("#0F766E");
});

test("a missing customer address is added from the progress update", async ({
  page,
  organization,
}) => {
  const { administrator } = organization;
  const customer = await administrator.api.post<Customer>("/customers", { name: "Meridian" });
  const { id } = await organization.createProject({ type: "customer", customerId: customer.id });
  await signIn(page, administrator, `/progress-update?projectId=${id}`);

  await pressButton(page, "Add email");
  await page.getByRole("textbox", { name: "Email" }).fill("office@example.com");
  await pressButton(page, "Save");

  await expect(page.getByText("Preview for office@example.com")).toBeVisible();
});
