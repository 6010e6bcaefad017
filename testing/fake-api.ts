import type { AxiosAdapter } from "axios";

import { ApiError } from "@/api/errors";

import { createHttpAdapter } from "./fake-http";

interface FakeRequest {
  /** The method and the path, such as "GET /me". */
  route: string;
  params: Record<string, unknown>;
  body: any;
  accessToken: string | undefined;
}

/** Returns the response body, or throws the result of `createRefusal`. */
export type RouteHandler = (request: FakeRequest) => unknown;

export interface FakeApi {
  /** A test may add or replace handlers at any time. A route without one answers 404. */
  handlers: Record<string, RouteHandler>;
  requests: FakeRequest[];
  httpAdapter: AxiosAdapter;
}

export function createRefusal(status: number, code: string, field?: string): ApiError {
  return new ApiError({ status, code, message: code, fields: field ? [{ field, code }] : [] });
}

export function createFakeApi(handlers: Record<string, RouteHandler>): FakeApi {
  const requests: FakeRequest[] = [];

  const httpAdapter = createHttpAdapter(async (config) => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.Authorization?.toString().replace("Bearer ", ""),
    };
    requests.push(request);
    try {
      const handler = handlers[request.route];
      if (!handler) throw createRefusal(404, "not_found");
      return { status: 200, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      return { status: status ?? 500, data: { code, message, fields } };
    }
  });

  return { handlers, requests, httpAdapter };
}
