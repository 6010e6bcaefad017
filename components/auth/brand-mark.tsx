import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SignInBranding } from "@/state/session";
import { radius, spacing, useTheme } from "@/theme";

import { AppMark, MARK_SIZE } from "./app-mark";

/** The logo or the photo of the last session, or else the app's own mark. */
export function BrandMark({ branding }: { branding: SignInBranding | null }): ReactNode {
  const { colors } = useTheme();
  if (!branding?.imageUri) return <AppMark />;

  const { imageUri, imageKind, displayName, organizationName } = branding;
  if (imageKind === "photo") {
    return <Image source={imageUri} accessibilityLabel={displayName} style={styles.photo} />;
  }
  // Logos are drawn for a white background, in dark mode too.
  return (
    <View style={[styles.logoTile, { backgroundColor: colors.onAccent }]}>
      <Image
        source={imageUri}
        accessibilityLabel={`${organizationName} logo`}
        contentFit="contain"
        style={styles.logo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.pill },
  logoTile: { width: MARK_SIZE, height: MARK_SIZE, padding: spacing.sm, borderRadius: 20 },
  logo: { flex: 1, borderRadius: radius.field },
});
