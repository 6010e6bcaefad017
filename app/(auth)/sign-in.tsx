import { router } from "expo-router";
import type { ReactNode } from "react";

import { AuthScreen } from "@/components/auth/auth-screen";
import { BrandMark } from "@/components/auth/brand-mark";
import { SignInForm } from "@/components/auth/sign-in-form";
import { Banner, Button } from "@/components/ui";
import { useSignUpStatusQuery } from "@/hooks/use-account";
import { useSession, useSignInBranding } from "@/hooks/use-session";
import type { SignOutReason } from "@/state/session";

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  revoked: "An administrator removed this device's access. Sign in, then ask again.",
  expired: "You were signed out. Any unsent drafts will sync when you sign in again.",
};

function NewAccountLinks(): ReactNode {
  const isSignUpClosed = useSignUpStatusQuery().data?.isOpen === false;
  return (
    <>
      <Button
        variant="plain"
        label="Join with an invite code"
        onPress={() => router.push("/join")}
      />
      {!isSignUpClosed && (
        <Button
          variant="plain"
          label="Create an organization"
          onPress={() => router.push("/create-organization")}
        />
      )}
    </>
  );
}

export default function SignInScreen(): ReactNode {
  const session = useSession();
  const branding = useSignInBranding();
  const signOutReason = session.status === "signedOut" ? session.reason : undefined;

  return (
    <AuthScreen
      mark={<BrandMark branding={branding} />}
      title={branding ? "Welcome back" : "Welcome"}
      subtitle={`Sign in to ${branding?.organizationName ?? "Hourlay"}`}
      footer={<NewAccountLinks />}
    >
      {signOutReason && <Banner tone="warning" message={SIGN_OUT_MESSAGES[signOutReason]} />}
      <SignInForm initialEmail={branding?.email ?? ""} />
      <Button
        variant="plain"
        label="Forgot password?"
        onPress={() => router.push("/forgot-password")}
      />
    </AuthScreen>
  );
}
