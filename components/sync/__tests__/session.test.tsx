import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { Button, Text } from "@/components/ui";
import { useSession, useSignIn, useSignOut } from "@/hooks/use-session";
import { useSessionManager } from "@/hooks/use-session-manager";
import { FAKE_PASSWORD } from "@/testing/fake-accounts";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { createRefusal } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

const RECEIPT_KEY = "01900000-0000-7000-8000-00000000000a";
const UNAVAILABLE = () => Promise.reject(createRefusal(429, "rate_limited"));

async function renderSession() {
  const adapters = createFakeAdapters();
  const photo = await adapters.files.writeTemporaryFile("photo.jpg", "image/jpeg", "photo");

  function SessionProbe() {
    const session = useSession();
    const signIn = useSignIn();
    const { getDraftQueue } = useSessionManager();
    const credentials = { email: "maya@example.com", password: FAKE_PASSWORD };

    async function saveDraftWithPhoto() {
      await getDraftQueue().addReceipt(RECEIPT_KEY, photo);
      const input = { receiptKeys: [RECEIPT_KEY] };
      await getDraftQueue().save("expenses", { input, record: { id: "a" }, previous: null });
    }

    return (
      <>
        <Text>{[session.status, "reason" in session ? session.reason : ""].join(" ")}</Text>
        <Button label="Save" onPress={saveDraftWithPhoto} />
        <Button label="Sign in" onPress={() => signIn.mutate(credentials)} />
        <Button label="Sign out" onPress={useSignOut()} />
      </>
    );
  }

  const handlers = { "POST /expenses": UNAVAILABLE, "POST /receipts": UNAVAILABLE };
  return { adapters, ...(await renderScreen(<SessionProbe />, { adapters, handlers })) };
}

type RenderedSession = Awaited<ReturnType<typeof renderSession>>;

async function getStoredKinds({ adapters }: RenderedSession): Promise<string[]> {
  return (await adapters.storage.getAllKeys()).map((key) => key.split("/")[0] ?? "").sort();
}

it("starts authorized from storage in airplane mode", async () => {
  const { adapters, relaunch } = await renderSession();

  act(() => adapters.network.setConnected(false));
  await relaunch();

  expect(screen.getByText("authorized")).toBeOnTheScreen();
});

it("warns before signing out with a queued photo", async () => {
  const { adapters } = await renderSession();
  await pressButton("Save");
  adapters.dialog.requestConfirmation.mockResolvedValue(false);

  await pressButton("Sign out");

  expect(adapters.dialog.requestConfirmation.mock.lastCall?.[0].title).toBe("1 draft not sent yet");
  expect(screen.getByText("authorized")).toBeOnTheScreen();
});

it("sends a photo that was queued before signing out after the next sign-in", async () => {
  const { api } = await renderSession();
  await pressButton("Save");
  await pressButton("Sign out");
  const uploadReceipt = jest.fn(() => ({ key: RECEIPT_KEY }));
  api.handlers["POST /receipts"] = uploadReceipt;

  await pressButton("Sign in");

  expect(uploadReceipt).toHaveBeenCalledTimes(1);
});

it("deletes the tokens and the cache on signing out", async () => {
  const session = await renderSession();
  await advanceTime(2_000);
  expect(await getStoredKinds(session)).toContain("cache");

  await pressButton("Sign out");
  await advanceTime(2_000);

  expect(await getStoredKinds(session)).toEqual(["signInBranding"]);
  expect(await session.adapters.secureStore.getItem("tokens")).toBeNull();
});

it("keeps the queue when the session expires", async () => {
  const session = await renderSession();
  await pressButton("Save");

  session.accounts.users = [];
  await advanceTime(16_000);

  expect(screen.getByText("signedOut expired")).toBeOnTheScreen();
  expect(await getStoredKinds(session)).toEqual(["receipts", "signInBranding", "writes"]);
});

it("stays signed in when a token refresh fails on the server's side", async () => {
  const { api } = await renderSession();
  api.handlers["GET /me"] = () => Promise.reject(createRefusal(401, "invalid_token"));
  api.handlers["POST /auth/refresh"] = () => Promise.reject(createRefusal(503, "unavailable"));

  await advanceTime(20_000);

  expect(screen.getByText("authorized")).toBeOnTheScreen();
});

it("signs a revoked device out at its next sync", async () => {
  const { accounts } = await renderSession();

  accounts.deviceState = "revoked";
  await advanceTime(16_000);

  expect(screen.getByText("signedOut revoked")).toBeOnTheScreen();
});

it("refetches on returning to the foreground", async () => {
  const { api } = await renderSession();
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  act(() => listeners.forEach((listener) => listener("background")));
  api.requests.length = 0;

  act(() => listeners.forEach((listener) => listener("active")));
  await advanceTime(500);

  expect(api.requests.map((request) => request.route)).toContain("GET /me");
});
