import type { ReactNode } from "react";

import type { SignUpSession } from "@/api/generated/types.gen";
import { Button, useOutcome } from "@/components/ui";
import { useStartSession } from "@/hooks/use-session";

import { AuthScreen } from "./auth-screen";
import { IconMark } from "./icon-mark";
import { RecoveryCodeCard } from "./recovery-code-card";

export function RecoveryCodeStep({ session }: { session: SignUpSession }): ReactNode {
  const startSession = useStartSession();
  const { showError } = useOutcome();
  return (
    <AuthScreen
      mark={<IconMark icon="shield" />}
      title="Save your recovery code"
      subtitle="If you lose this phone, the code lets you authorize a new one."
    >
      <RecoveryCodeCard recoveryCode={session.recoveryCode} />
      <Button
        label="I've saved it"
        loading={startSession.isPending}
        onPress={() => startSession.mutate(session, { onError: showError })}
      />
    </AuthScreen>
  );
}
