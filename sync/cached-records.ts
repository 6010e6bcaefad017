import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { DraftRecord } from "@/state/queue";

export interface CachedRecord<TRecord> {
  record: TRecord;
  dataUpdatedAt: number;
}

/** The records of every cached query under `queryKey`, each with the time of its fetch. */
export function listCachedRecords<TData, TRecord>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  selectRecords: (data: TData) => TRecord[],
): CachedRecord<TRecord>[] {
  return queryClient.getQueriesData<TData>({ queryKey }).flatMap(([key, data]) => {
    const dataUpdatedAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    const records = data === undefined ? [] : selectRecords(data);
    return records.map((record) => ({ record, dataUpdatedAt }));
  });
}

/** A form reads its record once, so it must not start from an older copy than a list showed. */
export function findNewestCopy<TRecord extends DraftRecord>(
  cachedRecords: CachedRecord<TRecord>[],
  id: string,
): CachedRecord<TRecord> | undefined {
  return cachedRecords
    .filter(({ record }) => record.id === id)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}
