import {
  create as createAxios,
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";
import { z } from "zod";

import { convertRequestError } from "./error-conversion";
import { ApiError, createOfflineError } from "./errors";

const TIMEOUT_MS = 15_000;
const LONG_RUNNING_TIMEOUT_MS = 120_000;
const RETRY_COUNT = 3;

export const noContentSchema = z.unknown().transform((): void => undefined);

export interface RequestOptions {
  /** Allows retries after a 5xx. Defaults to true for GET, PUT and DELETE. */
  isRepeatable?: boolean;
  /** Extends the timeout, for uploads, imports and exports. */
  isLongRunning?: boolean;
  /** Sends no token, and treats a 401 as the answer instead of as an expired token. */
  isAnonymous?: boolean;
  signal?: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

/** For a POST that the server applies once, however often it arrives. */
export const REPEATABLE: RequestOptions = { isRepeatable: true };

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
}

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  get<T>(url: string, schema: z.ZodType<T>, params?: object, options?: RequestOptions): Promise<T>;
  post<T>(url: string, schema: z.ZodType<T>, body?: object, options?: RequestOptions): Promise<T>;
  put<T>(url: string, schema: z.ZodType<T>, body?: object, options?: RequestOptions): Promise<T>;
  patch<T>(url: string, schema: z.ZodType<T>, body: object, options?: RequestOptions): Promise<T>;
  delete<T = void>(url: string, schema?: z.ZodType<T>, options?: RequestOptions): Promise<T>;
  getFile(url: string): Promise<DownloadedFile>;
}

/** The part of the session that the client needs. */
interface ApiCredentials {
  getAccessToken(): string | null;
  /** Replaces the access token, or rejects. */
  refreshTokens(): Promise<void>;
  handleBlockedDevice(state: "pending" | "revoked"): void;
}

interface ApiClientOptions {
  baseUrl: string;
  credentials: ApiCredentials;
  isOnline: () => boolean;
  /** Defaults to the XMLHttpRequest adapter, which can upload a file by its URI. */
  httpAdapter?: AxiosAdapter;
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { baseUrl, credentials, isOnline, httpAdapter } = clientOptions;
  const http = createAxios({
    baseURL: baseUrl,
    adapter: httpAdapter ?? "xhr",
    // FastAPI reads a list as `state=a&state=b`, not `state[]=a`.
    paramsSerializer: { indexes: null },
  });
  axiosRetry(http, {
    retryCondition: (error) => (error.response?.status ?? 0) >= 500,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
  });
  let activeRefresh: Promise<void> | null = null;

  async function sendRequest(
    config: AxiosRequestConfig,
    options: RequestOptions,
  ): Promise<AxiosResponse> {
    if (!isOnline()) throw createOfflineError();
    const accessToken = options.isAnonymous ? null : credentials.getAccessToken();
    const isRepeatable = options.isRepeatable ?? !["POST", "PATCH"].includes(config.method ?? "");
    try {
      return await http.request({
        ...config,
        headers: accessToken === null ? {} : { Authorization: `Bearer ${accessToken}` },
        timeout: options.isLongRunning ? LONG_RUNNING_TIMEOUT_MS : TIMEOUT_MS,
        signal: options.signal,
        onUploadProgress: options.onUploadProgress,
        "axios-retry": { retries: isRepeatable ? RETRY_COUNT : 0 },
      });
    } catch (failure) {
      const error = convertRequestError(failure);
      // An answer to an earlier session's token says nothing about the current session.
      if (error instanceof ApiError && accessToken === credentials.getAccessToken()) {
        if (error.code === "device_pending") credentials.handleBlockedDevice("pending");
        if (error.code === "device_revoked") credentials.handleBlockedDevice("revoked");
      }
      throw error;
    }
  }

  async function sendWithRefresh(
    config: AxiosRequestConfig,
    options: RequestOptions = {},
  ): Promise<AxiosResponse> {
    const sentToken = credentials.getAccessToken();
    try {
      return await sendRequest(config, options);
    } catch (error) {
      const isTokenRefused = error instanceof ApiError && error.status === 401;
      if (!isTokenRefused || options.isAnonymous || sentToken === null) throw error;
      if (credentials.getAccessToken() === sentToken) {
        activeRefresh ??= credentials.refreshTokens().finally(() => (activeRefresh = null));
        await activeRefresh;
      }
      return sendRequest(config, options);
    }
  }

  async function requestJson<T>(
    config: AxiosRequestConfig,
    schema: z.ZodType<T>,
    options?: RequestOptions,
  ): Promise<T> {
    const response = await sendWithRefresh(config, options);
    const result = schema.safeParse(response.data);
    if (result.success) return result.data;
    throw new ApiError({
      code: "invalid_response",
      message: `The response to ${config.method} ${config.url} does not match its schema.`,
      status: response.status,
      cause: result.error,
    });
  }

  return {
    get: (url, schema, params, options) =>
      requestJson({ method: "GET", url, params }, schema, options),
    post: (url, schema, data, options) =>
      requestJson({ method: "POST", url, data }, schema, options),
    put: (url, schema, data, options) => requestJson({ method: "PUT", url, data }, schema, options),
    patch: (url, schema, data, options) =>
      requestJson({ method: "PATCH", url, data }, schema, options),
    delete: (url, schema, options) =>
      requestJson({ method: "DELETE", url }, schema ?? z.any(), options),
    async getFile(url) {
      const response = await sendWithRefresh(
        { method: "GET", url, responseType: "arraybuffer" },
        { isLongRunning: true },
      );
      return {
        bytes: new Uint8Array(response.data),
        mimeType: String(response.headers["content-type"]),
      };
    },
  };
}
