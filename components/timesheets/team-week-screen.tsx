import type { ReactNode } from "react";

import type { MemberWeek } from "@/api/generated/types.gen";
import { useSelectedWeek } from "@/components/time/use-selected-week";
import { WeekNavigator } from "@/components/time/week-navigator";
import {
  Button,
  Card,
  EmptyState,
  ListScreen,
  ProgressBar,
  TextButton,
  useOutcome,
} from "@/components/ui";
import { useSendWeekReminders, useTeamWeekQuery } from "@/hooks/use-timesheets";
import { formatDuration } from "@/libs/duration-format";
import { formatCount } from "@/libs/number-format";
import { useTheme } from "@/theme";

import { MemberWeekRow } from "./member-week-row";

function hasSubmitted({ status }: MemberWeek): boolean {
  return status === "submitted" || status === "approved";
}

export function TeamWeekScreen(): ReactNode {
  const { colors } = useTheme();
  const { weekStart, isCurrentWeek, selectWeek, selectCurrentWeek } = useSelectedWeek();
  const query = useTeamWeekQuery(weekStart);
  const reminders = useSendWeekReminders(weekStart);
  const { showSuccess, showError } = useOutcome();

  const members = query.data?.members ?? [];
  const submitted = members.filter(hasSubmitted);
  const unsubmitted = members.filter((member) => !hasSubmitted(member));
  const remindable = members.filter(({ canRemind }) => canRemind);
  const totalMinutes = members.reduce((total, member) => total + member.totalMinutes, 0);
  const progress = `${submitted.length} of ${members.length} submitted`;

  function sendReminders(recipients: MemberWeek[]): void {
    reminders.mutateAsync(recipients.map(({ userId }) => userId)).then(({ sentCount }) => {
      const people = formatCount(sentCount, "person", "people");
      showSuccess(sentCount > 0 ? `Reminder sent to ${people}` : "No reminder was needed");
    }, showError);
  }

  return (
    <ListScreen
      title="Team week"
      backLabel="Back"
      actions={!isCurrentWeek && <TextButton label="This week" onPress={selectCurrentWeek} />}
      footer={
        remindable.length > 1 && (
          <Button
            icon="bell"
            label={`Remind all ${remindable.length}`}
            loading={reminders.isPending}
            onPress={() => sendReminders(remindable)}
          />
        )
      }
      query={query}
      items={[...unsubmitted, ...submitted]}
      getKey={(member) => member.userId}
      getSection={(member) =>
        hasSubmitted(member)
          ? { title: "Submitted", detail: String(submitted.length) }
          : { title: "Not submitted", detail: String(unsubmitted.length) }
      }
      renderItem={(member) => (
        <MemberWeekRow
          member={member}
          weekStart={weekStart}
          onRemind={() => sendReminders([member])}
        />
      )}
      empty={
        <EmptyState
          icon="users"
          title="Nobody logs time yet"
          message="People in your branches who can log time appear here."
        />
      }
    >
      <Card>
        <WeekNavigator
          weekStart={weekStart}
          summary={query.data ? `${progress} · ${formatDuration(totalMinutes)}` : " "}
          onChange={selectWeek}
        />
        <ProgressBar
          label={progress}
          segments={[{ fraction: submitted.length / (members.length || 1), color: colors.primary }]}
        />
      </Card>
    </ListScreen>
  );
}
