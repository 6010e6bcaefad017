import type { ReactNode } from "react";

import type { ExpenseFlag } from "@/api/generated/types.gen";
import { Badge } from "@/components/ui";
import { FLAG_TEXTS } from "@/libs/expenses/text";

/** One badge for each flag, to place in a wrapping row. */
export function ExpenseFlags({ flags }: { flags: readonly ExpenseFlag[] }): ReactNode {
  return flags.map((flag) => <Badge key={flag} tone="warning" label={FLAG_TEXTS[flag].label} />);
}
