import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { buildColors } from "@/theme/colors";

import { TEXT_STYLES } from "./blocks";
import type { DocumentBrand } from "./brand";
import { buildMarkup, type Markup } from "./markup";
import { getPageHeight, getPageWidth, PAGE_MARGIN, type PaperSize } from "./paper";

extend([a11yPlugin]);

/** The gray space around each page on screen. */
export const SCREEN_GAP = 24;
export const HEADER_MARGIN = 44;
export const FOOTER_MARGIN = 36;
export const LOGO_SIZE = { maxWidth: 140, height: 36 };

/** A brighter brand color would vanish on white paper, so shapes use a deeper shade of it. */
const MAX_FILL_BRIGHTNESS = 0.88;

function chooseTextColor(background: string): string {
  return colord("#fff").isReadable(background) ? "#fff" : "#000";
}

function renderFontFace(base64: string, weight: number): Markup {
  return buildMarkup`@font-face { font-family: Report; font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64}); }`;
}

export function renderStyleSheet(brand: DocumentBrand, paper: PaperSize): Markup {
  const colors = buildColors("light", brand.primaryColor);
  const isBrandPale = colord(brand.primaryColor).brightness() > MAX_FILL_BRIGHTNESS;
  const fillColor = isBrandPale ? colors.headline : brand.primaryColor;
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { fontSize, lineHeight, fontWeight }]) =>
      buildMarkup`.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px;
        font-weight: ${fontWeight}; }`,
  );

  return buildMarkup`
${renderFontFace(brand.fontFiles.regular, 400)}
${renderFontFace(brand.fontFiles.semibold, 600)}
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none; }
body { margin: 0; color: ${colors.text}; font-family: Report, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere; }
${textRules}

.page { position: relative; width: ${getPageWidth(paper)}px; min-height: ${getPageHeight(paper)}px;
  padding: ${HEADER_MARGIN}px ${PAGE_MARGIN}px 0; background: ${colors.card}; }
.page + .page { page-break-before: always; }
footer { position: absolute; left: ${PAGE_MARGIN}px; right: ${PAGE_MARGIN}px;
  bottom: ${FOOTER_MARGIN}px; }
@media screen {
  body { background: ${colors.separator}; }
  .page { margin: ${SCREEN_GAP}px; border-radius: 6px; box-shadow: 0 2px 12px rgba(0, 0, 0, 0.12); }
}

.cells { display: flex; justify-content: space-between; }
.trailing { justify-content: flex-end; }
.centered { align-items: center; }
.identity { display: flex; align-items: center; }
.logo { flex: none; max-width: ${LOGO_SIZE.maxWidth}px; height: ${LOGO_SIZE.height}px;
  margin-right: 12px; object-fit: contain; }
.rule { height: 2px; background: ${brand.primaryColor}; }
.title, .heading { letter-spacing: -0.02em; }
.muted { color: ${colors.secondaryText}; }
.accent { color: ${colors.primary}; }
.warning { color: ${colors.warning}; }
.right { text-align: right; }
.center { text-align: center; }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }

.summary { border-radius: 12px; color: ${chooseTextColor(fillColor)}; background: ${fillColor}; }
.summary-value { font-weight: 600; letter-spacing: -0.02em; white-space: nowrap; }
.panel { border-radius: 12px; background: ${colors.page}; }
.meter { display: flex; overflow: hidden; border-radius: 4px; background: ${colors.fill}; }
.meter div { background: ${fillColor}; }
svg { display: block; overflow: visible; }
svg text { font-size: 11px; fill: ${colors.secondaryText}; }
svg line { stroke: ${colors.separator}; }
svg rect { fill: ${fillColor}; }

.row { border-top: 1px solid ${colors.separator}; }
.group { border-radius: 5px; background: ${colors.primaryTint}; }
.group + .row { border-top-color: transparent; }
.total { border-top: 1px solid ${colors.text}; }
.receipt { display: flex; align-items: center; justify-content: center; }
.receipt img { max-width: calc(100% - 24px); max-height: calc(100% - 24px); }
`;
}
