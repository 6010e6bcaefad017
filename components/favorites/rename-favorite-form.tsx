import type { ReactNode } from "react";
import { z } from "zod";

import type { Favorite } from "@/api/generated/types.gen";
import { FormModal, nameSchema, TextField, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useRenameFavorite } from "@/hooks/use-favorites";

const renameSchema = z.object({ name: nameSchema });

type RenameFavoriteFormProps = { favorite: Favorite; onClose: () => void };

export function RenameFavoriteForm({ favorite, onClose }: RenameFavoriteFormProps): ReactNode {
  const form = useZodForm(renameSchema, { name: favorite.name });
  const renameMutation = useRenameFavorite();
  const { showSuccess } = useOutcome();
  return (
    <FormModal
      title="Rename favorite"
      form={form}
      onSave={async ({ name }) => {
        await renameMutation.mutateAsync({ id: favorite.id, name });
        showSuccess("Favorite renamed");
      }}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus />
    </FormModal>
  );
}
