import { useState, type ReactNode } from "react";

import type { UserDetail } from "@/api/generated/types.gen";
import { LinkRow } from "@/components/more/link-row";
import { PersonAvatar } from "@/components/people/person-avatar";
import {
  Banner,
  DetailRow,
  QueryBoundary,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  TextButton,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRolesQuery } from "@/hooks/use-roles";
import { useUserQuery } from "@/hooks/use-users";
import { formatMoney } from "@/libs/number-format";

import { ActivationButton } from "./activation-button";
import { describeBranches } from "./describe-branches";
import { EffectivePermissions } from "./effective-permissions";
import { PersonForm } from "./person-form";

function PersonSections({ user }: { user: UserDetail }): ReactNode {
  const { branches, organization, user: currentUser } = useCurrentUser();
  const { id, hourlyRate } = user;
  const draftFilter = `userId=${id}&state=draft,denied`;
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
        <LinkRow
          title="Devices"
          href={`/admin/devices?userId=${id}`}
          icon="smartphone"
          accent="teal"
        />
        <LinkRow
          title="Access log"
          href={`/admin/access-log?userId=${id}`}
          icon="list"
          accent="gray"
        />
      </RowGroup>
      {!user.active && (
        <RowGroup title="Left unsubmitted" footer="You can submit or discard these for them.">
          <LinkRow
            title="Time drafts"
            href={`/time-entries?${draftFilter}`}
            icon="clock"
            accent="blue"
          />
          <LinkRow
            title="Expense drafts"
            href={`/expense-list?${draftFilter}`}
            icon="credit-card"
            accent="orange"
          />
        </RowGroup>
      )}
      <SectionHeader title="Permissions" />
      <EffectivePermissions user={user} />
      {id !== currentUser.id && <ActivationButton user={user} />}
    </>
  );
}

export function PersonDetail({ userId }: { userId: string }): ReactNode {
  const query = useUserQuery(userId);
  const roles = useRolesQuery().data;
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
