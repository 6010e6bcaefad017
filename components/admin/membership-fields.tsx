import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { z } from "zod";

import type { Role } from "@/api/generated/types.gen";
import {
  MultiPickerField,
  PickerField,
  requiredChoiceSchema,
  type FieldProps,
} from "@/components/form";
import { RowGroup } from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";

import { describeRole } from "./role-descriptions";

export const membershipSchema = z.object({
  roleId: requiredChoiceSchema,
  branchIds: z.array(z.string()),
});

type MembershipFieldsProps<Values extends FieldValues> = Pick<FieldProps<Values>, "control"> & {
  roleName: FieldPath<Values>;
  branchesName: FieldPath<Values>;
  roles: Role[];
};

/** The role and the branches, which an invite and a person both have. */
export function MembershipFields<Values extends FieldValues>({
  control,
  roleName,
  branchesName,
  roles,
}: MembershipFieldsProps<Values>): ReactNode {
  const branchOptions = useBranchOptions();
  const roleOptions = roles.map((role) => ({
    value: role.id,
    label: role.name,
    detail: describeRole(role),
  }));
  return (
    <RowGroup footer="People see only the projects of their branches. Administrators see all.">
      <PickerField control={control} name={roleName} label="Role" options={roleOptions} />
      <MultiPickerField
        control={control}
        name={branchesName}
        label="Branches"
        options={branchOptions}
      />
    </RowGroup>
  );
}
