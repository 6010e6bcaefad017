import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/theme";

type StackProps = {
  gap?: number;
  direction?: "column" | "row";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Stack({
  gap = spacing.md,
  direction = "column",
  align,
  justify,
  wrap = false,
  style,
  children,
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap,
    flexDirection: direction,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? "wrap" : "nowrap",
  };
  return <View style={[layout, style]}>{children}</View>;
}
