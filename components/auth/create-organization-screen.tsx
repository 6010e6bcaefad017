import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SignUpSession } from "@/api/generated/types.gen";
import { Banner, Button, Stack } from "@/components/ui";
import { useSignUpStatusQuery } from "@/hooks/use-account";

import { AppMark } from "./app-mark";
import { AuthScreen } from "./auth-screen";
import { RecoveryCodeStep } from "./recovery-code-step";
import { SignUpForm } from "./sign-up-form";

const openSignIn = (): void => router.push("/sign-in");
const openJoin = (): void => router.push("/join");

export function CreateOrganizationScreen(): ReactNode {
  const queryClient = useQueryClient();
  const statusQuery = useSignUpStatusQuery();
  const isSignUpClosed = statusQuery.data?.isOpen === false;
  const isUnreachable = statusQuery.isError || statusQuery.isPaused;
  const [createdSession, setCreatedSession] = useState<SignUpSession>();
  const [isFirstScreen] = useState(() => !router.canGoBack());

  if (createdSession) return <RecoveryCodeStep session={createdSession} />;

  return (
    <AuthScreen
      mark={<AppMark />}
      title={isFirstScreen ? "Welcome to Hourlay" : "Create an organization"}
      subtitle={
        isSignUpClosed
          ? "Your organization is already set up here. Sign in, or join with the code from your invite."
          : "Tasks, time and expenses, within budget."
      }
      onBack={isFirstScreen ? undefined : router.back}
    >
      {isSignUpClosed && (
        <>
          <Button label="Sign in" onPress={openSignIn} />
          <Button variant="tinted" label="Join with an invite code" onPress={openJoin} />
        </>
      )}
      {isFirstScreen && !isSignUpClosed && (
        <Stack direction="row" gap={10} wrap>
          <Button
            compact
            variant="tinted"
            label="Sign in"
            onPress={openSignIn}
            style={styles.choice}
          />
          <Button
            compact
            variant="tinted"
            label="Join with an invite code"
            onPress={openJoin}
            style={styles.choice}
          />
        </Stack>
      )}
      {isUnreachable && (
        <Banner
          icon="cloud-off"
          message="Hourlay can't reach its server. Check your connection."
          action={{ label: "Retry", onPress: () => queryClient.refetchQueries() }}
        />
      )}
      {!isSignUpClosed && <SignUpForm onCreated={setCreatedSession} />}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
