import type { ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { Button, useOutcome } from "@/components/ui";

export function CopyCodeButton({ code, compact }: { code: string; compact?: boolean }): ReactNode {
  const { clipboard } = useAdapters();
  const { showSuccess, showError } = useOutcome();
  return (
    <Button
      compact={compact}
      variant="tinted"
      icon="copy"
      label="Copy code"
      onPress={() => clipboard.copyText(code).then(() => showSuccess("Code copied"), showError)}
    />
  );
}
