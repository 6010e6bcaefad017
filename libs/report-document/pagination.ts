import { buildSpacer, type Block } from "./blocks";

/** A block that is never split across pages. */
export interface FlowItem {
  block: Block;
  /** Omitted at the top of a page. */
  gapBefore?: number;
  /** Placed above the block when it starts a page, such as the column titles of its table. */
  continuation?: Block;
  /** Set on a heading, so that it never ends a page. */
  keepsWithNext?: boolean;
}

function measureItem({ block, gapBefore = 0 }: FlowItem): number {
  return gapBefore + block.height;
}

/** Joins each item that keeps with the next into one run. */
function splitIntoRuns(items: FlowItem[]): FlowItem[][] {
  const runs: FlowItem[][] = [];
  for (const item of items) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1)?.keepsWithNext) lastRun.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Returns the blocks of each page. No page is empty. */
export function paginateItems(items: FlowItem[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = 0;

  function appendBlock(block: Block): void {
    page.push(block);
    usedHeight += block.height;
  }

  for (const run of splitIntoRuns(items)) {
    const runHeight = run.reduce((sum, item) => sum + measureItem(item), 0);
    if (pages.length === 0 || usedHeight + runHeight > pageHeight) {
      page = [];
      usedHeight = 0;
      pages.push(page);
    }
    for (const { block, gapBefore, continuation } of run) {
      const isPageEmpty = page.length === 0;
      if (isPageEmpty && continuation) appendBlock(continuation);
      if (!isPageEmpty && gapBefore) appendBlock(buildSpacer(gapBefore));
      appendBlock(block);
    }
  }
  return pages;
}
