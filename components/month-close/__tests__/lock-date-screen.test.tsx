import { screen } from "@testing-library/react-native";

import type { OpenItems } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { LockDateScreen } from "../lock-date-screen";

const OPEN_ITEMS: OpenItems = {
  people: [
    {
      userId: "01900000-0000-7000-8000-000000000011",
      userName: "Leo Castillo",
      userPhotoKey: null,
      unsubmittedExpenseCount: 2,
      unsubmittedMinutes: 90,
      latestUnsubmittedTimeDate: "2026-03-30",
    },
  ],
  submittedExpenseCount: 0,
  submittedTimesheetCount: 0,
  owedAmount: "0",
  uninvoicedExpenseCount: 0,
  uninvoicedMinutes: 0,
};

async function renderLockDate({ isConfirmed = true, isAdministrator = true } = {}) {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.dialog.requestConfirmation).mockResolvedValue(isConfirmed);
  const { api } = await renderScreen(<LockDateScreen />, {
    adapters,
    currentUser: buildCurrentUser({ isAdministrator }),
    handlers: {
      "GET /month-close/open-items": () => OPEN_ITEMS,
      "PUT /month-close/lock-date": () => "",
    },
  });
  await advanceTime(100);
  return () => api.requests.filter(({ route }) => route.startsWith("PUT")).map(({ body }) => body);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 3, 6) }));

it("lists who has unsubmitted entries in the period", async () => {
  await renderLockDate();

  expect(screen.getByText("1h 30m of time · 2 expenses")).toBeOnTheScreen();
});

it("locks through the end of last month", async () => {
  const listUpdates = await renderLockDate();

  await pressButton("Lock through Mar 31, 2026");

  expect(listUpdates()).toEqual([{ lockDate: "2026-03-31" }]);
});

it("locks nothing when the confirmation is cancelled", async () => {
  const listUpdates = await renderLockDate({ isConfirmed: false });

  await pressButton("Lock through Mar 31, 2026");

  expect(listUpdates()).toEqual([]);
});

it("is closed to anyone but an Administrator", async () => {
  await renderLockDate({ isAdministrator: false });

  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});
