import { listAccessEvents, type AccessEventFilter } from "@/api/access-events";
import type { AccessEvent } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

export function useAccessEventsQuery(filter: AccessEventFilter): PagedQuery<AccessEvent> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["people", "accessEvents", filter],
    fetchPage: (cursor) => listAccessEvents(api, { ...filter, cursor }),
    meta: { dependsOn: ["devices", "account"], isTransient: true },
  });
}
