import { colord } from "colord";
import fc from "fast-check";

import { buildAccents } from "../accents";
import { buildColors, DEFAULT_THEME_COLOR, THEME_COLOR_PRESETS, type ColorName } from "../colors";

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ["primary", "page"],
  ["primary", "card"],
  ["primary", "fill"],
  ["primary", "primaryTint"],
  ["onPrimary", "primary"],
  ["onHeadline", "headline"],
  ["onHeadlineSecondary", "headline"],
  ["secondaryText", "fill"],
  ["text", "selectedSegment"],
  ["success", "successTint"],
  ["warning", "warningTint"],
  ["danger", "dangerTint"],
];

const channel = fc.integer({ min: 0, max: 255 });
const anyColor = fc
  .record({ r: channel, g: channel, b: channel })
  .map((rgb) => colord(rgb).toHex());
const EXTREME_COLORS: [string][] = [["#ffffff"], ["#000000"], ["#ffff00"], ["#808080"]];

describe.each(["light", "dark"] as const)("in %s mode", (scheme) => {
  test.each(TEXT_ON_BACKGROUND)("%s on %s has 4.5:1 for any theme color", (text, background) => {
    fc.assert(
      fc.property(anyColor, (themeColor) => {
        const colors = buildColors(scheme, themeColor);

        expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 300, examples: EXTREME_COLORS },
    );
  });

  test("avatar initials have 4.5:1 on every accent", () => {
    const accents = Object.values(buildAccents(buildColors(scheme, DEFAULT_THEME_COLOR)));

    const contrasts = accents.map(({ text, tint }) => colord(text).contrast(tint));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

test("a theme color with enough contrast is used unchanged", () => {
  expect(buildColors("light", "#2F4FD8").primary).toBe("#2f4fd8");
});

test.each(THEME_COLOR_PRESETS)("$name is not glaring in dark mode", ({ color }) => {
  expect(colord(buildColors("dark", color).primary).luminance()).toBeLessThan(0.5);
});

test("a black theme color leaves the headline card visible in dark mode", () => {
  const { headline, card } = buildColors("dark", "#000000");

  expect(colord(headline).contrast(card)).toBeGreaterThanOrEqual(1.6);
});
