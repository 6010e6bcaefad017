import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme, type Accent } from "@/theme";

export function ColorBar({ accent }: { accent: Accent }): ReactNode {
  const { accents } = useTheme();
  return <View style={[styles.bar, { backgroundColor: accents[accent].solid }]} />;
}

const styles = StyleSheet.create({ bar: { width: 4, height: 34, borderRadius: 2 } });
