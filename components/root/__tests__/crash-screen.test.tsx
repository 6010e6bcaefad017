import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildExpense } from "@/testing/expense-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { renderApp } from "@/testing/render";

const CRASH_HEADING = { name: "Something went wrong" };

const listExpenseIn = (currency: string) => () => ({
  items: [buildExpense({ currency })],
  nextCursor: null,
});

/** The currency passes the response schema, and Intl throws a RangeError for it in a render. */
async function renderMalformedExpense() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  const adapters = createFakeAdapters();
  const handlers = { "GET /expenses": listExpenseIn("?") };
  const { api } = await renderApp({ adapters, handlers, url: "/expenses" });
  await screen.findByRole("heading", CRASH_HEADING);
  api.handlers["GET /expenses"] = listExpenseIn("USD");
  return adapters;
}

async function reopenExpenses(): Promise<void> {
  await pressButton("Try again");
  act(() => router.navigate("/expenses"));
}

test("a render error shows a message in place of its own text", async () => {
  await renderMalformedExpense();

  expect(screen.getByText(/Everything you saved is safe/)).toBeOnTheScreen();
  expect(screen.queryByText(/Invalid currency/)).toBeNull();
});

test("Try again discards the response that caused the error", async () => {
  await renderMalformedExpense();

  await reopenExpenses();

  expect(await screen.findByRole("button", { name: /^Meals/ })).toBeOnTheScreen();
});

test("Try again keeps the cache while offline", async () => {
  const { network } = await renderMalformedExpense();
  act(() => network.setConnected(false));

  await reopenExpenses();

  expect(await screen.findByRole("heading", CRASH_HEADING)).toBeOnTheScreen();
});
