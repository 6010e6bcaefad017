import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { z } from "zod";

import type { AccessList } from "@/api/generated/types.gen";
import { permissionSchema } from "@/api/generated/zod.gen";
import { FormModal, MultiPickerField, nameSchema, TextField, useZodForm } from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useSaveAccessList } from "@/hooks/use-access-lists";
import { useBranchOptions } from "@/hooks/use-branches";
import { usePersonOptions } from "@/hooks/use-people";
import { useRolesQuery } from "@/hooks/use-roles";

import { PermissionGrid } from "./permission-grid";

const accessListFormSchema = z.object({
  name: nameSchema,
  userIds: z.array(z.string()),
  roleIds: z.array(z.string()),
  branchIds: z.array(z.string()),
  permissions: z.array(permissionSchema),
});

type AccessListFormProps = { accessList?: AccessList; onClose: () => void };

export function AccessListForm({ accessList, onClose }: AccessListFormProps): ReactNode {
  const saveAccessList = useSaveAccessList(accessList?.id);
  const personOptions = usePersonOptions();
  const roleOptions = (useRolesQuery().data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const branchOptions = useBranchOptions();
  const { showSuccess } = useOutcome();
  const form = useZodForm(
    accessListFormSchema,
    accessList ?? { name: "", userIds: [], roleIds: [], branchIds: [], permissions: [] },
  );
  const { control } = form;

  return (
    <FormModal
      title={accessList ? "Edit access list" : "New access list"}
      form={form}
      onSave={async (values) => {
        await saveAccessList.mutateAsync(values);
        showSuccess(`${values.name} saved`);
      }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!accessList} />
      <RowGroup
        title="Who is on it"
        footer="Anyone in one of these gets the permissions below, on top of their role's."
      >
        <MultiPickerField control={control} name="userIds" label="People" options={personOptions} />
        <MultiPickerField control={control} name="roleIds" label="Roles" options={roleOptions} />
        <MultiPickerField
          control={control}
          name="branchIds"
          label="Branches"
          options={branchOptions}
        />
      </RowGroup>
      <Controller
        control={control}
        name="permissions"
        render={({ field }) => (
          <PermissionGrid permissions={field.value} onChange={field.onChange} />
        )}
      />
    </FormModal>
  );
}
