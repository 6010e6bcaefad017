import { useState, type ReactNode } from "react";

import type { Role } from "@/api/generated/types.gen";
import {
  IconTile,
  QueryBoundary,
  Row,
  RowGroup,
  RowMenu,
  SectionHeader,
  useEditor,
} from "@/components/ui";
import { useDeleteRole, useRolesQuery } from "@/hooks/use-roles";

import { describeRole } from "./role-descriptions";
import { PredefinedRoleSheet, RoleForm, type RoleDraft } from "./role-form";
import { useDeleteAction } from "./use-delete-action";

export function RoleList(): ReactNode {
  const query = useRolesQuery();
  const buildDeleteAction = useDeleteAction(
    useDeleteRole().mutateAsync,
    "It is also removed from every access list.",
  );
  const editor = useEditor<RoleDraft>();
  const [viewedRole, setViewedRole] = useState<Role | null>(null);

  const renderRole = (role: Role): ReactNode => (
    <Row
      key={role.id}
      title={role.name}
      subtitle={describeRole(role)}
      leading={<IconTile icon="shield" accent={role.predefined ? "violet" : "blue"} />}
      onPress={() => (role.predefined ? setViewedRole(role) : editor.edit(role))}
      trailing={
        <RowMenu
          label={`Actions for ${role.name}`}
          actions={[
            !role.predefined && { label: "Edit", onPress: () => editor.edit(role) },
            {
              label: "Duplicate",
              onPress: () =>
                editor.edit({ name: `${role.name} copy`, permissions: role.permissions }),
            },
            !role.predefined && buildDeleteAction(role),
          ]}
        />
      }
    />
  );

  return (
    <>
      <SectionHeader title="Roles" action={{ label: "New role", onPress: editor.add }} />
      <QueryBoundary query={query}>
        {(roles) => <RowGroup>{roles.map(renderRole)}</RowGroup>}
      </QueryBoundary>
      {editor.isOpen && <RoleForm role={editor.record} onClose={editor.close} />}
      {viewedRole && <PredefinedRoleSheet role={viewedRole} onClose={() => setViewedRole(null)} />}
    </>
  );
}
