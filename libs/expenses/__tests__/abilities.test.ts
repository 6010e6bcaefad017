import type { CurrentUser, Expense } from "@/api/generated/types.gen";
import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { buildExpense } from "@/testing/expense-factories";

import { getExpenseAbilities } from "../abilities";

const OTHER_OWNER = { userId: "another-user" };

function listAbilities(
  expense: Partial<Expense>,
  currentUser: CurrentUser = buildCurrentUser(),
): string[] {
  const abilities = getExpenseAbilities(buildExpense(expense), currentUser, () => true);
  return Object.entries(abilities).flatMap(([name, isGranted]) =>
    isGranted && name !== "canCopy" ? [name] : [],
  );
}

test.each<[string, Partial<Expense>, string[]]>([
  ["an own draft", {}, ["canEdit", "canDelete", "canSubmit"]],
  ["an own denied expense", { state: "denied" }, ["canEdit", "canDelete", "canSubmit"]],
  ["an own submitted expense", { state: "submitted" }, ["canWithdraw"]],
  ["a colleague's submitted expense", { ...OTHER_OWNER, state: "submitted" }, ["canDecide"]],
  ["a colleague's denied expense", { ...OTHER_OWNER, state: "denied" }, []],
  ["a deactivated user's draft", { ...OTHER_OWNER, userActive: false }, ["canDelete", "canSubmit"]],
  ["an approved expense", { state: "approved" }, ["canReopen"]],
  ["a paid expense", { state: "approved", reimbursementId: "batch" }, []],
  ["an invoiced expense", { state: "approved", invoicedAt: "2026-03-10T00:00:00Z" }, []],
])("an Administrator's actions on %s", (_, expense, expectedAbilities) => {
  expect(listAbilities(expense)).toEqual(expectedAbilities);
});

test("a draft in a locked period can only be deleted", () => {
  const organization = buildOrganization({ lockDate: "2026-03-10" });

  const abilities = listAbilities({ date: "2026-03-10" }, buildCurrentUser({ organization }));

  expect(abilities).toEqual(["canDelete"]);
});

test("a user without permissions has no action", () => {
  const abilities = getExpenseAbilities(buildExpense(), buildCurrentUser(), () => false);

  expect(Object.values(abilities)).not.toContain(true);
});
