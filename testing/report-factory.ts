import type {
  Report,
  ReportExpenseRow,
  ReportSection,
  ReportTimeRow,
  ReportTotals,
} from "@/api/generated/types.gen";
import { sumMoney } from "@/libs/money";

type Row = ReportTimeRow | ReportExpenseRow;

export const REPORT_PROJECT_ID = "0198c0de-0000-7000-8000-000000000001";

const SHARED_COLUMNS = {
  id: "0198c0de-0000-7000-8000-000000000002",
  date: "2026-03-02",
  userName: "Jonas Thiel",
  projectName: "Harbor Office",
  note: "",
  billable: true,
  isSubmitted: false,
  attributes: {},
};

/** 90 minutes at 80.00 an hour. */
export function buildTimeRow(overrides: Partial<ReportTimeRow> = {}): ReportTimeRow {
  return {
    ...SHARED_COLUMNS,
    entryType: "time",
    groupKey: overrides.userName ?? SHARED_COLUMNS.userName,
    taskTitle: "Lighting plan",
    minutes: 90,
    hourlyRate: "80.00",
    billableAmount: "120.00",
    ...overrides,
  };
}

/** 50.00 EUR at 1.10. */
export function buildExpenseRow(overrides: Partial<ReportExpenseRow> = {}): ReportExpenseRow {
  return {
    ...SHARED_COLUMNS,
    entryType: "expense",
    groupKey: overrides.userName ?? SHARED_COLUMNS.userName,
    typeName: "Meals",
    merchantName: "Brasserie Nord",
    amount: "50.00",
    currency: "EUR",
    fxRate: "1.1000000000",
    baseAmount: "55.00",
    distance: null,
    distanceUnit: null,
    mileageRate: null,
    receipts: [],
    ...overrides,
  };
}

function sumRows(rows: Row[]): ReportTotals {
  const minutes = rows.reduce((sum, row) => sum + ("minutes" in row ? row.minutes : 0), 0);
  const amount = sumMoney(
    rows.map((row) => ("minutes" in row ? (row.billableAmount ?? 0) : row.baseAmount)),
  );
  return {
    entryCount: rows.length,
    submittedCount: rows.filter((row) => row.isSubmitted).length,
    minutes,
    billableMinutes: minutes,
    unratedMinutes: 0,
    amount,
    billableAmount: amount,
  };
}

function buildSection(rows: Row[]): ReportSection {
  const keys = [...new Set(rows.map((row) => row.groupKey))];
  const groups = keys.map((key) => ({
    key,
    label: key,
    totals: sumRows(rows.filter((row) => row.groupKey === key)),
  }));
  return { groupBy: "person", attributes: [], groups, totals: sumRows(rows) };
}

/** A combined report of March 2026 for a customer project, grouped by person. */
export function buildReport(rows: Row[], overrides: Partial<Report> = {}): Report {
  const time = buildSection(rows.filter((row) => row.entryType === "time"));
  const expenses = buildSection(rows.filter((row) => row.entryType === "expense"));
  const { minutes, billableAmount, entryCount } = sumRows(rows);
  const bar = { startDate: "2026-03-01", minutes, expenseAmount: expenses.totals.amount };
  return {
    type: "combined",
    startDate: "2026-03-01",
    endDate: "2026-03-31",
    fileName: "Harbor-Office_2026-03-01_2026-03-31.pdf",
    currency: "USD",
    project: {
      id: REPORT_PROJECT_ID,
      name: "Harbor Office",
      customerName: "Meridian Shipping",
      customerEmail: "accounts@meridian.example",
    },
    userName: null,
    branchName: null,
    uninvoicedOnly: false,
    entryCount,
    totalMinutes: minutes,
    totalAmount: expenses.totals.amount,
    billableAmount,
    time,
    expenses,
    rows,
    maxRowCount: 5000,
    chart: { interval: "month", bars: [bar] },
    taskStatuses: [],
    budget: null,
    invoiceStatus: {
      waiting: { entryCount, amount: billableAmount },
      invoiced: { entryCount: 0, amount: "0.00" },
    },
    ...overrides,
  };
}
