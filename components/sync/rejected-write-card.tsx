import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  Card,
  IconTile,
  Row,
  RowMenu,
  Stack,
  useConfirm,
  useOutcome,
} from "@/components/ui";
import { useRejectedWriteActions } from "@/hooks/use-rejected-writes";
import type { QueuedWrite } from "@/state/queue";
import { spacing } from "@/theme";

import { describeRejection, describeWrite } from "./describe-write";

export function RejectedWriteCard({ write }: { write: QueuedWrite }): ReactNode {
  const confirm = useConfirm();
  const { showSuccess, showError } = useOutcome();
  const { retryRejected, discardRejected } = useRejectedWriteActions();
  const { icon, title, subtitle, figure, formRoute } = describeWrite(write);
  const { reason, discardEffect } = describeRejection(write);
  const subject = `${title}, ${figure}`;
  const retryAction = {
    label: "Try again",
    onPress: () => void retryRejected(write).catch(showError),
  };
  const editAction = { label: "Edit", onPress: () => router.push(formRoute) };
  const isEditable = write.action !== "delete";
  const mainAction = isEditable ? editAction : retryAction;

  async function discardWrite(): Promise<void> {
    const question = { title: "Discard this change?", message: discardEffect };
    if (!(await confirm({ ...question, confirmLabel: "Discard", destructive: true }))) return;
    await discardRejected(write).then(() => showSuccess("Discarded"), showError);
  }

  return (
    <Card style={styles.card}>
      <Row
        leading={<IconTile icon={icon} accent="orange" />}
        title={title}
        subtitle={`${figure} · ${subtitle}`}
        trailing={
          isEditable && <RowMenu label={`Actions for ${subject}`} actions={[retryAction]} />
        }
      />
      <Stack style={styles.body}>
        <Banner tone="warning" message={reason} />
        <Stack direction="row">
          <Button
            compact
            variant="danger"
            label="Discard"
            accessibilityLabel={`Discard ${subject}`}
            onPress={discardWrite}
            style={styles.button}
          />
          <Button
            compact
            {...mainAction}
            accessibilityLabel={`${mainAction.label} ${subject}`}
            style={styles.button}
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingTop: spacing.xs },
  body: { paddingHorizontal: spacing.lg },
  button: { flex: 1 },
});
