import type { ReactNode } from "react";

import { AdminLinks, MainLinks, ProfileLink, WorkLinks } from "@/components/more/more-menu";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Screen } from "@/components/ui";

export default function MoreScreen(): ReactNode {
  return (
    <Screen title="More">
      <SyncBanner />
      <ProfileLink />
      <MainLinks />
      <AdminLinks />
      <WorkLinks />
    </Screen>
  );
}
