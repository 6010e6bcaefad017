import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { PdfOptions } from "@/adapters/device-types";
import type { Report } from "@/api/generated/types.gen";
import { loadBrandAssets, loadReceiptImages } from "@/api/report-assets";
import { getBranding, getReport } from "@/api/reports";
import { getToday } from "@/libs/calendar";
import { choosePaperSize } from "@/libs/report-document/paper";
import { listReceipts } from "@/libs/report-document/receipts";
import { renderReportDocument } from "@/libs/report-document/report-document";
import { buildDocumentQuery, type ReportOptions } from "@/libs/report-options";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";

export interface PrintableReport {
  report: Report;
  pdfOptions: PdfOptions;
}

type ReceiptProgress = { doneCount: number; totalCount: number };

interface ReportDocumentState {
  query: UseQueryResult<PrintableReport>;
  /** Null until the appendix starts to load. */
  receiptProgress: ReceiptProgress | null;
}

/** Builds the document once per visit, so that what is sent is what was previewed. */
export function useReportDocument(options: ReportOptions): ReportDocumentState {
  const api = useApiClient();
  const adapters = useAdapters();
  const { user, organization } = useCurrentUser();
  const [receiptProgress, setReceiptProgress] = useState<ReceiptProgress | null>(null);

  async function buildDocument({ signal }: { signal: AbortSignal }): Promise<PrintableReport> {
    const [report, branding] = await Promise.all([
      getReport(api, buildDocumentQuery(options)),
      getBranding(api),
    ]);
    const logoKey = branding.logoKey ?? organization.logoKey;
    const assets = await loadBrandAssets(api, adapters.files, branding.font, logoKey);
    const receiptImages = options.includeReceipts
      ? await loadReceiptImages(api, adapters, listReceipts(report), {
          signal,
          onProgress: (doneCount, totalCount) => setReceiptProgress({ doneCount, totalCount }),
        })
      : null;
    const paper = choosePaperSize(getLocales()[0].regionCode);
    const html = renderReportDocument({
      report,
      brand: { organizationName: organization.name, ...branding, ...assets },
      paper,
      authorName: user.displayName,
      issueDate: getToday(),
      receiptImages,
    });
    return { report, pdfOptions: { html, fileName: report.fileName, pageSize: paper } };
  }

  const query = useQuery({
    queryKey: ["reportDocument", options],
    queryFn: buildDocument,
    staleTime: "static",
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { query, receiptProgress };
}
