import type { ReactNode } from "react";

import { getFigureVariant, HeadlineCard, Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatMoney } from "@/libs/number-format";

type AmountHeadlineProps = { label: string; amount: string; detail: string };

export function AmountHeadline({ label, amount, detail }: AmountHeadlineProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const figure = formatMoney(amount, baseCurrency);
  return (
    <HeadlineCard>
      <Stack gap={2}>
        <Text variant="captionStrong" color="onHeadlineSecondary">
          {label}
        </Text>
        <Text variant={getFigureVariant(figure)} color="onHeadline" tabular>
          {figure}
        </Text>
        <Text variant="caption" color="onHeadlineSecondary">
          {detail}
        </Text>
      </Stack>
    </HeadlineCard>
  );
}
