import { formatClockDuration, formatDuration, formatStopwatch } from "../duration-format";

test.each([
  [0, "0h"],
  [45, "45m"],
  [480, "8h"],
  [342, "5h 42m"],
])("%d minutes read %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test("a clock duration pads its minutes", () => {
  expect(formatClockDuration(485)).toBe("8:05");
});

test("the stopwatch shows hours, minutes and seconds", () => {
  expect(formatStopwatch(4328)).toBe("1:12:08");
});

test("the stopwatch shows zero when the phone's clock was set back", () => {
  expect(formatStopwatch(-30)).toBe("0:00:00");
});
