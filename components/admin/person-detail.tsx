import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { UserDetail } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import {
  Banner,
  Button,
  DetailRow,
  QueryBoundary,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  TextButton,
  useConfirmedAction,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRoles } from "@/hooks/use-roles";
import { useSetUserActive, useUser } from "@/hooks/use-users";
import { formatMoney } from "@/libs/number-format";

import { describeBranches } from "./describe-branches";
import { EffectivePermissions } from "./effective-permissions";
import { PersonForm } from "./person-form";

function ActivationButton({ user }: { user: UserDetail }): ReactNode {
  const setUserActive = useSetUserActive(user.id);
  const runConfirmed = useConfirmedAction();
  const label = user.active ? "Deactivate" : "Reactivate";

  const confirmChange = (): Promise<boolean> =>
    runConfirmed({
      title: `${label} ${user.displayName}?`,
      message: user.active
        ? "They are signed out at once and can't sign in again. Their entries stay."
        : "They can sign in again with their password.",
      confirmLabel: label,
      destructive: user.active,
      run: () => setUserActive.mutateAsync(!user.active),
      successMessage: `${user.displayName} ${label.toLowerCase()}d`,
    });

  return (
    <Button
      variant={user.active ? "danger" : "tinted"}
      label={label}
      loading={setUserActive.isPending}
      onPress={confirmChange}
    />
  );
}

function PersonSections({ user }: { user: UserDetail }): ReactNode {
  const { branches, organization, user: currentUser } = useCurrentUser();
  const { id, displayName, hourlyRate } = user;
  const personParams = { userId: id, title: displayName };
  return (
    <>
      {!user.active && (
        <Banner tone="warning" icon="user-x" message="Deactivated. They can't sign in." />
      )}
      <RowGroup>
        <Row title={user.roleName} subtitle={user.email} leading={<PersonAvatar person={user} />} />
        <DetailRow label="Branches" value={describeBranches(user, branches)} />
        <DetailRow
          label="Hourly rate"
          value={hourlyRate ? formatMoney(hourlyRate, organization.baseCurrency) : "None"}
        />
      </RowGroup>
      <RowGroup>
        <Row
          plain
          chevron
          title="Devices"
          onPress={() => router.push({ pathname: "/admin/devices", params: { userId: id } })}
        />
        <Row
          plain
          chevron
          title="Access log"
          onPress={() => router.push({ pathname: "/admin/access-log", params: { userId: id } })}
        />
        <Row
          plain
          chevron
          title="Expenses"
          onPress={() => router.push({ pathname: "/expense-list", params: personParams })}
        />
      </RowGroup>
      <SectionHeader title="Permissions" />
      <EffectivePermissions user={user} />
      {id !== currentUser.id && <ActivationButton user={user} />}
    </>
  );
}

export function PersonDetail({ userId }: { userId: string }): ReactNode {
  const query = useUser(userId);
  const roles = useRoles().data;
  const [isEditing, setIsEditing] = useState(false);
  const user = query.data;

  return (
    <Screen
      title={user?.displayName ?? "Person"}
      backLabel="People"
      onRefresh={query.refetch}
      actions={
        user && roles && <TextButton strong label="Edit" onPress={() => setIsEditing(true)} />
      }
    >
      <QueryBoundary query={query}>
        {(loadedUser) => <PersonSections user={loadedUser} />}
      </QueryBoundary>
      {isEditing && user && roles && (
        <PersonForm user={user} roles={roles} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
