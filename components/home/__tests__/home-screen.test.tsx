import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser } from "@/testing/account-factories";
import { advanceTime, renderScreen } from "@/testing/render";
import {
  buildTask,
  buildTimeEntry,
  buildTimeHandlers,
  listRequestBodies,
  setLocalTime,
} from "@/testing/time-factories";

import { HomeScreen } from "../home-screen";

beforeEach(() => setLocalTime("2026-03-04T09:00"));

test("a new organization is asked to create its first project", async () => {
  await renderScreen(<HomeScreen />, {
    handlers: buildTimeHandlers({ home: { hasProjects: false } }),
  });

  expect(screen.getByRole("heading", { name: "Create your first project" })).toBeOnTheScreen();
});

test("the totals separate today from the rest of the week", async () => {
  const entries = [
    buildTimeEntry({ minutes: 90 }),
    buildTimeEntry({ id: "01900000-0000-7000-8000-000000000999", date: "2026-03-02" }),
  ];

  await renderScreen(<HomeScreen />, { handlers: buildTimeHandlers({ entries }) });

  expect(screen.getByRole("button", { name: "Today 1h 30m, this week 2h 30m" })).toBeOnTheScreen();
});

test("today's total starts again at midnight", async () => {
  setLocalTime("2026-03-04T23:59:58");
  await renderScreen(<HomeScreen />, {
    handlers: buildTimeHandlers({ entries: [buildTimeEntry()] }),
  });

  await advanceTime(3000);

  expect(screen.getByRole("button", { name: "Today 0h, this week 1h" })).toBeOnTheScreen();
});

test("the approval row counts expenses and timesheets", async () => {
  const approvals = { expenseCount: 2, timesheetCount: 2, expenseAmount: "486.20" };

  await renderScreen(<HomeScreen />, { handlers: buildTimeHandlers({ home: { approvals } }) });

  expect(screen.getByRole("button", { name: /4 waiting for your approval/ })).toHaveTextContent(
    /2 timesheets · \$486\.20 in expenses/,
  );
});

test("a role that may only view expenses has no quick-add buttons", async () => {
  const currentUser = buildCurrentUser({ permissions: [{ entity: "expense", actions: ["view"] }] });

  await renderScreen(<HomeScreen />, { currentUser, handlers: buildTimeHandlers() });

  expect(screen.getByText("Nothing to log")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Add / })).toBeNull();
});

test("the totals are no link for a role without the Time tab", async () => {
  const currentUser = buildCurrentUser({ permissions: [{ entity: "time", actions: ["add"] }] });

  await renderScreen(<HomeScreen />, { currentUser, handlers: buildTimeHandlers() });

  expect(screen.getByText("This week")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Today / })).toBeNull();
});

test("a role without the Time tab gets no link to a denied week", async () => {
  const currentUser = buildCurrentUser({ permissions: [{ entity: "time", actions: ["add"] }] });
  const unsubmittedWeeks = [{ weekStart: "2026-02-23", minutes: 60, isDenied: true, reason: null }];
  const handlers = buildTimeHandlers({ home: { unsubmittedWeeks } });

  await renderScreen(<HomeScreen />, { currentUser, handlers });

  expect(screen.getByText("This week")).toBeOnTheScreen();
  expect(screen.queryByText("Timesheet denied")).toBeNull();
});

test("checking a task closes it", async () => {
  const { api } = await renderScreen(<HomeScreen />, { handlers: buildTimeHandlers() });

  fireEvent.press(screen.getByRole("checkbox", { name: "Done, Lighting plan" }));
  await advanceTime(0);

  expect(listRequestBodies(api, `PUT /tasks/${buildTask().id}/status`)).toEqual([{ closed: true }]);
});
