import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { startLiveUpdates } from "../live-updates";
import { createRefetchScheduler } from "../refetch-scheduler";

interface FakeSocket {
  url: string;
  send: jest.Mock;
  close: jest.Mock;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
}

let sockets: FakeSocket[];
let queryClient: QueryClient;
let stopLiveUpdates: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  queryClient = new QueryClient();
  stopLiveUpdates = startLiveUpdates({
    apiUrl: "https://api.example.com",
    getAccessToken: () => "token",
    scheduleRefetch: createRefetchScheduler(queryClient, new AbortController().signal),
    openSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1) as unknown as WebSocket;
    },
  });
});

afterEach(() => jest.clearAllTimers());

/** Mounts a query that already has data, and returns its fetch function. */
function mountQuery(resource: string, dependsOn: "time"[] = []): jest.Mock {
  const queryFn = jest.fn(async () => "fresh");
  const options = { queryFn, initialData: "cached", staleTime: Infinity, meta: { dependsOn } };
  new QueryObserver(queryClient, { queryKey: [resource], ...options }).subscribe(() => undefined);
  return queryFn;
}

async function receiveMessage(message: object, waitMs = 500): Promise<void> {
  sockets.at(-1)?.onmessage?.({ data: JSON.stringify(message) });
  await jest.advanceTimersByTimeAsync(waitMs);
}

it("sends the token in the first message and not in the URL", () => {
  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe("wss://api.example.com/live");
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"accessToken":"token"}');
});

it("refetches only the queries that depend on a changed resource", async () => {
  const fetches = [mountQuery("time"), mountQuery("projects", ["time"]), mountQuery("expenses")];

  await receiveMessage({ type: "changed", resources: ["time", "fromANewerServer"] });

  expect(fetches.map((fetch) => fetch.mock.calls.length)).toEqual([1, 1, 0]);
});

it("coalesces 500 changes in 5 seconds into 4 refetches", async () => {
  const fetchExpenses = mountQuery("expenses");

  for (let index = 0; index < 500; index++) {
    await receiveMessage({ type: "changed", resources: ["expenses"] }, 10);
  }
  await jest.advanceTimersByTimeAsync(2_000);

  expect(fetchExpenses).toHaveBeenCalledTimes(4);
});

it("refetches on connecting, because earlier changes were not announced", async () => {
  const fetchExpenses = mountQuery("expenses");

  await receiveMessage({ type: "ready" });

  expect(fetchExpenses).toHaveBeenCalledTimes(1);
});

it("polls every 15 seconds while there is no socket", async () => {
  const fetchExpenses = mountQuery("expenses");

  await jest.advanceTimersByTimeAsync(46_000);

  expect(fetchExpenses).toHaveBeenCalledTimes(3);
});

it("does not poll while the socket is ready", async () => {
  await receiveMessage({ type: "ready" });
  const fetchExpenses = mountQuery("expenses");

  await jest.advanceTimersByTimeAsync(46_000);

  expect(fetchExpenses).not.toHaveBeenCalled();
});

it("reconnects after the socket closes", async () => {
  sockets[0]?.onclose?.({ code: 1006 });

  await jest.advanceTimersByTimeAsync(1_500);

  expect(sockets).toHaveLength(2);
});

it("replaces a socket that has been silent for a minute", async () => {
  await receiveMessage({ type: "ready" }, 62_000);

  expect(sockets).toHaveLength(2);
});

it("checks the account when the server refuses the socket", async () => {
  const fetchAccount = mountQuery("account");

  sockets[0]?.onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(500);

  expect(fetchAccount).toHaveBeenCalledTimes(1);
});

it("leaves no socket and no timer once stopped", () => {
  stopLiveUpdates();

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
