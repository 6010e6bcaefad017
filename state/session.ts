import { atom } from "jotai";

import type { CurrentUser, SignInImage } from "@/api/generated/types.gen";

export type SignOutReason = "revoked" | "expired";

export type SessionState =
  | { status: "loading" }
  | { status: "signedOut"; reason?: SignOutReason }
  | { status: "pending" | "revoked" }
  | { status: "authorized"; currentUser: CurrentUser };

/** What the sign-in screen shows of the last session on this device. */
export interface SignInBranding {
  organizationName: string;
  themeColor: string;
  email: string;
  displayName: string;
  /** The logo or the user's photo as a data URI, since the server serves neither without a token. */
  imageUri: string | null;
  imageKind: SignInImage;
}

export const sessionAtom = atom<SessionState>({ status: "loading" });

export const signInBrandingAtom = atom<SignInBranding | null>(null);
