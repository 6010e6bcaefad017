import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { z } from "zod";

import type { Role } from "@/api/generated/types.gen";
import { permissionSchema } from "@/api/generated/zod.gen";
import { FormModal, nameSchema, TextField, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useSaveRole } from "@/hooks/use-roles";

import { PermissionGrid } from "./permission-grid";

const roleFormSchema = z.object({ name: nameSchema, permissions: z.array(permissionSchema) });

/** A role to edit, or without `id` the starting values of a new one. */
export type RoleDraft = Pick<Role, "name" | "permissions"> & { id?: string };

export function RoleForm({ role, onClose }: { role?: RoleDraft; onClose: () => void }): ReactNode {
  const saveRole = useSaveRole(role?.id);
  const { showSuccess } = useOutcome();
  const form = useZodForm(roleFormSchema, role ?? { name: "", permissions: [] });

  return (
    <FormModal
      title={role?.id ? "Edit role" : "New role"}
      form={form}
      onSave={async (values) => {
        await saveRole.mutateAsync(values);
        showSuccess(`${values.name} saved`);
      }}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus={!role} />
      <Controller
        control={form.control}
        name="permissions"
        render={({ field }) => (
          <PermissionGrid permissions={field.value} onChange={field.onChange} />
        )}
      />
    </FormModal>
  );
}
