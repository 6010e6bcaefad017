import type { ReactNode } from "react";

import type { PersonAmount } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Row } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDate } from "@/libs/date-format";
import { formatCount, formatMoney } from "@/libs/number-format";

type PersonAmountRowProps = {
  person: PersonAmount;
  onPress: () => void;
  /** Makes the row a checkbox. */
  selected?: boolean;
};

export function PersonAmountRow({ person, onPress, selected }: PersonAmountRowProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const isLink = selected === undefined;
  return (
    <Row
      title={person.userName}
      subtitle={`${formatCount(person.expenseCount, "expense")} since ${formatDate(person.oldestDate)}`}
      leading={
        isLink && (
          <PersonAvatar
            person={{
              id: person.userId,
              displayName: person.userName,
              photoKey: person.userPhotoKey,
            }}
          />
        )
      }
      figure={formatMoney(person.amount, baseCurrency)}
      selected={selected}
      onPress={onPress}
    />
  );
}
