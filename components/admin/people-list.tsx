import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { User } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import {
  Badge,
  Banner,
  IconButton,
  ListScreen,
  NoResultsState,
  Row,
  SearchField,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useInvitesQuery } from "@/hooks/use-invites";
import { useUsersQuery } from "@/hooks/use-users";
import { searchItems } from "@/libs/search";

import { summarizeBranches } from "./describe-branches";
import { InviteList } from "./invite-list";

export function PeopleList(): ReactNode {
  const currentUser = useCurrentUser();
  const usersQuery = useUsersQuery();
  const invitesQuery = useInvitesQuery();
  const [searchText, setSearchText] = useState("");
  const users = searchItems(
    usersQuery.data ?? [],
    ["displayName", "email", "roleName"],
    searchText,
  );
  const invites = searchItems(invitesQuery.data ?? [], ["displayName", "email"], searchText);
  const activeUsers = users.filter((user) => user.active);
  const inactiveUsers = users.filter((user) => !user.active);
  const isAlone = usersQuery.data?.length === 1 && invitesQuery.data?.length === 0;
  const openInviteForm = (): void => router.push("/invite-form");

  const renderUser = (user: User): ReactNode => (
    <Row
      chevron
      title={user.displayName}
      subtitle={`${user.roleName} · ${summarizeBranches(user, currentUser.branches)}`}
      leading={<PersonAvatar person={user} />}
      badge={user.id === currentUser.user.id && <Badge label="You" />}
      onPress={() => router.push(`/admin/people/${user.id}`)}
    />
  );

  return (
    <ListScreen
      title="People"
      backLabel="More"
      actions={
        <IconButton
          icon="user-plus"
          variant="tinted"
          label="Invite someone"
          onPress={openInviteForm}
        />
      }
      query={usersQuery}
      onRefresh={() => Promise.all([usersQuery.refetch(), invitesQuery.refetch()])}
      items={[...activeUsers, ...inactiveUsers]}
      getKey={(user) => user.id}
      getSection={({ active }) =>
        active
          ? { title: "Team", detail: String(activeUsers.length) }
          : { title: "Deactivated", detail: String(inactiveUsers.length) }
      }
      renderItem={renderUser}
      empty={invites.length === 0 && <NoResultsState onClear={() => setSearchText("")} />}
    >
      {isAlone ? (
        <Banner
          tone="primary"
          icon="users"
          message="It's just you so far. Your team joins with a code."
          action={{ label: "Invite", onPress: openInviteForm }}
        />
      ) : (
        <SearchField
          placeholder="Search name, email or role"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {usersQuery.data && <InviteList invites={invites} />}
    </ListScreen>
  );
}
