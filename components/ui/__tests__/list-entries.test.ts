import { buildListEntries } from "../list-entries";

const FRUITS = ["apple", "apricot", "banana"];
const getKey = (name: string): string => name;
const getSection = (name: string) => ({ title: name.charAt(0) });

test("a header precedes each run of items with the same section title", () => {
  const entries = buildListEntries(FRUITS, getKey, getSection);

  expect(entries.map(({ type }) => type)).toEqual(["section", "item", "item", "section", "item"]);
});

test("the first and last item of each section are marked for rounding", () => {
  const items = buildListEntries(FRUITS, getKey, getSection).filter(({ type }) => type === "item");

  expect(items).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
