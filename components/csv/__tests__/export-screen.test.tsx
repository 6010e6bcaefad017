import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ExportScreen } from "../export-screen";

async function renderExport(rows: string[][]) {
  const adapters = createFakeAdapters();
  const { api } = await renderScreen(<ExportScreen entity="expense" />, {
    adapters,
    handlers: { "GET /csv/export": () => ({ header: ["Merchant"], rows }) },
  });
  return { adapters, api };
}

it("shares the rows as a CSV file", async () => {
  const { adapters } = await renderExport([["Café Müller"]]);

  await pressButton("Export CSV");

  const [[file]] = jest.mocked(adapters.share.shareFile).mock.calls;
  expect(Buffer.from(await adapters.files.readBytes(file.uri)).toString()).toBe(
    "\uFEFFMerchant\r\nCafé Müller",
  );
});

it("sends the chosen state as a filter", async () => {
  const { api } = await renderExport([]);
  await pressButton("Status, Any status");
  fireEvent.press(screen.getByRole("radio", { name: "Approved" }));

  await pressButton("Export CSV");

  expect(api.requests.find(({ route }) => route === "GET /csv/export")?.params).toMatchObject({
    state: ["approved"],
  });
});

it("says so and shares nothing when no record matches", async () => {
  const { adapters } = await renderExport([]);

  await pressButton("Export CSV");
  await advanceTime(100);

  expect(
    screen.getByText("No expenses were found, so there was nothing to export."),
  ).toBeOnTheScreen();
  expect(adapters.share.shareFile).not.toHaveBeenCalled();
});
