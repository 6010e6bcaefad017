import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { Project, ProjectInput } from "@/api/generated/types.gen";
import { AttributeFields } from "@/components/attributes/attribute-fields";
import { CustomerField } from "@/components/customers/customer-field";
import {
  FormSheet,
  InlineTextField,
  PickerField,
  SegmentedField,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/form";
import { DetailRow, RowGroup } from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { formatMoney } from "@/libs/number-format";

import { PROJECT_TYPE_CHOICES } from "./project-labels";
import {
  buildNewProjectValues,
  buildProjectValues,
  projectFormSchema,
} from "./project-form-schema";

type ProjectFormProps = {
  title: string;
  project?: Project;
  onSave: (values: ProjectInput) => Promise<void>;
};

export function ProjectForm({ title, project, onSave }: ProjectFormProps): ReactNode {
  const can = useCan();
  const { baseCurrency } = useCurrentUser().organization;
  const branchOptions = useBranchOptions();
  const form = useZodForm(
    projectFormSchema,
    project ? buildProjectValues(project) : buildNewProjectValues(branchOptions[0]?.value ?? null),
  );
  const { control } = form;
  const [type, budget, budgetHours] = useWatch({
    control,
    name: ["type", "budget", "budgetHours"],
  });
  // The server lets only those who may see hourly rates change a budget that includes time.
  const canViewRates = can("report", "view");
  const lockedBudget = project?.budgetIncludesTime && !canViewRates ? project.budget : null;

  return (
    <FormSheet title={title} form={form} onSave={onSave}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!project}
        autoCapitalize="words"
      />
      <SegmentedField control={control} name="type" label="Type" options={PROJECT_TYPE_CHOICES} />
      <RowGroup>
        {type === "customer" && can("customer", "view") && (
          <CustomerField control={control} name="customerId" currentName={project?.customerName} />
        )}
        <PickerField control={control} name="branchId" label="Branch" options={branchOptions} />
      </RowGroup>
      <RowGroup
        title="Limits"
        footer="Approved and submitted entries count. The app warns at 90%, and approvers get an email at 90% and 100%."
      >
        {lockedBudget ? (
          <DetailRow label="Budget" value={formatMoney(lockedBudget, baseCurrency)} />
        ) : (
          <InlineTextField
            decimal
            control={control}
            name="budget"
            label="Budget"
            placeholder="No limit"
            suffix={budget === "" ? undefined : baseCurrency}
          />
        )}
        {canViewRates && budget !== "" && (
          <SwitchField
            control={control}
            name="budgetIncludesTime"
            label="Include billable time"
            subtitle="At each person's hourly rate, on top of expenses"
          />
        )}
        <InlineTextField
          decimal
          control={control}
          name="budgetHours"
          label="Hours budget"
          placeholder="No limit"
          suffix={budgetHours === "" ? undefined : "hours"}
        />
      </RowGroup>
      <AttributeFields control={control} name="attributes" entity="project" />
    </FormSheet>
  );
}
