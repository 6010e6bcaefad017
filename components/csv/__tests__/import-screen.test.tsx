import { fireEvent, screen } from "@testing-library/react-native";

import type { CurrentUser, ImportResult } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { createRefusal, type RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ImportScreen } from "../import-screen";

const FILE_TEXT = "March\nDate,Sum\n2026-03-04,5\n2026-03-05,lots";

function buildResult(overrides?: Partial<ImportResult>): ImportResult {
  return {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    errors: [{ rowNumber: 2, lineNumber: 4, field: "amount", code: "invalid_number" }],
    headerLineNumber: 2,
    totalsLineNumbers: [],
    fields: [
      { key: "date", label: "Date" },
      { key: "amount", label: "Amount" },
    ],
    columns: [
      { header: "Date", field: "date", sample: "2026-03-04" },
      { header: "Sum", field: "amount", sample: "5" },
    ],
    missingRecords: [],
    previewRows: [],
    ...overrides,
  };
}

type Setup = {
  content?: string | Uint8Array<ArrayBuffer>;
  onImport?: RouteHandler;
  user?: Partial<CurrentUser>;
};

async function chooseFile({
  content = FILE_TEXT,
  onImport = () => buildResult(),
  user,
}: Setup = {}) {
  const adapters = createFakeAdapters();
  const file = await adapters.files.writeTemporaryFile("march.csv", "text/csv", content);
  jest.mocked(adapters.documentPicker.pickDocument).mockResolvedValue(file);
  const { api } = await renderScreen(<ImportScreen entity="expense" />, {
    adapters,
    currentUser: buildCurrentUser(user),
    handlers: { "POST /csv/import": onImport },
  });
  await pressButton("Choose file");
  await advanceTime(100);
  await advanceTime(100);
  const listImports = () =>
    api.requests.filter(({ route }) => route === "POST /csv/import").map(({ body }) => body);
  return { adapters, listImports };
}

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

it("previews the parsed rows with a dry run", async () => {
  const { listImports } = await chooseFile();

  expect(listImports()).toEqual([
    {
      entity: "expense",
      rows: [["March"], ["Date", "Sum"], ["2026-03-04", "5"], ["2026-03-05", "lots"]],
      dryRun: true,
      options: {},
    },
  ]);
});

it("lists an invalid row with its number, column, cause and line", async () => {
  await chooseFile();

  expect(screen.getByText("Row 2 · Sum")).toBeOnTheScreen();
  expect(screen.getByText("“lots”: This isn't a number.")).toBeOnTheScreen();
  expect(screen.getByText("Line 4")).toBeOnTheScreen();
});

it("shares the invalid rows as a file to fix", async () => {
  const { adapters } = await chooseFile();

  await pressButton("Save as CSV");

  const [[file]] = jest.mocked(adapters.share.shareFile).mock.calls;
  expect(Buffer.from(await adapters.files.readBytes(file.uri)).toString()).toBe(
    "\uFEFFProblem,Date,Sum\r\nSum: This isn't a number.,2026-03-05,lots",
  );
});

it("imports on confirmation", async () => {
  const { listImports } = await chooseFile();

  await pressControl("button", "Import 1 expense");

  expect(listImports().map(({ dryRun }) => dryRun)).toEqual([true, false]);
  expect(screen.getByText("Imported 1 expense")).toBeOnTheScreen();
});

it("links to the imported records", async () => {
  await chooseFile();

  await pressControl("button", "Import 1 expense");

  expect(screen.getByRole("button", { name: "View expenses" })).toBeOnTheScreen();
});

it("has no link to records that the user may add but not view", async () => {
  await chooseFile({ user: { permissions: [{ entity: "expense", actions: ["add"] }] } });

  await pressControl("button", "Import 1 expense");

  expect(screen.getByText("Imported 1 expense")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "View expenses" })).toBeNull();
});

it("says to save as CSV UTF-8 when the bytes are in another encoding", async () => {
  await chooseFile({ content: new Uint8Array([0x43, 0xe9, 0x0a]) });

  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

it("asks for the date order and previews with the answer", async () => {
  const { listImports } = await chooseFile({
    onImport: ({ body }) => {
      if (body.options.dateOrder) return buildResult();
      throw createRefusal(422, "ambiguous_format", "options.dateOrder");
    },
  });

  await pressControl("button", /^Day first/);

  expect(listImports().at(-1).options).toEqual({ dateOrder: "dayFirst" });
});

it("takes a field from its old column when another column gets it", async () => {
  const { listImports } = await chooseFile();

  await pressControl("button", /columns matched/);
  await pressControl("button", "Date, Date");
  await pressControl("radio", "Amount");

  expect(listImports().at(-1).options).toEqual({ columns: ["amount", null] });
});

it("offers to create missing records", async () => {
  await chooseFile({
    onImport: () => buildResult({ missingRecords: [{ kind: "project", name: "Pier 9" }] }),
  });

  expect(screen.getByText("1 project: Pier 9")).toBeOnTheScreen();
});

it("offers a project for a file without one", async () => {
  const errors = [{ rowNumber: 1, lineNumber: 3, field: "project", code: "missing" }];

  await chooseFile({ onImport: () => buildResult({ errors }) });

  expect(screen.getByRole("button", { name: /^Project for rows without one/ })).toBeOnTheScreen();
});

it("offers history to Administrators only", async () => {
  await chooseFile({ user: { isAdministrator: false } });

  expect(screen.getByText("Ready to import")).toBeOnTheScreen();
  expect(screen.queryByText("Import as history")).toBeNull();
});

it("keeps the preview when the import fails", async () => {
  const { adapters } = await chooseFile();
  adapters.network.setConnected(false);
  await advanceTime(0);

  await pressControl("button", "Import 1 expense");

  expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 1 expense" })).toBeEnabled();
});
