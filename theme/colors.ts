import { colord, extend } from "colord";
import lchPlugin from "colord/plugins/lch";

import { blendColor, ensureContrast } from "./contrast";

extend([lchPlugin]);

export const DEFAULT_THEME_COLOR = "#2F4FD8";

export const THEME_COLOR_PRESETS = [
  { name: "Cobalt", color: DEFAULT_THEME_COLOR },
  { name: "Ocean", color: "#0A6CB5" },
  { name: "Teal", color: "#0B756A" },
  { name: "Forest", color: "#2B7336" },
  { name: "Bronze", color: "#8A6116" },
  { name: "Rust", color: "#B4470E" },
  { name: "Crimson", color: "#BE1E3C" },
  { name: "Magenta", color: "#B0257F" },
  { name: "Violet", color: "#6D3FD6" },
  { name: "Slate", color: "#475569" },
];

export type ColorScheme = "light" | "dark";

const WHITE = "#FFFFFF";
const BLACK = "#000000";
/** In HSL, which keeps the hue: deep colors turn pastel in dark mode. */
const PASTEL_MINIMUM_LIGHTNESS = 76;
/** In LCH, which is perceptual: at one HSL lightness, green is far brighter than blue. */
const PASTEL_MAXIMUM_BRIGHTNESS = 74;
/** Keeps a near-black headline card or switch distinct from the dark surface below it. */
const SURFACE_CONTRAST = 1.6;

const FIXED_COLORS = {
  light: {
    page: "#F2F2F7",
    card: WHITE,
    fill: "#EBEBF0",
    selectedSegment: WHITE,
    text: "#111114",
    secondaryText: "#66666D",
    muted: "#8E8E96",
    separator: "#E2E2E8",
    success: "#1B7334",
    successTint: "#E2F4E6",
    warning: "#9A4A00",
    warningTint: "#FFF0DC",
    danger: "#C4111F",
    dangerTint: "#FFE6E6",
    onAccent: WHITE,
  },
  dark: {
    page: BLACK,
    card: "#1C1C1E",
    fill: "#2C2C2E",
    selectedSegment: "#545458",
    text: WHITE,
    secondaryText: "#A6A6AD",
    muted: "#8E8E96",
    separator: "#333336",
    success: "#4CD673",
    successTint: "#12301B",
    warning: "#FFB04A",
    warningTint: "#3A2508",
    danger: "#FF7A73",
    dangerTint: "#421414",
    onAccent: WHITE,
  },
};

export type Colors = (typeof FIXED_COLORS)["light"] & {
  primary: string;
  primaryTint: string;
  onPrimary: string;
  headline: string;
  headlineShadow: string;
  onHeadline: string;
  onHeadlineSecondary: string;
};

export type ColorName = keyof Colors;

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger";

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "secondaryText", background: "fill" },
  primary: { foreground: "primary", background: "primaryTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
};

function toPastel(color: string): string {
  const { h, s, l } = colord(color).toHsl();
  const pastel = colord({
    h,
    s: Math.min(s * 1.4, 100),
    l: Math.max(l, PASTEL_MINIMUM_LIGHTNESS),
  }).toLch();
  return colord({ ...pastel, l: Math.min(pastel.l, PASTEL_MAXIMUM_BRIGHTNESS) }).toHex();
}

/** Derives the palette from `themeColor` so that every text color keeps a contrast of 4.5. */
export function buildColors(scheme: ColorScheme, themeColor: string): Colors {
  const fixed = FIXED_COLORS[scheme];
  const isDark = scheme === "dark";
  const deepColor = ensureContrast(themeColor, [FIXED_COLORS.light.fill]);
  const primaryTint = isDark
    ? blendColor(deepColor, "#141418", 0.28)
    : blendColor(deepColor, WHITE, 0.11);
  const headline = isDark ? ensureContrast(deepColor, [fixed.card], SURFACE_CONTRAST) : deepColor;
  const surfaces = [fixed.page, fixed.card, fixed.fill, primaryTint];

  return {
    ...fixed,
    primary: ensureContrast(isDark ? toPastel(themeColor) : deepColor, surfaces),
    primaryTint,
    onPrimary: isDark ? blendColor(deepColor, BLACK, 0.2) : WHITE,
    headline,
    headlineShadow: colord(deepColor).alpha(0.24).toHex(),
    onHeadline: WHITE,
    onHeadlineSecondary: ensureContrast(blendColor(WHITE, headline, 0.84), [headline]),
  };
}
