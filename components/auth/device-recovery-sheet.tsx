import type { ReactNode } from "react";

import { deviceRecoverySchema } from "@/api/generated/zod.gen";
import { FormModal, useZodForm } from "@/components/form";
import { useRecoverDevice } from "@/hooks/use-session";

import { CodeField } from "./account-fields";

export function DeviceRecoverySheet({ onClose }: { onClose: () => void }): ReactNode {
  const recoverDevice = useRecoverDevice();
  const form = useZodForm(deviceRecoverySchema, { recoveryCode: "" });
  return (
    <FormModal
      title="Recovery"
      saveLabel="Continue"
      form={form}
      onSave={recoverDevice.mutateAsync}
      onClose={onClose}
    >
      <CodeField
        control={form.control}
        name="recoveryCode"
        label="Recovery code"
        icon={undefined}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        hint="For administrators only. The code works once, so create a new one in your profile afterwards."
        autoFocus
      />
    </FormModal>
  );
}
