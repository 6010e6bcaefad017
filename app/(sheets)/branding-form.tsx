import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { FormSource } from "@/components/form";
import { BRANDING_TITLE, BrandingForm } from "@/components/reports/branding-form";
import { useBrandingQuery } from "@/hooks/use-branding";

export default function BrandingFormScreen(): ReactNode {
  const brandingQuery = useBrandingQuery();
  return (
    <AdministratorOnly isSheet title={BRANDING_TITLE}>
      <FormSource title={BRANDING_TITLE} query={brandingQuery}>
        {(branding) => <BrandingForm branding={branding} />}
      </FormSource>
    </AdministratorOnly>
  );
}
