import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { InvoiceMarking, InvoiceStatus, Report } from "@/api/generated/types.gen";
import { getReport, setInvoiced } from "@/api/reports";
import { buildTotalsQuery, type ReportOptions } from "@/libs/report-options";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

/** The report without its rows. The previous figures stay while changed options load. */
export function useReportTotalsQuery(options: ReportOptions): UseQueryResult<Report> {
  const api = useApiClient();
  const query = buildTotalsQuery(options);
  return useQuery({
    queryKey: ["time", "reportTotals", query],
    queryFn: () => getReport(api, query),
    placeholderData: keepPreviousData,
    meta: { dependsOn: ["expenses", "projects", "customers"], isTransient: true },
  });
}

type InvoiceChange = { isInvoiced: boolean; marking: InvoiceMarking };

export function useSetInvoiced(
  projectId: string,
): UseMutationResult<InvoiceStatus, Error, InvoiceChange> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: ({ isInvoiced, marking }: InvoiceChange) =>
      setInvoiced(api, projectId, isInvoiced, marking),
    invalidates: ["time", "expenses"],
  });
}
