import { useState, type ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { DateRow } from "@/components/form";
import {
  Button,
  IconTile,
  QueryBoundary,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  useConfirmedAction,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useOpenItemsQuery, useSetLockDate } from "@/hooks/use-month-close";
import { getToday } from "@/libs/calendar";
import { formatFullDate } from "@/libs/date-format";
import { getMonthRange } from "@/libs/date-range";
import { formatCount } from "@/libs/number-format";

import { OpenItemList } from "./open-item-list";

const LAYOUT = { title: "Lock date", backLabel: "Settings" };

function LockDateEditor(): ReactNode {
  const { lockDate } = useCurrentUser().organization;
  const runConfirmed = useConfirmedAction();
  const lastMonthEnd = getMonthRange(getToday(), -1).endDate;
  const [date, setDate] = useState(lockDate && lockDate > lastMonthEnd ? lockDate : lastMonthEnd);
  const openItemsQuery = useOpenItemsQuery(date);
  const lockMutation = useSetLockDate();
  const dateText = formatFullDate(date);

  function lockPeriod(): Promise<boolean> {
    const personCount = openItemsQuery.data?.people.length ?? 0;
    const warning =
      personCount > 0
        ? ` This includes unsubmitted entries of ${formatCount(personCount, "person", "people")}.`
        : "";
    return runConfirmed({
      title: `Lock through ${dateText}?`,
      message: `Entries on or before this day can no longer be added, edited, submitted or reopened.${warning}`,
      confirmLabel: "Lock",
      destructive: false,
      run: () => lockMutation.mutateAsync(date),
      successMessage: "Period locked",
    });
  }

  function removeLock(): Promise<boolean> {
    return runConfirmed({
      title: "Remove the lock?",
      message: "Every past period can be changed again.",
      confirmLabel: "Remove",
      run: () => lockMutation.mutateAsync(null),
      successMessage: "Lock removed",
    });
  }

  const footer = date !== lockDate && (
    <Button
      icon="lock"
      label={`Lock through ${dateText}`}
      // The open items are seen before the period is locked.
      disabled={!openItemsQuery.data}
      loading={lockMutation.isPending}
      onPress={lockPeriod}
    />
  );
  return (
    <Screen {...LAYOUT} footer={footer} onRefresh={openItemsQuery.refetch}>
      <RowGroup>
        <Row
          title={lockDate ? `Locked through ${formatFullDate(lockDate)}` : "Nothing is locked"}
          subtitle="Time and expenses on or before the lock date can't be added or changed."
          leading={
            <IconTile icon={lockDate ? "lock" : "unlock"} accent={lockDate ? "teal" : "gray"} />
          }
        />
        <DateRow
          label="Last day"
          value={date}
          maximumDate={getToday()}
          onChange={(chosenDate) => setDate(chosenDate ?? date)}
        />
        {lockDate && <Row plain destructive title="Remove the lock" onPress={removeLock} />}
      </RowGroup>
      <SectionHeader title="Open items" detail={`Through ${dateText}`} />
      <QueryBoundary query={openItemsQuery}>
        {(openItems) => <OpenItemList openItems={openItems} />}
      </QueryBoundary>
    </Screen>
  );
}

export function LockDateScreen(): ReactNode {
  return (
    <AdministratorOnly title={LAYOUT.title}>
      <LockDateEditor />
    </AdministratorOnly>
  );
}
