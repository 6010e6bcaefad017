import type { ReportFont } from "@/api/generated/types.gen";
import { buildExpenseRow, buildReport, buildTimeRow } from "@/testing/report-factory";

import { expect, signIn, test } from "./support";
import { renderPage, type PageImage, type Pdf } from "./support/pdf";
import { buildLongNoteReport, previewReport, readPageTexts, sharePdf } from "./support/reports";

const BRANDING = {
  font: "inter",
  primaryColor: "#0F766E",
  headerText: "12 Harbor Road",
  footerText: "Registered in Oregon",
};
const MARGIN_POINTS = 24;

function countInkInMargins({ width, height, colors }: PageImage): number {
  return colors.filter((color, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    return color !== "#FFFFFF" && Math.min(x, y, width - 1 - x, height - 1 - y) < MARGIN_POINTS;
  }).length;
}

/** A page that overflowed would push its footer onto a sheet of its own. */
function expectHeaderAndFooterOnEveryPage(pageTexts: string[]): void {
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain("12 Harbor Road");
    expect(text).toContain(`Registered in Oregon Page ${index + 1} of ${pageTexts.length}`);
  }
}

function listMarkers(text: string, name: "start" | "end"): string[] {
  return [...text.matchAll(new RegExp(`${name}_(\\d+)`, "g"))].map((match) => match[1]!);
}

test.beforeEach(async ({ page, organization }) => {
  await organization.administrator.api.put("/branding", BRANDING);
  await signIn(page, organization.administrator);
});

for (const rowCount of [0, 3]) {
  test(`a report of ${rowCount} rows is one page`, async ({ page }) => {
    await previewReport(page, buildLongNoteReport(rowCount));

    expect(readPageTexts(await sharePdf(page))).toHaveLength(1);
  });
}

test.describe("a report of 120 rows", () => {
  let pdf: Pdf;

  test.beforeEach(async ({ page }) => {
    await previewReport(page, buildLongNoteReport(120));
    pdf = await sharePdf(page);
  });

  test("has the header, the footer and the page number on every page", () => {
    const pageTexts = readPageTexts(pdf);

    expect(pageTexts.length).toBeGreaterThan(4);
    expectHeaderAndFooterOnEveryPage(pageTexts);
  });

  test("leaves the margins of every page empty", async () => {
    const images = await Promise.all(pdf.pages.map(renderPage));

    expect(new Set(images.map(countInkInMargins))).toEqual(new Set([0]));
  });

  test("prints each row once and whole", () => {
    const pageTexts = readPageTexts(pdf);
    const startsByPage = pageTexts.map((text) => listMarkers(text, "start"));

    expect(startsByPage.flat()).toHaveLength(120);
    expect(pageTexts.map((text) => listMarkers(text, "end"))).toEqual(startsByPage);
  });

  test("ends on the page with the last total", () => {
    expect(readPageTexts(pdf).at(-1)).toContain("Total expenses $1,650.00");
  });
});

test("no page of a 2,000-row report overflows", async ({ page }) => {
  test.slow();
  await previewReport(page, buildLongNoteReport(2000));

  const pageTexts = readPageTexts(await sharePdf(page));

  expect(listMarkers(pageTexts.join(), "end")).toHaveLength(2000);
  expectHeaderAndFooterOnEveryPage(pageTexts);
});

const FONT_NAMES: Record<ReportFont, string> = {
  inter: "Inter",
  dmSans: "DMSans",
  sourceSerif: "SourceSerif",
};

for (const [font, fontName] of Object.entries(FONT_NAMES)) {
  test(`no page overflows with the widest text in ${fontName}`, async ({ page, organization }) => {
    await organization.administrator.api.put("/branding", { ...BRANDING, font });
    const samples = ["W", "MOD ", "mow ", "bdgq ", "0", "東", "Жю ", "🧾", "a\n"];
    const rows = samples.flatMap((sample) => {
      const fillText = (length: number) => sample.repeat(length / [...sample].length);
      const columns = { userName: fillText(200), note: fillText(sample === "🧾" ? 1000 : 2000) };
      return [
        buildTimeRow({ ...columns, taskTitle: fillText(200) }),
        buildExpenseRow({ ...columns, merchantName: fillText(200), baseAmount: "999999999999.99" }),
      ];
    });
    await previewReport(page, buildReport(rows));

    const pdf = await sharePdf(page);

    expect(
      pdf.bytes
        .toString("latin1")
        .match(/\/BaseFont \S+/g)
        ?.join(),
    ).toContain(fontName);
    // An overflow would add a sheet. Later pages are unreadable where no font has the emoji.
    expect(readPageTexts(pdf)[0]).toContain(`Page 1 of ${pdf.pages.length}`);
  });
}

test.describe("on a German phone", () => {
  test.use({ locale: "de-DE" });

  test("the paper is A4", async ({ page }) => {
    await previewReport(page, buildLongNoteReport(3));

    const { originalWidth, originalHeight } = (await sharePdf(page)).pages[0]!.getOriginalSize();

    expect([originalWidth, originalHeight]).toEqual([
      expect.closeTo(595, -0.5),
      expect.closeTo(842, -0.5),
    ]);
  });
});
