import type { ReportGroup, ReportSection } from "@/api/generated/types.gen";

import { buildSpacer, buildText, stackBlocks } from "./blocks";
import type { Column, ReportRow } from "./columns";
import { formatDayHeading } from "./dates";
import type { FlowItem } from "./pagination";
import { buildEntryRow, buildTitleRow, buildTotalsRow, sizeColumns } from "./table-rows";

interface Table<Row> {
  title: string;
  section: ReportSection;
  columns: Column<Row>[];
  /** Empty when the report has subtotals only. */
  rows: Row[];
}

export const SECTION_GAP = 26;

function getGroupLabel(section: ReportSection, group: ReportGroup): string {
  return section.groupBy === "date" ? formatDayHeading(group.key) : group.label;
}

/** Returns the rows of each group, in the order in which the table shows them. */
export function splitRowsByGroup<Row extends ReportRow>(
  section: ReportSection,
  rows: Row[],
): Map<string, Row[]> {
  const rowsByKey = new Map<string, Row[]>(section.groups.map((group) => [group.key, []]));
  for (const row of rows) rowsByKey.get(row.groupKey)?.push(row);
  return rowsByKey;
}

function keepTotalColumns<Row>(columns: Column<Row>[], section: ReportSection): Column<Row>[] {
  const title = section.groupBy.charAt(0).toUpperCase() + section.groupBy.slice(1);
  return [{ title, weight: 1, getText: () => "" }, ...columns.filter((column) => column.getTotal)];
}

export function buildTable<Row extends ReportRow>(table: Table<Row>, width: number): FlowItem[] {
  const { title, section, rows } = table;
  const shownColumns = rows.length > 0 ? table.columns : keepTotalColumns(table.columns, section);
  const columns = sizeColumns(shownColumns, rows, section.totals, width);
  const titleRow = buildTitleRow(columns);
  const continuation = stackBlocks([
    buildText(`${title}, continued`, "lead", width),
    buildSpacer(4),
    titleRow,
  ]);
  const rowsByKey = splitRowsByGroup(section, rows);

  const body = section.groups.flatMap((group): FlowItem[] => {
    const label = getGroupLabel(section, group);
    if (rows.length === 0) {
      return [{ block: buildTotalsRow(columns, label, group.totals, "row"), continuation }];
    }
    const groupRow = buildTotalsRow(columns, label, group.totals, "group");
    // The repeated row has no figures, so that no subtotal is printed twice.
    const repeatedGroupRow = buildTotalsRow(columns, `${label}, continued`, null, "group");
    const rowContinuation = stackBlocks([continuation, repeatedGroupRow]);
    return [
      { block: groupRow, continuation, keepsWithNext: true },
      ...(rowsByKey.get(group.key) ?? []).map((row) => ({
        block: buildEntryRow(columns, row),
        continuation: rowContinuation,
      })),
    ];
  });

  const heading = stackBlocks([buildText(title, "heading", width), buildSpacer(2), titleRow]);
  const totalRow = buildTotalsRow(columns, `Total ${title.toLowerCase()}`, section.totals, "total");
  return [
    { block: heading, gapBefore: SECTION_GAP, keepsWithNext: true },
    ...body.slice(0, -1),
    // The total never stands alone on a page.
    ...body.slice(-1).map((item) => ({ ...item, keepsWithNext: true })),
    { block: totalRow },
  ];
}
