import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme";

export const MARK_SIZE = 84;

/** The app icon, in the theme color. */
export function AppMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={colors.headline} />
      <G fill="none" stroke={colors.onHeadline} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={50} cy={50} r={27} strokeWidth={8} opacity={0.35} />
        <Path d="M50 23a27 27 0 1 1-27 27" strokeWidth={8} />
        <Path d="M50 38.5V51l9 6" strokeWidth={5.5} />
      </G>
    </Svg>
  );
}
