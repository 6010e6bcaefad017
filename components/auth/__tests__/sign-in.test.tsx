import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton, submitSignIn } from "@/testing/interactions";
import { advanceTime, renderApp } from "@/testing/render";

const SIGN_IN_SCREEN = { isSignedIn: false, url: "/sign-in" };
const CLOSED_SIGN_UP = {
  "GET /auth/sign-up-status": () => ({ isOpen: false, hasOrganization: true }),
};

describe("without a session", () => {
  test("the first run opens on creating an organization", async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByRole("button", { name: "Create organization" })).toBeOnTheScreen();
  });

  test("a closed sign-up offers no form", async () => {
    await renderApp({ isSignedIn: false, handlers: CLOSED_SIGN_UP });

    expect(await screen.findByText(/already set up here/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Create organization" })).toBeNull();
  });

  test.each(["/profile", "/password-form"])("a link to %s does not open it", async (url) => {
    await renderApp({ isSignedIn: false, url });

    expect(screen).toHavePathname("/create-organization");
  });

  test("an invite's link fills in its code", async () => {
    await renderApp({ isSignedIn: false, url: "/join?code=7KQ2-M9XD-4HTW" });

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7KQ2-M9XD-4HTW");
  });
});

describe("signing in", () => {
  test("opens Home on an authorized device", async () => {
    await renderApp(SIGN_IN_SCREEN);

    await submitSignIn();

    expect(screen).toHaveSegments(["(tabs)", "(home)"]);
  });

  test("with a wrong password says so and keeps the input", async () => {
    await renderApp(SIGN_IN_SCREEN);

    await submitSignIn("wrong password");

    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("wrong password");
  });

  test("without a connection says so", async () => {
    const adapters = createFakeAdapters();
    adapters.network.setConnected(false);
    await renderApp({ ...SIGN_IN_SCREEN, adapters });

    await submitSignIn();

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test("names the organization of the last session", async () => {
    const app = await renderApp({ url: "/profile" });
    await pressButton("Sign out");

    await app.relaunch();

    expect(screen.getByText("Sign in to Northwind Interiors")).toBeOnTheScreen();
  });
});

describe("a new device", () => {
  async function signInOnNewDevice() {
    const app = await renderApp({ ...SIGN_IN_SCREEN, deviceState: null });
    await submitSignIn();
    return app;
  }

  test("waits with its name and the status of its request", async () => {
    await signInOnNewDevice();

    expect(screen.getByText("Test phone")).toBeOnTheScreen();
    expect(screen.getByText("Request sent")).toBeOnTheScreen();
  });

  test("cannot open a data screen by a link", async () => {
    const app = await signInOnNewDevice();

    await app.relaunch("/profile");

    expect(screen).toHavePathname("/device-pending");
  });

  test("opens Home at the first poll after it is authorized", async () => {
    const { accounts } = await signInOnNewDevice();

    accounts.deviceState = "authorized";
    await advanceTime(5_000);

    expect(screen).toHaveSegments(["(tabs)", "(home)"]);
  });

  test("shows an error once it is revoked", async () => {
    const { accounts } = await signInOnNewDevice();

    accounts.deviceState = "revoked";
    await advanceTime(5_000);

    expect(screen.getByRole("heading", { name: "This device isn't allowed" })).toBeOnTheScreen();
  });

  test("can ask again after a revocation", async () => {
    await renderApp({ ...SIGN_IN_SCREEN, deviceState: "revoked" });
    await submitSignIn();

    await pressButton("Ask again");

    expect(screen.getByText("Request sent")).toBeOnTheScreen();
  });
});

test("a device revoked while in use is signed out with the reason", async () => {
  await renderApp({ deviceState: "revoked" });

  expect(await screen.findByText(/removed this device's access/)).toBeOnTheScreen();
});
