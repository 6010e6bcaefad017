import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildExpense, HARBOR_PROJECT, LOOKUPS } from "@/testing/expense-factories";
import { createRefusal, type RouteHandler } from "@/testing/fake-api";
import { advanceTime, renderApp } from "@/testing/render";

const EXPENSE = buildExpense({ amount: "10.00" });
const DETAIL_ROUTE = `GET /expenses/${EXPENSE.id}`;

const FORM_HANDLERS: Record<string, RouteHandler> = {
  "GET /lookups": () => ({ items: Object.values(LOOKUPS), nextCursor: null }),
  "GET /projects/options": () => ({ items: [HARBOR_PROJECT], nextCursor: null }),
  "GET /expenses/usage": () => ({ items: [] }),
};

async function openForm(): Promise<void> {
  act(() => router.push({ pathname: "/expense-form", params: { id: EXPENSE.id } }));
  await advanceTime(0);
}

test("the form starts from the list's expense when its cached details are older", async () => {
  const changedExpense = { ...EXPENSE, amount: "25.00" };
  await renderApp({
    url: `/expenses/${EXPENSE.id}`,
    handlers: {
      ...FORM_HANDLERS,
      [DETAIL_ROUTE]: () => ({ ...EXPENSE, history: [], lacksApprover: false }),
      "GET /expenses": () => ({ items: [changedExpense], nextCursor: null }),
    },
  });
  await advanceTime(1000);
  act(() => router.replace("/expense-list"));
  await advanceTime(1000);

  await openForm();

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("25.00");
});

test("a listed draft can be edited while its details cannot be fetched", async () => {
  await renderApp({
    url: "/expense-list",
    handlers: {
      ...FORM_HANDLERS,
      [DETAIL_ROUTE]: () => {
        throw createRefusal(429, "rate_limited");
      },
      "GET /expenses": () => ({ items: [EXPENSE], nextCursor: null }),
    },
  });

  await openForm();

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("10.00");
});
