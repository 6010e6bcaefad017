import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parseEntryFilter } from "@/components/time/entry-filter";
import { EntryListScreen } from "@/components/time/entry-list-screen";

export default function TimeEntriesRoute(): ReactNode {
  return <EntryListScreen initialFilter={parseEntryFilter(useLocalSearchParams())} />;
}
