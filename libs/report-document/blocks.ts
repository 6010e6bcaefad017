// The document is built from blocks that know their height. Lengths are CSS pixels.
import { buildMarkup, type Markup } from "./markup";
import { estimateLineCount } from "./text-metrics";

export interface Block {
  /** Never less than the rendered height. */
  height: number;
  content: Markup;
}

export const TEXT_STYLES = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: 600 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: 600 },
  lead: { fontSize: 13, lineHeight: 18, fontWeight: 600 },
  strong: { fontSize: 12, lineHeight: 16, fontWeight: 600 },
  body: { fontSize: 12, lineHeight: 16, fontWeight: 400 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: 600 },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: 400 },
} as const;

export type TextStyleName = keyof typeof TEXT_STYLES;

export function buildText(
  text: string,
  styleName: TextStyleName,
  width: number,
  className = "",
): Block {
  if (text.trim() === "") return { height: 0, content: buildMarkup`` };
  const { fontSize, lineHeight } = TEXT_STYLES[styleName];
  return {
    height: estimateLineCount(text, fontSize, width) * lineHeight,
    content: buildMarkup`<div class="${styleName} ${className}">${text}</div>`,
  };
}

export function buildSpacer(height: number): Block {
  return { height, content: buildMarkup`<div style="height:${height}px"></div>` };
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    height: blocks.reduce((sum, block) => sum + block.height, 0),
    content: buildMarkup`${blocks.map((block) => block.content)}`,
  };
}

export interface Cell {
  width: number;
  block: Block;
}

/** Puts cells side by side. The width that they leave is shared between the gaps. */
export function joinCells(cells: Cell[], className = ""): Block {
  const columns = cells.map(
    ({ width, block }) => buildMarkup`<div style="width:${width}px">${block.content}</div>`,
  );
  return {
    height: Math.max(0, ...cells.map(({ block }) => block.height)),
    content: buildMarkup`<div class="cells ${className}">${columns}</div>`,
  };
}

/** Splits `width` into equal columns, and builds one for each item. */
export function buildColumns<Item>(
  items: Item[],
  { width, gap }: { width: number; gap: number },
  buildColumn: (item: Item, columnWidth: number) => Block,
): Block {
  const columnWidth = Math.floor((width - gap * (items.length - 1)) / items.length);
  return joinCells(
    items.map((item) => ({ width: columnWidth, block: buildColumn(item, columnWidth) })),
  );
}

export function padBlock(
  block: Block,
  vertical: number,
  horizontal: number,
  className = "",
): Block {
  const padding = `${vertical}px ${horizontal}px`;
  return {
    height: block.height + 2 * vertical,
    content: buildMarkup`<div class="${className}" style="padding:${padding}">${block.content}</div>`,
  };
}
