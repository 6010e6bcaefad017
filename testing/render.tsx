import { act, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren, ReactElement } from "react";
import { toast } from "sonner-native";

import type { Adapters } from "@/adapters/adapters-context";
import type { CurrentUser, DeviceState } from "@/api/generated/types.gen";
import { Providers } from "@/components/root/providers";
import { ToastHost } from "@/components/root/toast-host";
import { saveSession } from "@/sync/session-storage";

import { buildCurrentUser } from "./account-factories";
import { buildAccountHandlers, type FakeAccounts } from "./fake-accounts";
import { createFakeAdapters } from "./fake-adapters";
import { createFakeApi, type FakeApi, type RouteHandler } from "./fake-api";

interface RenderOptions {
  url?: string;
  adapters?: Adapters;
  currentUser?: CurrentUser;
  /** Whether a session of `currentUser` is stored before the launch. Defaults to true. */
  isSignedIn?: boolean;
  deviceState?: DeviceState | null;
  /** Routes beside those of the accounts API, such as `{ "GET /projects": () => page }`. */
  handlers?: Record<string, RouteHandler>;
}

interface RenderedApp {
  api: FakeApi;
  accounts: FakeAccounts;
  /** Ends the app and launches it again on the same storage. */
  relaunch(url?: string): Promise<void>;
}

const LAUNCH_ROUND_COUNT = 3;

// A socket that never opens leaves the app polling.
const openSocket = () => ({ send() {}, close() {} }) as unknown as WebSocket;

/** Runs the timers and promises that are due within `durationMs`. Rendering turns on fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  options: RenderOptions,
): Promise<RenderedApp> {
  const { adapters = createFakeAdapters(), currentUser = buildCurrentUser() } = options;
  const { isSignedIn = true, deviceState = "authorized" } = options;
  const accounts: FakeAccounts = { users: [currentUser], deviceState };
  const api = createFakeApi({ ...buildAccountHandlers(accounts), ...options.handlers });
  if (isSignedIn) {
    const userId = currentUser.user.id;
    const tokens = { accessToken: userId, refreshToken: userId };
    await saveSession(adapters, { userId, ...tokens, deviceId: null, currentUser });
  }

  const providerProps = { adapters, httpAdapter: api.httpAdapter, openSocket };
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <Providers apiUrl="https://api.example.com" {...providerProps}>
        {children}
      </Providers>
    );
  }

  async function launchApp(initialUrl = "/"): Promise<void> {
    renderRouter(routes, { initialUrl, wrapper: Wrapper });
    // React renders when an act ends: first the restored session, then each query's result.
    for (let round = 0; round < LAUNCH_ROUND_COUNT; round += 1) await advanceTime(0);
  }

  // The toast store is global, so it still holds the toasts of the previous test.
  toast.dismiss();
  await launchApp(options.url);
  return {
    api,
    accounts,
    async relaunch(url) {
      screen.unmount();
      await launchApp(url);
    },
  };
}

/** Launches the whole app, with its routes, against the fake API. */
export function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderRoutes("./app", options);
}

/** Renders one element as the only screen of a signed-in app, which is faster than `renderApp`. */
export function renderScreen(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const Layout = () => (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
  return renderRoutes({ _layout: Layout, index: () => element }, options);
}
