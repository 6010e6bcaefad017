import { screen } from "@testing-library/react-native";

import type { MemberWeek } from "@/api/generated/types.gen";
import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";
import { listRequestBodies, setLocalTime, WEEK_START } from "@/testing/time-factories";

import { TeamWeekScreen } from "../team-week-screen";

function buildMember(index: number, overrides?: Partial<MemberWeek>): MemberWeek {
  return {
    userId: `01900000-0000-7000-8000-00000000020${index}`,
    userName: `Person ${index}`,
    userPhotoKey: null,
    userActive: true,
    status: "unsubmitted",
    totalMinutes: 600,
    unsubmittedMinutes: 600,
    timesheetIds: [],
    remindedAt: null,
    canRemind: true,
    ...overrides,
  };
}

function renderTeamWeek(members: MemberWeek[]) {
  setLocalTime("2026-03-04T09:00");
  const handlers = {
    [`GET /team-weeks/${WEEK_START}`]: () => ({ weekStart: WEEK_START, members }),
  };
  return renderScreen(<TeamWeekScreen />, { handlers });
}

const submittedMember = buildMember(3, {
  status: "submitted",
  unsubmittedMinutes: 0,
  canRemind: false,
});

test("the summary counts who has submitted", async () => {
  await renderTeamWeek([buildMember(1), submittedMember]);

  expect(screen.getByText("1 of 2 submitted · 20h")).toBeOnTheScreen();
});

test("Remind all leaves out those who have submitted", async () => {
  const { api } = await renderTeamWeek([buildMember(1), buildMember(2), submittedMember]);

  await pressButton("Remind all 2");

  expect(listRequestBodies(api, `POST /team-weeks/${WEEK_START}/remind`)).toEqual([
    { userIds: [buildMember(1).userId, buildMember(2).userId] },
  ]);
});

test("an Administrator gets actions for a deactivated person's drafts", async () => {
  await renderTeamWeek([buildMember(1, { userActive: false, canRemind: false })]);

  expect(screen.getByLabelText("Actions for Person 1")).toBeOnTheScreen();
});
