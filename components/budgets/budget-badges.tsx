import type { ReactNode } from "react";

import { Badge } from "@/components/ui";
import type { BudgetLabel } from "@/libs/budget-text";

import { BUDGET_TONES } from "./budget-tones";

export function BudgetBadges({ labels }: { labels: BudgetLabel[] }): ReactNode {
  return labels.map(({ label, status }) => (
    <Badge key={label} label={label} tone={BUDGET_TONES[status]} />
  ));
}
