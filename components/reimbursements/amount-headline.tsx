import type { ReactNode } from "react";

import type { PersonAmount } from "@/api/generated/types.gen";
import { HeadlineCard, Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatCount, formatMoney } from "@/libs/number-format";

export function formatExpenseCount(people: PersonAmount[]): string {
  return formatCount(
    people.reduce((count, person) => count + person.expenseCount, 0),
    "expense",
  );
}

export function describePeople(people: PersonAmount[]): string {
  const expenses = formatExpenseCount(people);
  return people.length > 1
    ? `${formatCount(people.length, "person", "people")} · ${expenses}`
    : expenses;
}

type AmountHeadlineProps = { label: string; amount: string; detail: string };

export function AmountHeadline({ label, amount, detail }: AmountHeadlineProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  return (
    <HeadlineCard>
      <Stack gap={2}>
        <Text variant="captionStrong" color="onHeadlineSecondary">
          {label}
        </Text>
        <Text variant="figure" color="onHeadline" tabular>
          {formatMoney(amount, baseCurrency)}
        </Text>
        <Text variant="caption" color="onHeadlineSecondary">
          {detail}
        </Text>
      </Stack>
    </HeadlineCard>
  );
}
