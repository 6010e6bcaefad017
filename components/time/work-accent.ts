import type { Work } from "@/libs/time-entries";
import { getAccent, type Accent } from "@/theme";

export function getWorkAccent({ kind, projectId }: Work, getProjectAccent = getAccent): Accent {
  return kind === "personal" ? "gray" : getProjectAccent(projectId);
}
