import { addCalendarDays } from "../calendar";
import { buildSpendChart } from "../spend-chart";

const TODAY = "2026-01-14";

/** Points two days apart that end today and rise by 10 each. */
function buildPoints(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    date: addCalendarDays(TODAY, (index - count + 1) * 2),
    cumulativeAmount: `${index * 10}.00`,
  }));
}

describe("buildSpendChart", () => {
  it("projects a line that meets the budget on the run-out date", () => {
    const forecast = { budget: "130.00", runOutDate: "2026-01-18" };

    expect(buildSpendChart(buildPoints(10), forecast, TODAY).projection).toEqual([110, 130]);
  });

  it("projects nothing without a forecast", () => {
    expect(buildSpendChart(buildPoints(10), null, TODAY).projection).toEqual([]);
  });

  it("labels the months that have room, and today", () => {
    const { labels } = buildSpendChart(buildPoints(50), null, TODAY);

    expect(labels.map(({ text }) => text)).toEqual(["Oct", "Nov", "Dec", "Today"]);
  });

  it("labels a history of several years by year", () => {
    const { labels } = buildSpendChart(buildPoints(500), null, TODAY);

    expect(labels.map(({ text }) => text)).toEqual(["2023", "2024", "2025", "Today"]);
  });
});
