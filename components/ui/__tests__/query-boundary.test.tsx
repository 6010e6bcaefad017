import { fireEvent, render, screen } from "@testing-library/react-native";

import { QueryBoundary, Text, type QueryState } from "..";

function renderBoundary(overrides: Partial<QueryState<string>>) {
  const query = { data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...overrides };
  render(<QueryBoundary query={query}>{(name) => <Text>{name}</Text>}</QueryBoundary>);
  return query;
}

test("the first load shows a skeleton", () => {
  renderBoundary({});

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a paused first load says that the phone is offline", () => {
  renderBoundary({ isPaused: true });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("Retry fetches again after a failure", () => {
  const query = renderBoundary({ error: { code: "internal_error", status: 500 } });

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test("cached data stays when a refresh fails", () => {
  renderBoundary({ data: "Harbor", error: { code: "offline" } });

  expect(screen.getByText("Harbor")).toBeOnTheScreen();
});

test("cached data is hidden once the permission is gone", () => {
  renderBoundary({ data: "Harbor", error: { code: "permission_denied", status: 403 } });

  expect(screen.queryByText("Harbor")).toBeNull();
  expect(screen.getByText("You don't have access")).toBeOnTheScreen();
});
