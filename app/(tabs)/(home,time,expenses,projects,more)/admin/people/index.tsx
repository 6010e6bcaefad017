import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { PeopleList } from "@/components/admin/people-list";

export default function PeopleScreen(): ReactNode {
  return (
    <AdministratorOnly title="People">
      <PeopleList />
    </AdministratorOnly>
  );
}
