import { useState, type ReactNode } from "react";

import { QueryBoundary, Sheet, type QueryState } from "@/components/ui";

type FormSourceProps<Data> = {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Keeps the first data that `query` has, so that a refetch never replaces a form in use. */
export function FormSource<Data>({ title, query, children }: FormSourceProps<Data>): ReactNode {
  const [firstData, setFirstData] = useState(query.data);
  if (firstData === undefined && query.data !== undefined) setFirstData(query.data);
  if (firstData !== undefined) return children(firstData);
  return (
    <Sheet title={title}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Sheet>
  );
}
