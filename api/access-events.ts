import type { ApiClient } from "./client";
import type { AccessEventPage, ListAccessEventsData } from "./generated/types.gen";
import { accessEventPageSchema } from "./generated/zod.gen";

export type AccessEventFilter = ListAccessEventsData["query"];

export function listAccessEvents(
  api: ApiClient,
  filter: AccessEventFilter,
): Promise<AccessEventPage> {
  return api.get("/access-events", accessEventPageSchema, filter);
}
