import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { isOfflineError } from "@/api/errors";
import type { Expense } from "@/api/generated/types.gen";
import { useConfirm, useOutcome } from "@/components/ui";
import { useDraftActions } from "@/hooks/use-drafts";
import { useFetchExpenseFlags } from "@/hooks/use-expense-submission";
import { useStoredFxRate } from "@/hooks/use-fx-rates";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/libs/error-messages";
import { FLAG_TEXTS } from "@/libs/expenses/text";

import { useSubmitWithOutcome } from "../use-submit-with-outcome";
import { buildDraftRecord } from "./draft-record";
import type { ExpenseFormSectionProps, ExpenseInput } from "./form-schema";

type SaveActions = {
  saveDraft: (input: ExpenseInput) => Promise<void>;
  /** Resolves to false when the form needs a rate first. */
  saveAndSubmit: (input: ExpenseInput) => Promise<boolean>;
};

/** `previous` is the expense being edited, or null for a new one. */
export function useSaveExpense(
  { form, context }: ExpenseFormSectionProps,
  previous: Expense | null,
): SaveActions {
  const { device } = useAdapters();
  const drafts = useDraftActions("expenses");
  const fetchFlags = useFetchExpenseFlags();
  const { submitExpense } = useSubmitWithOutcome();
  const { showSuccess, showWarning } = useOutcome();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [id] = useState(() => previous?.id ?? device.generateId());
  const [currency, date] = useWatch({ control: form.control, name: ["currency", "date"] });
  const { storedRate, isMissing: isRateMissing } = useStoredFxRate(currency, date);

  function queueDraft(input: ExpenseInput): Promise<void> {
    const record = buildDraftRecord(context, { id, input, previous, storedRate });
    return drafts.save({ input, record, previous });
  }

  async function saveDraft(input: ExpenseInput): Promise<void> {
    await queueDraft(input);
    showSuccess(previous ? "Changes saved" : "Saved as a draft");
  }

  async function confirmFlags(): Promise<boolean> {
    const flags = await fetchFlags(id);
    return (
      flags.length === 0 ||
      confirm({
        title: "Submit anyway?",
        message: flags.map((flag) => FLAG_TEXTS[flag].explanation).join(" "),
        confirmLabel: "Submit",
        cancelLabel: "Keep as draft",
      })
    );
  }

  async function saveAndSubmit(input: ExpenseInput): Promise<boolean> {
    if (isOnline && isRateMissing && !input.isMileage && input.fxRate === null) {
      form.setError("fxRate", { message: "Enter a rate to submit." }, { shouldFocus: true });
      return false;
    }
    await queueDraft(input);
    // The draft is saved, so the form closes whatever happens from here on.
    try {
      if (await confirmFlags()) await submitExpense(id);
      else showSuccess("Saved as a draft");
    } catch (error) {
      showWarning(
        isOfflineError(error)
          ? "You're offline. Saved as a draft to submit later."
          : `Saved, but not submitted. ${getErrorMessage(error)}`,
      );
    }
    return true;
  }

  return { saveDraft, saveAndSubmit };
}
