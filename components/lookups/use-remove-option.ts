import type { Removal } from "@/api/generated/types.gen";
import { useConfirmedAction } from "@/components/ui";

/** Confirms and removes a lookup or task status, then says whether it was deleted or deactivated. */
export function useRemoveOption(
  removeById: (id: string) => Promise<Removal>,
): (option: { id: string; name: string }) => Promise<boolean> {
  const runConfirmed = useConfirmedAction();
  return ({ id, name }) =>
    runConfirmed({
      title: `Delete ${name}?`,
      message: "If it's in use, it is deactivated instead, so old records still show it.",
      confirmLabel: "Delete",
      run: () => removeById(id),
      successMessage: ({ deleted }) =>
        deleted ? `${name} deleted` : `${name} is in use, so it was deactivated`,
    });
}
