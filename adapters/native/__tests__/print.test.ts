import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import { print } from "../print";

jest.unmock("expo-file-system");
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_FILE = { uri: "file:///report.pdf", name: "report.pdf", mimeType: "application/pdf" };
const PDF_OPTIONS = {
  html: "<p>Report</p>",
  fileName: "Harbor.pdf",
  pageSize: { width: 595.28, height: 841.89 },
};

beforeEach(() => {
  const renderedFile = new File(Paths.cache, "8f14e45f.pdf");
  renderedFile.create({ overwrite: true });
  renderedFile.write("%PDF-");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });
});

test("the PDF gets the requested file name", async () => {
  const file = await print.createPdf(PDF_OPTIONS);

  expect(file.uri).toMatch(/\/Harbor\.pdf$/);
  expect(await new File(file.uri).text()).toBe("%PDF-");
});

test("the PDF is rendered at the page size in whole points, without text scaling", async () => {
  await print.createPdf(PDF_OPTIONS);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

test("closing the print dialog is not an error", async () => {
  const cancellation = Object.assign(new Error("Incomplete"), { code: "ERR_PRINT_INCOMPLETE" });
  jest.mocked(printAsync).mockRejectedValue(cancellation);

  await expect(print.printPdf(PDF_FILE)).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error("Job failed"));

  await expect(print.printPdf(PDF_FILE)).rejects.toThrow("Job failed");
});
