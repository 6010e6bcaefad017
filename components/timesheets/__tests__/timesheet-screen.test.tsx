import { screen } from "@testing-library/react-native";

import type { Permission, TimesheetDetail } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { renderScreen } from "@/testing/render";
import { buildTimeEntry, buildTimesheet } from "@/testing/time-factories";

import { TimesheetScreen } from "../timesheet-screen";

const deniedTimesheet: TimesheetDetail = {
  ...buildTimesheet({ state: "denied", reason: "Wrong project" }),
  userName: "Maya Okafor",
  userPhotoKey: null,
  totalMinutes: 60,
  billableMinutes: 0,
  personalMinutes: 0,
  projects: [],
  days: [],
  entries: [buildTimeEntry({ state: "denied" })],
  history: [],
  canDecide: false,
  lacksApprover: false,
};

function renderDeniedTimesheet(actions: Permission["actions"]) {
  return renderScreen(<TimesheetScreen id={deniedTimesheet.id} />, {
    currentUser: buildCurrentUser({ permissions: [{ entity: "time", actions }] }),
    handlers: { [`GET /timesheets/${deniedTimesheet.id}`]: () => deniedTimesheet },
  });
}

test("the owner of a denied timesheet can open its week", async () => {
  await renderDeniedTimesheet(["view", "add"]);

  expect(screen.getByRole("button", { name: "Edit week" })).toBeOnTheScreen();
});

test("a role without the Time tab gets no link to the week", async () => {
  await renderDeniedTimesheet(["add", "approve"]);

  expect(screen.getByText("Site visit")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit week" })).toBeNull();
});
