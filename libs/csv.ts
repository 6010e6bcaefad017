import Papa from "papaparse";

export type CsvRows = string[][];

type CsvFileErrorCode = "csv_too_large" | "not_utf8" | "misplaced_quote";

export class CsvFileError extends Error {
  constructor(
    readonly code: CsvFileErrorCode,
    message: string,
    /** The spreadsheet line of the fault, counted from 1. */
    readonly lineNumber?: number,
  ) {
    super(message);
    this.name = "CsvFileError";
  }
}

const MAX_CSV_BYTE_COUNT = 30 * 1024 * 1024;

const BYTE_ORDER_MARK = "\uFEFF";
const DELIMITERS = [",", ";", "\t"];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const CHUNK_LENGTH = 100_000;
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t]*\n/i;

// Text that a spreadsheet would run. Apostrophes before it match too, so that removing one
// apostrophe on import always restores the original. A negative number is not a formula.
const FORMULA = /^'*(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

export function requireCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTE_COUNT) {
    throw new CsvFileError("csv_too_large", `The file exceeds ${MAX_CSV_BYTE_COUNT} bytes.`);
  }
}

export function decodeCsv(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError("not_utf8", "The file is not valid UTF-8.");
  }
}

/**
 * Parses in chunks and yields between them, so that a large file does not block the UI.
 * Empty lines are kept: the index of a row is its spreadsheet line minus 1.
 */
export function parseCsv(text: string, onProgress?: (fraction: number) => void): Promise<CsvRows> {
  // papaparse reads one kind of line end per file, and an edited file can mix them.
  const normalizedText = text.replace(/\r\n?/g, "\n");
  const separatorLine = SEPARATOR_LINE.exec(normalizedText);
  const body = normalizedText.slice(separatorLine?.[0].length);
  const delimiter = separatorLine?.[1] ?? detectDelimiter(body);
  const rows: CsvRows = [];

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(removeSpacesBeforeQuotes(body, delimiter), {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      transform: unescapeFormula,
      chunk: ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        // An error past the last row concerns a row that the chunk cut short, which is parsed again.
        const errorRowIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorRowIndex !== undefined) {
          const lineNumber = rows.length + errorRowIndex + 1;
          reject(
            new CsvFileError(
              "misplaced_quote",
              `Misplaced quote in row ${lineNumber}.`,
              lineNumber,
            ),
          );
          parser.abort();
          return;
        }
        data.forEach((row) => rows.push(row));
        onProgress?.(meta.cursor / Math.max(body.length, 1));
        parser.pause();
        setTimeout(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });
}

export function writeCsv(rows: CsvRows): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA });
}

/**
 * Returns the delimiter under which the most rows have the same cell count. papaparse's own guess
 * prefers the comma when a semicolon file has title rows and decimal commas.
 */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rowCounts = new Map<number, number>();
    const { data } = Papa.parse<string[]>(removeSpacesBeforeQuotes(sample, delimiter), {
      delimiter,
    });
    for (const { length } of data.filter((row) => row.length > 1)) {
      rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
    }
    return [...rowCounts].map(([cellCount, rowCount]) => ({ delimiter, cellCount, rowCount }));
  });
  candidates.sort((a, b) => b.rowCount - a.rowCount || b.cellCount - a.cellCount);
  return candidates[0]?.delimiter ?? ",";
}

/** papaparse treats a quote as plain text when a space precedes it, as in `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) {
    return text;
  }
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "g");
  return text.replace(quotedCell, "$1$2");
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
