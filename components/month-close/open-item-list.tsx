import { router } from "expo-router";
import type { ReactNode } from "react";

import type { OpenItems, PersonOpenItems } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Banner, IconTile, Row, RowGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getWeekStart } from "@/libs/calendar";
import { formatDuration } from "@/libs/duration-format";
import { formatCount, formatMoney } from "@/libs/number-format";

function describeEntries(minutes: number, expenseCount: number): string {
  const parts = [
    minutes > 0 && `${formatDuration(minutes)} of time`,
    expenseCount > 0 && formatCount(expenseCount, "expense"),
  ];
  return parts.filter(Boolean).join(" · ");
}

function UnsubmittedRow({ person }: { person: PersonOpenItems }): ReactNode {
  const { weekStartDay } = useCurrentUser().organization;
  const date = person.latestUnsubmittedTimeDate;
  const openTeamWeek = date
    ? () =>
        router.push({
          pathname: "/team-week",
          params: { weekStart: getWeekStart(date, weekStartDay) },
        })
    : undefined;
  return (
    <Row
      title={person.userName}
      subtitle={describeEntries(person.unsubmittedMinutes, person.unsubmittedExpenseCount)}
      leading={
        <PersonAvatar
          person={{
            id: person.userId,
            displayName: person.userName,
            photoKey: person.userPhotoKey,
          }}
        />
      }
      chevron={Boolean(openTeamWeek)}
      onPress={openTeamWeek}
    />
  );
}

export function OpenItemList({ openItems }: { openItems: OpenItems }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const { people, submittedExpenseCount, submittedTimesheetCount, owedAmount } = openItems;
  const waitingItems = [
    submittedTimesheetCount > 0 && formatCount(submittedTimesheetCount, "timesheet"),
    submittedExpenseCount > 0 && formatCount(submittedExpenseCount, "expense"),
  ]
    .filter(Boolean)
    .join(" · ");
  const uninvoicedItems = describeEntries(
    openItems.uninvoicedMinutes,
    openItems.uninvoicedExpenseCount,
  );
  const isOwing = Number(owedAmount) > 0;

  if (people.length === 0 && !waitingItems && !isOwing && !uninvoicedItems) {
    return (
      <Banner tone="success" message="Everything is submitted, approved, paid and invoiced." />
    );
  }
  return (
    <>
      <RowGroup
        title="Not submitted"
        footer="These can't be edited or submitted once they are locked."
      >
        {people.map((person) => (
          <UnsubmittedRow key={person.userId} person={person} />
        ))}
      </RowGroup>
      <RowGroup title="Still to do" footer="You can still approve, pay and invoice after locking.">
        {waitingItems && (
          <Row
            title="Waiting for approval"
            subtitle={waitingItems}
            leading={<IconTile icon="inbox" accent="orange" />}
            chevron
            onPress={() => router.push("/approvals")}
          />
        )}
        {isOwing && (
          <Row
            title="Not reimbursed"
            subtitle={formatMoney(owedAmount, baseCurrency)}
            leading={<IconTile icon="dollar-sign" accent="teal" />}
            chevron
            onPress={() => router.push("/reimbursements")}
          />
        )}
        {uninvoicedItems && (
          <Row
            title="Not invoiced"
            subtitle={uninvoicedItems}
            leading={<IconTile icon="file-text" accent="blue" />}
            chevron
            onPress={() => router.push({ pathname: "/reports", params: { uninvoiced: "true" } })}
          />
        )}
      </RowGroup>
    </>
  );
}
