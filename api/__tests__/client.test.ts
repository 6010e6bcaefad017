import type { InternalAxiosRequestConfig } from "axios";
import { z } from "zod";

import { buildErrorResponse, createHttpAdapter, type FakeResponse } from "@/testing/fake-http";

import { createApiClient } from "../client";

const projectSchema = z.object({ name: z.string() });
const PROJECT = { status: 200, data: { name: "Harbor" } };
const SERVER_ERROR = buildErrorResponse(500, "internal_error");

function setUpClient(
  respond: (request: InternalAxiosRequestConfig) => FakeResponse | null,
  isOnline = true,
) {
  let accessToken = "first";
  const handleRequest = jest.fn(respond);
  const credentials = {
    getAccessToken: () => accessToken,
    refreshTokens: jest.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      accessToken = "second";
    }),
    handleBlockedDevice: jest.fn(),
  };
  const httpAdapter = createHttpAdapter(handleRequest);
  const api = createApiClient({ baseUrl: "", credentials, httpAdapter, isOnline: () => isOnline });
  return { api, credentials, handleRequest };
}

/** Resolves to the result or to the error, after all backoff delays. */
async function getOutcome(call: Promise<unknown>): Promise<unknown> {
  const outcome = call.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

it("sends the bearer token", async () => {
  const { api, handleRequest } = setUpClient(() => PROJECT);

  await api.get("/projects/1", projectSchema);

  expect(handleRequest.mock.lastCall?.[0].headers.Authorization).toBe("Bearer first");
});

it.each([
  [{}, 15_000],
  [{ isLongRunning: true }, 120_000],
])("with options %j times out after %i ms", async (options, expectedTimeout) => {
  const { api, handleRequest } = setUpClient(() => PROJECT);

  await api.post("/projects", projectSchema, {}, options);

  expect(handleRequest.mock.lastCall?.[0].timeout).toBe(expectedTimeout);
});

it("shares one refresh between concurrent calls and repeats them", async () => {
  const { api, credentials } = setUpClient(({ headers }) =>
    headers.Authorization === "Bearer second" ? PROJECT : buildErrorResponse(401, "invalid_token"),
  );

  const results = await getOutcome(
    Promise.all([1, 2, 3].map((id) => api.get(`/projects/${id}`, projectSchema))),
  );

  expect(results).toEqual([PROJECT.data, PROJECT.data, PROJECT.data]);
  expect(credentials.refreshTokens).toHaveBeenCalledTimes(1);
});

it("does not refresh after a wrong password", async () => {
  const { api, credentials } = setUpClient(() => buildErrorResponse(401, "invalid_credentials"));

  await getOutcome(api.post("/auth/login", projectSchema, {}, { isAnonymous: true }));

  expect(credentials.refreshTokens).not.toHaveBeenCalled();
});

it("retries a GET three times after a 5xx", async () => {
  const { api, handleRequest } = setUpClient(() => SERVER_ERROR);

  await getOutcome(api.get("/projects/1", projectSchema));

  expect(handleRequest).toHaveBeenCalledTimes(4);
});

it.each([
  [{}, 1],
  [{ isRepeatable: true }, 4],
])("after a 5xx, sends a POST with options %j %i times", async (options, expectedCount) => {
  const { api, handleRequest } = setUpClient(() => SERVER_ERROR);

  await getOutcome(api.post("/projects", projectSchema, {}, options));

  expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
});

it.each(["pending", "revoked"])("reports a %s device to the session", async (state) => {
  const { api, credentials } = setUpClient(() => buildErrorResponse(403, `device_${state}`));

  await getOutcome(api.get("/projects/1", projectSchema));

  expect(credentials.handleBlockedDevice).toHaveBeenCalledWith(state);
});

it("exposes the code and the fields of a refusal", async () => {
  const fields = [{ field: "name", code: "missing" }];
  const { api } = setUpClient(() => ({
    status: 422,
    data: { code: "validation_failed", message: "", fields },
  }));

  const error = await getOutcome(api.post("/projects", projectSchema, {}));

  expect(error).toMatchObject({ status: 422, code: "validation_failed", fields });
});

it("reads the code of a refused download", async () => {
  const body = new TextEncoder().encode('{"code": "not_found", "message": ""}');
  const { api } = setUpClient(() => ({ status: 404, data: Uint8Array.from(body).buffer }));

  expect(await getOutcome(api.getFile("/receipts/1"))).toMatchObject({ code: "not_found" });
});

it("refuses a response that does not match its schema", async () => {
  const { api } = setUpClient(() => ({ status: 200, data: { name: 7 } }));

  const error = await getOutcome(api.get("/projects/1", projectSchema));

  expect(error).toMatchObject({ code: "invalid_response" });
});

it("fails without a request when the device is offline", async () => {
  const { api, handleRequest } = setUpClient(() => PROJECT, false);

  await expect(api.post("/projects", projectSchema)).rejects.toMatchObject({ code: "offline" });
  expect(handleRequest).not.toHaveBeenCalled();
});

it("reports a network failure as offline", async () => {
  const { api } = setUpClient(() => null);

  expect(await getOutcome(api.get("/projects/1", projectSchema))).toMatchObject({
    code: "offline",
  });
});
