import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Person } from "@/api/generated/types.gen";
import { listPeople } from "@/api/people";

import { useApiClient } from "./use-api-client";

/** The colleagues that the user may see, deactivated ones included. */
export function usePeopleQuery(): UseQueryResult<Person[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["people", "directory"], queryFn: () => listPeople(api) });
}

/** For filters, which also need deactivated people: their entries remain. */
export function usePersonOptions(): { value: string; label: string; detail?: string }[] {
  const people = usePeopleQuery().data ?? [];
  return people.map(({ id, displayName, active }) => ({
    value: id,
    label: displayName,
    detail: active ? undefined : "Deactivated",
  }));
}
