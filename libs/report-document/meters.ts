// Task progress and budget use, as of the day on which the report is issued.
import type { Report, TaskStatusCount } from "@/api/generated/types.gen";
import { formatDuration } from "@/libs/duration-format";
import { formatCount, formatInteger, formatMoney, formatPercent } from "@/libs/number-format";

import { buildColumns, buildSpacer, buildText, stackBlocks, type Block } from "./blocks";
import { buildMarkup } from "./markup";

interface Meter {
  title: string;
  fraction: number;
  summary: string;
  detail: string;
}

const BAR_HEIGHT = 8;

function countTasks(statuses: TaskStatusCount[]): number {
  return statuses.reduce((sum, status) => sum + status.taskCount, 0);
}

function describeTasks(statuses: TaskStatusCount[]): Meter {
  const taskCount = countTasks(statuses);
  const closedCount = countTasks(statuses.filter((status) => status.closed));
  return {
    title: "Task progress",
    fraction: closedCount / taskCount,
    summary: `${formatInteger(closedCount)} of ${formatCount(taskCount, "task")} done`,
    detail: statuses
      .map(({ name, taskCount }) => `${name} ${formatInteger(taskCount)}`)
      .join(" · "),
  };
}

function describeBudget(title: string, percent: number, used: string, budget: string): Meter {
  return {
    title,
    fraction: percent / 100,
    summary: `${used} of ${budget}`,
    detail: `${formatPercent(percent / 100)} used, approved and submitted`,
  };
}

export function listMeters({ taskStatuses, budget, currency }: Report): Meter[] {
  const meters = taskStatuses.length > 0 ? [describeTasks(taskStatuses)] : [];
  const { money, hours } = budget ?? {};
  if (money?.spending) {
    const used = formatMoney(money.spending.spentAmount, currency);
    const total = formatMoney(money.budget, currency);
    meters.push(describeBudget("Budget to date", money.usedPercent ?? 0, used, total));
  }
  if (hours) {
    const used = formatDuration(hours.approvedMinutes + hours.submittedMinutes);
    const total = formatDuration(hours.budgetMinutes);
    meters.push(describeBudget("Hours budget to date", hours.usedPercent, used, total));
  }
  return meters;
}

export function buildMeters(meters: Meter[], width: number): Block {
  return buildColumns(meters, { width, gap: 32 }, (meter, columnWidth) => {
    const fill = buildMarkup`<div style="width:${Math.min(meter.fraction, 1) * 100}%"></div>`;
    const bar = buildMarkup`<div class="meter" style="height:${BAR_HEIGHT}px">${fill}</div>`;
    return stackBlocks([
      buildText(meter.title, "lead", columnWidth),
      buildSpacer(8),
      { height: BAR_HEIGHT, content: bar },
      buildSpacer(8),
      buildText(meter.summary, "body", columnWidth),
      buildText(meter.detail, "caption", columnWidth, "muted"),
    ]);
  });
}
