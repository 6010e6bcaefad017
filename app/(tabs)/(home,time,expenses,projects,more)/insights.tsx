import type { ReactNode } from "react";

import { InsightsOverview } from "@/components/insights/insights-overview";

export default function InsightsScreen(): ReactNode {
  return <InsightsOverview />;
}
