// What the time table and the expense table show.
import type {
  Report,
  ReportExpenseRow,
  ReportSection,
  ReportTimeRow,
  ReportTotals,
} from "@/api/generated/types.gen";
import { formatAttributeValue } from "@/libs/attribute-values";
import { formatClockDuration } from "@/libs/duration-format";
import { formatDecimal, formatMoney } from "@/libs/number-format";

import { formatEntryDate } from "./dates";

export type ReportRow = ReportTimeRow | ReportExpenseRow;

export interface Column<Row> {
  title: string;
  /** A share of the free width. A column without one is as wide as its content. */
  weight?: number;
  isFigure?: boolean;
  getText: (row: Row) => string;
  /** Set on one column only. The detail starts a second line, which the row's note continues. */
  getDetail?: (row: Row) => string;
  getTotal?: (totals: ReportTotals) => string;
}

const NO_VALUE = "–";

function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** The columns before the figures. The one that the groups already show is left out. */
function listTextColumns<Row extends ReportRow>(
  report: Report,
  section: ReportSection,
  mainColumn: Column<Row>,
  showsPerson: boolean,
): Column<Row>[] {
  const date: Column<Row> = { title: "Date", getText: (row) => formatEntryDate(report, row.date) };
  const person: Column<Row> = { title: "Person", weight: 3, getText: (row) => row.userName };
  return [
    ...(section.groupBy === "date" ? [] : [date]),
    { ...mainColumn, weight: 5 },
    ...(showsPerson ? [person] : []),
    ...section.attributes.map((attribute) => ({
      title: attribute.name,
      weight: 2.5,
      getText: (row: Row) => {
        const value = row.attributes[attribute.id];
        return value === undefined ? "" : formatAttributeValue(attribute.type, value);
      },
    })),
  ];
}

function getProjectDetail(report: Report, section: ReportSection, row: ReportRow): string | false {
  return report.project === null && section.groupBy !== "project" && row.projectName;
}

export function listTimeColumns(report: Report, section: ReportSection): Column<ReportTimeRow>[] {
  const formatAmount = (amount: string | null): string =>
    amount === null ? NO_VALUE : formatMoney(amount, report.currency);
  const isGroupedByTask = section.groupBy === "task";
  const mainColumn: Column<ReportTimeRow> = {
    title: isGroupedByTask ? "Person" : "Task",
    getText: (row) => (isGroupedByTask ? row.userName : (row.taskTitle ?? "General")),
    getDetail: (row) =>
      joinDetails(
        getProjectDetail(report, section, row),
        !row.billable && section.groupBy !== "type" && "Non-billable",
      ),
  };
  const hoursColumn: Column<ReportTimeRow> = {
    title: "Hours",
    isFigure: true,
    getText: (row) => formatClockDuration(row.minutes),
    getTotal: (totals) => formatClockDuration(totals.minutes),
  };
  const billingColumns: Column<ReportTimeRow>[] = [
    {
      title: "Rate",
      isFigure: true,
      getText: (row) => formatAmount(row.billable ? row.hourlyRate : null),
    },
    {
      title: "Amount",
      isFigure: true,
      getText: (row) => formatAmount(row.billableAmount),
      getTotal: (totals) => formatAmount(totals.amount),
    },
  ];
  return [
    ...listTextColumns(
      report,
      section,
      mainColumn,
      !isGroupedByTask && section.groupBy !== "person",
    ),
    hoursColumn,
    ...(Number(section.totals.amount) > 0 ? billingColumns : []),
  ];
}

export function getExpenseTitle(row: ReportExpenseRow): string {
  return row.merchantName ?? row.typeName;
}

/** Shows the distance of a trip, or an amount in a foreign currency, with the rate that applied. */
function describeConversion(row: ReportExpenseRow, currency: string): [string, string] {
  if (row.distance !== null && row.mileageRate !== null) {
    const distance = `${formatDecimal(row.distance)} ${row.distanceUnit}`;
    return [distance, formatMoney(row.mileageRate, currency)];
  }
  if (row.currency === currency) return ["", ""];
  return [formatMoney(row.amount, row.currency), formatDecimal(row.fxRate, 2)];
}

export function listExpenseColumns(
  report: Report,
  section: ReportSection,
  rows: ReportExpenseRow[],
  getReceiptLabel: (row: ReportExpenseRow) => string,
): Column<ReportExpenseRow>[] {
  const { currency } = report;
  const mainColumn: Column<ReportExpenseRow> = {
    title: "Expense",
    getText: getExpenseTitle,
    getDetail: (row) =>
      joinDetails(
        row.merchantName !== null && section.groupBy !== "type" && row.typeName,
        getProjectDetail(report, section, row),
        row.billable && "Billable",
        getReceiptLabel(row),
      ),
  };
  const conversionColumns: Column<ReportExpenseRow>[] = [
    { title: "Original", isFigure: true, getText: (row) => describeConversion(row, currency)[0] },
    { title: "Rate", isFigure: true, getText: (row) => describeConversion(row, currency)[1] },
  ];
  const hasConversion = rows.some((row) => row.currency !== currency || row.distance !== null);
  return [
    ...listTextColumns(report, section, mainColumn, section.groupBy !== "person"),
    ...(hasConversion ? conversionColumns : []),
    {
      title: "Amount",
      isFigure: true,
      getText: (row) => formatMoney(row.baseAmount, currency),
      getTotal: (totals) => formatMoney(totals.amount, currency),
    },
  ];
}
