import type { ReactNode } from "react";
import { z } from "zod";

import { DateField, FormModal, useZodForm } from "@/components/form";
import { RowGroup } from "@/components/ui";
import type { DateRange } from "@/libs/date-range";
import { getMessageForCode } from "@/libs/error-messages";

const rangeFormSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine((range) => range.startDate <= range.endDate, {
    path: ["endDate"],
    message: getMessageForCode("end_before_start"),
  });

type CustomRangeSheetProps = {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
};

export function CustomRangeSheet({
  initialRange,
  onApply,
  onClose,
}: CustomRangeSheetProps): ReactNode {
  const form = useZodForm(rangeFormSchema, initialRange);
  return (
    <FormModal
      title="Custom range"
      saveLabel="Apply"
      form={form}
      onSave={async (range) => onApply(range)}
      onClose={onClose}
    >
      <RowGroup>
        <DateField control={form.control} name="startDate" label="From" />
        <DateField control={form.control} name="endDate" label="To" />
      </RowGroup>
    </FormModal>
  );
}
