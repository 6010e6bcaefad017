import { buildTimeEntry, buildTimesheet } from "@/testing/time-factories";

import { findWeekAction } from "../week-action";

const submittedEntry = buildTimeEntry({ state: "submitted", timesheetId: buildTimesheet().id });

test.each([
  ["Submit week", []],
  ["Submit week", [buildTimesheet({ state: "draft" })]],
  ["Resubmit week", [buildTimesheet({ state: "denied" })]],
  ["Submit follow-up", [buildTimesheet({ state: "approved" })]],
])("a draft offers %j", (label, timesheets) => {
  expect(findWeekAction([buildTimeEntry()], timesheets, null)).toMatchObject({ label });
});

test("a submitted week can be withdrawn", () => {
  expect(findWeekAction([submittedEntry], [buildTimesheet()], null)?.type).toBe("withdraw");
});

test("a locked submitted week has no action", () => {
  expect(findWeekAction([submittedEntry], [buildTimesheet()], "2026-03-31")).toBeNull();
});

test("a week of locked drafts has no action", () => {
  expect(findWeekAction([buildTimeEntry()], [], "2026-03-31")).toBeNull();
});
