import type { Block } from "../blocks";
import { buildMarkup } from "../markup";
import { paginateItems, type FlowItem } from "../pagination";

function buildBlock(name: string, height: number): Block {
  return { height, content: buildMarkup`${name}` };
}

function buildItem(name: string, height: number, options?: Partial<FlowItem>): FlowItem {
  return { block: buildBlock(name, height), ...options };
}

function listPageContents(items: FlowItem[]): string[][] {
  return paginateItems(items, 100).map((page) => page.map((block) => block.content.source));
}

test("blocks that fill a page exactly add no page", () => {
  expect(listPageContents([buildItem("a", 60), buildItem("b", 40)])).toEqual([["a", "b"]]);
});

test("a block that does not fit starts the next page", () => {
  expect(listPageContents([buildItem("a", 60), buildItem("b", 41)])).toEqual([["a"], ["b"]]);
});

test("a heading moves to the next page with its first row", () => {
  const items = [
    buildItem("a", 70),
    buildItem("heading", 20, { keepsWithNext: true }),
    buildItem("row", 20),
  ];

  expect(listPageContents(items)).toEqual([["a"], ["heading", "row"]]);
});

test("the continuation appears only at the top of a page, and takes up its space", () => {
  const continuation = buildBlock("titles", 30);
  const rows = ["b", "c", "d"].map((name) => buildItem(name, 40, { continuation }));

  expect(listPageContents([buildItem("a", 40), ...rows])).toEqual([
    ["a", "b"],
    ["titles", "c"],
    ["titles", "d"],
  ]);
});

test("a gap is dropped at the top of a page", () => {
  const items = [buildItem("a", 60), buildItem("b", 30, { gapBefore: 20 })];

  expect(listPageContents(items)).toEqual([["a"], ["b"]]);
});

test("a block taller than a page leaves no empty page before it", () => {
  expect(listPageContents([buildItem("a", 150)])).toEqual([["a"]]);
});
