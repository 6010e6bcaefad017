export { assignDistinctAccents, getAccent, type Accent } from "./accents";
export { THEME_COLOR_PRESETS, TONE_COLORS, type ColorName, type Tone } from "./colors";
export { radius, spacing, TOUCH_TARGET } from "./metrics";
export { ThemeProvider, useTheme, type Appearance } from "./theme-provider";
export { fontAssets, typography, type TextVariant } from "./typography";
