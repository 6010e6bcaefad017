import { useState, type ReactNode } from "react";

import type { Lookup, LookupKind } from "@/api/generated/types.gen";
import { EditableRow } from "@/components/admin/editable-row";
import { useDeleteAction } from "@/components/admin/use-delete-action";
import {
  Badge,
  EmptyState,
  IconButton,
  IconTile,
  ListScreen,
  NoResultsState,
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
  const buildDeleteAction = useDeleteAction(useRemoveLookup().mutateAsync);
  const editor = useEditor<Lookup>();
  const [searchText, setSearchText] = useState("");
  const lookups = query.data ?? [];
  const addAction = can("lookup", "add")
    ? { label: `Add ${noun}`, onPress: editor.add }
    : undefined;
  const canEdit = can("lookup", "update");

  const renderLookup = (lookup: Lookup): ReactNode => (
    <EditableRow
      title={lookup.name}
      subtitle={describeLookup(lookup, baseCurrency)}
      leading={kind === "expenseType" && <IconTile {...getLookupIcon(lookup.icon)} />}
      badge={!lookup.active && <Badge label="Inactive" />}
      onEdit={canEdit ? () => editor.edit(lookup) : undefined}
      actions={[can("lookup", "delete") && buildDeleteAction(lookup)]}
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
            <NoResultsState onClear={() => setSearchText("")} />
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
