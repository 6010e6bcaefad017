import { Stack, useSitemap, type NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/adapters-context";
import { useIsLocked } from "@/hooks/use-lock";
import { useSession, useSignInBranding } from "@/hooks/use-session";
import { radius } from "@/theme";

import { RouteFrame } from "./window-frame";

const AUTH_PREFIX = "(auth)/";
const SHEET_PREFIX = "(sheets)/";

function useSheetOptions(): NativeStackNavigationOptions {
  const insets = useSafeAreaInsets();
  // Android's form sheet ignores usePreventRemove: a downward swipe would close an edited form.
  if (Platform.OS === "android") {
    return {
      presentation: "modal",
      animation: "slide_from_bottom",
      contentStyle: { paddingTop: insets.top },
    };
  }
  return {
    presentation: "formSheet",
    sheetAllowedDetents: [1],
    sheetCornerRadius: radius.headline,
    sheetGrabberVisible: true,
  };
}

/** Lists the files in app/(sheets), so that a new sheet is protected without registration. */
function useSheetNames(): string[] {
  return (useSitemap()?.children ?? [])
    .map((route) => route.contextKey.replace(/^\.\/|\.tsx$/g, ""))
    .filter((name) => name.startsWith(SHEET_PREFIX));
}

/** A route whose guard is false cannot be opened: the first allowed route opens in its place. */
export function RootNavigator(): ReactNode {
  const { SheetFrame } = useAdapters();
  const { status } = useSession();
  const isLocked = useIsLocked();
  const isFirstRun = useSignInBranding() === null;
  const sheetNames = useSheetNames();
  const sheetOptions = useSheetOptions();
  const isSignedOut = status === "signedOut";

  const signInScreen = (
    <Stack.Protected guard={isSignedOut}>
      <Stack.Screen name="(auth)/sign-in" />
    </Stack.Protected>
  );

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => {
        const content = (
          <RouteFrame isLockable={!route.name.startsWith(AUTH_PREFIX)}>{children}</RouteFrame>
        );
        return route.name.startsWith(SHEET_PREFIX) ? <SheetFrame>{content}</SheetFrame> : content;
      }}
    >
      <Stack.Protected guard={status === "authorized"}>
        <Stack.Screen name="(tabs)" />
        {sheetNames.map((name) => (
          <Stack.Screen key={name} name={name} options={sheetOptions} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={status === "pending" || status === "revoked"}>
        <Stack.Screen name="(auth)/device-pending" />
      </Stack.Protected>
      {!isFirstRun && signInScreen}
      <Stack.Protected guard={isSignedOut}>
        <Stack.Screen name="(auth)/create-organization" />
        <Stack.Screen name="(auth)/join" />
      </Stack.Protected>
      {isFirstRun && signInScreen}
      <Stack.Protected guard={isSignedOut || isLocked}>
        <Stack.Screen name="(auth)/forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
