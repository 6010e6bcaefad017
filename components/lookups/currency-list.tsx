import { useState, type ReactNode } from "react";

import type { Lookup } from "@/api/generated/types.gen";
import {
  Badge,
  ChoiceChips,
  ListScreen,
  NoResultsState,
  Row,
  SearchField,
  SwitchRow,
  useOutcome,
} from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useLookupsQuery, useUpdateLookup } from "@/hooks/use-lookups";
import { searchItems } from "@/libs/search";

import { LOOKUP_KINDS } from "./lookup-kinds";

const STATE_OPTIONS = [
  { value: null, label: "All" },
  { value: true, label: "On" },
  { value: false, label: "Off" },
];

export function CurrencyList(): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const canEdit = useCan()("lookup", "update");
  const query = useLookupsQuery("currency");
  const updateLookup = useUpdateLookup();
  const { showError } = useOutcome();
  const [searchText, setSearchText] = useState("");
  const [activeFilter, setActiveFilter] = useState<boolean | null>(null);

  const isBase = (currency: Lookup): boolean => currency.name === baseCurrency;
  const currencies = (query.data ?? [])
    .filter((currency) => activeFilter === null || currency.active === activeFilter)
    .sort((first, second) => Number(isBase(second)) - Number(isBase(first)));

  // The switch keeps its new position until the list has been fetched again.
  const isUnconfirmed = !updateLookup.isError && updateLookup.submittedAt > query.dataUpdatedAt;
  const change = isUnconfirmed ? updateLookup.variables : undefined;

  function clearFilters(): void {
    setSearchText("");
    setActiveFilter(null);
  }

  const renderCurrency = (currency: Lookup): ReactNode => {
    const { id, name } = currency;
    const text = { title: name, subtitle: currency.currencyName ?? undefined };
    if (isBase(currency)) {
      return <Row plain {...text} badge={<Badge label="Base currency" tone="primary" />} />;
    }
    return (
      <SwitchRow
        {...text}
        value={change?.id === id ? Boolean(change.active) : currency.active}
        disabled={!canEdit}
        onValueChange={(active) => updateLookup.mutateAsync({ id, name, active }).catch(showError)}
      />
    );
  };

  return (
    <ListScreen
      title={LOOKUP_KINDS.currency.title}
      subtitle={LOOKUP_KINDS.currency.purpose}
      backLabel="Settings"
      query={query}
      items={searchItems(currencies, ["name", "currencyName"], searchText)}
      getKey={(currency) => currency.id}
      renderItem={renderCurrency}
      empty={<NoResultsState onClear={clearFilters} />}
    >
      <SearchField
        placeholder="Search code or name"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChoiceChips options={STATE_OPTIONS} value={activeFilter} onChange={setActiveFilter} />
    </ListScreen>
  );
}
