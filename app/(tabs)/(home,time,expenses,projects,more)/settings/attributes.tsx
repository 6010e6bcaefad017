import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { AttributeList } from "@/components/attributes/attribute-list";

export default function AttributesScreen(): ReactNode {
  return (
    <AdministratorOnly title="Custom attributes">
      <AttributeList />
    </AdministratorOnly>
  );
}
