import { useProjectOptionsQuery } from "./use-projects";

/** The projects that take new records, most used first. Undefined until they have loaded. */
export function useActiveProjectIds(): string[] | undefined {
  return useProjectOptionsQuery()
    .data?.filter(({ status }) => status === "active")
    .map(({ id }) => id);
}
