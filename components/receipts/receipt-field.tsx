import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { FieldMessage } from "@/components/form";
import { Icon, Stack, Text, Touchable, type IconName } from "@/components/ui";
import { MAX_RECEIPT_COUNT, useReceiptEditor } from "@/hooks/use-receipt-editor";
import { radius, spacing, useTheme } from "@/theme";

import { RECEIPT_TILE_SIZE, ReceiptGallery } from "./receipt-gallery";
import { ReceiptCamera } from "./receipt-camera";

type ReceiptFieldProps = { value: string[]; onChange: (receiptKeys: string[]) => void };

export function ReceiptField({ value, onChange }: ReceiptFieldProps): ReactNode {
  const { Menu } = useAdapters();
  const editor = useReceiptEditor(value, onChange);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = MAX_RECEIPT_COUNT - value.length;

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <View>
      <ReceiptGallery
        receiptKeys={value}
        preparingKeys={editor.preparingKeys}
        onRemove={editor.removeReceipt}
      >
        {remainingCount > 0 && (
          <Stack direction="row" gap={spacing.sm} style={styles.sources}>
            <Touchable style={styles.source} onPress={openCamera}>
              <SourceTile icon="camera" label="Take photo" />
            </Touchable>
            <Menu
              label="Choose a receipt"
              style={styles.source}
              items={[
                { title: "Photo library", onSelect: editor.pickPhotos },
                { title: "PDF file", onSelect: editor.pickPdf },
              ]}
            >
              <SourceTile icon="image" label="Choose" />
            </Menu>
          </Stack>
        )}
      </ReceiptGallery>
      <FieldMessage
        error={editor.errorMessage && `${editor.errorMessage} It wasn't attached.`}
        hint={
          remainingCount > 0 ? undefined : `An expense holds up to ${MAX_RECEIPT_COUNT} receipts.`
        }
      />
      {isCameraOpen && (
        <ReceiptCamera
          remainingCount={remainingCount}
          onCapture={(photo) => void editor.addFiles([photo])}
          onPickPhotos={editor.pickPhotos}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}

function SourceTile({ icon, label }: { icon: IconName; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.card }]}>
      <Icon name={icon} color="primary" />
      <Text variant="control" color="primary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexGrow: 1, flexBasis: 200 },
  source: { flex: 1 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: RECEIPT_TILE_SIZE,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
});
