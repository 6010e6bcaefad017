import type { ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { Button, Card, Text, useOutcome } from "@/components/ui";

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactNode {
  const { clipboard } = useAdapters();
  const { showSuccess, showError } = useOutcome();
  const copyCode = (): Promise<void> =>
    clipboard.copyText(recoveryCode).then(() => showSuccess("Code copied"), showError);

  return (
    <Card large>
      <Text variant="section" align="center" tabular selectable>
        {recoveryCode}
      </Text>
      <Text variant="notice" color="secondaryText" align="center">
        It works once and won&apos;t be shown again. Keep it somewhere other than this phone.
      </Text>
      <Button compact variant="tinted" icon="copy" label="Copy code" onPress={copyCode} />
    </Card>
  );
}
