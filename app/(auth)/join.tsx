import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AuthScreen } from "@/components/auth/auth-screen";
import { IconMark } from "@/components/auth/icon-mark";
import { JoinForm } from "@/components/auth/join-form";
import { goBackOrSignIn } from "@/components/auth/navigation";

/** An invite's link, hourlay://join?code=…, opens this screen. */
export default function JoinScreen(): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  return (
    <AuthScreen
      mark={<IconMark icon="user-plus" />}
      title="Join your team"
      subtitle="Enter the code from your invite, and choose a password for your account."
      onBack={goBackOrSignIn}
    >
      <JoinForm key={code} initialCode={code} />
    </AuthScreen>
  );
}
