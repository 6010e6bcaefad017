import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConsumedInset } from "@/adapters/consumed-inset";
import { radius, spacing, useTheme } from "@/theme";

export function SheetFrame({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View
      style={{ flex: 1, paddingTop, backgroundColor: scheme === "dark" ? "#2C2C2E" : "#1A1A1C" }}
    >
      <View style={[styles.sheet, { backgroundColor: colors.page }]}>
        <ConsumedInset edge="top">{children}</ConsumedInset>
        <View style={[styles.grabber, { backgroundColor: colors.muted }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: radius.headline,
    borderTopRightRadius: radius.headline,
  },
  grabber: {
    position: "absolute",
    top: 6,
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
});
