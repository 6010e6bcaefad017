import type { ReactNode } from "react";
import { View } from "react-native";

import { spacing, useTheme } from "@/theme";

export function Separator({ inset = false }: { inset?: boolean }): ReactNode {
  const { colors } = useTheme();
  const marginHorizontal = inset ? spacing.lg : 0;
  return <View style={{ height: 1, marginHorizontal, backgroundColor: colors.separator }} />;
}
