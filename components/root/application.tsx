import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentProps, ReactNode } from "react";

import { Providers } from "./providers";
import { listHomeRoutesFirst } from "./route-order";

// RootNavigator hides the splash screen once the fonts and the stored session have loaded.
SplashScreen.preventAutoHideAsync();

const routeContext = listHomeRoutesFirst(require.context("../../app"));

/** The root component of both entry points. `children` render above the routes. */
export function Application({ children, ...props }: ComponentProps<typeof Providers>): ReactNode {
  return (
    <Providers {...props}>
      <ExpoRoot context={routeContext} />
      {children}
    </Providers>
  );
}
