import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { RolesAndAccessLists } from "@/components/admin/roles-and-access-lists";

export default function RolesScreen(): ReactNode {
  return (
    <AdministratorOnly title="Roles and access">
      <RolesAndAccessLists />
    </AdministratorOnly>
  );
}
