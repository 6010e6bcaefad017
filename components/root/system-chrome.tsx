import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { Appearance } from "react-native";

import { usePreferences } from "@/hooks/use-preferences";
import { useTheme } from "@/theme";

/** Applies the theme to what the system and the navigators draw, and ends the splash screen. */
export function SystemChrome({ children }: PropsWithChildren): ReactNode {
  const { colors, scheme } = useTheme();
  const { appearance } = usePreferences();

  useEffect(() => SplashScreen.hide(), []);

  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  // Alerts, menus, the keyboard and the tab bar follow this. react-native-web does not have it.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    const { primary, page: background, card, text, separator: border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border },
    };
  }, [colors, scheme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </NavigationThemeProvider>
  );
}
