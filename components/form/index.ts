export { AmountField } from "./amount-field";
export { ChipsField, SegmentedField, SwitchField } from "./choice-fields";
export { ColorField } from "./color-field";
export { DateField, DateRow } from "./date-field";
export { FieldLabel, FieldMessage } from "./field-message";
export type { FieldProps } from "./field-props";
export { FormError } from "./form-error";
export { FormModal, FormSheet } from "./form-sheet";
export { FormSource } from "./form-source";
export { InlineTextField, InlineTextRow } from "./inline-text-field";
export { MultiPickerField, PickerField, PickerRow, ValueRow } from "./picker-fields";
export {
  amountTextSchema,
  decimalTextSchema,
  hexColorSchema,
  nameSchema,
  optionalDecimalTextSchema,
  requiredChoiceSchema,
  requiredTextSchema,
} from "./schemas";
export { DecimalField, NoteField, PasswordField, TextField } from "./text-fields";
export { useFormSubmit } from "./use-form-submit";
export { useZodForm } from "./use-zod-form";
