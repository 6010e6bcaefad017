import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReportPreview } from "@/components/reports/report-preview";
import { parseReportOptions } from "@/libs/report-options";

export default function ReportPreviewScreen(): ReactNode {
  const options = parseReportOptions(useLocalSearchParams<{ options?: string }>().options);
  return options ? <ReportPreview options={options} /> : <Redirect href="/reports" />;
}
