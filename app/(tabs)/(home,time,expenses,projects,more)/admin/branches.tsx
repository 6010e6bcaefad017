import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { BranchList } from "@/components/admin/branch-list";

export default function BranchesScreen(): ReactNode {
  return (
    <AdministratorOnly title="Branches">
      <BranchList />
    </AdministratorOnly>
  );
}
