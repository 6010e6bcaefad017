import type { ReactNode } from "react";

import { PrivacyCover } from "@/components/root/privacy-cover";
import { RootNavigator } from "@/components/root/root-navigator";
import { SystemChrome } from "@/components/root/system-chrome";
import { ToastHost } from "@/components/root/toast-host";
import { useAutoLock } from "@/hooks/use-lock";

export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";

export default function RootLayout(): ReactNode {
  const isCovered = useAutoLock();
  return (
    <SystemChrome>
      <RootNavigator />
      <ToastHost />
      {isCovered && <PrivacyCover />}
    </SystemChrome>
  );
}
