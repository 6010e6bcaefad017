import { buildExpense, HARBOR_PROJECT, LOOKUPS } from "@/testing/expense-factories";

import { matchesExpenseFilter, parseExpenseFilter, type ExpenseFilter } from "../filter";

describe("parseExpenseFilter", () => {
  test("reads states, ids, dates and switches from route parameters", () => {
    const parameters = {
      state: "submitted,approved",
      projectId: HARBOR_PROJECT.id,
      startDate: "2026-03-01",
      owed: "true",
    };

    expect(parseExpenseFilter(parameters)).toEqual({
      state: ["submitted", "approved"],
      projectId: HARBOR_PROJECT.id,
      startDate: "2026-03-01",
      owed: true,
    });
  });

  test("leaves out malformed parameters", () => {
    expect(parseExpenseFilter({ state: "lost", userId: "7", endDate: "soon" })).toEqual({});
  });
});

describe("matchesExpenseFilter", () => {
  const draft = buildExpense({
    date: "2026-03-10",
    merchantName: "City Rail",
    attributes: { room: "Lobby" },
  });

  test.each<ExpenseFilter>([
    {},
    { search: "rail" },
    { state: ["draft", "denied"] },
    { startDate: "2026-03-10", endDate: "2026-03-10" },
    { projectId: HARBOR_PROJECT.id },
    { attributes: { room: "Lobby" } },
  ])("accepts the draft for %j", (filter) => {
    expect(matchesExpenseFilter(draft, filter)).toBe(true);
  });

  test.each<ExpenseFilter>([
    { search: "taxi" },
    { state: ["approved"] },
    { startDate: "2026-03-11" },
    { endDate: "2026-03-09" },
    { typeId: LOOKUPS.travel.id },
    { billable: true },
    { owed: true },
    { attributes: { room: "Kitchen" } },
  ])("rejects the draft for %j", (filter) => {
    expect(matchesExpenseFilter(draft, filter)).toBe(false);
  });
});
