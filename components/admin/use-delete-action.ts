import { useConfirmedAction, type MenuAction } from "@/components/ui";

type NamedRecord = { id: string; name: string };

/** Builds a record's Delete menu action. `consequence` is shown in the confirmation. */
export function useDeleteAction(
  deleteById: (id: string) => Promise<void>,
  consequence: string,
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
        successMessage: `${name} deleted`,
      }),
  });
}
