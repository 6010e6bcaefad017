import type { DateRange } from "@/libs/date-range";

import type { ApiClient } from "./client";
import type { HoursByMonth, Insights } from "./generated/types.gen";
import { hoursByMonthSchema, insightsSchema } from "./generated/zod.gen";

export function getInsights(api: ApiClient, range: DateRange): Promise<Insights> {
  return api.get("/insights", insightsSchema, range);
}

export function getHoursByMonth(api: ApiClient, range: DateRange): Promise<HoursByMonth> {
  return api.get("/insights/hours-by-month", hoursByMonthSchema, range);
}
