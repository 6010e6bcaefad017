import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

const TEXT_CONTRAST = 4.5;

/** Returns the opaque color that `color` at `opacity` shows over `background`. */
export function blendColor(color: string, background: string, opacity: number): string {
  const front = colord(color).toRgb();
  const back = colord(background).toRgb();
  const blendChannel = (channel: "r" | "g" | "b"): number =>
    front[channel] * opacity + back[channel] * (1 - opacity);
  return colord({ r: blendChannel("r"), g: blendChannel("g"), b: blendChannel("b") }).toHex();
}

/**
 * Darkens `color` (or lightens it, when the backgrounds are dark) until it has `minimumContrast`
 * against every background. The backgrounds must be all light or all dark.
 */
export function ensureContrast(
  color: string,
  backgrounds: string[],
  minimumContrast = TEXT_CONTRAST,
): string {
  const original = colord(color);
  const direction = backgrounds.every((background) => colord(background).isDark()) ? 1 : -1;
  for (let percent = 0; percent < 100; percent += 1) {
    const candidate = colord(original.lighten((direction * percent) / 100).toHex());
    if (backgrounds.every((background) => candidate.contrast(background) >= minimumContrast)) {
      return candidate.toHex();
    }
  }
  return direction === 1 ? "#ffffff" : "#000000";
}
