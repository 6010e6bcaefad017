import fc from "fast-check";

import { decodeCsv, parseCsv, requireCsvSize, writeCsv } from "../csv";

const ROWS = [
  ["Date", "Note", "Amount"],
  ["2026-03-04", "Tickets, return", "12,50"],
];

function readFile(text: string): Promise<string[][]> {
  return parseCsv(decodeCsv(new TextEncoder().encode(text)));
}

describe("reading a file", () => {
  it.each([
    ["commas", 'Date,Note,Amount\n2026-03-04,"Tickets, return","12,50"'],
    ["semicolons", "Date;Note;Amount\n2026-03-04;Tickets, return;12,50"],
    ["tabs", "Date\tNote\tAmount\n2026-03-04\tTickets, return\t12,50"],
    ["a byte order mark", "\uFEFFDate;Note;Amount\n2026-03-04;Tickets, return;12,50"],
    ["Windows line ends", "Date;Note;Amount\r\n2026-03-04;Tickets, return;12,50"],
    ["old Mac line ends", "Date;Note;Amount\r2026-03-04;Tickets, return;12,50"],
    ["a sep= line", "sep=|\r\nDate|Note|Amount\n2026-03-04|Tickets, return|12,50"],
    ["spaces before quotes", 'Date,Note,Amount\n2026-03-04, "Tickets, return", "12,50"'],
  ])("gives the same rows for %s", async (_, text) => {
    expect(await readFile(text)).toEqual(ROWS);
  });

  it("finds the semicolons below a title with a comma", async () => {
    const rows = await readFile("Expenses, March\n\nDate;Note;Amount\n2026-03-04;Taxi;12,50");

    expect(rows[3]).toEqual(["2026-03-04", "Taxi", "12,50"]);
  });

  it("keeps empty lines, so that an index gives the spreadsheet line", async () => {
    expect(await readFile("a,b\n\n1,2")).toEqual([["a", "b"], [""], ["1", "2"]]);
  });

  it("gives no rows for an empty file", async () => {
    expect(await readFile("")).toEqual([]);
  });

  it("names the line of a quote that is never closed", async () => {
    await expect(readFile('a,b\n1,2\n3,"four\n5,6')).rejects.toMatchObject({
      code: "misplaced_quote",
      lineNumber: 3,
    });
  });

  it("refuses bytes that are not UTF-8", () => {
    const latin1Bytes = new Uint8Array([0x43, 0x61, 0x66, 0xe9, 0x0a]);

    expect(() => decodeCsv(latin1Bytes)).toThrow(expect.objectContaining({ code: "not_utf8" }));
  });

  it("refuses one byte more than 30 MB", () => {
    expect(() => requireCsvSize(30 * 1024 * 1024 + 1)).toThrow(
      expect.objectContaining({ code: "csv_too_large" }),
    );
  });
});

describe("reading a large file", () => {
  const rows = Array.from({ length: 50_000 }, (_, index) => [`${index}`, `a "b",\nc ${index}`]);

  it("keeps every row across chunk boundaries", async () => {
    expect(JSON.stringify(await readFile(writeCsv(rows)))).toBe(JSON.stringify(rows));
  });

  it("lets timers run before it finishes", async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer);

    await readFile(writeCsv(rows));

    expect(onTimer).toHaveBeenCalled();
  });
});

describe("writing a file", () => {
  it("starts with a byte order mark, so that Excel reads UTF-8", () => {
    expect(writeCsv([["Café Müller"]])).toBe("\uFEFFCafé Müller");
  });

  it.each(["=1+1", "+49 30 1234", "-cmd", "@SUM(A1)"])("keeps %s as text", (cell) => {
    expect(writeCsv([[cell]])).toBe(`\uFEFF"'${cell}"`);
  });

  it("keeps a negative number as a number", () => {
    expect(writeCsv([["-5.25"]])).toBe("\uFEFF-5.25");
  });

  it("reads back as the same cells", async () => {
    const character = fc.constantFrom(..."=+-@'\",;\t\n 1.aé東😀");
    const cell = fc.string({ unit: character, maxLength: 6 });

    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { maxLength: 5 }), async (records) => {
        const rows = [["Name", "Email", "ID"], ...records];
        expect(await readFile(writeCsv(rows))).toEqual(rows);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
