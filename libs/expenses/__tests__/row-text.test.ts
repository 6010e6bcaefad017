import { buildCurrentUser } from "@/testing/account-factories";
import { buildExpense, HARBOR_PROJECT } from "@/testing/expense-factories";

import { describeRowContext } from "../row-text";

const TODAY = "2026-01-14";

test.each([
  ["2026-01-13", "Tue"],
  ["2025-12-20", "Dec 20"],
  ["2025-01-20", "Jan 20, 2025"],
])("the day of an expense of %s is %s", (date, expected) => {
  const context = describeRowContext(buildExpense({ date }), buildCurrentUser(), TODAY, false);

  expect(context.details).toEqual([expected]);
});

test("a colleague's name has a line of its own", () => {
  const expense = buildExpense({
    date: "2026-01-13",
    userId: "colleague",
    userName: "Leo Castillo",
  });

  expect(describeRowContext(expense, buildCurrentUser(), TODAY, false)).toEqual({
    subject: "Leo Castillo",
    details: [],
    extraLine: `Tue · ${HARBOR_PROJECT.name}`,
  });
});
