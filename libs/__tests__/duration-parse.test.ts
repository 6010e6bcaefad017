import { parseDuration } from "../duration-parse";

describe("parseDuration", () => {
  test.each([
    ["90", 90],
    ["1:30", 90],
    ["1h30", 90],
    ["1.5h", 90],
    ["1,5 h", 90],
    ["1.5", 90],
    [" 1H 30M ", 90],
    ["1 hour 30 minutes", 90],
    ["90 min", 90],
    [":45", 45],
    [".25", 15],
    ["2h", 120],
    ["0.175h", 11],
    ["1500", 1500],
  ])("reads %j as %i minutes", (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  test.each(["", "soon", "-30", "1:75", "1:30:00", "1.5m", "1..5", "1e3", "h"])(
    "does not read %j",
    (text) => {
      expect(parseDuration(text)).toBeNull();
    },
  );
});
