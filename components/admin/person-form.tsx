import type { ReactNode } from "react";

import type { Role, UserDetail } from "@/api/generated/types.gen";
import {
  FormModal,
  InlineTextField,
  optionalDecimalTextSchema,
  useZodForm,
} from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useUpdateUser } from "@/hooks/use-users";

import { MembershipFields, membershipSchema } from "./membership-fields";

const personFormSchema = membershipSchema.extend({
  hourlyRate: optionalDecimalTextSchema({ maxDecimals: 2, allowZero: true }),
});

type PersonFormProps = { user: UserDetail; roles: Role[]; onClose: () => void };

export function PersonForm({ user, roles, onClose }: PersonFormProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const updateUser = useUpdateUser(user.id);
  const { showSuccess } = useOutcome();
  const form = useZodForm(personFormSchema, {
    roleId: user.roleId,
    branchIds: user.branchIds,
    hourlyRate: user.hourlyRate ?? "",
  });

  return (
    <FormModal
      title="Edit person"
      form={form}
      onSave={async (values) => {
        await updateUser.mutateAsync(values);
        showSuccess(`${user.displayName} saved`);
      }}
      onClose={onClose}
    >
      <MembershipFields
        control={form.control}
        roleName="roleId"
        branchesName="branchIds"
        roles={roles}
      />
      <RowGroup footer="Billable time is valued at this rate unless the project sets another. Submitted time keeps the rate it had.">
        <InlineTextField
          decimal
          control={form.control}
          name="hourlyRate"
          label={`Hourly rate (${baseCurrency})`}
          placeholder="None"
        />
      </RowGroup>
    </FormModal>
  );
}
