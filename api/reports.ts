import type { ReportQuery } from "@/libs/report-options";

import { REPEATABLE, type ApiClient } from "./client";
import type {
  Branding,
  BrandingInput,
  InvoiceMarking,
  InvoiceStatus,
  Report,
} from "./generated/types.gen";
import { brandingSchema, invoiceStatusSchema, reportSchema } from "./generated/zod.gen";

export function getReport(api: ApiClient, query: ReportQuery): Promise<Report> {
  return api.get("/reports", reportSchema, query, { isLongRunning: query.includeRows });
}

export function setInvoiced(
  api: ApiClient,
  projectId: string,
  isInvoiced: boolean,
  marking: InvoiceMarking,
): Promise<InvoiceStatus> {
  const url = `/projects/${projectId}/${isInvoiced ? "mark-invoiced" : "mark-uninvoiced"}`;
  return api.post(url, invoiceStatusSchema, marking, REPEATABLE);
}

export function getBranding(api: ApiClient): Promise<Branding> {
  return api.get("/branding", brandingSchema);
}

export function updateBranding(api: ApiClient, branding: BrandingInput): Promise<Branding> {
  return api.put("/branding", brandingSchema, branding);
}
