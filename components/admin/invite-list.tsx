import { isPast } from "date-fns";
import { useState, type ReactNode } from "react";

import type { Invite, IssuedInvite } from "@/api/generated/types.gen";
import {
  Badge,
  IconTile,
  ModalSheet,
  Row,
  RowGroup,
  RowMenu,
  SectionHeader,
  useConfirmedAction,
  useOutcome,
} from "@/components/ui";
import { useCancelInvite, useResendInvite } from "@/hooks/use-invites";

import { InviteCode } from "./invite-code";

export function InviteList({ invites }: { invites: readonly Invite[] }): ReactNode {
  const resendInvite = useResendInvite();
  const cancelInvite = useCancelInvite();
  const runConfirmed = useConfirmedAction();
  const { showError } = useOutcome();
  const [resentInvite, setResentInvite] = useState<IssuedInvite | null>(null);
  if (invites.length === 0) return null;

  const confirmCancellation = ({ id, displayName }: Invite): Promise<boolean> =>
    runConfirmed({
      title: `Cancel the invite for ${displayName}?`,
      message: "The code stops working.",
      confirmLabel: "Cancel invite",
      cancelLabel: "Keep",
      run: () => cancelInvite.mutateAsync(id),
      successMessage: "Invite cancelled",
    });

  const renderInvite = (invite: Invite): ReactNode => (
    <Row
      key={invite.id}
      title={invite.displayName}
      subtitle={invite.email}
      leading={<IconTile icon="mail" accent="blue" />}
      badge={isPast(invite.expiresAt) && <Badge tone="warning" label="Expired" />}
      trailing={
        <RowMenu
          label={`Actions for ${invite.displayName}`}
          actions={[
            {
              label: "Resend with a new code",
              onPress: () => resendInvite.mutateAsync(invite.id).then(setResentInvite, showError),
            },
            {
              label: "Cancel invite",
              destructive: true,
              onPress: () => confirmCancellation(invite),
            },
          ]}
        />
      }
    />
  );

  return (
    <>
      <SectionHeader title="Invited" detail={String(invites.length)} />
      <RowGroup>{invites.map(renderInvite)}</RowGroup>
      {resentInvite && (
        <ModalSheet title="Invite sent" cancelLabel="Done" onClose={() => setResentInvite(null)}>
          <InviteCode invite={resentInvite} />
        </ModalSheet>
      )}
    </>
  );
}
