import type {
  CurrentUser,
  ExpenseUsage,
  Lookup,
  LookupKind,
  ProjectOption,
} from "@/api/generated/types.gen";

/** What the form reads besides its own values. All of it is cached for offline use. */
export type ExpenseFormContext = {
  currentUser: CurrentUser;
  lookups: Lookup[];
  projects: ProjectOption[];
  usage: ExpenseUsage[];
};

export function listActiveLookups({ lookups }: ExpenseFormContext, kind: LookupKind): Lookup[] {
  return lookups.filter((lookup) => lookup.kind === kind && lookup.active);
}

export function findLookup(
  { lookups }: ExpenseFormContext,
  id: string | null | undefined,
): Lookup | undefined {
  return lookups.find((lookup) => lookup.id === id);
}

export function findActiveLookup(
  context: ExpenseFormContext,
  id: string | null | undefined,
): Lookup | undefined {
  const lookup = findLookup(context, id);
  return lookup?.active ? lookup : undefined;
}

export function findLookupByName(
  { lookups }: ExpenseFormContext,
  kind: LookupKind,
  name: string | null | undefined,
): Lookup | undefined {
  return lookups.find((lookup) => lookup.kind === kind && lookup.name === name);
}

export function listOpenProjects({ projects }: ExpenseFormContext): ProjectOption[] {
  return projects.filter((project) => project.status === "active");
}
