import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { EmptyState, Screen } from "@/components/ui";
import { useCacheReset } from "@/hooks/use-cache-reset";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const resetCache = useCacheReset();

  // The error may have come before the first screen, while the splash screen still covers the app.
  useEffect(() => SplashScreen.hide(), []);

  function retryWithoutCache(): void {
    // A malformed response stays in the cache, where it would cause the same error again.
    resetCache();
    void retry();
  }

  return (
    <Screen title="Hourlay">
      <EmptyState
        tone="danger"
        icon="alert-circle"
        title="Something went wrong"
        message="This screen couldn't be shown. Everything you saved is safe."
        action={{ label: "Try again", onPress: retryWithoutCache }}
      />
    </Screen>
  );
}
