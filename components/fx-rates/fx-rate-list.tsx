import { useState, type ReactNode } from "react";

import type { FxRate } from "@/api/generated/types.gen";
import { EditableRow } from "@/components/admin/editable-row";
import {
  ChoiceChips,
  EmptyState,
  IconButton,
  ListScreen,
  NoResultsState,
  useConfirmedAction,
  useEditor,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import {
  useDeleteFxRate,
  useFxRateHistoryQuery,
  useLatestFxRatesQuery,
} from "@/hooks/use-fx-rates";
import { formatDate, formatRelativeDate } from "@/libs/date-format";
import { formatDecimal } from "@/libs/number-format";

import { FxRateForm } from "./fx-rate-form";

function FxRateRow({ rate, onEdit }: { rate: FxRate; onEdit: () => void }): ReactNode {
  const can = useCan();
  const deleteRate = useDeleteFxRate();
  const runConfirmed = useConfirmedAction();
  const canEdit = can("fxRate", "add") && can("fxRate", "update");
  const pair = `${rate.base} to ${rate.quote}`;

  const confirmDeletion = (): Promise<boolean> =>
    runConfirmed({
      title: `Delete the ${pair} rate of ${formatDate(rate.date)}?`,
      message: "Drafts will use an earlier rate. Submitted expenses keep theirs.",
      confirmLabel: "Delete",
      run: () => deleteRate.mutateAsync(rate.id),
      successMessage: "Rate deleted",
    });

  return (
    <EditableRow
      title={pair}
      subtitle={rate.source === "auto" ? "Imported" : "Entered by hand"}
      figure={formatDecimal(rate.rate, 2)}
      menuSubject={`${pair}, ${formatDate(rate.date)}`}
      onEdit={canEdit ? onEdit : undefined}
      actions={[
        can("fxRate", "delete") && { label: "Delete", destructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}

export function FxRateList(): ReactNode {
  const [currency, setCurrency] = useState<string | null>(null);
  const query = useFxRateHistoryQuery(currency);
  const latestRates = useLatestFxRatesQuery().data ?? [];
  const editor = useEditor<FxRate>();
  const can = useCan();
  const canAdd = can("fxRate", "add");
  const addAction = { label: "Add rate", onPress: editor.add };
  const currencyChoices = latestRates.map(({ base }) => ({ value: base, label: base }));

  return (
    <>
      <ListScreen
        backLabel="Settings"
        title="Exchange rates"
        subtitle="An expense uses the latest rate on or before its date."
        actions={canAdd && <IconButton variant="tinted" icon="plus" {...addAction} />}
        query={query}
        items={query.data ?? []}
        getKey={(rate) => rate.id}
        getSection={(rate) => ({ title: formatRelativeDate(rate.date) })}
        renderItem={(rate) => <FxRateRow rate={rate} onEdit={() => editor.edit(rate)} />}
        empty={
          currency ? (
            <NoResultsState onClear={() => setCurrency(null)} />
          ) : (
            <EmptyState
              icon="refresh-cw"
              title="No rates yet"
              message="With a rate, expenses in other currencies convert by themselves."
              action={canAdd ? { ...addAction, label: "Add your first rate" } : undefined}
            />
          )
        }
      >
        {can("fxRate", "view") && currencyChoices.length > 1 && (
          <ChoiceChips
            options={[{ value: null, label: "All" }, ...currencyChoices]}
            value={currency}
            onChange={setCurrency}
          />
        )}
      </ListScreen>
      {editor.isOpen && (
        <FxRateForm
          rate={editor.record}
          defaultCurrency={currency ?? query.data?.[0]?.base ?? null}
          onClose={editor.close}
        />
      )}
    </>
  );
}
