import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

interface PagedQueryOptions<TItem> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<TItem>>;
  meta?: QueryMeta;
  enabled?: boolean;
  /** Shows the items of the previous key while a changed search or filter loads. */
  keepsPreviousItems?: boolean;
}

export type PagedQuery<TItem> = UseInfiniteQueryResult<TItem[]> & { loadMore: () => void };

export function selectItems<TItem>(data: InfiniteData<Page<TItem>>): TItem[] {
  return data.pages.flatMap((page) => page.items);
}

/** A keyset-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<TItem>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<TItem>): PagedQuery<TItem> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems<TItem>,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { ...query, loadMore };
}
