import type { ChartBar, ChartInterval, Report } from "@/api/generated/types.gen";
import { formatMonth } from "@/libs/date-format";
import { formatDecimal, formatMoney } from "@/libs/number-format";

import { buildColumns, buildSpacer, buildText, stackBlocks, type Block } from "./blocks";
import { formatMonthAndDay } from "./dates";
import { buildMarkup } from "./markup";
import { estimateTextWidth } from "./text-metrics";

interface Series {
  name: string;
  getValue: (bar: ChartBar) => number;
  formatValue: (value: number) => string;
}

const PLOT_HEIGHT = 84;
const DATE_AXIS_HEIGHT = 20;
const LABEL_FONT_SIZE = 11;
const MAX_BAR_WIDTH = 28;

/** Returns the smallest round step of which two reach `maximum`. */
function chooseAxisStep(maximum: number): number {
  const minimumStep = Math.max(maximum / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiple = [1, 2, 3, 4, 5, 6, 8].find((value) => value * magnitude >= minimumStep) ?? 10;
  return multiple * magnitude;
}

function formatBarLabel(date: string, interval: ChartInterval): string {
  const year = date.slice(0, 4);
  if (interval === "year") return year;
  return interval === "month" ? `${formatMonth(date, "short")} ${year}` : formatMonthAndDay(date);
}

function buildBarChart({ bars, interval }: Report["chart"], series: Series, width: number): Block {
  const values = bars.map(series.getValue);
  const step = chooseAxisStep(Math.max(...values));
  const axisWidth = estimateTextWidth(series.formatValue(2 * step), LABEL_FONT_SIZE) + 6;
  const slotWidth = (width - axisWidth) / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const getSlotCenter = (index: number): number => axisWidth + (index + 0.5) * slotWidth;

  const gridLines = [0, 1, 2].map((index) => {
    const y = PLOT_HEIGHT * (1 - index / 2);
    return buildMarkup`<line x1="${axisWidth}" x2="${width}" y1="${y}" y2="${y}"/>
      <text x="${axisWidth - 6}" y="${y + 4}" text-anchor="end">${series.formatValue(index * step)}</text>`;
  });
  const rectangles = values.map((value, index) => {
    const height = value > 0 ? Math.max((PLOT_HEIGHT * value) / (2 * step), 1) : 0;
    return buildMarkup`<rect x="${getSlotCenter(index) - barWidth / 2}" y="${PLOT_HEIGHT - height}"
      width="${barWidth}" height="${height}" rx="2"/>`;
  });

  const labels = bars.map((bar) => formatBarLabel(bar.startDate, interval));
  const labelWidth = Math.max(...labels.map((label) => estimateTextWidth(label, LABEL_FONT_SIZE)));
  const labelInterval = Math.ceil((labelWidth + 16) / slotWidth);
  const dateLabels = labels.flatMap((label, index) => {
    const x = getSlotCenter(index);
    const isShown = index % labelInterval === 0 && x + labelWidth / 2 <= width + 8;
    return isShown
      ? [buildMarkup`<text x="${x}" y="${PLOT_HEIGHT + 16}" text-anchor="middle">${label}</text>`]
      : [];
  });

  const height = PLOT_HEIGHT + DATE_AXIS_HEIGHT;
  const content = buildMarkup`<svg width="${width}" height="${height}">${gridLines}${rectangles}${dateLabels}</svg>`;
  return stackBlocks([
    buildText(`${series.name} per ${interval}`, "lead", width),
    buildSpacer(16),
    { height, content },
  ]);
}

/** Charts hours and expenses side by side, leaving out the one that has no entries. */
export function buildCharts(report: Report, width: number): Block {
  const hours: Series = {
    name: "Hours",
    getValue: (bar) => bar.minutes / 60,
    formatValue: (value) => `${formatDecimal(value)}h`,
  };
  const expenses: Series = {
    name: "Expenses",
    getValue: (bar) => Number(bar.expenseAmount),
    formatValue: (value) => formatMoney(value, report.currency, { compact: true }),
  };
  const allSeries = [
    ...(report.time?.totals.entryCount ? [hours] : []),
    ...(report.expenses?.totals.entryCount ? [expenses] : []),
  ];
  return buildColumns(allSeries, { width, gap: 32 }, (series, columnWidth) =>
    buildBarChart(report.chart, series, columnWidth),
  );
}
