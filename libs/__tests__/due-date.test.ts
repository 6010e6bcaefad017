import { formatDueDate } from "../due-date";

test.each([
  ["2026-03-01", "3 days overdue"],
  ["2026-03-03", "Due yesterday"],
  ["2026-03-04", "Due today"],
  ["2026-03-06", "Due Friday"],
  ["2026-03-11", "Due Mar 11"],
])("on Wednesday 4 March, %s is %j", (dueDate, expected) => {
  jest.useFakeTimers({ now: new Date("2026-03-04T12:00") });

  expect(formatDueDate(dueDate, "2026-03-04")).toBe(expected);
});
