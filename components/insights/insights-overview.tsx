import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import type { Insights } from "@/api/generated/types.gen";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import {
  CardSkeleton,
  EmptyState,
  QueryBoundary,
  Screen,
  SegmentedControl,
  Text,
  type Choice,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useInsightsQuery } from "@/hooks/use-insights";
import { useBudgetsQuery } from "@/hooks/use-projects";
import { formatDateRange } from "@/libs/date-format";
import type { DateRange } from "@/libs/date-range";
import { invalidateResources } from "@/sync/resources";

import { buildHoursBreakdown, buildSpendBreakdown } from "./breakdown-model";
import { BreakdownSection } from "./breakdown-section";
import { useOpenEntries, type Metric } from "./entry-links";
import { InsightsHeadline } from "./insights-headline";
import { MonthlyHoursTable } from "./monthly-hours-table";
import { ProjectsAtRisk } from "./projects-at-risk";

const METRICS: Choice<Metric>[] = [
  { value: "spend", label: "Spend" },
  { value: "hours", label: "Hours" },
];

type InsightsContentProps = {
  insights: Insights;
  range: DateRange;
  preferredMetric: Metric;
  onMetricChange: (metric: Metric) => void;
};

function InsightsContent({
  insights,
  range,
  preferredMetric,
  onMetricChange,
}: InsightsContentProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const { spend, hours } = insights;
  const openExpenses = useOpenEntries("spend", spend?.scope, range);
  const openTime = useOpenEntries("hours", hours?.scope, range);
  const metric = hours && (preferredMetric === "hours" || !spend) ? "hours" : "spend";
  const breakdown =
    metric === "hours"
      ? hours && buildHoursBreakdown(hours)
      : spend && buildSpendBreakdown(spend, baseCurrency);
  const hasEntries = breakdown !== null && breakdown.shares.project.length > 0;
  const spansMonths = range.startDate.slice(0, 7) !== range.endDate.slice(0, 7);

  return (
    <>
      <InsightsHeadline insights={insights} openExpenses={openExpenses} openTime={openTime} />
      {spend && hours && (
        <SegmentedControl options={METRICS} value={metric} onChange={onMetricChange} />
      )}
      {hasEntries ? (
        <>
          <BreakdownSection
            key={metric}
            breakdown={breakdown}
            interval={insights.trendInterval}
            openEntries={metric === "hours" ? openTime : openExpenses}
          />
          {metric === "hours" && spansMonths && (
            <MonthlyHoursTable range={range} openEntries={openTime} />
          )}
          <Text variant="caption" color="secondaryText" align="center">
            Counts {breakdown.scope === "own" ? "your own" : "your team’s"} approved and submitted
            entries, without personal time.
          </Text>
        </>
      ) : (
        <EmptyState
          tone="neutral"
          icon="bar-chart-2"
          title={metric === "hours" ? "No time in this range" : "No expenses in this range"}
          message="Entries count here once they are submitted. Try a longer range."
        />
      )}
    </>
  );
}

export function InsightsOverview(): ReactNode {
  const queryClient = useQueryClient();
  const { range, selection, setSelection } = useRangeSelection("last3Months");
  const [metric, setMetric] = useState<Metric>("spend");
  const insightsQuery = useInsightsQuery(range);
  const budgets = useBudgetsQuery("active").data ?? [];

  return (
    <Screen
      backLabel="Back"
      title="Insights"
      subtitle={formatDateRange(range.startDate, range.endDate)}
      onRefresh={() => invalidateResources(queryClient, ["expenses", "time"])}
    >
      <DateRangeChips selection={selection} onChange={setSelection} />
      <QueryBoundary
        query={insightsQuery}
        skeleton={[0, 1].map((index) => (
          <CardSkeleton key={index} height={180} />
        ))}
      >
        {(insights) => (
          <>
            <InsightsContent
              insights={insights}
              range={range}
              preferredMetric={metric}
              onMetricChange={setMetric}
            />
            <ProjectsAtRisk budgets={budgets} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
