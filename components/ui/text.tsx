import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, useTheme, type ColorName, type TextVariant } from "@/theme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives every digit the same width, so that figures line up and a clock does not jitter. */
  tabular?: boolean;
};

const DISPLAY_FONT_SIZE = 22;

export function Text({
  variant = "body",
  color = "text",
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      // Display sizes grow less than body text, as the system's own large titles do.
      maxFontSizeMultiplier={font.fontSize >= DISPLAY_FONT_SIZE ? 1.4 : 2}
      style={[
        font,
        { color: colors[color], textAlign: align },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...textProps}
    />
  );
}
