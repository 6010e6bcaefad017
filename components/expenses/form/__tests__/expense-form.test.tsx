import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Expense, ResolvedFxRate } from "@/api/generated/types.gen";
import { getMessageForCode } from "@/libs/error-messages";
import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { buildExpense, HARBOR_PROJECT, LOOKUPS } from "@/testing/expense-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import type { FakeApi, RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ExpenseFormScreen, type ExpenseFormParameters } from "../expense-form-screen";

const mockLocale = { languageTag: "en-US", decimalSeparator: "." };
jest.mock("@/libs/locale", () => ({ getDeviceLocale: () => mockLocale }));
afterEach(() => Object.assign(mockLocale, { languageTag: "en-US", decimalSeparator: "." }));

const EURO_RATE: ResolvedFxRate = {
  base: "EUR",
  quote: "USD",
  rate: "1.1000000000",
  date: "2020-01-13",
  source: "manual",
  method: "direct",
};

type FormOptions = NonNullable<Parameters<typeof renderScreen>[1]> & {
  parameters?: ExpenseFormParameters;
  /** The user's latest expenses, the last one first. */
  entries?: Partial<Expense>[];
};

async function renderForm({ parameters, entries = [], ...options }: FormOptions = {}) {
  const usage = entries.map((entry) => ({ ...buildExpense(entry), useCount: 1 }));
  const handlers: Record<string, RouteHandler> = {
    "GET /lookups": () => ({ items: Object.values(LOOKUPS), nextCursor: null }),
    "GET /projects/options": () => ({ items: [HARBOR_PROJECT], nextCursor: null }),
    "GET /expenses/usage": () => ({ items: usage }),
    "POST /expenses": ({ body }) => body,
    ...options.handlers,
  };
  const { api } = await renderScreen(<ExpenseFormScreen {...parameters} />, {
    ...options,
    handlers,
  });
  await screen.findByRole("button", { name: "Save" });
  return api;
}

function listSentBodies(api: FakeApi, expectedRoute = "POST /expenses"): unknown[] {
  return api.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body);
}

function typeInto(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function chooseOption(fieldName: string, optionName: string): Promise<void> {
  await pressButton(fieldName);
  fireEvent.press(screen.getByRole("radio", { name: optionName }));
  await advanceTime(0);
}

test("a decimal comma on a German phone is saved as a point", async () => {
  Object.assign(mockLocale, { languageTag: "de-DE", decimalSeparator: "," });
  const api = await renderForm();

  typeInto("Amount", "2,55");
  await pressButton("Save");

  expect(listSentBodies(api)).toMatchObject([{ amount: "2.55" }]);
});

test("two taps on Save create one expense", async () => {
  const api = await renderForm();
  typeInto("Amount", "12");

  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(listSentBodies(api)).toHaveLength(1);
});

test.each([
  ["", "", "Enter a number greater than 0."],
  ["1.005", "", "Use at most 2 decimals."],
  ["10", "10.01", "The tax can't be more than the amount."],
])("amount %j with tax %j is refused", async (amount, tax, expectedMessage) => {
  const api = await renderForm();
  typeInto("Amount", amount);
  typeInto("Tax included", tax);

  await pressButton("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listSentBodies(api)).toEqual([]);
});

test("a date in the locked period is refused", async () => {
  const organization = buildOrganization({ lockDate: "2099-01-01" });
  const api = await renderForm({ currentUser: buildCurrentUser({ organization }) });
  typeInto("Amount", "12");

  await pressButton("Save");

  expect(screen.getByText(getMessageForCode("period_locked"))).toBeOnTheScreen();
  expect(listSentBodies(api)).toEqual([]);
});

test("a foreign amount is converted at the latest rate while offline", async () => {
  const adapters = createFakeAdapters();
  const handlers = { "GET /fx-rates/latest": () => ({ items: [EURO_RATE] }) };
  await renderForm({ adapters, handlers });
  await advanceTime(0);
  act(() => adapters.network.setConnected(false));

  await chooseOption("Currency, USD", "EUR");
  typeInto("Amount", "50");

  expect(screen.getByText("$55.00 at 1.10, rate of Jan 13, 2020")).toBeOnTheScreen();
});

test("submitting in a currency without a rate asks for one", async () => {
  await renderForm({ entries: [{ currency: "EUR" }] });
  await screen.findByLabelText("Exchange rate");
  typeInto("Amount", "50");

  await pressButton("Save and submit");

  expect(screen.getByText("Enter a rate to submit.")).toBeOnTheScreen();
});

test("a trip in miles uses the converted default rate", async () => {
  await renderForm({ parameters: { mode: "mileage" } });

  typeInto("Distance", "100");
  await chooseOption("Unit, km", "Miles");

  expect(screen.getByText("$80.47 at $0.8047 per mi")).toBeOnTheScreen();
});

test("a trip is sent without the amount typed before switching", async () => {
  const api = await renderForm();
  typeInto("Amount", "1.005");

  fireEvent.press(screen.getByRole("tab", { name: "Mileage" }));
  typeInto("Distance", "120");
  await pressButton("Save");

  expect(listSentBodies(api)).toMatchObject([
    { isMileage: true, distance: "120", amount: null, typeId: LOOKUPS.mileage.id },
  ]);
});

test("choosing a merchant prefills its last type and payment type", async () => {
  const { cityRail, travel, cash } = LOOKUPS;
  await renderForm({
    entries: [{}, { merchantId: cityRail.id, typeId: travel.id, paymentTypeId: cash.id }],
  });

  await chooseOption("Merchant, None", "City Rail");

  expect(screen.getByRole("radio", { name: "Travel" })).toBeChecked();
  expect(screen.getByRole("button", { name: "Paid with, Cash" })).toBeOnTheScreen();
});

test("editing the merchant keeps the date", async () => {
  const expense = { ...buildExpense({ date: "2023-10-23" }), history: [], lacksApprover: false };
  const path = `/expenses/${expense.id}`;
  const handlers = { [`GET ${path}`]: () => expense, [`PUT ${path}`]: () => expense };
  const api = await renderForm({ parameters: { id: expense.id }, handlers });

  await chooseOption("Merchant, None", "City Rail");
  await pressButton("Save");

  expect(listSentBodies(api, `PUT ${path}`)).toMatchObject([
    { merchantName: "City Rail", date: "2023-10-23" },
  ]);
});
