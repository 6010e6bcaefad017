import type { ReactNode } from "react";

import type { Entity, PermissionSource, UserDetail } from "@/api/generated/types.gen";
import { entitySchema } from "@/api/generated/zod.gen";
import { Row, RowGroup } from "@/components/ui";
import { ENTITY_LABELS, formatActions, getActions } from "@/libs/permissions";

/** One line for each source that grants something on `entity`. */
function describeGrants(sources: PermissionSource[], entity: Entity): string {
  const lines = sources.flatMap(({ name, isRole, permissions }) => {
    const actions = getActions(permissions, entity);
    const origin = `${name} ${isRole ? "role" : "access list"}`;
    return actions.length > 0 ? [`${formatActions(actions)} · ${origin}`] : [];
  });
  return lines.join("\n");
}

export function EffectivePermissions({ user }: { user: UserDetail }): ReactNode {
  return (
    <RowGroup footer="The role and every access list that includes this person, added together.">
      {entitySchema.options.map((entity) => {
        const grants = describeGrants(user.permissionSources, entity);
        return (
          <Row
            key={entity}
            plain
            title={ENTITY_LABELS[entity]}
            subtitle={grants}
            subtitleLineLimit={0}
            value={grants ? undefined : "No access"}
          />
        );
      })}
    </RowGroup>
  );
}
