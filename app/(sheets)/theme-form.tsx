import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { ThemeForm } from "@/components/settings/theme-form";

export default function ThemeFormScreen(): ReactNode {
  return (
    <AdministratorOnly isSheet title="Logo and color">
      <ThemeForm />
    </AdministratorOnly>
  );
}
