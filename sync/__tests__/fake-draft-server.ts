import type { InternalAxiosRequestConfig } from "axios";

import { buildErrorResponse, type FakeResponse } from "@/testing/fake-http";

export interface ServerDraft {
  note: string;
  receiptKeys: string[];
}

export type Fault =
  "networkFailure" | "lostResponse" | "serverError" | "errorAfterCommit" | FakeResponse;

export type FakeDraftServer = ReturnType<typeof createFakeDraftServer>;

/** Follows the API's rules for drafts and uploads. `chooseFault` breaks single requests. */
export function createFakeDraftServer() {
  const server = {
    drafts: new Map<string, ServerDraft>(),
    uploads: new Set<string>(),
    /** Every request that arrived, as "POST /expenses". */
    requests: [] as string[],
    /** For each id, every distinct note that the record had, and "deleted". */
    history: new Map<string, string[]>(),
    chooseFault: (_request: string, _recordId: string): Fault | undefined => undefined,
    deleteUnattachedUploads,
    handleRequest,
  };

  function deleteUnattachedUploads(): void {
    server.uploads = new Set([...server.drafts.values()].flatMap((draft) => draft.receiptKeys));
  }

  function recordHistory(id: string, entry: string): void {
    const entries = server.history.get(id) ?? [];
    if (entries.at(-1) !== entry) server.history.set(id, [...entries, entry]);
  }

  function storeDraft(id: string, { note, receiptKeys }: ServerDraft): FakeResponse {
    if (!receiptKeys.every((key) => server.uploads.has(key))) {
      return buildErrorResponse(422, "upload_missing");
    }
    server.drafts.set(id, { note, receiptKeys });
    recordHistory(id, note);
    return { status: 200, data: { id, receiptKeys } };
  }

  function applyRequest(request: string, id: string, body: ServerDraft): FakeResponse {
    const existingDraft = server.drafts.get(id);
    if (request === "POST /receipts") {
      server.uploads.add(id);
      return { status: 201, data: { key: id } };
    }
    if (request.startsWith("POST")) {
      return existingDraft ? { status: 201, data: { id, ...existingDraft } } : storeDraft(id, body);
    }
    if (request.startsWith("PUT")) {
      return existingDraft ? storeDraft(id, body) : buildErrorResponse(404, "not_found");
    }
    if (server.drafts.delete(id)) recordHistory(id, "deleted");
    return { status: 204 };
  }

  function handleRequest({ method, url, data }: InternalAxiosRequestConfig): FakeResponse | null {
    const request = `${method?.toUpperCase()} ${url}`;
    const body = typeof data === "string" ? JSON.parse(data) : { id: data?.get("key") };
    const id = url?.split("/")[2] ?? body.id;
    server.requests.push(request);
    const fault = server.chooseFault(request, id);
    if (typeof fault === "object") return fault;
    if (fault === "networkFailure") return null;
    if (fault === "serverError") return buildErrorResponse(503, "database_unavailable");
    const response = applyRequest(request, id, body);
    if (fault === "errorAfterCommit") return { status: 502, data: "Bad Gateway" };
    return fault === "lostResponse" ? null : response;
  }

  return server;
}
