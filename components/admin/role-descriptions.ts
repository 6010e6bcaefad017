import type { PredefinedRole, Role } from "@/api/generated/types.gen";
import { ENTITY_LABELS } from "@/libs/permissions";

const PREDEFINED_ROLE_DESCRIPTIONS: Record<PredefinedRole, string> = {
  administrator: "Everything, in every branch",
  manager: "Runs projects, approves and reports",
  member: "Logs their own time and expenses",
  viewer: "Reads everything, changes nothing",
};

export function describeRole({ predefinedRole, permissions }: Role): string {
  if (predefinedRole) return PREDEFINED_ROLE_DESCRIPTIONS[predefinedRole];
  return permissions.map(({ entity }) => ENTITY_LABELS[entity]).join(", ") || "No permissions";
}
