import { useAdapters } from "@/adapters/adapters-context";

import { useOutcome } from "./use-outcome";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialog } = useAdapters();
  return ({ destructive, ...texts }) =>
    dialog.requestConfirmation({ ...texts, isDestructive: destructive });
}

type ConfirmedAction<Result> = Confirmation & {
  run: () => Promise<Result>;
  successMessage: string | ((result: Result) => string);
};

/** Asks, runs a destructive action and reports its outcome. Resolves to whether it succeeded. */
export function useConfirmedAction(): <Result>(
  action: ConfirmedAction<Result>,
) => Promise<boolean> {
  const confirm = useConfirm();
  const { showSuccess, showError } = useOutcome();

  return async ({ run, successMessage, ...confirmation }) => {
    if (!(await confirm({ destructive: true, ...confirmation }))) return false;
    try {
      const result = await run();
      showSuccess(typeof successMessage === "string" ? successMessage : successMessage(result));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
