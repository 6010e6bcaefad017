import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";

import { PickerField, type FieldProps } from "@/components/form";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePeopleQuery } from "@/hooks/use-people";

type PersonFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  clearLabel?: string;
  /** Offers only the people who can see this branch. */
  branchId?: string | null;
};

export function PersonField<Values extends FieldValues>({
  branchId,
  ...fieldProps
}: PersonFieldProps<Values>): ReactNode {
  const currentUserId = useCurrentUser().user.id;
  const people = usePeopleQuery().data ?? [];
  const personId = useWatch({ control: fieldProps.control, name: fieldProps.name });

  const options = people
    .filter((person) => person.active)
    .filter((person) => !branchId || person.isAdministrator || person.branchIds.includes(branchId))
    .map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      ...(id === currentUserId && { detail: "You", usageCount: 1 }),
    }));

  return (
    <PickerField
      {...fieldProps}
      options={options}
      fallbackLabel={people.find((person) => person.id === personId)?.displayName}
    />
  );
}
