import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import type { CsvEntity } from "@/api/generated/types.gen";
import { NoPermissionState, Screen } from "@/components/ui";

import { useAllowedEntities, type CsvDirection } from "./use-allowed-entities";

type EntityGuardProps = { direction: CsvDirection; children: (entity: CsvEntity) => ReactNode };

/** Passes on the route's `entity` parameter, if the user may import or export that entity. */
export function EntityGuard({ direction, children }: EntityGuardProps): ReactNode {
  const { entity: requestedEntity = "expense" } = useLocalSearchParams<{ entity?: string }>();
  const entity = useAllowedEntities(direction).find((allowed) => allowed === requestedEntity);
  if (entity) return children(entity);
  return (
    <Screen title={direction === "import" ? "Import" : "Export"} backLabel="Back">
      <NoPermissionState />
    </Screen>
  );
}
