import { getApiUrl } from "./environment";

/** Each method resolves to the JSON body, and rejects unless the status is 2xx. */
export interface TestApi {
  get<Body = unknown>(path: string): Promise<Body>;
  post<Body = unknown>(path: string, body?: object): Promise<Body>;
  put<Body = unknown>(path: string, body: object): Promise<Body>;
  /** Resolves to the response whatever its status, for tests of refusals. */
  sendRequest(method: string, path: string, body?: object): Promise<Response>;
}

export function createTestApi(accessToken?: string): TestApi {
  function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
    if (body instanceof FormData) return fetch(getApiUrl() + path, { method, headers, body });
    headers.set("Content-Type", "application/json");
    return fetch(getApiUrl() + path, { method, headers, body: JSON.stringify(body) });
  }

  async function requestJson<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || "null");
  }

  return {
    get: (path) => requestJson("GET", path),
    post: (path, body) => requestJson("POST", path, body),
    put: (path, body) => requestJson("PUT", path, body),
    sendRequest,
  };
}
