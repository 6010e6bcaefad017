import type { ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { IssuedInvite } from "@/api/generated/types.gen";
import { CopyCodeButton } from "@/components/auth/copy-code-button";
import { Avatar, Button, Card, Stack, Text, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatInstant } from "@/libs/date-format";
import { spacing } from "@/theme";

/** The server stores only a hash of the code, so this is the one chance to share it. */
export function InviteCode({ invite }: { invite: IssuedInvite }): ReactNode {
  const { share } = useAdapters();
  const { organization } = useCurrentUser();
  const { showError } = useOutcome();
  const { displayName, email, inviteCode, expiresAt } = invite;
  const message = [
    `Join ${organization.name} on Hourlay with the invite code ${inviteCode}`,
    `hourlay://join?code=${encodeURIComponent(inviteCode)}`,
  ].join("\n");

  return (
    <>
      <Card large>
        <Stack align="center" gap={spacing.sm}>
          <Avatar name={displayName} size={64} />
          <Text variant="section" align="center">
            {displayName} is invited
          </Text>
          <Text color="secondaryText" align="center">
            We&apos;re emailing this code to {email}. You can also send it yourself.
          </Text>
        </Stack>
        <Stack align="center" gap={spacing.xs} style={{ paddingVertical: spacing.sm }}>
          <Text selectable variant="heading" color="primary" align="center">
            {inviteCode}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            Works once, until {formatInstant(expiresAt)}
          </Text>
        </Stack>
      </Card>
      <Button
        icon="share"
        label="Share invite"
        onPress={() => share.shareText(message).catch(showError)}
      />
      <CopyCodeButton code={inviteCode} />
    </>
  );
}
