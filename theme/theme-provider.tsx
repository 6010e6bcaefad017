import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { buildAccents, type Accent, type AccentColors } from "./accents";
import { buildColors, DEFAULT_THEME_COLOR, type Colors, type ColorScheme } from "./colors";

export type Appearance = ColorScheme | "system";

type Theme = { scheme: ColorScheme; colors: Colors; accents: Record<Accent, AccentColors> };

function buildTheme(scheme: ColorScheme, themeColor: string): Theme {
  const colors = buildColors(scheme, themeColor);
  return { scheme, colors, accents: buildAccents(colors) };
}

const ThemeContext = createContext(buildTheme("light", DEFAULT_THEME_COLOR));

type ThemeProviderProps = {
  themeColor?: string | null;
  appearance: Appearance;
  children: ReactNode;
};

export function ThemeProvider({ themeColor, appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = useMemo(
    () => buildTheme(scheme, themeColor ?? DEFAULT_THEME_COLOR),
    [scheme, themeColor],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
