import type { Branch, Person } from "@/api/generated/types.gen";

export function describeBranches(person: Person, branches: Branch[]): string {
  if (person.isAdministrator) return "All branches";
  const names = branches.filter(({ id }) => person.branchIds.includes(id)).map(({ name }) => name);
  return names.join(", ") || "No branch";
}
