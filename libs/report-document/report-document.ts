import type { Report } from "@/api/generated/types.gen";
import { formatFullDate } from "@/libs/date-format";

import { buildSpacer, buildText, padBlock, stackBlocks, type Block } from "./blocks";
import type { DocumentBrand } from "./brand";
import { buildCharts } from "./charts";
import { listExpenseColumns, listTimeColumns } from "./columns";
import { formatReportPeriod } from "./dates";
import { buildMeters, listMeters } from "./meters";
import { renderPages } from "./pages";
import type { FlowItem } from "./pagination";
import { getContentWidth, type PaperSize } from "./paper";
import {
  buildReceiptAppendix,
  describeReceiptNumbers,
  listExpenseRows,
  listReceipts,
  type NumberedReceipt,
  type ReceiptImages,
} from "./receipts";
import {
  buildDetails,
  buildFigureBand,
  buildTitle,
  describeBasis,
  getReportName,
  getReportSubject,
  listHeadlineFigures,
} from "./summary";
import { buildTable, SECTION_GAP } from "./table";

export interface ReportDocument {
  report: Report;
  brand: DocumentBrand;
  paper: PaperSize;
  authorName: string;
  issueDate: string;
  /** Null leaves out the appendix. */
  receiptImages: ReceiptImages | null;
}

function buildSummary({ report, authorName, issueDate }: ReportDocument, width: number): Block {
  const qualifiers = [report.userName, report.branchName, report.uninvoicedOnly && "Not invoiced"];
  const eyebrow = [getReportName(report), ...qualifiers].filter(Boolean).join(" · ");
  const customerName = report.project?.customerName;
  const details = [
    ...(customerName ? [{ label: "Prepared for", value: customerName }] : []),
    { label: "Period", value: formatReportPeriod(report) },
    { label: "Prepared by", value: `${authorName}, ${formatFullDate(issueDate)}` },
  ];
  return stackBlocks([
    buildSpacer(6),
    buildTitle(eyebrow, getReportSubject(report), width),
    buildSpacer(16),
    buildDetails(details, width),
    buildSpacer(20),
    buildFigureBand(listHeadlineFigures(report), width),
    buildSpacer(8),
    buildText(describeBasis(report), "caption", width, "muted"),
  ]);
}

function buildEmptyNotice(report: Report, width: number): Block {
  const text = report.uninvoicedOnly
    ? "Nothing is waiting to be invoiced for this period."
    : "There are no entries to report for this period.";
  return padBlock(buildText(text, "body", width, "muted center"), 48, 0, "panel");
}

function buildTables(report: Report, receipts: NumberedReceipt[], width: number): FlowItem[] {
  const { time, expenses } = report;
  const items: FlowItem[][] = [];
  if (time?.totals.entryCount) {
    const rows = report.rows.filter((row) => row.entryType === "time");
    const columns = listTimeColumns(report, time);
    items.push(buildTable({ title: "Time", section: time, columns, rows }, width));
  }
  if (expenses?.totals.entryCount) {
    const rows = listExpenseRows(report);
    const columns = listExpenseColumns(report, expenses, rows, (row) =>
      describeReceiptNumbers(receipts.filter((receipt) => receipt.row === row)),
    );
    items.push(buildTable({ title: "Expenses", section: expenses, columns, rows }, width));
  }
  return items.flat();
}

/** Returns the HTML that is both previewed and printed. It shows the server's totals as they are. */
export function renderReportDocument(document: ReportDocument): string {
  const { report, brand, paper, receiptImages } = document;
  const width = getContentWidth(paper);
  const meters = listMeters(report);
  const receipts = receiptImages ? listReceipts(report) : [];
  const overview = [
    report.entryCount > 0 ? buildCharts(report, width) : buildEmptyNotice(report, width),
    ...(meters.length > 0 ? [buildMeters(meters, width)] : []),
  ];
  const items = [
    { block: buildSummary(document, width) },
    ...overview.map((block) => ({ block, gapBefore: SECTION_GAP })),
    ...buildTables(report, receipts, width),
    ...buildReceiptAppendix(receipts, receiptImages ?? {}, width),
  ];
  return renderPages(`${getReportSubject(report)}: ${getReportName(report)}`, items, brand, paper);
}
