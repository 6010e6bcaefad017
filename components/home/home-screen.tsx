import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Home } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { SyncBanner } from "@/components/sync/sync-banner";
import { CardSkeleton, ListSkeleton, QueryBoundary, Screen, Touchable } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useHomeQuery } from "@/hooks/use-home";
import { formatLongDate } from "@/libs/date-format";

import { FirstSteps } from "./first-steps";
import { MyTasks } from "./my-tasks";
import { PendingDevicesBanner } from "./pending-devices-banner";
import { PendingItems } from "./pending-items";
import { QuickAdd } from "./quick-add";
import { ReaderShortcuts } from "./reader-shortcuts";
import { TodayCard } from "./today-card";

function Overview({ home }: { home: Home }): ReactNode {
  const can = useCan();
  const canLog = can("time", "add") || can("expense", "add");
  return (
    <>
      {(can("time", "add") || home.weekEntries.length > 0) && <TodayCard />}
      <QuickAdd />
      <PendingItems home={home} />
      {!canLog && <ReaderShortcuts />}
      {can("task", "view") && (canLog || home.tasks.length > 0) && <MyTasks tasks={home.tasks} />}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { user, organization } = useCurrentUser();
  const today = useToday();
  const query = useHomeQuery();
  const [firstName] = user.displayName.split(" ");

  return (
    <Screen
      eyebrow={query.data?.hasProjects === false ? organization.name : formatLongDate(today)}
      title={`Hi, ${firstName}`}
      actions={
        <Touchable
          aria-label="Profile"
          onPress={() => router.push("/profile")}
          style={styles.avatar}
        >
          <PersonAvatar person={user} />
        </Touchable>
      }
      onRefresh={query.refetch}
    >
      <SyncBanner />
      <PendingDevicesBanner />
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <CardSkeleton height={168} />
            <ListSkeleton rowCount={4} />
          </>
        }
      >
        {(home) => (home.hasProjects ? <Overview home={home} /> : <FirstSteps />)}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { padding: 3 } });
