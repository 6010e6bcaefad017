import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { AuthScreen } from "@/components/auth/auth-screen";
import { BiometricUnlockButton } from "@/components/auth/biometric-unlock-button";
import { BrandMark } from "@/components/auth/brand-mark";
import { SignInForm } from "@/components/auth/sign-in-form";
import { Button } from "@/components/ui";
import { useSignInBranding, useSignOut } from "@/hooks/use-session";

/**
 * Inside a modal, `onCloseModal` replaces the actions that leave the screen: a route would open
 * behind the modal, and iOS cannot dismiss two nested modals at once, as a sign-out would.
 */
export function LockScreen({ onCloseModal }: { onCloseModal?: () => void }): ReactNode {
  const branding = useSignInBranding();
  const signOut = useSignOut();

  // A hidden field would keep the focus and take the typed password.
  useEffect(() => Keyboard.dismiss(), []);

  // Android's back button would otherwise close the hidden screens one by one.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <AuthScreen
      mark={<BrandMark branding={branding} />}
      title="Welcome back"
      subtitle={`Sign in to ${branding?.organizationName ?? "Hourlay"}`}
      footer={
        onCloseModal ? (
          <Button variant="plain" label="Close this sheet" onPress={onCloseModal} />
        ) : (
          <Button variant="plain" label="Sign out" onPress={signOut} />
        )
      }
    >
      <SignInForm initialEmail={branding?.email ?? ""} />
      <BiometricUnlockButton />
      {!onCloseModal && (
        <Button
          variant="plain"
          label="Forgot password?"
          onPress={() => router.push("/forgot-password")}
        />
      )}
    </AuthScreen>
  );
}
