/** HTML that is safe to insert. Only the `buildMarkup` tag creates it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = Markup | Markup[] | string | number | null;

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function serializeValue(value: Interpolation | undefined): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildMarkup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join("") };
}
