import type { ReactNode } from "react";

import { BRANDING_TITLE, BrandingForm } from "@/components/reports/branding-form";
import { NoPermissionState, QueryBoundary, Sheet } from "@/components/ui";
import { useBranding } from "@/hooks/use-branding";
import { useCurrentUser } from "@/hooks/use-current-user";

export default function BrandingFormScreen(): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const brandingQuery = useBranding();

  if (isAdministrator && brandingQuery.data) return <BrandingForm branding={brandingQuery.data} />;
  return (
    <Sheet title={BRANDING_TITLE}>
      {isAdministrator ? (
        <QueryBoundary query={brandingQuery}>{() => null}</QueryBoundary>
      ) : (
        <NoPermissionState />
      )}
    </Sheet>
  );
}
