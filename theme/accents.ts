import type { Colors } from "./colors";
import { blendColor, ensureContrast } from "./contrast";

export type Accent = "teal" | "violet" | "orange" | "blue" | "pink" | "gray";

export type AccentColors = {
  /** For bars, charts and filled tiles. */
  solid: string;
  /** The background of tiles and avatars. */
  tint: string;
  /** For text on the tint. */
  text: string;
};

const IDENTITY_ACCENTS: Accent[] = ["teal", "violet", "orange", "blue", "pink"];

export function buildAccents(colors: Colors): Record<Accent, AccentColors> {
  const buildAccent = (solid: string): AccentColors => {
    const tint = blendColor(solid, colors.card, 0.14);
    return { solid, tint, text: ensureContrast(solid, [tint]) };
  };
  return {
    teal: buildAccent("#0E9384"),
    violet: buildAccent("#8B5CF6"),
    orange: buildAccent("#E0700F"),
    blue: buildAccent("#2383E2"),
    pink: buildAccent("#DB3B86"),
    gray: buildAccent("#77777F"),
  };
}

/** Returns the same accent for the same `id` on every screen and device. */
export function getAccent(id: string): Accent {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521, 0);
  return IDENTITY_ACCENTS[hash % IDENTITY_ACCENTS.length] ?? "gray";
}

/**
 * For the segments of one bar, which color alone tells apart. An id keeps its own accent unless
 * an earlier id has it. Ids beyond the palette are gray.
 */
export function assignDistinctAccents(ids: string[]): (id: string) => Accent {
  const accentsById = new Map<string, Accent>();
  const isFree = (accent: Accent): boolean => ![...accentsById.values()].includes(accent);
  for (const id of ids) {
    if (isFree(getAccent(id))) accentsById.set(id, getAccent(id));
  }
  for (const id of ids) {
    if (!accentsById.has(id)) accentsById.set(id, IDENTITY_ACCENTS.find(isFree) ?? "gray");
  }
  return (id) => accentsById.get(id) ?? "gray";
}
