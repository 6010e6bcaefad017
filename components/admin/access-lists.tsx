import type { ReactNode } from "react";

import type { AccessList } from "@/api/generated/types.gen";
import {
  EmptyState,
  IconTile,
  ListSkeleton,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  useEditor,
} from "@/components/ui";
import { useAccessListsQuery, useDeleteAccessList } from "@/hooks/use-access-lists";
import { formatCount } from "@/libs/number-format";
import { formatEntities } from "@/libs/permissions";

import { AccessListForm } from "./access-list-form";
import { EditableRow } from "./editable-row";
import { useDeleteAction } from "./use-delete-action";

function describeMembers({ userIds, roleIds, branchIds }: AccessList): string {
  const counts = [
    userIds.length > 0 && formatCount(userIds.length, "person", "people"),
    roleIds.length > 0 && formatCount(roleIds.length, "role"),
    branchIds.length > 0 && formatCount(branchIds.length, "branch", "branches"),
  ];
  return counts.filter(Boolean).join(" · ") || "Nobody yet";
}

export function AccessLists(): ReactNode {
  const query = useAccessListsQuery();
  const buildDeleteAction = useDeleteAction(
    useDeleteAccessList().mutateAsync,
    "Everyone on it loses its permissions at once.",
  );
  const editor = useEditor<AccessList>();
  const addAction = { label: "New list", onPress: editor.add };

  const renderAccessList = (accessList: AccessList): ReactNode => (
    <EditableRow
      key={accessList.id}
      title={accessList.name}
      subtitle={`${describeMembers(accessList)}\n${formatEntities(accessList.permissions)}`}
      leading={<IconTile icon="key" accent="teal" />}
      onEdit={() => editor.edit(accessList)}
      actions={[buildDeleteAction(accessList)]}
    />
  );

  return (
    <>
      <SectionHeader title="Access lists" action={query.data?.length ? addAction : undefined} />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(accessLists) =>
          accessLists.length > 0 ? (
            <RowGroup>{accessLists.map(renderAccessList)}</RowGroup>
          ) : (
            <EmptyState
              icon="key"
              title="No access lists yet"
              message="Give extra permissions to several people, roles or branches at once."
              action={addAction}
            />
          )
        }
      </QueryBoundary>
      {editor.isOpen && <AccessListForm accessList={editor.record} onClose={editor.close} />}
    </>
  );
}
