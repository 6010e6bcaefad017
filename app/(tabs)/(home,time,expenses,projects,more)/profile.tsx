import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppearanceRow } from "@/components/profile/appearance-row";
import { EmailGroup } from "@/components/profile/email-group";
import { ProfileCard } from "@/components/profile/profile-card";
import { SecurityGroup } from "@/components/profile/security-group";
import { Button, DetailRow, RowGroup, Screen } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSignOut } from "@/hooks/use-session";

export default function ProfileScreen(): ReactNode {
  const { user } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen title="Profile" backLabel="Back">
      <ProfileCard />
      <RowGroup>
        <DetailRow
          label="Name"
          value={user.displayName}
          onPress={() => router.push("/name-form")}
        />
        <DetailRow label="Email" value={user.email} />
        <AppearanceRow />
      </RowGroup>
      <SecurityGroup />
      <EmailGroup />
      <Button variant="danger" icon="log-out" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
