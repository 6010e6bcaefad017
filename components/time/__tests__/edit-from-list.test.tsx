import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { advanceTime, renderApp } from "@/testing/render";
import { buildTimeEntry, buildTimeHandlers, setLocalTime } from "@/testing/time-factories";

test("the form starts from the list's entry when the cached week is older", async () => {
  setLocalTime("2026-03-04T09:00");
  const entry = buildTimeEntry({ minutes: 60 });
  await renderApp({
    handlers: {
      ...buildTimeHandlers({ entries: [entry] }),
      "GET /time-entries": () => ({ items: [{ ...entry, minutes: 90 }], nextCursor: null }),
    },
  });
  await advanceTime(1000);
  act(() => router.push("/time-entries"));
  await advanceTime(1000);

  act(() => router.push({ pathname: "/time-form", params: { id: entry.id } }));

  expect(await screen.findByLabelText("Duration")).toHaveDisplayValue("1h 30m");
});
