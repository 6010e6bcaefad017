import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { EmptyState, Screen } from "@/components/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // The error may have come before the first screen, while the splash screen still covers the app.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen title="Hourlay">
      <EmptyState
        tone="danger"
        icon="alert-circle"
        title="Something went wrong"
        message="This screen couldn't be shown. Everything you saved is safe."
        action={{ label: "Try again", onPress: retry }}
      />
    </Screen>
  );
}
