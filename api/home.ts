import type { ApiClient } from "./client";
import type { Home } from "./generated/types.gen";
import { homeSchema } from "./generated/zod.gen";

export function getHome(api: ApiClient, today: string): Promise<Home> {
  return api.get("/home", homeSchema, { today });
}
