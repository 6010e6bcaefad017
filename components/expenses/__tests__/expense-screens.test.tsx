import { fireEvent, screen } from "@testing-library/react-native";

import type { Expense } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { buildExpense } from "@/testing/expense-factories";
import { createRefusal } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ExpenseDetailScreen } from "../expense-detail-screen";
import { ExpenseListScreen } from "../expense-list-screen";

const LIST = <ExpenseListScreen title="Expenses" initialFilter={{}} />;

function renderList(items: Expense[], currentUser = buildCurrentUser()) {
  const handlers = { "GET /expenses": () => ({ items, nextCursor: null }) };
  return renderScreen(LIST, { handlers, currentUser });
}

async function renderDetail(overrides: Partial<Expense>) {
  const expense = { ...buildExpense(overrides), history: [], lacksApprover: false };
  const path = `/expenses/${expense.id}`;
  const handlers = { [`GET ${path}`]: () => expense };
  const { api } = await renderScreen(<ExpenseDetailScreen id={expense.id} />, { handlers });
  await advanceTime(0);
  return { api, path };
}

describe("list", () => {
  test("a foreign expense shows its original and its base amount", async () => {
    await renderList([buildExpense({ currency: "EUR", baseAmount: "55.00" })]);

    const row = await screen.findByRole("button", { name: "Meals" });
    expect(row).toHaveTextContent(/\$55\.00.*€50\.00/);
  });

  test("a state chip filters on the server", async () => {
    const { api } = await renderList([]);

    fireEvent.press(screen.getByRole("radio", { name: "Denied" }));
    await advanceTime(0);

    const listRequests = api.requests.filter(({ route }) => route === "GET /expenses");
    expect(listRequests.at(-1)?.params.state).toEqual(["denied"]);
  });

  test("a role that only views has no button to add", async () => {
    await renderList(
      [],
      buildCurrentUser({ permissions: [{ entity: "expense", actions: ["view"] }] }),
    );

    await screen.findByText("No expenses yet");
    expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
  });
});

describe("detail", () => {
  test("a draft shows its flags before it is submitted", async () => {
    await renderDetail({ flags: ["receiptMissing"] });

    expect(screen.getByText(/^Receipt missing\./)).toBeOnTheScreen();
  });

  test.each<[string, Partial<Expense>]>([
    ["Imported", { imported: true }],
    ["Paid", { reimbursementId: "01900000-0000-7000-8000-000000000401" }],
    ["Invoiced", { invoicedAt: "2026-03-10T00:00:00Z" }],
  ])("an approved expense is labelled %s", async (expectedLabel, overrides) => {
    await renderDetail({ state: "approved", ...overrides });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("a submitted expense shows its state before the refetch answers", async () => {
    const { api, path } = await renderDetail({});
    const submitted = {
      ...buildExpense({ state: "submitted" }),
      history: [],
      lacksApprover: false,
    };
    api.handlers[`POST ${path}/submit`] = () => ({ ...submitted, budgetWarnings: [] });
    api.handlers[`GET ${path}`] = () => new Promise(() => undefined);

    await pressButton("Submit");

    expect(await screen.findByRole("button", { name: "Withdraw" })).toBeOnTheScreen();
  });

  test("a refused submission says why", async () => {
    const { api, path } = await renderDetail({});
    api.handlers[`POST ${path}/submit`] = () => {
      throw createRefusal(422, "fx_rate_required", "fxRate");
    };

    await pressButton("Submit");

    expect(await screen.findByText(/^There's no exchange rate for that day/)).toBeOnTheScreen();
  });
});
