import { getPresetRange, intersectRanges } from "../date-range";

describe("getPresetRange", () => {
  it.each([
    ["lastWeek", "2018-07-15", 1, "2018-07-02", "2018-07-08"],
    ["lastWeek", "2018-07-15", 0, "2018-07-08", "2018-07-14"],
    ["lastWeek", "2018-07-16", 1, "2018-07-09", "2018-07-15"],
    ["lastWeek", "2018-07-15", 6, "2018-07-07", "2018-07-13"],
    ["lastWeek", "2026-01-01", 1, "2025-12-22", "2025-12-28"],
    ["thisWeek", "2018-07-15", 1, "2018-07-09", "2018-07-15"],
    ["thisMonth", "2024-02-10", 1, "2024-02-01", "2024-02-29"],
    ["lastMonth", "2026-03-31", 1, "2026-02-01", "2026-02-28"],
    ["lastMonth", "2026-01-15", 1, "2025-12-01", "2025-12-31"],
    ["last3Months", "2026-01-14", 1, "2025-10-15", "2026-01-14"],
    ["last3Months", "2026-05-31", 1, "2026-03-01", "2026-05-31"],
    ["thisYear", "2026-12-31", 1, "2026-01-01", "2026-12-31"],
    ["lastYear", "2026-01-01", 1, "2025-01-01", "2025-12-31"],
  ] as const)(
    "%s on %s with week start %i is %s to %s",
    (preset, today, weekStartDay, startDate, endDate) => {
      expect(getPresetRange(preset, today, weekStartDay)).toEqual({ startDate, endDate });
    },
  );
});

describe("intersectRanges", () => {
  it("keeps the later start and the earlier end", () => {
    const month = { startDate: "2026-01-01", endDate: "2026-01-31" };

    expect(intersectRanges(month, { startDate: "2026-01-15", endDate: "2026-04-14" })).toEqual({
      startDate: "2026-01-15",
      endDate: "2026-01-31",
    });
  });
});
