import type { Report } from "@/api/generated/types.gen";
import { buildExpenseRow, buildReport, buildTimeRow } from "@/testing/report-factory";

import type { DocumentBrand } from "../brand";
import { A4, choosePaperSize, LETTER } from "../paper";
import { renderReportDocument, type ReportDocument } from "../report-document";

const BRAND: DocumentBrand = {
  organizationName: "Northwind",
  headerText: "12 Harbor Road",
  footerText: "Thank you",
  primaryColor: "#0F766E",
  logoDataUri: "data:image/png;base64,TE9HTw==",
  fontFiles: { regular: "UkVH", semibold: "U0VNSQ==" },
};

function renderHtml(report: Report, overrides: Partial<ReportDocument> = {}): string {
  const defaults = { brand: BRAND, paper: A4, authorName: "Maya", issueDate: "2026-04-01" };
  return renderReportDocument({ report, receiptImages: null, ...defaults, ...overrides });
}

/** The visible text, with one space between elements. */
function renderText(report: Report, overrides: Partial<ReportDocument> = {}): string {
  const body = renderHtml(report, overrides).split("<body>")[1] ?? "";
  return body.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
}

test("no text of a user becomes markup", () => {
  const text = '"><script>x</script>';
  const columns = { userName: text, note: text, projectName: text };
  const rows = [
    buildTimeRow({ ...columns, taskTitle: text }),
    buildExpenseRow({ ...columns, merchantName: text, typeName: text }),
  ];
  const report = buildReport(rows, {
    project: { id: "1", name: text, customerName: text, customerEmail: null },
    userName: text,
    branchName: text,
    taskStatuses: [{ name: text, closed: true, taskCount: 1 }],
  });
  const brand = { ...BRAND, organizationName: text, headerText: text, footerText: text };

  expect(renderHtml(report, { brand, authorName: text })).not.toContain("<script>");
});

test("the fonts and the logo are embedded, and nothing else is referenced", () => {
  const references = renderHtml(buildReport([])).match(/(?<=url\(|src="|href=")[^)"]+/g);

  expect(references).toEqual([
    "data:font/ttf;base64,UkVH",
    "data:font/ttf;base64,U0VNSQ==",
    "data:image/png;base64,TE9HTw==",
  ]);
});

test("a foreign expense shows its original amount, rate and base amount", () => {
  expect(renderText(buildReport([buildExpenseRow()]))).toContain(
    "Brasserie Nord €50.00 1.10 $55.00",
  );
});

test("a trip shows its distance and rate", () => {
  const trip = buildExpenseRow({
    currency: "USD",
    distance: "120.00",
    distanceUnit: "km",
    mileageRate: "0.5000",
    baseAmount: "60.00",
  });

  expect(renderText(buildReport([trip]))).toContain("120 km $0.50 $60.00");
});

test("a time row shows its hours, rate and amount", () => {
  const row = buildTimeRow({ minutes: 30, hourlyRate: "32.25", billableAmount: "16.13" });

  expect(renderText(buildReport([row]))).toContain("Lighting plan 0:30 $32.25 $16.13");
});

test("totals are the server's, not a sum of the rows", () => {
  const report = buildReport([buildExpenseRow()]);
  report.expenses!.totals.amount = "77.00";

  expect(renderText(report)).toContain("Total expenses $77.00");
});

test("a submitted entry is marked, and counted under the figures", () => {
  const text = renderText(buildReport([buildTimeRow({ isSubmitted: true })]));

  expect(text).toContain("$120.00 Submitted");
  expect(text).toContain("Includes 1 submitted entry not yet approved.");
});

test("a chosen attribute is a column", () => {
  const report = buildReport([buildTimeRow({ attributes: { room: "Lobby" } })]);
  report.time!.attributes = [{ id: "room", name: "Room", type: "text" }];

  expect(renderText(report)).toMatch(/Task Room Hours .* Lighting plan Lobby 1:30/);
});

test("a report without rows shows its subtotals", () => {
  const text = renderText({ ...buildReport([buildTimeRow()]), rows: [] });

  expect(text).toContain("Person Hours Amount Jonas Thiel 1:30 $120.00 Total time 1:30 $120.00");
});

test("a subtotal is printed once when its group spans pages", () => {
  const rows = [...Array(80).fill(buildTimeRow()), buildTimeRow({ userName: "Zoe" })];

  const text = renderText(buildReport(rows));

  expect(text).toContain("Jonas Thiel, continued");
  expect(text.match(/\$9,600\.00/g)).toHaveLength(1);
});

test("an empty report says so", () => {
  expect(renderText(buildReport([]))).toContain("There are no entries to report for this period.");
});

test("the appendix counts the receipts that it cannot show", () => {
  const receipts = [
    { key: "photo", isImage: true },
    { key: "pdf", isImage: false },
  ];
  const receiptImages = { photo: "data:image/jpeg;base64,AA==" };

  const text = renderText(buildReport([buildExpenseRow({ receipts })]), { receiptImages });

  expect(text).toContain("Receipts 1 of 2 not shown here, but kept on file. 1. Brasserie Nord");
});

test.each([
  ["US", LETTER],
  ["MX", LETTER],
  ["DE", A4],
  [null, A4],
])("the paper follows the region %s", (regionCode, expectedPaper) => {
  expect(choosePaperSize(regionCode)).toBe(expectedPaper);
});
