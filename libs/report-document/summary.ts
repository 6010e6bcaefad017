// The top of the first page: title, details and headline figures.
import type { Report, ReportSection, ReportType } from "@/api/generated/types.gen";
import { formatDuration } from "@/libs/duration-format";
import { formatCount, formatInteger, formatMoney } from "@/libs/number-format";

import { buildColumns, buildSpacer, buildText, padBlock, stackBlocks, type Block } from "./blocks";
import { buildMarkup } from "./markup";
import { estimateTextWidth } from "./text-metrics";

export interface LabeledValue {
  label: string;
  value: string;
}

const REPORT_NAMES: Record<ReportType, string> = {
  time: "Time report",
  expense: "Expense report",
  combined: "Time and expense report",
};

const SUMMARY_PADDING = 24;
const SUMMARY_FONT_SIZE = 25;
const SUMMARY_LINE_HEIGHT = 34;
const MAX_LARGE_TITLE_LENGTH = 80;

export function getReportName(report: Report): string {
  return REPORT_NAMES[report.type];
}

export function getReportSubject(report: Report): string {
  return report.project?.name ?? "All projects";
}

export function listHeadlineFigures(report: Report): LabeledValue[] {
  const { time, expenses, currency } = report;
  const hasBillableAmount = Number(report.billableAmount) > 0;
  const hasBothSections = time !== null && expenses !== null;
  const figures = [
    time && { label: "Hours", value: formatDuration(report.totalMinutes) },
    time && { label: "Billable hours", value: formatDuration(time.totals.billableMinutes) },
    expenses && { label: "Expenses", value: formatMoney(report.totalAmount, currency) },
    hasBillableAmount && {
      label: report.uninvoicedOnly ? "To invoice" : "Billable total",
      value: formatMoney(report.billableAmount, currency),
    },
    !hasBothSections && { label: "Entries", value: formatInteger(report.entryCount) },
  ];
  return figures.filter((figure) => figure !== null && figure !== false);
}

export function buildTitle(eyebrow: string, title: string, width: number): Block {
  const titleStyle = title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title";
  return stackBlocks([
    buildText(eyebrow, "lead", width, "accent"),
    buildSpacer(4),
    buildText(title, titleStyle, width),
  ]);
}

export function buildDetails(details: LabeledValue[], width: number): Block {
  return buildColumns(details, { width, gap: 16 }, ({ label, value }, columnWidth) =>
    stackBlocks([
      buildText(label, "caption", columnWidth, "muted"),
      buildSpacer(2),
      buildText(value, "strong", columnWidth),
    ]),
  );
}

export function buildFigureBand(figures: LabeledValue[], width: number): Block {
  const widestValue = Math.max(...figures.map(({ value }) => estimateTextWidth(value, 1)));
  const layout = { width: width - 2 * SUMMARY_PADDING, gap: 16 };
  const columns = buildColumns(figures, layout, ({ label, value }, columnWidth) => {
    const fontSize = Math.min(SUMMARY_FONT_SIZE, Math.floor(columnWidth / widestValue));
    const style = `font-size:${fontSize}px;line-height:${SUMMARY_LINE_HEIGHT}px`;
    const content = buildMarkup`<div class="summary-value" style="${style}">${value}</div>`;
    return stackBlocks([
      buildText(label, "label", columnWidth),
      { height: SUMMARY_LINE_HEIGHT, content },
    ]);
  });
  return padBlock(columns, 18, SUMMARY_PADDING, "summary");
}

/** States what the figures count, so that a reader can reconcile them. */
export function describeBasis({ time, expenses, currency }: Report): string {
  const submittedCount =
    (time?.totals.submittedCount ?? 0) + (expenses?.totals.submittedCount ?? 0);
  const unratedMinutes = time?.totals.unratedMinutes ?? 0;
  const hasRatedTime = Number(time?.totals.amount) > 0;
  const hasBillableExpenses = Number(expenses?.totals.billableAmount) > 0;
  const formatBillable = (section: ReportSection | null): string =>
    formatMoney(section?.totals.billableAmount ?? 0, currency);
  const sentences = [
    submittedCount > 0
      ? `Includes ${formatCount(submittedCount, "submitted entry", "submitted entries")} not yet approved.`
      : "Approved entries only.",
    `Amounts are in ${currency}.`,
    hasRatedTime &&
      hasBillableExpenses &&
      `Billable: ${formatBillable(time)} of time and ${formatBillable(expenses)} of expenses.`,
    hasRatedTime &&
      unratedMinutes > 0 &&
      `${formatDuration(unratedMinutes)} of billable time has no rate and no amount.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
