import type { Expense, Lookup } from "@/api/generated/types.gen";
import { getToday } from "@/libs/calendar";
import { buildExpensePreset } from "@/libs/expenses/preset";
import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { buildExpense, HARBOR_PROJECT, LOOKUPS } from "@/testing/expense-factories";

import type { ExpenseFormContext } from "../form-context";
import { buildEditValues, buildNewValues, buildPresetValues } from "../initial-values";
import { buildTypeOptions } from "../lookup-options";

const ALDER_PROJECT = { ...HARBOR_PROJECT, id: "alder" };
const ARCHIVED_PROJECT = { ...HARBOR_PROJECT, id: "archived", status: "archived" } as const;
const INACTIVE_TYPE: Lookup = { ...LOOKUPS.meals, id: "inactive", name: "Gifts", active: false };

/** `entries` are the user's latest expenses, the last one first. */
function buildContext(...entries: Partial<Expense>[]): ExpenseFormContext {
  return {
    currentUser: buildCurrentUser(),
    lookups: [...Object.values(LOOKUPS), INACTIVE_TYPE],
    projects: [ARCHIVED_PROJECT, HARBOR_PROJECT, ALDER_PROJECT],
    usage: entries.map((entry) => ({ ...buildExpense(entry), useCount: 1 })),
  };
}

test("a first expense starts with an open project, a type and the base currency", () => {
  expect(buildNewValues(buildContext(), "expense")).toMatchObject({
    projectId: HARBOR_PROJECT.id,
    typeId: LOOKUPS.meals.id,
    currency: "USD",
  });
});

test("a first expense prefers the general type to the first one", () => {
  const lookups = [LOOKUPS.travel, { ...LOOKUPS.meals, id: "other", name: "Other", icon: "tag" }];

  expect(buildNewValues({ ...buildContext(), lookups }, "expense").typeId).toBe("other");
});

test("a first trip starts with the mileage type and the organization's rate", () => {
  expect(buildNewValues(buildContext({}), "mileage")).toMatchObject({
    typeId: LOOKUPS.mileage.id,
    rate: "0.50",
  });
});

test("a new expense takes over the choices of the last one", () => {
  const choices = {
    projectId: ALDER_PROJECT.id,
    typeId: LOOKUPS.travel.id,
    paymentTypeId: LOOKUPS.cash.id,
    currency: "EUR",
  };

  expect(buildNewValues(buildContext(choices, {}), "expense")).toMatchObject(choices);
});

test("an archived project and an inactive type are not prefilled", () => {
  const context = buildContext({ projectId: ARCHIVED_PROJECT.id, typeId: INACTIVE_TYPE.id });

  expect(buildNewValues(context, "expense")).toMatchObject({
    projectId: HARBOR_PROJECT.id,
    typeId: LOOKUPS.meals.id,
  });
});

test("a requested project wins over the last one", () => {
  expect(buildNewValues(buildContext({}), "expense", "alder").projectId).toBe("alder");
});

test("a duplicate is dated today and has no receipts", () => {
  const original = buildExpense({ date: "2026-03-10", receiptKeys: ["receipt"] });

  const values = buildPresetValues(
    buildContext(),
    buildExpensePreset(original, buildOrganization()),
  );

  expect(values).toMatchObject({ amount: "50.00", date: getToday(), receiptKeys: [] });
});

test("a favorite trip follows a later change of the organization's rate", () => {
  const trip = buildExpense({ isMileage: true, distance: "10", distanceUnit: "km", rate: "0.40" });
  const preset = buildExpensePreset(trip, buildOrganization({ mileageRate: "0.40" }));

  expect(buildPresetValues(buildContext(), preset).rate).toBe("0.50");
});

test("an edit keeps an archived project and an inactive type", () => {
  const choices = { projectId: ARCHIVED_PROJECT.id, typeId: INACTIVE_TYPE.id };

  expect(buildEditValues(buildContext(), buildExpense(choices))).toMatchObject(choices);
});

test("types are ordered by use, after the selected one", () => {
  const context = buildContext({ typeId: LOOKUPS.travel.id });

  const labels = buildTypeOptions(context, "expense", INACTIVE_TYPE.id).map(({ label }) => label);

  expect(labels).toEqual(["Gifts", "Travel", "Meals", "Mileage"]);
});
