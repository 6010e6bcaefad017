import { router } from "expo-router";

/** A screen opened by a link has nothing behind it, and Home is closed without a session. */
export function goBackOrSignIn(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/sign-in");
}
