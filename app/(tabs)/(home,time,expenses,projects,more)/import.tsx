import type { ReactNode } from "react";

import { EntityGuard } from "@/components/csv/entity-guard";
import { ImportScreen } from "@/components/csv/import-screen";

export default function ImportRoute(): ReactNode {
  return (
    <EntityGuard direction="import">
      {(entity) => <ImportScreen key={entity} entity={entity} />}
    </EntityGuard>
  );
}
