import { useRef } from "react";
import {
  get,
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { getErrorDetails, getErrorMessage, getMessageForCode } from "@/libs/error-messages";

/** Puts each field error of a 422 beside its field, and any other failure on the whole form. */
function applyError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const isFormField = (name: string): name is FieldPath<Input> =>
    get(form.getValues(), name) !== undefined;
  const { fields } = getErrorDetails(error);

  for (const { field, code } of fields) {
    const message = getMessageForCode(code, "This doesn't look right.");
    if (isFormField(field)) form.setError(field, { type: "server", message });
    else form.setError("root.server", { message: getErrorMessage(error) });
  }
  if (fields.length === 0) form.setError("root.server", { message: getErrorMessage(error) });
}

type SaveHandler<Output> = (values: Output) => Promise<unknown>;

type FormSubmit<Output> = {
  submit: () => Promise<void>;
  /** Submits with another handler, for a form with a second action. */
  submitWith: (handler: SaveHandler<Output>) => Promise<void>;
  isSubmitting: boolean;
};

export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSave: SaveHandler<Output>,
): FormSubmit<Output> {
  const { haptics } = useAdapters();
  const { isSubmitting } = useFormState({ control: form.control });
  // A second tap can arrive before `isSubmitting` has rendered.
  const isRunningRef = useRef(false);

  const submitWith = async (handler: SaveHandler<Output>): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const saveValues = async (values: Output): Promise<void> => {
      try {
        await handler(values);
      } catch (error) {
        haptics.playHaptic("error");
        applyError(form, error);
      }
    };
    await form
      .handleSubmit(saveValues, () => haptics.playHaptic("error"))()
      .finally(() => {
        isRunningRef.current = false;
      });
  };

  return { submit: () => submitWith(onSave), submitWith, isSubmitting };
}
