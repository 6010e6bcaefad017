import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SignInBranding } from "@/state/session";
import { radius, spacing, useTheme } from "@/theme";

import { AppMark, MARK_SIZE } from "./app-mark";

const LOGO_HEIGHT = MARK_SIZE - 2 * spacing.md;
const MAXIMUM_LOGO_WIDTH = 220;

/** The tile widens for a wide logo, which would be unreadable in a square. */
function LogoTile({ imageUri, label }: { imageUri: string; label: string }): ReactNode {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(1);
  const width = Math.min(LOGO_HEIGHT * aspectRatio, MAXIMUM_LOGO_WIDTH);
  // Logos are drawn for a white background, in dark mode too.
  return (
    <View style={[styles.logoTile, { backgroundColor: colors.onAccent }]}>
      <Image
        source={imageUri}
        accessibilityLabel={label}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.logo, { width }]}
      />
    </View>
  );
}

/** The logo or the photo of the last session, or else the app's own mark. */
export function BrandMark({ branding }: { branding: SignInBranding | null }): ReactNode {
  if (!branding?.imageUri) return <AppMark />;

  const { imageUri, imageKind, displayName, organizationName } = branding;
  return imageKind === "photo" ? (
    <Image source={imageUri} accessibilityLabel={displayName} style={styles.photo} />
  ) : (
    <LogoTile imageUri={imageUri} label={`${organizationName} logo`} />
  );
}

const styles = StyleSheet.create({
  photo: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.pill },
  logoTile: { padding: spacing.md, borderRadius: 20 },
  logo: { minWidth: LOGO_HEIGHT, height: LOGO_HEIGHT },
});
