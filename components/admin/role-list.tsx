import { useState, type ReactNode } from "react";

import type { Role } from "@/api/generated/types.gen";
import { IconTile, RowGroup, SectionHeader, useEditor } from "@/components/ui";
import { useDeleteRole } from "@/hooks/use-roles";

import { EditableRow } from "./editable-row";
import { PredefinedRoleSheet } from "./predefined-role-sheet";
import { describeRole } from "./role-descriptions";
import { RoleForm, type RoleDraft } from "./role-form";
import { useDeleteAction } from "./use-delete-action";

export function RoleList({ roles }: { roles: Role[] }): ReactNode {
  const buildDeleteAction = useDeleteAction(
    useDeleteRole().mutateAsync,
    "It leaves every access list. A role that someone still has can't be deleted.",
  );
  const editor = useEditor<RoleDraft>();
  const [viewedRole, setViewedRole] = useState<Role | null>(null);

  const duplicateRole = ({ name, permissions }: Role): void =>
    editor.edit({ name: `${name} copy`, permissions });

  const renderRole = (role: Role): ReactNode => (
    <EditableRow
      key={role.id}
      title={role.name}
      subtitle={describeRole(role)}
      leading={<IconTile icon="shield" accent={role.predefined ? "violet" : "blue"} />}
      onPress={() => (role.predefined ? setViewedRole(role) : editor.edit(role))}
      onEdit={role.predefined ? undefined : () => editor.edit(role)}
      actions={[
        { label: "Duplicate", onPress: () => duplicateRole(role) },
        !role.predefined && buildDeleteAction(role),
      ]}
    />
  );

  return (
    <>
      <SectionHeader title="Roles" action={{ label: "New role", onPress: editor.add }} />
      <RowGroup>{roles.map(renderRole)}</RowGroup>
      {editor.isOpen && <RoleForm role={editor.record} onClose={editor.close} />}
      {viewedRole && <PredefinedRoleSheet role={viewedRole} onClose={() => setViewedRole(null)} />}
    </>
  );
}
