import type { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";

type RouteContext = ComponentProps<typeof ExpoRoot>["context"];

const isHomeRoute = (key: string): boolean => key.startsWith("./(tabs)/(home");

/**
 * A link to a screen that all tabs share opens in the tab whose files are listed first. That must
 * be Home, because a role can hide the alphabetically first tab.
 */
export function listHomeRoutesFirst(context: RouteContext): RouteContext {
  const keys = context.keys();
  return Object.assign((key: string) => context(key), context, {
    keys: () => [...keys.filter(isHomeRoute), ...keys.filter((key) => !isHomeRoute(key))],
  });
}
