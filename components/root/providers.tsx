import { useFonts } from "expo-font";
import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AdaptersContext, type Adapters } from "@/adapters/adapters-context";
import { SyncProvider } from "@/components/sync/sync-provider";
import { useAutoLock } from "@/hooks/use-lock";
import { usePreferences, useRestorePreferences } from "@/hooks/use-preferences";
import { useSession, useSignInBranding } from "@/hooks/use-session";
import { fontAssets, ThemeProvider } from "@/theme";

/** Renders nothing until the first screen can be chosen and drawn in its final colors. */
function RestoredTheme({ children }: PropsWithChildren): ReactNode {
  const [haveFontsLoaded, fontError] = useFonts(fontAssets);
  const havePreferencesLoaded = useRestorePreferences();
  const { appearance } = usePreferences();
  const session = useSession();
  const branding = useSignInBranding();

  // When a font fails to load, the system font takes its place.
  const areFontsSettled = haveFontsLoaded || fontError !== null;
  if (!areFontsSettled || !havePreferencesLoaded || session.status === "loading") return null;

  const themeColor =
    session.status === "authorized"
      ? session.currentUser.organization.themeColor
      : branding?.themeColor;
  return (
    <ThemeProvider themeColor={themeColor} appearance={appearance}>
      {children}
    </ThemeProvider>
  );
}

/** Runs above the routes, so that the error boundary does not stop it. */
function AutoLock(): ReactNode {
  useAutoLock();
  return null;
}

type ProvidersProps = PropsWithChildren<
  Omit<ComponentProps<typeof SyncProvider>, "children"> & { adapters: Adapters }
>;

export function Providers({ adapters, children, ...syncProps }: ProvidersProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardProvider>
          <SyncProvider {...syncProps}>
            <AutoLock />
            <RestoredTheme>{children}</RestoredTheme>
          </SyncProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
