import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Stack, Touchable } from "@/components/ui";
import { useLocalReceipt } from "@/hooks/use-receipts";
import { isUploadPending } from "@/sync/receipt-queue";
import { radius, spacing, useTheme } from "@/theme";

import { PreparingThumbnail, ReceiptThumbnail } from "./receipt-thumbnail";
import { ReceiptViewer } from "./receipt-viewer";

export const RECEIPT_TILE_SIZE = 72;

type ReceiptGalleryProps = {
  receiptKeys: string[];
  preparingKeys?: string[];
  size?: number;
  /** Adds Remove to the viewer. */
  onRemove?: (key: string) => void;
  /** Shown after the thumbnails, in the same wrapping row. */
  children?: ReactNode;
};

/** Thumbnails that open the full-screen viewer. */
export function ReceiptGallery({
  receiptKeys,
  preparingKeys = [],
  size = RECEIPT_TILE_SIZE,
  onRemove,
  children,
}: ReceiptGalleryProps): ReactNode {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const viewableKeys = receiptKeys.filter((key) => !preparingKeys.includes(key));
  return (
    <Stack direction="row" align="flex-start" wrap gap={spacing.sm}>
      {receiptKeys.map((key, index) =>
        preparingKeys.includes(key) ? (
          <PreparingThumbnail key={key} size={size} />
        ) : (
          <ReceiptTile
            key={key}
            receiptKey={key}
            label={`Receipt ${index + 1}`}
            size={size}
            onPress={() => setOpenKey(key)}
          />
        ),
      )}
      {children}
      {openKey !== null && viewableKeys.includes(openKey) && (
        <ReceiptViewer
          receiptKeys={viewableKeys}
          currentKey={openKey}
          onSelect={setOpenKey}
          onRemove={onRemove}
          onClose={() => setOpenKey(null)}
        />
      )}
    </Stack>
  );
}

type ReceiptTileProps = { receiptKey: string; label: string; size: number; onPress: () => void };

function ReceiptTile({ receiptKey, label, size, onPress }: ReceiptTileProps): ReactNode {
  const { colors } = useTheme();
  const isPending = isUploadPending(useLocalReceipt(receiptKey));
  return (
    <Touchable aria-label={isPending ? `${label}, pending upload` : label} onPress={onPress}>
      <ReceiptThumbnail receiptKey={receiptKey} size={size} />
      {isPending && (
        <View style={[styles.pendingMark, { backgroundColor: colors.warningTint }]}>
          <Icon name="upload-cloud" size={13} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pendingMark: {
    position: "absolute",
    right: spacing.xs,
    top: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
});
