import { fireEvent, render, screen } from "@testing-library/react-native";

import { AdaptersContext } from "@/adapters/adapters-context";
import { createFakeAdapters } from "@/testing/fake-adapters";

import { Picker } from "..";

const MERCHANTS = [
  { value: "rail", label: "City Rail" },
  { value: "cafe", label: "Café Müller", usageCount: 2 },
  { value: "depot", label: "Hardware Depot", usageCount: 9 },
];

// The list finishes its layout in an animation frame, which must not run outside `act`.
jest.useFakeTimers();

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onCreate: jest.fn(), onClose: jest.fn() };
  render(
    <AdaptersContext value={createFakeAdapters()}>
      <Picker title="Merchant" options={MERCHANTS} value={null} {...handlers} />
    </AdaptersContext>,
  );
  return handlers;
}

function searchFor(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Search or add"), text);
}

test("the most used option comes first", async () => {
  renderPicker();

  expect((await screen.findAllByRole("radio"))[0]).toHaveTextContent("Hardware Depot");
});

test.each([
  ["hardwre", "Hardware Depot"],
  ["cafe muller", "Café Müller"],
])("a search for %s finds only %s", async (searchText, expected) => {
  renderPicker();

  searchFor(searchText);

  expect(await screen.findByRole("radio")).toHaveTextContent(expected);
});

test("pressing an option selects its value", async () => {
  const { onSelect } = renderPicker();

  fireEvent.press(await screen.findByRole("radio", { name: "City Rail" }));

  expect(onSelect).toHaveBeenCalledWith("rail");
});

test("a new name can be added", async () => {
  const { onCreate } = renderPicker();
  searchFor(" Brasserie Nord ");

  fireEvent.press(await screen.findByRole("button", { name: "Add “Brasserie Nord”" }));

  expect(onCreate).toHaveBeenCalledWith("Brasserie Nord");
});

test("an existing name in another case is not offered as new", async () => {
  renderPicker();

  searchFor("city rail");

  await screen.findByRole("radio", { name: "City Rail" });
  expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
});
