import type { ReactNode } from "react";

import { EntityGuard } from "@/components/csv/entity-guard";
import { ExportScreen } from "@/components/csv/export-screen";

export default function ExportRoute(): ReactNode {
  return (
    <EntityGuard direction="export">
      {(entity) => <ExportScreen key={entity} entity={entity} />}
    </EntityGuard>
  );
}
