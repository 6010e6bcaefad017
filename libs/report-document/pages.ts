import { buildSpacer, buildText, joinCells, stackBlocks, type Block } from "./blocks";
import type { DocumentBrand } from "./brand";
import { buildMarkup } from "./markup";
import { paginateItems, type FlowItem } from "./pagination";
import { getContentWidth, getPageHeight, getPageWidth, type PaperSize } from "./paper";
import {
  FOOTER_MARGIN,
  HEADER_MARGIN,
  LOGO_SIZE,
  renderStyleSheet,
  SCREEN_GAP,
} from "./style-sheet";

const MAX_BRAND_TEXT_LINES = 4;
const GAP_ABOVE_FOOTER = 20;
const PAGE_NUMBER_WIDTH = 110;
const CELL_GAP = 16;

/** Keeps the line breaks of a short address, and runs a longer text together. */
function buildBrandText(text: string, width: number, className: string): Block {
  const lines = text.split("\n").filter((line) => line.trim() !== "");
  const paragraphs = lines.length > MAX_BRAND_TEXT_LINES ? [lines.join(" · ")] : lines;
  return stackBlocks(paragraphs.map((line) => buildText(line, "caption", width, className)));
}

function buildIdentity(brand: DocumentBrand, width: number): Block {
  const nameWidth = brand.logoDataUri ? width - LOGO_SIZE.maxWidth - CELL_GAP : width;
  const name = buildText(brand.organizationName, "lead", nameWidth);
  const logo =
    brand.logoDataUri && buildMarkup`<img class="logo" alt="" src="${brand.logoDataUri}">`;
  return {
    height: Math.max(name.height, logo ? LOGO_SIZE.height : 0),
    content: buildMarkup`<div class="identity">${logo}${name.content}</div>`,
  };
}

function buildHeader(brand: DocumentBrand, width: number): Block {
  const cellWidth = (width - CELL_GAP) / 2;
  const cells = [
    { width: cellWidth, block: buildIdentity(brand, cellWidth) },
    { width: cellWidth, block: buildBrandText(brand.headerText, cellWidth, "muted right") },
  ];
  const rule = { height: 2, content: buildMarkup`<div class="rule"></div>` };
  return stackBlocks([joinCells(cells, "centered"), buildSpacer(12), rule, buildSpacer(24)]);
}

function buildFooter(brand: DocumentBrand, width: number, pageLabel: string): Block {
  const textWidth = width - PAGE_NUMBER_WIDTH - CELL_GAP;
  const pageNumber = buildText(pageLabel, "caption", PAGE_NUMBER_WIDTH, "muted right");
  return joinCells([
    { width: textWidth, block: buildBrandText(brand.footerText, textWidth, "muted") },
    { width: PAGE_NUMBER_WIDTH, block: pageNumber },
  ]);
}

/**
 * Returns a self-contained HTML document. Each page is a block with its own header and footer,
 * because neither phone's print engine can repeat them.
 */
export function renderPages(
  title: string,
  items: FlowItem[],
  brand: DocumentBrand,
  paper: PaperSize,
): string {
  const width = getContentWidth(paper);
  const header = buildHeader(brand, width);
  const footerHeight = GAP_ABOVE_FOOTER + buildFooter(brand, width, "Page").height + FOOTER_MARGIN;
  const bodyHeight = getPageHeight(paper) - HEADER_MARGIN - header.height - footerHeight;

  const pages = paginateItems(items, bodyHeight).map((blocks, index, { length: pageCount }) => {
    const footer = buildFooter(brand, width, `Page ${index + 1} of ${pageCount}`);
    return buildMarkup`<section class="page" style="padding-bottom:${footerHeight}px">
<header>${header.content}</header>
<div>${stackBlocks(blocks).content}</div>
<footer>${footer.content}</footer>
</section>`;
  });

  return buildMarkup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${getPageWidth(paper) + 2 * SCREEN_GAP}">
<title>${title}</title>
<style>${renderStyleSheet(brand, paper)}</style>
</head>
<body>${pages}</body>
</html>`.source;
}
