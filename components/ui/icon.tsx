import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme, type Accent, type ColorName } from "@/theme";

export type IconName = keyof typeof Feather.glyphMap;

export function isIconName(name: string): name is IconName {
  return name in Feather.glyphMap;
}

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the control around one carries the label for screen readers. */
export function Icon({ name, size = 20, color = "secondaryText" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}

type IconTileProps = { icon: IconName; accent: Accent; filled?: boolean };

export function IconTile({ icon, accent, filled = false }: IconTileProps): ReactNode {
  const { accents, colors } = useTheme();
  const { solid, tint } = accents[accent];
  return (
    <View
      aria-hidden
      style={[filled ? styles.filled : styles.tinted, { backgroundColor: filled ? solid : tint }]}
    >
      <Feather name={icon} size={filled ? 16 : 19} color={filled ? colors.onAccent : solid} />
    </View>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  tinted: { ...centered, width: 38, height: 38, borderRadius: radius.field },
  filled: { ...centered, width: 28, height: 28, borderRadius: 8 },
});
