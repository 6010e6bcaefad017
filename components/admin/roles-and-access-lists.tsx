import type { ReactNode } from "react";

import { QueryBoundary, Screen } from "@/components/ui";
import { useAccessListsQuery } from "@/hooks/use-access-lists";
import { useRolesQuery } from "@/hooks/use-roles";

import { AccessLists } from "./access-lists";
import { RoleList } from "./role-list";

export function RolesAndAccessLists(): ReactNode {
  const rolesQuery = useRolesQuery();
  const accessListsQuery = useAccessListsQuery();
  return (
    <Screen
      title="Roles and access"
      subtitle="Each person has one role. Access lists add to it."
      backLabel="More"
      onRefresh={() => Promise.all([rolesQuery.refetch(), accessListsQuery.refetch()])}
    >
      <QueryBoundary query={rolesQuery}>
        {(roles) => (
          <>
            <RoleList roles={roles} />
            <AccessLists />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
