import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

export interface FakeResponse {
  status: number;
  data?: unknown;
}

/** Returning null stands for a network failure. */
type RequestHandler = (
  request: InternalAxiosRequestConfig,
) => FakeResponse | null | Promise<FakeResponse | null>;

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { code, message: code, fields: [] } };
}

export function createHttpAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const result = await handleRequest(config);
    if (result === null) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const response = { data: "", ...result, statusText: "", headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
