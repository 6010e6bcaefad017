import { sumMinutes } from "../time-entries";
import { exceedsDailyLimit, isLongTimer, splitStoppedTimer } from "../timer";

// A time without an offset is on the phone's clock.
function splitTimer(start: string, stop: string) {
  return splitStoppedTimer(new Date(start).getTime(), new Date(stop).getTime());
}

describe("splitStoppedTimer", () => {
  test("splits 23:00 to 01:00 into 60 and 60 minutes", () => {
    expect(splitTimer("2026-03-03T23:00", "2026-03-04T01:00")).toEqual([
      { date: "2026-03-03", minutes: 60 },
      { date: "2026-03-04", minutes: 60 },
    ]);
  });

  test("gives a whole day between two midnights 1,440 minutes", () => {
    const days = splitTimer("2026-03-03T23:50", "2026-03-05T00:10");

    expect(days.map(({ minutes }) => minutes)).toEqual([10, 1440, 10]);
  });

  test("measures elapsed time when the clocks go back", () => {
    expect(sumMinutes(splitTimer("2025-10-26T03:05+03:00", "2025-10-26T06:00+02:00"))).toBe(235);
  });

  test("rounds the total, not each day", () => {
    expect(sumMinutes(splitTimer("2026-03-03T23:58:30", "2026-03-04T00:01:30"))).toBe(3);
  });

  test("makes 1 minute of a few seconds across midnight", () => {
    expect(splitTimer("2026-03-03T23:59:55", "2026-03-04T00:00:05")).toEqual([
      { date: "2026-03-04", minutes: 1 },
    ]);
  });

  test("makes 1 minute when the phone's clock was set back", () => {
    expect(splitTimer("2026-03-04T10:00", "2026-03-04T09:00")).toEqual([
      { date: "2026-03-04", minutes: 1 },
    ]);
  });
});

test.each([
  [720, false],
  [721, true],
])("isLongTimer for %i minutes is %s", (minutes, expected) => {
  expect(isLongTimer([{ date: "2026-03-04", minutes }])).toBe(expected);
});

test.each([
  [40, false],
  [41, true],
])("exceedsDailyLimit for %i minutes on top of 1,400 is %s", (minutes, expected) => {
  const date = "2026-03-04";

  expect(exceedsDailyLimit([{ date, minutes }], [{ date, minutes: 1400 }])).toBe(expected);
});
