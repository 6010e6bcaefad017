import { useState, type ReactNode } from "react";

import type { Lookup, LookupKind } from "@/api/generated/types.gen";
import {
  Badge,
  EmptyState,
  IconButton,
  IconTile,
  ListScreen,
  NoResultsState,
  Row,
  RowMenu,
  SearchField,
  useEditor,
} from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useLookupsQuery, useRemoveLookup } from "@/hooks/use-lookups";
import { formatMoney } from "@/libs/number-format";
import { searchItems } from "@/libs/search";

import { LookupForm } from "./lookup-form";
import { getLookupIcon } from "./lookup-icon";
import { LOOKUP_KINDS } from "./lookup-kinds";
import { useRemoveOption } from "./use-remove-option";

const SEARCHABLE_LOOKUP_COUNT = 10;

function describeLookup(lookup: Lookup, baseCurrency: string): string {
  if (lookup.kind === "paymentType") {
    return lookup.employeePaid ? "Paid by the employee" : "Paid by the company";
  }
  return [
    lookup.accountCode && `Account ${lookup.accountCode}`,
    lookup.limitAmount && `Limit ${formatMoney(lookup.limitAmount, baseCurrency)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function LookupList({ kind }: { kind: LookupKind }): ReactNode {
  const { title, noun, purpose, icon } = LOOKUP_KINDS[kind];
  const can = useCan();
  const { baseCurrency } = useCurrentUser().organization;
  const query = useLookupsQuery(kind);
  const removeLookup = useRemoveOption(useRemoveLookup().mutateAsync);
  const editor = useEditor<Lookup>();
  const [searchText, setSearchText] = useState("");
  const lookups = query.data ?? [];
  const addAction = can("lookup", "add")
    ? { label: `Add ${noun}`, onPress: editor.add }
    : undefined;
  const canEdit = can("lookup", "update");

  const renderLookup = (lookup: Lookup): ReactNode => (
    <Row
      title={lookup.name}
      subtitle={describeLookup(lookup, baseCurrency)}
      leading={kind === "expenseType" && <IconTile {...getLookupIcon(lookup.icon)} />}
      badge={!lookup.active && <Badge label="Inactive" />}
      onPress={canEdit ? () => editor.edit(lookup) : undefined}
      trailing={
        <RowMenu
          label={`Actions for ${lookup.name}`}
          actions={[
            canEdit && { label: "Edit", onPress: () => editor.edit(lookup) },
            can("lookup", "delete") && {
              label: "Delete",
              destructive: true,
              onPress: () => removeLookup(lookup),
            },
          ]}
        />
      }
    />
  );

  return (
    <>
      <ListScreen
        title={title}
        backLabel="Settings"
        actions={addAction && <IconButton icon="plus" variant="tinted" {...addAction} />}
        query={query}
        items={searchItems(lookups, ["name", "accountCode"], searchText)}
        getKey={(lookup) => lookup.id}
        renderItem={renderLookup}
        empty={
          searchText ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${title.toLowerCase()} yet`}
              message={purpose}
              action={addAction}
            />
          )
        }
      >
        {(lookups.length >= SEARCHABLE_LOOKUP_COUNT || searchText !== "") && (
          <SearchField
            placeholder={`Search ${title.toLowerCase()}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </ListScreen>
      {editor.isOpen && <LookupForm kind={kind} lookup={editor.record} onClose={editor.close} />}
    </>
  );
}
