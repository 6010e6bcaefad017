import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { CustomAttribute } from "@/api/generated/types.gen";
import { attributeEntitySchema, attributeTypeSchema } from "@/api/generated/zod.gen";
import {
  FormModal,
  nameSchema,
  PickerField,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useSaveCustomAttribute } from "@/hooks/use-custom-attributes";

import { ATTRIBUTE_ENTITY_LABELS, ATTRIBUTE_TYPES } from "./attribute-labels";

const ENTITY_OPTIONS = Object.entries(ATTRIBUTE_ENTITY_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const TYPE_OPTIONS = Object.entries(ATTRIBUTE_TYPES).map(([value, type]) => ({ value, ...type }));

const attributeFormSchema = z
  .object({
    name: nameSchema,
    entity: attributeEntitySchema,
    type: attributeTypeSchema,
    choices: z.string().transform((text) =>
      text
        .split("\n")
        .map((line) => line.trim())
        .filter(Boolean),
    ),
    active: z.boolean(),
  })
  .refine(({ type, choices }) => type !== "choice" || choices.length > 0, {
    path: ["choices"],
    error: "Enter at least one choice.",
  });

type AttributeFormProps = { attribute?: CustomAttribute; onClose: () => void };

export function AttributeForm({ attribute, onClose }: AttributeFormProps): ReactNode {
  const saveAttribute = useSaveCustomAttribute();
  const { showSuccess } = useOutcome();
  const form = useZodForm(
    attributeFormSchema,
    attribute
      ? { ...attribute, choices: attribute.choices.join("\n") }
      : { name: "", entity: "expense", type: "text", choices: "", active: true },
  );
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const isEditing = attribute !== undefined;

  return (
    <FormModal
      title={isEditing ? "Edit attribute" : "New attribute"}
      form={form}
      onSave={async (values) => {
        await saveAttribute.mutateAsync({ ...values, id: attribute?.id });
        showSuccess(`${values.name} saved`);
      }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Purchase order"
        hint={isEditing ? "Renaming keeps every stored value." : undefined}
        autoFocus={!isEditing}
      />
      <RowGroup footer="These two can't be changed once the attribute is saved.">
        <PickerField
          control={control}
          name="entity"
          label="Used on"
          options={ENTITY_OPTIONS}
          disabled={isEditing}
        />
        <PickerField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
          disabled={isEditing}
        />
      </RowGroup>
      {type === "choice" && (
        <TextField
          control={control}
          name="choices"
          label="Choices"
          hint="One on each line. Records keep a choice that you later change or remove."
          multiline
          style={{ minHeight: 112 }}
        />
      )}
      {isEditing && (
        <RowGroup>
          <SwitchField
            control={control}
            name="active"
            label="Active"
            subtitle="When off, forms don't offer it. Stored values stay visible."
          />
        </RowGroup>
      )}
    </FormModal>
  );
}
