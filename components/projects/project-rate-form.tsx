import type { ReactNode } from "react";
import { z } from "zod";

import type { ProjectRate } from "@/api/generated/types.gen";
import { DecimalField, FormModal, optionalDecimalTextSchema, useZodForm } from "@/components/form";
import { useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSetProjectRate } from "@/hooks/use-projects";
import { formatMoney } from "@/libs/number-format";

const rateFormSchema = z.object({
  hourlyRate: optionalDecimalTextSchema({ maxDecimals: 2, allowZero: true }),
});

type ProjectRateFormProps = { projectId: string; rate: ProjectRate; onClose: () => void };

export function ProjectRateForm({ projectId, rate, onClose }: ProjectRateFormProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const form = useZodForm(rateFormSchema, { hourlyRate: rate.hourlyRate ?? "" });
  const rateChange = useSetProjectRate(projectId);
  const { showSuccess } = useOutcome();

  const saveRate = async ({ hourlyRate }: z.output<typeof rateFormSchema>): Promise<void> => {
    await rateChange.mutateAsync({ userId: rate.userId, hourlyRate });
    showSuccess("Rate saved");
  };

  return (
    <FormModal title={rate.userName} form={form} onSave={saveRate} onClose={onClose}>
      <DecimalField
        autoFocus
        control={form.control}
        name="hourlyRate"
        label="Hourly rate on this project"
        suffix={baseCurrency}
        hint={
          rate.defaultHourlyRate === null
            ? "They have no usual rate, so without one here their time has no amount."
            : `Leave it empty to use their usual rate of ${formatMoney(rate.defaultHourlyRate, baseCurrency)}.`
        }
      />
    </FormModal>
  );
}
