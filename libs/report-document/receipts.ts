// The appendix of receipt images.
import type { Report, ReportExpenseRow } from "@/api/generated/types.gen";
import { formatFullDate } from "@/libs/date-format";
import { formatMoney } from "@/libs/number-format";

import { buildColumns, buildSpacer, buildText, stackBlocks, type Block } from "./blocks";
import { getExpenseTitle } from "./columns";
import { buildMarkup } from "./markup";
import type { FlowItem } from "./pagination";
import { SECTION_GAP, splitRowsByGroup } from "./table";

export interface NumberedReceipt {
  number: number;
  key: string;
  isImage: boolean;
  row: ReportExpenseRow;
}

/** Maps a receipt's key to its image as a data URI. */
export type ReceiptImages = Record<string, string>;

const IMAGE_HEIGHT = 340;

export function listExpenseRows(report: Report): ReportExpenseRow[] {
  return report.rows.filter((row) => row.entryType === "expense");
}

/** Numbers the receipts in the order of the expense table. */
export function listReceipts(report: Report): NumberedReceipt[] {
  if (report.expenses === null) return [];
  const rows = [...splitRowsByGroup(report.expenses, listExpenseRows(report)).values()].flat();
  return rows
    .flatMap((row) => row.receipts.map((receipt) => ({ ...receipt, row })))
    .map((receipt, index) => ({ ...receipt, number: index + 1 }));
}

export function describeReceiptNumbers(receipts: NumberedReceipt[]): string {
  if (receipts.length === 0) return "";
  const numbers = receipts.map((receipt) => receipt.number).join(", ");
  return `${receipts.length === 1 ? "Receipt" : "Receipts"} ${numbers}`;
}

function buildReceipt({ number, row }: NumberedReceipt, dataUri: string, width: number): Block {
  const image = buildMarkup`<div class="panel receipt" style="height:${IMAGE_HEIGHT}px"><img alt="" src="${dataUri}"></div>`;
  const detail = `${formatFullDate(row.date)} · ${row.userName} · ${formatMoney(row.amount, row.currency)}`;
  return stackBlocks([
    { height: IMAGE_HEIGHT, content: image },
    buildSpacer(8),
    buildText(`${number}. ${getExpenseTitle(row)}`, "strong", width),
    buildText(detail, "caption", width, "muted"),
  ]);
}

export function buildReceiptAppendix(
  receipts: NumberedReceipt[],
  images: ReceiptImages,
  width: number,
): FlowItem[] {
  if (receipts.length === 0) return [];
  const shownReceipts = receipts.filter((receipt) => images[receipt.key]);
  const omittedCount = receipts.length - shownReceipts.length;
  const omissionNote =
    omittedCount > 0
      ? `${omittedCount} of ${receipts.length} not shown here, but kept on file.`
      : "";
  const heading = stackBlocks([
    buildText("Receipts", "heading", width),
    buildText(omissionNote, "caption", width, "muted"),
  ]);

  const continuation = stackBlocks([
    buildText("Receipts, continued", "lead", width),
    buildSpacer(12),
  ]);
  const items: FlowItem[] = [{ block: heading, gapBefore: SECTION_GAP, keepsWithNext: true }];
  for (let index = 0; index < shownReceipts.length; index += 2) {
    const pair = [shownReceipts[index], shownReceipts[index + 1]];
    const block = buildColumns(pair, { width, gap: 24 }, (receipt, columnWidth) =>
      receipt ? buildReceipt(receipt, images[receipt.key] ?? "", columnWidth) : buildSpacer(0),
    );
    items.push({ block, gapBefore: 16, continuation });
  }
  return items;
}
