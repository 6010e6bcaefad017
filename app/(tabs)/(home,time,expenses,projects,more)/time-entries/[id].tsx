import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EntryDetailScreen } from "@/components/time/entry-detail-screen";

export default function TimeEntryRoute(): ReactNode {
  return <EntryDetailScreen {...useLocalSearchParams<{ id: string }>()} />;
}
