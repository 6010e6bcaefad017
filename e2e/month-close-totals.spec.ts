import type { Timesheet } from "@/api/generated/types.gen";
import { getWeekStart } from "@/libs/calendar";
import { sumMoney } from "@/libs/money";

import { expect, signIn, test, type TestOrganization } from "./support";
import { approveExpense, submitExpense } from "./support/approvals";
import { pressButton } from "./support/controls";
import { exportRecords } from "./support/csv";
import { getUtcToday } from "./support/expenses";
import { readPageTexts, sharePdf } from "./support/reports";

// Rounded line by line, these are 55.10 and 48.39. Summing first would give 55.09 and 48.38.
const EURO_AMOUNTS = ["50.00", "1.00", "1.00", "1.00"];
const EURO_RATE = "1.0395";
const BILLABLE_MINUTES = [30, 30, 30];
const HOURLY_RATE = "32.25";

async function logApprovedEntries(organization: TestOrganization): Promise<string> {
  const { api } = organization.administrator;
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  const date = getUtcToday();
  await api.post("/fx-rates", { base: "EUR", quote: "USD", rate: EURO_RATE, date });
  await api.put(`/projects/${projectId}/rates/${member.userId}`, { hourlyRate: HOURLY_RATE });

  for (const amount of EURO_AMOUNTS) {
    const expense = await submitExpense(member, { projectId, date, amount, currency: "EUR" });
    await approveExpense(organization.administrator, expense);
  }
  for (const minutes of BILLABLE_MINUTES) {
    await member.api.post("/time-entries", {
      projectId,
      date,
      minutes,
      kind: "business",
      billable: true,
    });
  }
  const week = { weekStart: getWeekStart(date, 1) };
  const { id, version } = await member.api.post<Timesheet>("/timesheets/submit", week);
  await api.post(`/timesheets/${id}/approve`, { version });
  return projectId;
}

test("Insights, project detail, PDF and CSV agree to the cent and the minute", async ({
  page,
  organization,
}) => {
  const expectedFigures = ["$55.10", "1h 30m", "$48.39"];
  const projectId = await logApprovedEntries(organization);
  await signIn(page, organization.administrator);

  for (const screenPath of ["/insights", `/projects/${projectId}`]) {
    await page.goto(screenPath);
    for (const figure of expectedFigures) {
      await expect(
        page.getByText(figure, { exact: true }).filter({ visible: true }).first(),
      ).toBeVisible();
    }
  }

  await page.goto(`/reports?projectId=${projectId}`);
  await pressButton(page, "Preview");
  const pdfText = readPageTexts(await sharePdf(page)).join();
  for (const figure of expectedFigures) expect(pdfText).toContain(figure);

  await page.goto("/export?entity=expense");
  const expenses = await exportRecords(page);
  await page.goto("/export?entity=time");
  const timeEntries = await exportRecords(page);
  expect([
    sumMoney(expenses.map((record) => record["Base amount"]!)),
    timeEntries.reduce((sum, record) => sum + Number(record["Minutes"]), 0),
    sumMoney(timeEntries.map((record) => record["Billable amount"]!)),
  ]).toEqual(["55.10", 90, "48.39"]);
});
