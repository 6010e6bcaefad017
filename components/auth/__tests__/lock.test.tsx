import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { BiometricResult } from "@/adapters/device-types";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton, submitSignIn } from "@/testing/interactions";
import { advanceTime, renderApp } from "@/testing/render";

const UNLOCK_LABEL = "Unlock with Face ID";
const HOME_SEGMENTS = ["(tabs)", "(home)"];

async function toggleLock(isEnabled: boolean): Promise<void> {
  fireEvent(screen.getByRole("switch", { name: UNLOCK_LABEL }), "valueChange", isEnabled);
  await advanceTime(0);
}

/** Turns the lock on in the profile. Every later prompt answers `result`. */
async function renderWithLock(result: BiometricResult) {
  const adapters = createFakeAdapters();
  const app = await renderApp({ adapters, url: "/profile" });
  await toggleLock(true);
  adapters.biometrics.authenticate.mockClear().mockResolvedValue(result);
  return { ...app, adapters };
}

async function stayInBackground(durationMs: number): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  const emitState = (state: AppStateStatus) =>
    act(async () => listeners.forEach((listener) => listener(state)));
  await emitState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await emitState("active");
}

describe("the switch", () => {
  test("is hidden when nobody is enrolled", async () => {
    const adapters = createFakeAdapters();
    adapters.biometrics.getEnrolledKind.mockResolvedValue(null);

    await renderApp({ adapters, url: "/profile" });

    expect(screen.getByText("Change password")).toBeOnTheScreen();
    expect(screen.queryByRole("switch", { name: UNLOCK_LABEL })).toBeNull();
  });

  test("stays off when the check fails", async () => {
    const adapters = createFakeAdapters();
    adapters.biometrics.authenticate.mockResolvedValue("failed");
    await renderApp({ adapters, url: "/profile" });

    await toggleLock(true);

    expect(screen.getByRole("switch", { name: UNLOCK_LABEL })).not.toBeChecked();
  });

  test("turned off again, lets the app open without a prompt", async () => {
    const { relaunch } = await renderWithLock("cancelled");
    await toggleLock(false);

    await relaunch();

    expect(screen).toHaveSegments(HOME_SEGMENTS);
  });
});

describe("after a relaunch", () => {
  test("a match opens Home, offline too", async () => {
    const { adapters, relaunch } = await renderWithLock("success");
    act(() => adapters.network.setConnected(false));

    await relaunch();

    expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(1);
    expect(screen).toHaveSegments(HOME_SEGMENTS);
  });

  test.each(["/profile", "/name-form"])("a link to %s stops at the lock", async (url) => {
    const { relaunch } = await renderWithLock("cancelled");

    await relaunch(url);

    expect(screen).toHavePathname("/sign-in");
  });

  test("a failure counts down the attempts", async () => {
    const { relaunch } = await renderWithLock("failed");

    await relaunch();

    expect(screen.getByText("Not recognized. 2 attempts left.")).toBeOnTheScreen();
  });

  test("cancelling uses no attempt", async () => {
    const { relaunch } = await renderWithLock("cancelled");
    await relaunch();

    await pressButton(UNLOCK_LABEL);
    await pressButton(UNLOCK_LABEL);

    expect(screen.getByRole("button", { name: UNLOCK_LABEL })).toBeOnTheScreen();
  });

  test("three failures leave only the password, across relaunches", async () => {
    const { adapters, relaunch } = await renderWithLock("failed");
    await relaunch();
    await pressButton(UNLOCK_LABEL);
    await pressButton(UNLOCK_LABEL);

    await relaunch();

    expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(3);
    expect(screen.queryByRole("button", { name: UNLOCK_LABEL })).toBeNull();
  });

  test("a lockout by the system leaves only the password", async () => {
    const { relaunch } = await renderWithLock("lockedOut");

    await relaunch();

    expect(screen.getByText(/Enter your password to unlock/)).toBeOnTheScreen();
  });

  test("a wrong password keeps the lock", async () => {
    const { relaunch } = await renderWithLock("cancelled");
    await relaunch();

    await submitSignIn("wrong password");

    expect(screen).toHavePathname("/sign-in");
  });

  test("the password opens Home", async () => {
    const { relaunch } = await renderWithLock("lockedOut");
    await relaunch();

    await submitSignIn();

    expect(screen).toHaveSegments(HOME_SEGMENTS);
  });

  test("the password restores the attempts", async () => {
    const { adapters, relaunch } = await renderWithLock("lockedOut");
    await relaunch();
    await submitSignIn();
    adapters.biometrics.authenticate.mockResolvedValue("success");

    await relaunch();

    expect(screen).toHaveSegments(HOME_SEGMENTS);
  });

  test("signing out leaves only the password", async () => {
    const { relaunch } = await renderWithLock("cancelled");
    await relaunch();

    await pressButton("Sign out");

    expect(screen.queryByRole("button", { name: UNLOCK_LABEL })).toBeNull();
  });
});

test.each([
  ["4:59", 299_000, "/profile"],
  ["5:00", 300_000, "/sign-in"],
  ["a clock set back", -60_000, "/sign-in"],
])("returning after %s in the background", async (_label, durationMs, expectedPathname) => {
  await renderWithLock("cancelled");

  await stayInBackground(durationMs);

  expect(screen).toHavePathname(expectedPathname);
});
