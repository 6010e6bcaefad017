import type { ReactNode } from "react";

import { RootNavigator } from "@/components/root/root-navigator";
import { SystemChrome } from "@/components/root/system-chrome";

export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";

export default function RootLayout(): ReactNode {
  return (
    <SystemChrome>
      <RootNavigator />
    </SystemChrome>
  );
}
