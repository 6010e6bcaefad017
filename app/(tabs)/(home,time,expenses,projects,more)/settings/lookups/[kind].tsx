import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lookupKindSchema } from "@/api/generated/zod.gen";
import { CurrencyList } from "@/components/lookups/currency-list";
import { LookupList } from "@/components/lookups/lookup-list";

export default function LookupsScreen(): ReactNode {
  const kind = lookupKindSchema.safeParse(useLocalSearchParams().kind).data;
  if (kind === undefined) return <Redirect href="/settings" />;
  return kind === "currency" ? <CurrencyList /> : <LookupList kind={kind} />;
}
