import type { SpendPoint } from "@/api/generated/types.gen";

import { countDaysBetween } from "./calendar";
import { formatDate, formatMonth } from "./date-format";

/** The projection is this much as wide as the history. */
const PROJECTION_WIDTH_RATIO = 0.2;
/** The smallest distance between two labels, as a fraction of the chart's width. */
const MIN_LABEL_DISTANCE = 0.17;
const MAX_DAY_LABEL_SPAN = 45;

/** `position` runs from 0 at the chart's left edge to 1 at its right edge. */
export type AxisLabel = { text: string; position: number };

export type SpendChartModel = {
  history: number[];
  /** Continues `history` at the same interval. Empty without a forecast. */
  projection: number[];
  labels: AxisLabel[];
};

type Forecast = { budget: string; runOutDate: string };

function projectSpend(points: SpendPoint[], { budget, runOutDate }: Forecast): number[] {
  const [previousPoint, lastPoint] = points.slice(-2);
  if (!previousPoint || !lastPoint) return [];
  const remainingDayCount = countDaysBetween(lastPoint.date, runOutDate);
  if (remainingDayCount <= 0) return [];

  const spentAmount = Number(lastPoint.cumulativeAmount);
  const intervalDayCount = countDaysBetween(previousPoint.date, lastPoint.date);
  const step = ((Number(budget) - spentAmount) / remainingDayCount) * intervalDayCount;
  const length = Math.ceil(points.length * PROJECTION_WIDTH_RATIO);
  return Array.from({ length }, (_, index) => spentAmount + step * (index + 1));
}

/** Labels the first point, the last one, and each change of month or year that has room. */
function buildLabels(points: SpendPoint[], intervalCount: number, today: string): AxisLabel[] {
  const firstDate = points[0]?.date ?? today;
  const lastDate = points.at(-1)?.date ?? today;
  const dayCount = countDaysBetween(firstDate, lastDate);
  const formatLabel = (date: string): string => {
    if (dayCount <= MAX_DAY_LABEL_SPAN) return formatDate(date);
    return dayCount <= 365 ? formatMonth(date, "short") : date.slice(0, 4);
  };

  const lastLabel = {
    text: lastDate === today ? "Today" : formatDate(lastDate),
    position: (points.length - 1) / intervalCount,
  };
  const minDistance = MIN_LABEL_DISTANCE * (dayCount <= MAX_DAY_LABEL_SPAN ? 2 : 1);
  const labels = [{ text: formatLabel(firstDate), position: 0 }];
  points.forEach(({ date }, index) => {
    const label = { text: formatLabel(date), position: index / intervalCount };
    const isChange = label.text !== formatLabel(points[index - 1]?.date ?? firstDate);
    const hasRoom =
      label.position - (labels.at(-1)?.position ?? 0) >= minDistance &&
      lastLabel.position - label.position >= minDistance;
    if (isChange && hasRoom) labels.push(label);
  });
  return [...labels, lastLabel];
}

/** Amounts become floats here, because they only position points. */
export function buildSpendChart(
  points: SpendPoint[],
  forecast: Forecast | null,
  today: string,
): SpendChartModel {
  const projection = forecast ? projectSpend(points, forecast) : [];
  return {
    history: points.map((point) => Number(point.cumulativeAmount)),
    projection,
    labels: buildLabels(points, points.length + projection.length - 1, today),
  };
}
