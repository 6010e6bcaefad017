import type { Removal } from "@/api/generated/types.gen";
import { useConfirmedAction, type MenuAction } from "@/components/ui";

type NamedRecord = { id: string; name: string };

/**
 * Builds a record's Delete menu action. `consequence` is shown in the confirmation. `deleteById`
 * resolves to a `Removal` for the records that the server deactivates when they are in use.
 */
export function useDeleteAction(
  deleteById: (id: string) => Promise<Removal | void>,
  consequence = "If it's in use, it is deactivated instead, so old records still show it.",
): (record: NamedRecord) => MenuAction {
  const runConfirmed = useConfirmedAction();
  return ({ id, name }) => ({
    label: "Delete",
    destructive: true,
    onPress: () =>
      runConfirmed({
        title: `Delete ${name}?`,
        message: consequence,
        confirmLabel: "Delete",
        run: () => deleteById(id),
        successMessage: (removal) =>
          removal && !removal.deleted
            ? `${name} is in use, so it was deactivated`
            : `${name} deleted`,
      }),
  });
}
