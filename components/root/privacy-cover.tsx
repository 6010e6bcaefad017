import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/auth/app-mark";
import { useTheme } from "@/theme";

export function PrivacyCover(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.page }]}>
      <AppMark />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "center" },
});
