import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";

import { PickerField, type FieldProps } from "@/components/form";
import { useProjectOptionsQuery, useProjectPickerOptions } from "@/hooks/use-projects";

type ProjectFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, "label"> & {
  clearLabel?: string;
  includeArchived?: boolean;
  disabled?: boolean;
  onValueChange?: (projectId: string | null) => void;
};

/** A picker row that works offline and needs no permission on projects. */
export function ProjectField<Values extends FieldValues>({
  includeArchived,
  ...fieldProps
}: ProjectFieldProps<Values>): ReactNode {
  const options = useProjectPickerOptions({ includeArchived });
  const projectId = useWatch({ control: fieldProps.control, name: fieldProps.name });
  // A draft keeps its project after that is archived and leaves the options.
  const currentProject = useProjectOptionsQuery().data?.find((project) => project.id === projectId);
  return (
    <PickerField
      {...fieldProps}
      label="Project"
      options={options}
      fallbackLabel={currentProject?.name}
    />
  );
}
