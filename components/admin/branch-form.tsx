import type { ReactNode } from "react";
import { z } from "zod";

import type { Branch } from "@/api/generated/types.gen";
import { branchKindSchema } from "@/api/generated/zod.gen";
import { FormModal, nameSchema, SegmentedField, TextField, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useSaveBranch } from "@/hooks/use-branches";

import { BRANCH_KINDS } from "./branch-kinds";

const KIND_OPTIONS = Object.entries(BRANCH_KINDS).map(([value, { label }]) => ({ value, label }));

const branchFormSchema = z.object({ name: nameSchema, kind: branchKindSchema });

export function BranchForm({
  branch,
  onClose,
}: {
  branch?: Branch;
  onClose: () => void;
}): ReactNode {
  const saveBranch = useSaveBranch(branch?.id);
  const { showSuccess } = useOutcome();
  const form = useZodForm(branchFormSchema, branch ?? { name: "", kind: "location" });

  return (
    <FormModal
      title={branch ? "Edit branch" : "New branch"}
      form={form}
      onSave={async (values) => {
        await saveBranch.mutateAsync(values);
        showSuccess(`${values.name} saved`);
      }}
      onClose={onClose}
    >
      <SegmentedField control={form.control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField control={form.control} name="name" label="Name" autoFocus={!branch} />
    </FormModal>
  );
}
