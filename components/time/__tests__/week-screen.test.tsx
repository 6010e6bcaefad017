import { act, screen } from "@testing-library/react-native";

import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";
import {
  buildTimeEntry,
  buildTimeHandlers,
  buildTimesheet,
  setLocalTime,
} from "@/testing/time-factories";

import { WeekScreen } from "../week-screen";

const OTHER_ID = "01900000-0000-7000-8000-000000000999";

beforeEach(() => setLocalTime("2026-03-04T09:00"));

test("the previous week of Sunday 15 July 2018 is 2 to 8 July", async () => {
  setLocalTime("2018-07-15T12:00");
  await renderScreen(<WeekScreen />, { handlers: buildTimeHandlers() });

  await pressButton("Previous week");

  expect(screen.getByRole("heading", { name: "Jul 2 – 8" })).toBeOnTheScreen();
});

test("the summary separates billable time", async () => {
  const entries = [
    buildTimeEntry({ billable: true }),
    buildTimeEntry({ id: OTHER_ID, minutes: 30 }),
  ];

  await renderScreen(<WeekScreen />, { handlers: buildTimeHandlers({ entries }) });

  expect(screen.getByText("1h 30m · 1h billable")).toBeOnTheScreen();
});

test("a denied week shows the reason", async () => {
  const timesheets = [buildTimesheet({ state: "denied", reason: "Wrong project" })];

  await renderScreen(<WeekScreen />, { handlers: buildTimeHandlers({ timesheets }) });

  expect(screen.getByText("Denied: “Wrong project”")).toBeOnTheScreen();
});

test("imported history is labelled", async () => {
  const entries = [buildTimeEntry({ state: "approved", imported: true })];

  await renderScreen(<WeekScreen />, { handlers: buildTimeHandlers({ entries }) });

  expect(screen.getByText("Imported")).toBeOnTheScreen();
});

test("submitting says that locked drafts were skipped", async () => {
  const entries = [buildTimeEntry(), buildTimeEntry({ id: OTHER_ID, date: "2026-03-02" })];
  const submission = { ...buildTimesheet(), skippedLockedCount: 1, budgetWarnings: [] };
  const adapters = createFakeAdapters();
  jest.mocked(adapters.dialog.requestConfirmation).mockResolvedValue(true);
  await renderScreen(<WeekScreen />, {
    adapters,
    currentUser: buildCurrentUser({ organization: buildOrganization({ lockDate: "2026-03-02" }) }),
    handlers: { ...buildTimeHandlers({ entries }), "POST /timesheets/submit": () => submission },
  });

  await pressButton("Submit week");
  await advanceTime(100);

  expect(screen.getByText("Week submitted. Skipped 1 locked draft.")).toBeOnTheScreen();
});

test("submitting offline says so without asking first", async () => {
  const adapters = createFakeAdapters();
  const handlers = buildTimeHandlers({ entries: [buildTimeEntry()] });
  await renderScreen(<WeekScreen />, { adapters, handlers });
  act(() => adapters.network.setConnected(false));

  await pressButton("Submit week");

  expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(adapters.dialog.requestConfirmation).not.toHaveBeenCalled();
});
