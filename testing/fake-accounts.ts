import type { CurrentUser, Device, DeviceState, Session } from "@/api/generated/types.gen";

import { createRefusal, type RouteHandler } from "./fake-api";

export const FAKE_PASSWORD = "correct horse battery";

const DEVICE_ID = "01900000-0000-7000-8000-000000000005";

/** A test changes `users` and `deviceState` as an Administrator would. */
export interface FakeAccounts {
  users: CurrentUser[];
  /** Null until the device asks for access. */
  deviceState: DeviceState | null;
}

/** The accounts API over an in-memory user table. A user's id serves as their token. */
export function buildAccountHandlers(accounts: FakeAccounts): Record<string, RouteHandler> {
  function getCaller(accessToken: string | undefined): CurrentUser {
    const caller = accounts.users.find(({ user }) => user.id === accessToken);
    if (!caller) throw createRefusal(401, "invalid_token");
    return caller;
  }

  function buildSession({ user }: CurrentUser): Session {
    const device = accounts.deviceState && { id: DEVICE_ID, state: accounts.deviceState };
    return { accessToken: user.id, refreshToken: user.id, user, device };
  }

  function buildDevice({ user }: CurrentUser): Device {
    return {
      id: DEVICE_ID,
      userId: user.id,
      userName: user.displayName,
      name: "Test phone",
      platform: "ios",
      state: accounts.deviceState ?? "pending",
      requestedAt: "2026-01-14T09:00:00Z",
      lastSeenAt: "2026-01-14T09:00:00Z",
      decidedBy: null,
      decidedByName: null,
      decidedAt: null,
    };
  }

  return {
    "GET /auth/sign-up-status": () => ({ isOpen: true, hasOrganization: true }),
    "POST /auth/login": ({ body }) => {
      const account = accounts.users.find(({ user }) => user.email === body.email);
      if (!account || body.password !== FAKE_PASSWORD) {
        throw createRefusal(401, "invalid_credentials");
      }
      return buildSession(account);
    },
    "POST /auth/refresh": ({ body }) => buildSession(getCaller(body.refreshToken)),
    "POST /auth/logout": () => null,
    "POST /devices": ({ accessToken }) => {
      if (accounts.deviceState !== "authorized") accounts.deviceState = "pending";
      return buildDevice(getCaller(accessToken));
    },
    [`GET /devices/${DEVICE_ID}`]: ({ accessToken }) => buildDevice(getCaller(accessToken)),
    "GET /me": ({ accessToken }) => {
      const caller = getCaller(accessToken);
      if (accounts.deviceState === "authorized") return caller;
      throw createRefusal(403, `device_${accounts.deviceState ?? "pending"}`);
    },
  };
}
