import type { ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { Banner } from "@/components/ui";

import type { FieldProps } from "./field-props";

/** Shows a failed save that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: Pick<FieldProps<Values>, "control">): ReactNode {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
