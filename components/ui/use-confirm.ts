import { useAdapters } from "@/adapters/adapters-context";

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
