import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { DecisionTarget } from "@/api/approvals";
import { createOfflineError } from "@/api/errors";
import { Button, Stack, useOutcome } from "@/components/ui";
import { useApproveItem } from "@/hooks/use-approvals";
import { useIsOnline } from "@/hooks/use-is-online";

import { DenySheet } from "./deny-sheet";
import { KIND_LABELS } from "./kind-labels";

type DecisionActionsProps = {
  item: DecisionTarget;
  /** Names the item for screen readers and in the deny sheet, as in "Jonas Thiel, $412.80". */
  subject: string;
  onDecided?: () => void;
};

export function DecisionActions({ item, subject, onDecided }: DecisionActionsProps): ReactNode {
  const [isDenying, setIsDenying] = useState(false);
  const approval = useApproveItem(item);
  const isOnline = useIsOnline();
  const { showSuccess, showError } = useOutcome();

  const approveItem = async (): Promise<void> => {
    try {
      await approval.mutateAsync();
      showSuccess(`${KIND_LABELS[item.kind]} approved`);
      onDecided?.();
    } catch (error) {
      showError(error);
    }
  };

  return (
    <Stack direction="row" gap={10}>
      <Button
        compact
        variant="danger"
        label="Deny"
        accessibilityLabel={`Deny ${subject}`}
        disabled={approval.isPending}
        onPress={() => (isOnline ? setIsDenying(true) : showError(createOfflineError()))}
        style={styles.button}
      />
      <Button
        compact
        label="Approve"
        accessibilityLabel={`Approve ${subject}`}
        loading={approval.isPending}
        onPress={approveItem}
        style={styles.button}
      />
      {isDenying && (
        <DenySheet
          item={item}
          subject={subject}
          onDenied={onDecided}
          onClose={() => setIsDenying(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
