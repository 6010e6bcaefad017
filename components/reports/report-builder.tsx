import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import { Button, CardSkeleton, QueryBoundary, Screen, SegmentedControl } from "@/components/ui";
import { useReportTotalsQuery } from "@/hooks/use-reports";
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from "@/libs/report-options";

import { InvoiceCard } from "./invoice-card";
import { ReportFilterRows } from "./report-filter-rows";
import { ReportLayoutRows } from "./report-layout-rows";
import { ReportTotalsCard } from "./report-totals-card";

const TYPE_OPTIONS = [
  { value: "combined", label: "Combined" },
  { value: "time", label: "Time" },
  { value: "expense", label: "Expenses" },
] as const;

type ReportBuilderProps = {
  initialProjectId: string | null;
  /** Opens on everything that waits to be invoiced, whatever its date. */
  startsUninvoiced?: boolean;
  backLabel: string;
};

export function ReportBuilder({
  initialProjectId,
  startsUninvoiced = false,
  backLabel,
}: ReportBuilderProps): ReactNode {
  const { range, selection, setSelection } = useRangeSelection(
    startsUninvoiced ? "allTime" : "thisMonth",
  );
  const [choices, setChoices] = useState({
    ...DEFAULT_REPORT_OPTIONS,
    projectId: initialProjectId,
    uninvoicedOnly: startsUninvoiced,
  });
  // Without dates, the server reports from the first entry to the last.
  const options = selection === "allTime" ? choices : { ...choices, ...range };
  const totalsQuery = useReportTotalsQuery(options);
  const isOutdated = totalsQuery.isPlaceholderData;
  // Offline, the figures of the earlier options would stay on screen indefinitely.
  const report = isOutdated && totalsQuery.isPaused ? undefined : totalsQuery.data;

  const changeOptions = (change: Partial<ReportOptions>): void =>
    setChoices((current) => ({ ...current, ...change }));
  const openPreview = (): void =>
    router.push({ pathname: "/reports/preview", params: { options: JSON.stringify(options) } });

  return (
    <Screen
      title="Reports"
      backLabel={backLabel}
      onRefresh={totalsQuery.refetch}
      footer={<Button label="Preview" icon="file-text" disabled={!report} onPress={openPreview} />}
    >
      <SegmentedControl
        options={TYPE_OPTIONS}
        value={options.type}
        onChange={(type) => changeOptions({ type })}
      />
      <DateRangeChips allowsAllTime selection={selection} onChange={setSelection} />
      <QueryBoundary
        query={{ ...totalsQuery, data: report }}
        skeleton={<CardSkeleton height={168} />}
      >
        {(totals) => (
          <>
            <ReportTotalsCard
              report={totals}
              includesSubmitted={options.includeSubmitted}
              isOutdated={isOutdated}
            />
            <InvoiceCard report={totals} options={options} isOutdated={isOutdated} />
          </>
        )}
      </QueryBoundary>
      <ReportFilterRows options={options} onChange={changeOptions} />
      <ReportLayoutRows
        options={options}
        rowLimit={report && report.entryCount > report.maxRowCount ? report.maxRowCount : null}
        onChange={changeOptions}
      />
    </Screen>
  );
}
