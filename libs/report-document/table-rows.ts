import type { ReportTotals } from "@/api/generated/types.gen";

import {
  buildText,
  joinCells,
  padBlock,
  stackBlocks,
  TEXT_STYLES,
  type Block,
  type TextStyleName,
} from "./blocks";
import type { Column, ReportRow } from "./columns";
import { buildMarkup } from "./markup";
import { estimateTextWidth } from "./text-metrics";

export type SizedColumn<Row> = Column<Row> & { width: number };

const COLUMN_GAP = 14;
const COLUMN_PADDING = 6;
const ROW_PADDING = 10;
const BORDER_WIDTH = 1;
/** A longer note takes the full width, so that even the longest one fits on a page. */
const MAX_NARROW_NOTE_LENGTH = 700;

/** Gives the columns widths that, with the gaps between them, fill `tableWidth`. */
export function sizeColumns<Row>(
  columns: Column<Row>[],
  rows: Row[],
  totals: ReportTotals,
  tableWidth: number,
): SizedColumn<Row>[] {
  const contentWidths = columns.map(({ title, weight, getText, getTotal }) => {
    if (weight) return 0;
    const texts = new Set([title, getTotal?.(totals) ?? "", ...rows.map(getText)]);
    const widths = [...texts].map((text) => estimateTextWidth(text, TEXT_STYLES.body.fontSize));
    return Math.ceil(Math.max(...widths)) + COLUMN_PADDING;
  });
  const fixedWidth = contentWidths.reduce((sum, width) => sum + width + COLUMN_GAP, -COLUMN_GAP);
  const freeWidth = tableWidth - 2 * ROW_PADDING - fixedWidth;
  const totalWeight = columns.reduce((sum, { weight = 0 }) => sum + weight, 0);
  return columns.map((column, index) => ({
    ...column,
    width: column.weight ? (freeWidth * column.weight) / totalWeight : (contentWidths[index] ?? 0),
  }));
}

function measureSpan(columns: { width: number }[]): number {
  return columns.reduce((sum, { width }) => sum + width + COLUMN_GAP, -COLUMN_GAP);
}

function padRow(content: Block, verticalPadding: number, className: string): Block {
  const row = padBlock(content, verticalPadding, ROW_PADDING, className);
  return { ...row, height: row.height + BORDER_WIDTH };
}

export function buildTitleRow<Row>(columns: SizedColumn<Row>[]): Block {
  const cells = columns.map(({ title, width, isFigure }) => ({
    width,
    block: buildText(title, "label", width, isFigure ? "muted figure" : "muted"),
  }));
  return padRow(joinCells(cells), 6, "");
}

/** The label spans the columns before the first one that has a total. */
export function buildTotalsRow<Row>(
  columns: SizedColumn<Row>[],
  label: string,
  totals: ReportTotals | null,
  variant: "group" | "row" | "total",
): Block {
  const styleName: TextStyleName = variant === "row" ? "body" : "strong";
  const firstTotalIndex = columns.findIndex((column) => column.getTotal);
  const labelWidth = measureSpan(columns.slice(0, firstTotalIndex));
  const figureCells = columns.slice(firstTotalIndex).map(({ width, getTotal }) => ({
    width,
    block: buildText((totals && getTotal?.(totals)) ?? "", styleName, width, "figure"),
  }));
  const labelCell = { width: labelWidth, block: buildText(label, styleName, labelWidth) };
  return padRow(joinCells([labelCell, ...figureCells]), variant === "total" ? 9 : 5, variant);
}

/** Starts under the column that has the detail and stops before the figures, unless it is long. */
function buildSecondLine<Row extends ReportRow>(columns: SizedColumn<Row>[], row: Row): Block {
  const spannedColumns = columns.slice(columns.findIndex((column) => column.getDetail));
  const cellWidth = measureSpan(spannedColumns);
  const textColumns = spannedColumns.filter((column) => !column.isFigure);
  const width = row.note.length > MAX_NARROW_NOTE_LENGTH ? cellWidth : measureSpan(textColumns);
  const mark = row.isSubmitted ? "Submitted" : "";
  const text = [mark, spannedColumns[0]?.getDetail?.(row), row.note].filter(Boolean).join(" · ");
  const markedText = buildMarkup`<span class="label warning">${mark}</span>${text.slice(mark.length)}`;
  const block = {
    height: buildText(text, "caption", width).height,
    content: buildMarkup`<div class="caption muted" style="width:${width}px">${markedText}</div>`,
  };
  return joinCells([{ width: cellWidth, block }], "trailing");
}

export function buildEntryRow<Row extends ReportRow>(columns: SizedColumn<Row>[], row: Row): Block {
  const cells = columns.map(({ width, isFigure, getText }) => ({
    width,
    block: buildText(getText(row), "body", width, isFigure ? "figure" : ""),
  }));
  return padRow(stackBlocks([joinCells(cells), buildSecondLine(columns, row)]), 6, "row");
}
