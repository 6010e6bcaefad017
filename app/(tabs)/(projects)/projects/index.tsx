import type { ReactNode } from "react";

import { ProjectList } from "@/components/projects/project-list";

export default function ProjectsScreen(): ReactNode {
  return <ProjectList />;
}
