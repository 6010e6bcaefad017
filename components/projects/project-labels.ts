import type { Choice } from "@/components/ui";
import type { Project, ProjectType } from "@/api/generated/types.gen";

export const PROJECT_TYPE_CHOICES: Choice<ProjectType>[] = [
  { value: "customer", label: "Customer" },
  { value: "internal", label: "Internal" },
];

/** "Meridian Shipping · Downtown studio" */
export function describeProject({ type, customerName, branchName }: Project): string {
  const owner = type === "internal" ? "Internal" : (customerName ?? "No customer yet");
  return `${owner} · ${branchName}`;
}
