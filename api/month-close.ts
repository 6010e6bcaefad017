import { noContentSchema, type ApiClient } from "./client";
import type { OpenItems } from "./generated/types.gen";
import { openItemsSchema } from "./generated/zod.gen";

export function getOpenItems(api: ApiClient, endDate: string): Promise<OpenItems> {
  return api.get("/month-close/open-items", openItemsSchema, { endDate });
}

export function setLockDate(api: ApiClient, lockDate: string | null): Promise<void> {
  return api.put("/month-close/lock-date", noContentSchema, { lockDate });
}
