import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { AppMark } from "@/components/auth/app-mark";
import { useTheme } from "@/theme";

export function PrivacyCover(): ReactNode {
  const { colors } = useTheme();
  const cover = (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}>
      <AppMark />
    </View>
  );
  // iOS presents sheets above the root view.
  return Platform.OS === "ios" ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({ cover: { alignItems: "center", justifyContent: "center" } });
