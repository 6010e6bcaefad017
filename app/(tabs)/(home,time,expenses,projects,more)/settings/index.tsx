import type { ReactNode } from "react";

import { SettingsMenu } from "@/components/settings/settings-menu";
import { Screen } from "@/components/ui";

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" backLabel="More">
      <SettingsMenu />
    </Screen>
  );
}
