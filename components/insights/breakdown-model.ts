import type {
  AmountShare,
  EntryScope,
  HoursInsights,
  MinutesShare,
  SpendInsights,
} from "@/api/generated/types.gen";
import { formatDuration } from "@/libs/duration-format";
import { getFraction } from "@/libs/money";
import { formatMoney } from "@/libs/number-format";

import type { EntryFilter } from "./entry-links";
import type { TrendBar } from "./trend-chart";

export type Dimension = "project" | "type" | "person" | "branch";

export type Share = {
  id: string;
  name: string;
  fraction: number;
  valueText: string;
  filter: EntryFilter;
};

/** Spend or hours, in the one form that the charts draw. */
export type Breakdown = { scope: EntryScope; bars: TrendBar[]; shares: Record<Dimension, Share[]> };

type FilterKey = "projectId" | "typeId" | "userId" | "branchId";

export function buildSpendBreakdown(spend: SpendInsights, currency: string): Breakdown {
  const buildShares = (shares: AmountShare[], key: FilterKey): Share[] =>
    shares.map(({ id, name, amount }) => ({
      id,
      name,
      fraction: getFraction(amount, spend.totalAmount),
      valueText: formatMoney(amount, currency),
      filter: { [key]: id },
    }));
  return {
    scope: spend.scope,
    bars: spend.trend.map(({ amount, ...period }) => ({
      ...period,
      value: Number(amount),
      valueText: formatMoney(amount, currency),
    })),
    shares: {
      project: buildShares(spend.byProject, "projectId"),
      type: buildShares(spend.byType, "typeId"),
      person: buildShares(spend.byPerson, "userId"),
      branch: buildShares(spend.byBranch, "branchId"),
    },
  };
}

export function buildHoursBreakdown(hours: HoursInsights): Breakdown {
  const { totalMinutes, billableMinutes } = hours;
  const buildShare = ({ id, name, minutes }: MinutesShare, filter: EntryFilter): Share => ({
    id,
    name,
    fraction: getFraction(minutes, totalMinutes),
    valueText: formatDuration(minutes),
    filter,
  });
  const buildShares = (shares: MinutesShare[], key: FilterKey): Share[] =>
    shares.map((share) => buildShare(share, { [key]: share.id }));
  return {
    scope: hours.scope,
    bars: hours.trend.map(({ minutes, ...period }) => ({
      ...period,
      value: minutes,
      valueText: formatDuration(minutes),
    })),
    shares: {
      project: buildShares(hours.byProject, "projectId"),
      type: [
        buildShare(
          { id: "billable", name: "Billable", minutes: billableMinutes },
          { billable: "true" },
        ),
        buildShare(
          { id: "nonBillable", name: "Non-billable", minutes: totalMinutes - billableMinutes },
          { billable: "false" },
        ),
      ],
      person: buildShares(hours.byPerson, "userId"),
      branch: buildShares(hours.byBranch, "branchId"),
    },
  };
}
