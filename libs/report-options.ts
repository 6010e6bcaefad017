import { z } from "zod";

import type { GetReportData } from "@/api/generated/types.gen";
import { reportGroupingSchema, reportTypeSchema } from "@/api/generated/zod.gen";

export type ReportQuery = NonNullable<GetReportData["query"]>;

export const MAX_ATTRIBUTE_COLUMNS = 3;

const reportOptionsSchema = z.object({
  type: reportTypeSchema.default("combined"),
  /** Null leaves that side of the period open. */
  startDate: z.iso.date().nullable().default(null),
  endDate: z.iso.date().nullable().default(null),
  projectId: z.string().nullable().default(null),
  userId: z.string().nullable().default(null),
  branchId: z.string().nullable().default(null),
  includeSubmitted: z.boolean().default(false),
  uninvoicedOnly: z.boolean().default(false),
  groupBy: reportGroupingSchema.default("person"),
  attributeIds: z.array(z.string()).default([]),
  includeRows: z.boolean().default(true),
  includeBudget: z.boolean().default(false),
  includeReceipts: z.boolean().default(false),
});

/** Everything that the builder lets the user choose. */
export type ReportOptions = z.infer<typeof reportOptionsSchema>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = reportOptionsSchema.parse({});

/** Reads the JSON of a route parameter. Returns null when it is missing or malformed. */
export function parseReportOptions(json: string | undefined): ReportOptions | null {
  try {
    return reportOptionsSchema.parse(JSON.parse(json ?? ""));
  } catch {
    return null;
  }
}

/** The query that selects the entries, without the options that only change the document. */
export function buildTotalsQuery(options: ReportOptions): ReportQuery {
  const { type, startDate, endDate, projectId, userId, includeSubmitted, uninvoicedOnly } = options;
  return {
    type,
    startDate,
    endDate,
    projectId,
    userId,
    // A project has one branch, so the builder hides this choice while one is chosen.
    branchId: projectId ? null : options.branchId,
    includeSubmitted,
    uninvoicedOnly,
    includeRows: false,
  };
}

export function buildDocumentQuery(options: ReportOptions): ReportQuery {
  const { groupBy, attributeIds, includeRows, includeBudget } = options;
  return { ...buildTotalsQuery(options), groupBy, attributeIds, includeRows, includeBudget };
}
