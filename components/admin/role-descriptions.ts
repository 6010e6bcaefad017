import type { PredefinedRole, Role } from "@/api/generated/types.gen";
import { formatEntities } from "@/libs/permissions";

const PREDEFINED_ROLE_DESCRIPTIONS: Record<PredefinedRole, string> = {
  administrator: "Everything, in every branch",
  manager: "Runs projects, approves and reports",
  member: "Logs their own time and expenses",
  viewer: "Reads everything, changes nothing",
};

export function describeRole({ predefinedRole, permissions }: Role): string {
  return predefinedRole
    ? PREDEFINED_ROLE_DESCRIPTIONS[predefinedRole]
    : formatEntities(permissions);
}
