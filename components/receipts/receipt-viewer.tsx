import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  QueryBoundary,
  Stack,
  useConfirm,
} from "@/components/ui";
import { useFullSizeImageQuery, useThumbnailQuery } from "@/hooks/use-files";
import { useLocalReceipt, useReceiptPreview, useShareReceipt } from "@/hooks/use-receipts";
import { getErrorMessage, getMessageForCode } from "@/libs/error-messages";
import { isUploadPending } from "@/sync/receipt-queue";
import { spacing } from "@/theme";

import { FullScreenModal } from "./full-screen-modal";
import { ZoomableImage } from "./zoomable-image";

type ReceiptViewerProps = {
  receiptKeys: string[];
  currentKey: string;
  onSelect: (key: string) => void;
  onRemove?: (key: string) => void;
  onClose: () => void;
};

export function ReceiptViewer(props: ReceiptViewerProps): ReactNode {
  const { receiptKeys, currentKey, onSelect, onRemove, onClose } = props;
  const confirm = useConfirm();
  const shareReceipt = useShareReceipt(currentKey);
  const isPending = isUploadPending(useLocalReceipt(currentKey));
  const index = receiptKeys.indexOf(currentKey);
  const hasSeveral = receiptKeys.length > 1;
  const title = hasSeveral ? `Receipt ${index + 1} of ${receiptKeys.length}` : "Receipt";

  function showAdjacentReceipt(step: 1 | -1): void {
    shareReceipt.reset();
    onSelect(receiptKeys.at((index + step) % receiptKeys.length) ?? currentKey);
  }

  async function removeReceipt(): Promise<void> {
    const question = { title: "Remove this receipt?", confirmLabel: "Remove", destructive: true };
    if (!(await confirm(question))) return;
    onClose();
    onRemove?.(currentKey);
  }

  const removeButton = onRemove && (
    <IconButton icon="trash-2" label="Remove receipt" color="danger" onPress={removeReceipt} />
  );

  return (
    <FullScreenModal title={title} action={removeButton} onClose={onClose}>
      <ReceiptContent key={currentKey} receiptKey={currentKey} label={title} />
      <Stack style={styles.footer}>
        {isPending && (
          <Banner
            tone="warning"
            icon="upload-cloud"
            message="Pending upload. It's saved on this phone."
          />
        )}
        {shareReceipt.error && (
          <Banner tone="danger" message={getErrorMessage(shareReceipt.error)} />
        )}
        <Stack direction="row" align="center">
          {hasSeveral && (
            <IconButton
              icon="chevron-left"
              label="Previous receipt"
              color="text"
              onPress={() => showAdjacentReceipt(-1)}
            />
          )}
          <Button
            variant="tinted"
            icon="share"
            label="Share"
            loading={shareReceipt.isPending}
            onPress={shareReceipt.mutate}
            style={styles.share}
          />
          {hasSeveral && (
            <IconButton
              icon="chevron-right"
              label="Next receipt"
              color="text"
              onPress={() => showAdjacentReceipt(1)}
            />
          )}
        </Stack>
      </Stack>
    </FullScreenModal>
  );
}

function ReceiptContent({ receiptKey, label }: { receiptKey: string; label: string }): ReactNode {
  const preview = useReceiptPreview(receiptKey);
  const localReceipt = useLocalReceipt(receiptKey);
  const serverKey = localReceipt ? null : receiptKey;
  const thumbnail = useThumbnailQuery(serverKey);
  const fullSize = useFullSizeImageQuery(preview.kind === "image" ? serverKey : null);

  if (preview.kind === "image") {
    // The thumbnail shows until the full-size image has arrived.
    return <ZoomableImage uri={fullSize.data ?? preview.uri} label={label} />;
  }
  return (
    <View style={styles.notice}>
      {localReceipt?.rejectionCode ? (
        <EmptyState
          tone="danger"
          icon="alert-circle"
          title="Not attached"
          message={getMessageForCode(localReceipt.rejectionCode)}
        />
      ) : preview.kind === "pdf" ? (
        <EmptyState
          icon="file-text"
          title="PDF receipt"
          message="Use Share to open it in a PDF reader, save it or send it."
        />
      ) : (
        <QueryBoundary query={thumbnail} skeleton={<ActivityIndicator aria-label="Loading" />}>
          {() => null}
        </QueryBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: "center", padding: spacing.lg },
  footer: { padding: spacing.lg },
  share: { flex: 1 },
});
