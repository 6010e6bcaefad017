import type { ReactNode } from "react";

import { Card, Text } from "@/components/ui";

import { CopyCodeButton } from "./copy-code-button";

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactNode {
  return (
    <Card large>
      <Text variant="section" align="center" tabular selectable>
        {recoveryCode}
      </Text>
      <Text variant="notice" color="secondaryText" align="center">
        It works once and won&apos;t be shown again. Keep it somewhere other than this phone.
      </Text>
      <CopyCodeButton compact code={recoveryCode} />
    </Card>
  );
}
