import { fireEvent, screen } from "@testing-library/react-native";

import type { CurrentUser, PersonAmount } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { createRefusal } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ReimbursementsScreen } from "../reimbursements-screen";

function buildPerson(digit: number, userName: string, amount: string): PersonAmount {
  const userId = `01900000-0000-7000-8000-00000000001${digit}`;
  return {
    userId,
    userName,
    userPhotoKey: null,
    amount,
    expenseCount: 1,
    oldestDate: "2026-03-04",
  };
}

const JONAS = buildPerson(1, "Jonas Thiel", "86.91");
const LEO = buildPerson(2, "Leo Castillo", "344.10");

async function renderReimbursements(currentUser?: CurrentUser) {
  const { api } = await renderScreen(<ReimbursementsScreen />, {
    currentUser,
    handlers: {
      "GET /reimbursements": () => ({ items: [], nextCursor: null }),
      "GET /reimbursements/owed": () => ({ amount: "431.01", people: [JONAS, LEO] }),
      "POST /reimbursements": () => {
        throw createRefusal(409, "owed_amount_changed");
      },
    },
  });
  await advanceTime(100);
  return () =>
    api.requests.filter(({ route }) => route === "POST /reimbursements").map(({ body }) => body);
}

async function fillPayment(): Promise<void> {
  await pressButton("Mark as paid");
  fireEvent.changeText(screen.getByLabelText("Reference"), "March payroll");
}

it("pays the total of the selected people", async () => {
  const listPayments = await renderReimbursements();
  await fillPayment();
  fireEvent.press(screen.getByRole("checkbox", { name: /^Leo Castillo/ }));

  await pressButton("Save");

  expect(listPayments()).toMatchObject([
    { userIds: [JONAS.userId], expectedAmount: "86.91", reference: "March payroll" },
  ]);
});

it("repeats the payment's id on a second attempt", async () => {
  const listPayments = await renderReimbursements();
  await fillPayment();

  await pressButton("Save");
  await pressButton("Save");

  const [first, second] = listPayments();
  expect(second.id).toBe(first.id);
});

it("explains a total that changed meanwhile", async () => {
  await renderReimbursements();
  await fillPayment();

  await pressButton("Save");

  expect(screen.getByText(/The amounts owed have just changed/)).toBeOnTheScreen();
});

it("sends nothing without a reference", async () => {
  const listPayments = await renderReimbursements();
  await pressButton("Mark as paid");

  await pressButton("Save");

  expect(listPayments()).toEqual([]);
});

it("shows a member what they are owed, without a way to pay", async () => {
  await renderReimbursements(
    buildCurrentUser({
      isAdministrator: false,
      permissions: [{ entity: "expense", actions: ["view"] }],
    }),
  );

  expect(screen.getByText("Owed to you")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Mark as paid" })).toBeNull();
});
