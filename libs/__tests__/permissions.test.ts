import { getActions, togglePermission } from "../permissions";

test("a granted action takes its canonical position", () => {
  expect(togglePermission([{ entity: "time", actions: ["approve"] }], "time", "view")).toEqual([
    { entity: "time", actions: ["view", "approve"] },
  ]);
});

test("removing an entity's last action removes the entity", () => {
  expect(togglePermission([{ entity: "time", actions: ["view"] }], "time", "view")).toEqual([]);
});

test("delete on reports is not listed", () => {
  expect(getActions([{ entity: "report", actions: ["view", "delete"] }], "report")).toEqual([
    "view",
  ]);
});
