import { router } from "expo-router";
import type { ReactNode } from "react";

import type { MemberWeek, WeekStatus } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Badge, Button, Row, RowMenu, useConfirmedAction } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDiscardWeekDrafts } from "@/hooks/use-timesheets";
import { getWeekEnd } from "@/libs/calendar";
import { formatTimeAgo } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import type { Tone } from "@/theme";

import { useTimesheetActions } from "./use-timesheet-actions";

const STATUS_BADGES: Record<WeekStatus, { label: string; tone: Tone }> = {
  empty: { label: "No time", tone: "neutral" },
  unsubmitted: { label: "Draft", tone: "neutral" },
  denied: { label: "Denied", tone: "danger" },
  submitted: { label: "Submitted", tone: "primary" },
  approved: { label: "Approved", tone: "success" },
};

type MemberProps = { member: MemberWeek; weekStart: string };

function describeMember(member: MemberWeek): string {
  const { status, totalMinutes, unsubmittedMinutes, remindedAt, userActive } = member;
  const isPartlySubmitted = unsubmittedMinutes > 0 && unsubmittedMinutes < totalMinutes;
  const isUnsubmitted = status !== "submitted" && status !== "approved";
  const parts = [
    totalMinutes > 0 ? formatDuration(totalMinutes) : "No time logged",
    isPartlySubmitted && `${formatDuration(unsubmittedMinutes)} not submitted`,
    member.canRemind && status === "denied" && "Denied",
    !userActive && "Deactivated",
    isUnsubmitted && remindedAt && `Reminded ${formatTimeAgo(remindedAt)}`,
  ];
  return parts.filter(Boolean).join(" · ");
}

/** What an Administrator can do with the drafts that a deactivated person left. */
function DeactivatedOwnerMenu({ member, weekStart }: MemberProps): ReactNode {
  const { submit } = useTimesheetActions();
  const discard = useDiscardWeekDrafts();
  const runConfirmed = useConfirmedAction();
  const week = { weekStart, userId: member.userId };
  const duration = formatDuration(member.unsubmittedMinutes);

  const submitDrafts = (): Promise<void> =>
    submit(week, {
      title: `Submit for ${member.userName}?`,
      message: `${duration} goes to the approval queue.`,
    });
  const discardDrafts = (): Promise<boolean> =>
    runConfirmed({
      title: `Discard ${member.userName}'s drafts?`,
      message: `${duration} in this week will be deleted for good.`,
      confirmLabel: "Discard",
      run: () => discard.mutateAsync(week),
      successMessage: "Drafts discarded",
    });

  return (
    <RowMenu
      label={`Actions for ${member.userName}`}
      actions={[
        { label: "Submit drafts", onPress: submitDrafts },
        { label: "Discard drafts", destructive: true, onPress: discardDrafts },
      ]}
    />
  );
}

type MemberWeekRowProps = MemberProps & { onRemind: () => void };

export function MemberWeekRow({ member, weekStart, onRemind }: MemberWeekRowProps): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const { userId, userName, timesheetIds, totalMinutes, unsubmittedMinutes, canRemind } = member;
  const actsForOwner = isAdministrator && !member.userActive && unsubmittedMinutes > 0;
  const hasVisibleTime =
    actsForOwner || timesheetIds.length > 0 || totalMinutes > unsubmittedMinutes;

  function openTime(): void {
    const params = { userId, startDate: weekStart, endDate: getWeekEnd(weekStart) };
    if (timesheetIds.length === 1) router.push(`/timesheets/${timesheetIds[0]}`);
    else router.push({ pathname: "/time-entries", params });
  }

  const remindButton = canRemind && (
    <Button
      compact
      variant="plain"
      label="Remind"
      accessibilityLabel={`Remind ${userName}`}
      onPress={onRemind}
    />
  );

  return (
    <Row
      title={userName}
      subtitle={describeMember(member)}
      leading={
        <PersonAvatar
          person={{ id: userId, displayName: userName, photoKey: member.userPhotoKey }}
        />
      }
      badge={!canRemind && <Badge {...STATUS_BADGES[member.status]} />}
      trailing={
        actsForOwner ? <DeactivatedOwnerMenu member={member} weekStart={weekStart} /> : remindButton
      }
      onPress={hasVisibleTime ? openTime : undefined}
    />
  );
}
