import { getSectionTitle, sumSections } from "../sections";

const getMonth = (date: string): string => date.slice(0, 7);

test.each([
  ["2026-03-20", "Upcoming"],
  ["2026-03-19", "Today"],
  ["2026-03-16", "Earlier this week"],
  ["2026-03-09", "Last week"],
  ["2026-03-08", "Earlier in March"],
  ["2026-02-28", "February"],
])("on Thursday 2026-03-19, %s is listed under %s", (date, expectedTitle) => {
  jest.useFakeTimers({ now: new Date(2026, 2, 19) });

  expect(getSectionTitle(date, "2026-03-19", 1)).toBe(expectedTitle);
});

test("a section's total leaves out drafts without a rate", () => {
  const expenses = [
    { date: "2026-03-02", baseAmount: "0.10" },
    { date: "2026-03-02", baseAmount: null },
    { date: "2026-03-01", baseAmount: "0.20" },
  ];

  expect([...sumSections(expenses, getMonth)]).toEqual([["2026-03", "0.30"]]);
});

test("sections that the next page may continue have no total", () => {
  const expenses = [
    { date: "2026-03-02", baseAmount: "10.00" },
    { date: "2026-02-20", baseAmount: "20.00" },
    { date: "2026-01-05", baseAmount: "30.00" },
  ];

  expect([...sumSections(expenses, getMonth, "2026-02-20")]).toEqual([["2026-03", "10.00"]]);
});
