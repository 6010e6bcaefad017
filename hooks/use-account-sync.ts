import { useQuery } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { getCurrentUser } from "@/api/auth";
import { signInBrandingAtom } from "@/state/session";
import { saveSignInBranding } from "@/sync/sign-in-branding";

import { useCurrentUser } from "./use-current-user";
import { useThumbnailQuery } from "./use-files";
import { useSessionManager } from "./use-session-manager";

/** Applies changes to the user's profile, permissions and organization without a new sign-in. */
export function useAccountSync(): void {
  const sessionManager = useSessionManager();
  const { data: currentUser } = useQuery({
    queryKey: ["account", "currentUser"],
    queryFn: () => getCurrentUser(sessionManager.api),
    // The session stores it.
    meta: { dependsOn: ["people"], isTransient: true },
  });

  useEffect(() => {
    if (currentUser !== undefined) void sessionManager.updateCurrentUser(currentUser);
  }, [currentUser, sessionManager]);

  useSignInBrandingSync();
}

function useSignInBrandingSync(): void {
  const { storage } = useAdapters();
  const setBranding = useSetAtom(signInBrandingAtom);
  const { user, organization } = useCurrentUser();
  const imageKey = organization.signInImage === "photo" ? user.photoKey : organization.logoKey;
  const { data: thumbnail } = useThumbnailQuery(imageKey);
  const imageUri = imageKey === null ? null : thumbnail;

  useEffect(() => {
    if (imageUri === undefined) return;
    const branding = {
      organizationName: organization.name,
      themeColor: organization.themeColor,
      email: user.email,
      displayName: user.displayName,
      imageUri,
      imageKind: organization.signInImage,
    };
    setBranding(branding);
    void saveSignInBranding(storage, branding);
  }, [imageUri, organization, user, setBranding, storage]);
}
