import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { useReceiptPreview, type ReceiptPreview } from "@/hooks/use-receipts";
import { radius, useTheme } from "@/theme";

const DEFAULT_SIZE = 64;
const MIN_LABELED_SIZE = 56;

type ReceiptThumbnailProps = { receiptKey: string; size?: number };

export function ReceiptThumbnail({
  receiptKey,
  size = DEFAULT_SIZE,
}: ReceiptThumbnailProps): ReactNode {
  const preview = useReceiptPreview(receiptKey);
  return (
    <ThumbnailFrame size={size}>
      <PreviewContent preview={preview} size={size} />
    </ThumbnailFrame>
  );
}

export function PreparingThumbnail({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <ThumbnailFrame size={size}>
      <ActivityIndicator color={colors.secondaryText} />
    </ThumbnailFrame>
  );
}

function ThumbnailFrame({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.fill }]}
    >
      {children}
    </View>
  );
}

function PreviewContent({ preview, size }: { preview: ReceiptPreview; size: number }): ReactNode {
  switch (preview.kind) {
    case "image":
      return (
        <Image
          source={preview.uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      );
    case "pdf":
      return (
        <>
          <Icon name="file-text" color="danger" />
          {size >= MIN_LABELED_SIZE && (
            <Text variant="small" color="secondaryText" allowFontScaling={false}>
              PDF
            </Text>
          )}
        </>
      );
    case "unavailable":
      return <Icon name="image" color="muted" />;
    case "loading":
      return null;
  }
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.field,
    overflow: "hidden",
  },
});
