import type { Branch, Person } from "@/api/generated/types.gen";

export function describeBranches(person: Person, branches: Branch[]): string {
  if (person.isAdministrator) return "All branches";
  const names = branches.filter(({ id }) => person.branchIds.includes(id)).map(({ name }) => name);
  return names.join(", ") || "No branch";
}

/** As `describeBranches`, but several branches are counted so that the text fits a row. */
export function summarizeBranches(person: Person, branches: Branch[]): string {
  const isCounted = !person.isAdministrator && person.branchIds.length > 1;
  return isCounted ? `${person.branchIds.length} branches` : describeBranches(person, branches);
}
