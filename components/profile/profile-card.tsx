import type { ReactNode } from "react";

import { PersonAvatar } from "@/components/people/person-avatar";
import { Button, Card, Stack, Text, useOutcome } from "@/components/ui";
import { useUpdateProfile } from "@/hooks/use-account";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useImageUpload } from "@/hooks/use-image-upload";

export function ProfileCard(): ReactNode {
  const { user, organization } = useCurrentUser();
  const photoUpload = useImageUpload("photo");
  const updateProfile = useUpdateProfile();
  const { showSuccess, showError } = useOutcome();
  const isSaving = photoUpload.isPending || updateProfile.isPending;

  async function savePhoto(photoKey: string | null): Promise<void> {
    await updateProfile.mutateAsync({ photoKey });
    showSuccess(photoKey === null ? "Photo removed" : "Photo saved");
  }

  async function choosePhoto(): Promise<void> {
    const photoKey = await photoUpload.mutateAsync();
    if (photoKey !== null) await savePhoto(photoKey);
  }

  return (
    <Card large>
      <Stack align="center">
        <PersonAvatar person={user} size={84} />
        <Stack gap={2}>
          <Text variant="heading" align="center">
            {user.displayName}
          </Text>
          <Text variant="notice" color="secondaryText" align="center">
            {user.roleName} · {organization.name}
          </Text>
        </Stack>
        <Stack direction="row" gap={8} justify="center" wrap>
          <Button
            compact
            variant="tinted"
            icon="camera"
            label={user.photoKey ? "Change photo" : "Add a photo"}
            loading={isSaving}
            onPress={() => choosePhoto().catch(showError)}
          />
          {user.photoKey && (
            <Button
              variant="plain"
              label="Remove"
              accessibilityLabel="Remove photo"
              disabled={isSaving}
              onPress={() => savePhoto(null).catch(showError)}
            />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
