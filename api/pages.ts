import type { z } from "zod";

import type { ApiClient } from "./client";

const MAXIMUM_PAGE_SIZE = 200;

/** Reads every page of a list that the app needs whole, such as a picker's options. */
export async function getAllItems<Item>(
  api: ApiClient,
  url: string,
  pageSchema: z.ZodType<{ items: Item[]; nextCursor: string | null }>,
  params?: object,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get(url, pageSchema, { ...params, limit: MAXIMUM_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
