import { renderHook } from "@testing-library/react-native";

import { useStableCallback } from "../use-stable-callback";

it("calls the latest callback through the function of the first render", () => {
  const { result, rerender } = renderHook((label: string) => useStableCallback(() => label), {
    initialProps: "first",
  });
  const firstFunction = result.current;

  rerender("second");

  expect(firstFunction()).toBe("second");
});
