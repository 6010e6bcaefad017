import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Modal,
  Platform,
  type AppStateStatus,
} from "react-native";

import type { BiometricResult } from "@/adapters/device-types";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton, submitSignIn } from "@/testing/interactions";
import { advanceTime, renderApp } from "@/testing/render";

const UNLOCK_LABEL = "Unlock with Face ID";
const LOCK_DELAY_MS = 300_000;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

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

async function emitAppState(state: AppStateStatus): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  act(() => listeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

async function stayInBackground(durationMs: number): Promise<void> {
  await emitAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState("active");
}

/** The headings that a screen reader can reach. */
function listHeadings(): string[] {
  return screen.queryAllByRole("heading").map((heading) => heading.props.children);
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

    expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
  });
});

describe("after a relaunch", () => {
  test("a match opens Home, offline too", async () => {
    const { adapters, relaunch } = await renderWithLock("success");
    act(() => adapters.network.setConnected(false));

    await relaunch();

    expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
  });

  test.each(["/profile", "/name-form"])("a link to %s stops at the lock", async (url) => {
    const { relaunch } = await renderWithLock("cancelled");

    await relaunch(url);

    expect(listHeadings()).toEqual(["Welcome back"]);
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

    expect(listHeadings()).toEqual(["Welcome back"]);
  });

  test("the password opens Home", async () => {
    const { relaunch } = await renderWithLock("lockedOut");
    await relaunch();

    await submitSignIn();

    expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
  });

  test("the password restores the attempts", async () => {
    const { adapters, relaunch } = await renderWithLock("lockedOut");
    await relaunch();
    await submitSignIn();
    adapters.biometrics.authenticate.mockResolvedValue("success");

    await relaunch();

    expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
  });

  test("Forgot password opens above the lock", async () => {
    const { relaunch } = await renderWithLock("lockedOut");
    await relaunch();

    await pressButton("Forgot password?");

    expect(listHeadings()).toEqual(["Forgot your password?"]);
  });

  test("signing out leaves only the password", async () => {
    const { relaunch } = await renderWithLock("cancelled");
    await relaunch();

    await pressButton("Sign out");

    expect(screen.queryByRole("button", { name: UNLOCK_LABEL })).toBeNull();
  });
});

describe("in the background", () => {
  test.each(["inactive", "background"] as const)(
    "the %s state hides the content",
    async (state) => {
      await renderWithLock("cancelled");

      await emitAppState(state);

      expect(listHeadings()).toEqual([]);
    },
  );

  test.each([
    ["4:59", 299_000, "Profile"],
    ["5:00", 300_000, "Welcome back"],
    ["a clock set back", -60_000, "Welcome back"],
  ])("a return after %s", async (_label, durationMs, expectedHeading) => {
    await renderWithLock("cancelled");

    await stayInBackground(durationMs);

    expect(listHeadings()[0]).toBe(expectedHeading);
  });
});

describe("with an edited form open", () => {
  async function lockEditedForm() {
    const app = await renderWithLock("cancelled");
    act(() => router.push("/name-form"));
    fireEvent.changeText(await screen.findByLabelText("Name"), "Maya Berg");
    await stayInBackground(LOCK_DELAY_MS);
    return app;
  }

  test("the lock hides the input from sight and from screen readers", async () => {
    await lockEditedForm();

    expect(listHeadings()).toEqual(["Welcome back"]);
    expect(screen.queryByDisplayValue("Maya Berg")).toBeNull();
    expect(screen.getByDisplayValue("Maya Berg", INCLUDE_HIDDEN)).not.toBeVisible();
  });

  test("a match returns to the input", async () => {
    const { adapters } = await lockEditedForm();
    adapters.biometrics.authenticate.mockResolvedValue("success");

    await pressButton(UNLOCK_LABEL);

    expect(screen.getByDisplayValue("Maya Berg")).toBeVisible();
  });

  test("the password returns to the input", async () => {
    await lockEditedForm();

    await submitSignIn();

    expect(screen.getByDisplayValue("Maya Berg")).toBeVisible();
  });

  test("signing out discards the input", async () => {
    await lockEditedForm();

    await pressButton("Sign out");

    expect(screen).toHavePathname("/sign-in");
    expect(screen.queryByDisplayValue("Maya Berg", INCLUDE_HIDDEN)).toBeNull();
  });

  test("Android's back button leaves the app and keeps the form", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
    await lockEditedForm();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await advanceTime(0);

    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
    expect(screen).toHavePathname("/name-form");
  });

  test("a link opens its screen only after the unlock", async () => {
    await lockEditedForm();

    act(() => router.push("/password-form"));
    await advanceTime(0);

    expect(listHeadings()).toEqual(["Welcome back"]);
    expect(screen.queryByLabelText("Current password", INCLUDE_HIDDEN)).toBeNull();
  });
});

// The test renderer nests a modal in the hidden screen that opened it. A phone does not.
describe("with a picker open", () => {
  async function lockPicker() {
    const app = await renderWithLock("cancelled");
    await pressButton(/^Appearance/);
    await stayInBackground(LOCK_DELAY_MS);
    return app;
  }

  test("the lock appears once, inside the picker's modal", async () => {
    const { adapters } = await lockPicker();

    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText("Welcome back", INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test("a screen that a link opens above the picker shows the lock too", async () => {
    await lockPicker();

    act(() => router.push("/favorites"));
    await advanceTime(0);

    expect(listHeadings()).toEqual(["Welcome back"]);
  });

  test("closing the picker keeps the lock", async () => {
    await lockPicker();

    fireEvent.press(screen.getByText("Close this sheet", INCLUDE_HIDDEN));
    await advanceTime(0);

    expect(listHeadings()).toEqual(["Welcome back"]);
  });
});
