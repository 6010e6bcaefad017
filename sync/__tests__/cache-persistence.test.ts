import { QueryClient, type QueryMeta } from "@tanstack/react-query";

import type { StorageAdapter } from "@/adapters/device-types";
import { createFakeStorage } from "@/testing/fake-storage";

import { restoreCache, startCachePersistence } from "../cache-persistence";

// Three bytes a character, so two of these fit in the stored cache and three do not.
const LARGE_DATA = "東".repeat(200_000);

let storage: StorageAdapter;
let queryClient: QueryClient;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeStorage();
  queryClient = new QueryClient();
  startCachePersistence(queryClient, storage, "maya", new AbortController().signal);
});

afterEach(() => jest.clearAllTimers());

async function fetchData(name: string, data: unknown, meta?: QueryMeta): Promise<void> {
  await queryClient.prefetchQuery({ queryKey: [name], queryFn: async () => data, meta });
  await jest.advanceTimersByTimeAsync(1_000);
}

async function restoreData(userId = "maya"): Promise<Record<string, unknown>> {
  const restoredClient = new QueryClient();
  await restoreCache(restoredClient, storage, userId);
  return Object.fromEntries(restoredClient.getQueriesData({}).map(([key, data]) => [key[0], data]));
}

it("restores fetched data", async () => {
  await fetchData("projects", ["Harbor"]);

  expect(await restoreData()).toEqual({ projects: ["Harbor"] });
});

it("restores nothing for another user", async () => {
  await fetchData("projects", ["Harbor"]);

  expect(await restoreData("jonas")).toEqual({});
});

it("keeps data whose refetch failed", async () => {
  await fetchData("projects", ["Harbor"]);
  await queryClient.prefetchQuery({
    queryKey: ["projects"],
    queryFn: () => Promise.reject(new Error("offline")),
  });

  await fetchData("tasks", []);

  expect(await restoreData()).toMatchObject({ projects: ["Harbor"] });
});

it("leaves out transient queries", async () => {
  await fetchData("files", "data:image/jpeg", { isTransient: true });

  expect(await restoreData()).toEqual({});
});

it("keeps only the first page of a list", async () => {
  await fetchData("expenses", { pages: [["a"], ["b"]], pageParams: [null, "b"] });

  expect(await restoreData()).toEqual({ expenses: { pages: [["a"]], pageParams: [null] } });
});

it("when full, keeps what forms need and then the newest data", async () => {
  await fetchData("lookups", LARGE_DATA, { isNeededOffline: true });
  await fetchData("older", LARGE_DATA);
  await fetchData("newer", LARGE_DATA);

  expect(Object.keys(await restoreData())).toEqual(["lookups", "newer"]);
});

it("ignores a cache of another format version", async () => {
  await fetchData("projects", ["Harbor"]);
  const stored = JSON.parse((await storage.getItem("cache/maya")) ?? "");
  await storage.setItem("cache/maya", JSON.stringify({ ...stored, formatVersion: 0 }));

  expect(await restoreData()).toEqual({});
});

it("ignores a corrupt cache", async () => {
  await storage.setItem("cache/maya", '{"formatVersion": 1, "da');

  expect(await restoreData()).toEqual({});
});
