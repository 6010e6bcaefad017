import { assignDistinctAccents, getAccent } from "../accents";

// Their character codes differ by the size of the palette, so they share an accent.
const COLLIDING_IDS = ["a", "f"];

test("ids that share an accent get different ones in the same bar", () => {
  expect(COLLIDING_IDS.map(getAccent)).toEqual(["orange", "orange"]);

  expect(COLLIDING_IDS.map(assignDistinctAccents(COLLIDING_IDS))).toEqual(["orange", "teal"]);
});

test("the sixth id of a bar is gray", () => {
  expect(assignDistinctAccents(["a", "b", "c", "d", "e", "f"])("f")).toBe("gray");
});
