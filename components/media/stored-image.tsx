import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useThumbnailQuery } from "@/hooks/use-files";

type StoredImageProps = Pick<ImageProps, "style" | "contentFit"> & {
  fileKey: string;
  /** Omit it for a decorative image. */
  label?: string;
};

/** A logo or a profile photo. It is transparent until it has loaded, and fills its parent by default. */
export function StoredImage({
  fileKey,
  label = "",
  style = StyleSheet.absoluteFill,
  contentFit = "cover",
}: StoredImageProps): ReactNode {
  const { data: uri } = useThumbnailQuery(fileKey);
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={contentFit}
      recyclingKey={fileKey}
      style={style}
    />
  );
}
