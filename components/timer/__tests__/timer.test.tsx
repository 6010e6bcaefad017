import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { HomeScreen } from "@/components/home/home-screen";
import { formatDuration } from "@/libs/duration-format";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";
import {
  buildTask,
  buildTimeEntry,
  buildTimeHandlers,
  listRequestBodies,
  setLocalTime,
} from "@/testing/time-factories";

import { TimerBoundary } from "../timer-boundary";
import { TimerReview } from "../timer-review";

jest.mock("@/libs/duration-format", () => {
  const actual = jest.requireActual("@/libs/duration-format");
  return { ...actual, formatDuration: jest.fn(actual.formatDuration) };
});

const START = "Start timer, Lighting plan";
const STOP = "Stop timer, Lighting plan";

async function jumpTo(localTime: string): Promise<void> {
  jest.setSystemTime(new Date(localTime));
  await advanceTime(500);
}

function getStopButton() {
  return screen.getAllByRole("button", { name: STOP })[0]!;
}

async function pressStop(): Promise<void> {
  fireEvent.press(getStopButton());
  await advanceTime(0);
}

async function startTimerOnHome(handlers = buildTimeHandlers(), adapters = createFakeAdapters()) {
  const app = await renderScreen(<HomeScreen />, { handlers, adapters });
  await pressButton(START);
  return app;
}

beforeEach(() => setLocalTime("2026-03-04T09:00"));

test("stopping saves a draft with the task's billable flag", async () => {
  const { api } = await startTimerOnHome();

  await jumpTo("2026-03-04T10:12");
  await pressStop();

  expect(listRequestBodies(api, "POST /time-entries")).toMatchObject([
    { taskId: buildTask().id, date: "2026-03-04", minutes: 72, billable: true },
  ]);
});

test("two taps on Stop save one entry", async () => {
  const { api } = await startTimerOnHome();
  await jumpTo("2026-03-04T10:00");

  fireEvent.press(getStopButton());
  await pressStop();

  expect(listRequestBodies(api, "POST /time-entries")).toHaveLength(1);
});

test("two taps on Start save nothing", async () => {
  const { api } = await renderScreen(<HomeScreen />, { handlers: buildTimeHandlers() });

  fireEvent.press(screen.getByRole("button", { name: START }));
  await pressButton(START);

  expect(listRequestBodies(api, "POST /time-entries")).toEqual([]);
});

test("starting another task saves the running timer first", async () => {
  const otherTask = buildTask({ id: "01900000-0000-7000-8000-000000000999", title: "Signage" });
  const { api } = await startTimerOnHome(
    buildTimeHandlers({ home: { tasks: [buildTask(), otherTask] } }),
  );

  await jumpTo("2026-03-04T09:30");
  await pressButton("Start timer, Signage");

  expect(listRequestBodies(api, "POST /time-entries")).toMatchObject([{ minutes: 30 }]);
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:00");
});

test("the timer survives a restart", async () => {
  const { relaunch } = await startTimerOnHome();

  await jumpTo("2026-03-04T10:12:08");
  await relaunch();

  expect(screen.getByRole("timer")).toHaveTextContent("1:12:08");
});

test("a tick renders the clock but not the totals beside it", async () => {
  await startTimerOnHome();
  await advanceTime(2000);
  jest.mocked(formatDuration).mockClear();

  await advanceTime(3000);

  expect(screen.getByRole("timer")).toHaveTextContent("0:00:05");
  expect(formatDuration).not.toHaveBeenCalled();
});

describe.each([
  ["after more than 12 hours", "2026-03-04T21:01", []],
  ["past the daily limit", "2026-03-04T10:00", [buildTimeEntry({ minutes: 1400 })]],
])("a stop %s", (_, stopTime, entries) => {
  test("opens the review and keeps the timer running", async () => {
    const navigate = jest.spyOn(router, "navigate").mockImplementation();
    await startTimerOnHome(buildTimeHandlers({ entries }));

    await jumpTo(stopTime);
    await pressStop();

    expect(navigate).toHaveBeenCalledWith("/timer-review");
    expect(screen.getByRole("timer")).toBeOnTheScreen();
  });
});

test("the review saves the corrected first day of a forgotten timer", async () => {
  const adapters = createFakeAdapters();
  const handlers = buildTimeHandlers();
  await startTimerOnHome(handlers, adapters);
  await jumpTo("2026-03-05T08:00");
  screen.unmount();
  const review = <TimerBoundary Content={TimerReview} />;
  const { api } = await renderScreen(review, { handlers, adapters });

  await pressButton("Keep only the first day");
  fireEvent.changeText(screen.getByLabelText("Wednesday, Mar 4"), "7.5h");
  await pressButton("Save");

  expect(listRequestBodies(api, "POST /time-entries")).toMatchObject([
    { date: "2026-03-04", minutes: 450 },
  ]);
});
