import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { OrganizationForm } from "@/components/settings/organization-form";

export default function OrganizationFormScreen(): ReactNode {
  return (
    <AdministratorOnly isSheet title="Organization">
      <OrganizationForm />
    </AdministratorOnly>
  );
}
