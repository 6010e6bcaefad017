import { useState, type ReactNode } from "react";

import { Button, useOutcome } from "@/components/ui";
import { useSignInBranding } from "@/hooks/use-session";

import { AuthScreen } from "./auth-screen";
import { IconMark } from "./icon-mark";
import { goBackOrSignIn } from "./navigation";
import { NewPasswordForm, ResetRequestForm } from "./password-reset-forms";

export function ForgotPasswordScreen(): ReactNode {
  const branding = useSignInBranding();
  const { showSuccess } = useOutcome();
  const [hasCode, setHasCode] = useState(false);
  const [recipient, setRecipient] = useState<string>();

  function showCodeForm(email?: string): void {
    setRecipient(email);
    setHasCode(true);
  }

  function finishReset(): void {
    showSuccess("Password changed. Sign in with the new one.");
    goBackOrSignIn();
  }

  if (hasCode) {
    return (
      <AuthScreen
        mark={<IconMark icon="mail" />}
        title="Check your email"
        subtitle={
          recipient
            ? `If ${recipient} has an account, a code is on its way. It works for one hour.`
            : "Enter the code from the email. It works for one hour."
        }
        onBack={goBackOrSignIn}
      >
        <NewPasswordForm onReset={finishReset} />
        <Button variant="plain" label="Send a new code" onPress={() => setHasCode(false)} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      mark={<IconMark icon="key" />}
      title="Forgot your password?"
      subtitle="We'll email you a code to set a new one."
      onBack={goBackOrSignIn}
    >
      <ResetRequestForm initialEmail={recipient ?? branding?.email ?? ""} onSent={showCodeForm} />
      <Button variant="plain" label="I already have a code" onPress={() => showCodeForm()} />
    </AuthScreen>
  );
}
