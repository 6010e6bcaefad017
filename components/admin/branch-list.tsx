import type { ReactNode } from "react";

import type { Branch } from "@/api/generated/types.gen";
import {
  IconButton,
  IconTile,
  ListSkeleton,
  QueryBoundary,
  RowGroup,
  Screen,
  useEditor,
} from "@/components/ui";
import { useBranchesQuery, useDeleteBranch } from "@/hooks/use-branches";
import { usePeopleQuery } from "@/hooks/use-people";
import { formatCount } from "@/libs/number-format";

import { BranchForm } from "./branch-form";
import { BRANCH_KINDS } from "./branch-kinds";
import { EditableRow } from "./editable-row";
import { useDeleteAction } from "./use-delete-action";

export function BranchList(): ReactNode {
  const query = useBranchesQuery();
  const people = usePeopleQuery().data;
  const buildDeleteAction = useDeleteAction(
    useDeleteBranch().mutateAsync,
    "People in it keep their other branches. A branch that has projects can't be deleted.",
  );
  const editor = useEditor<Branch>();
  const hasSeveralBranches = (query.data?.length ?? 0) > 1;

  const renderBranch = (branch: Branch): ReactNode => {
    const { label, icon, accent } = BRANCH_KINDS[branch.kind];
    const members = people?.filter(
      ({ active, branchIds }) => active && branchIds.includes(branch.id),
    );
    return (
      <EditableRow
        key={branch.id}
        title={branch.name}
        subtitle={members ? `${label} · ${formatCount(members.length, "person", "people")}` : label}
        leading={<IconTile icon={icon} accent={accent} />}
        onEdit={() => editor.edit(branch)}
        actions={[hasSeveralBranches && buildDeleteAction(branch)]}
      />
    );
  };

  return (
    <Screen
      title="Branches"
      backLabel="More"
      onRefresh={query.refetch}
      actions={<IconButton icon="plus" variant="tinted" label="Add branch" onPress={editor.add} />}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(branches) => (
          <RowGroup footer="Every project belongs to a branch. People see only their own branches; administrators see all.">
            {branches.map(renderBranch)}
          </RowGroup>
        )}
      </QueryBoundary>
      {editor.isOpen && <BranchForm branch={editor.record} onClose={editor.close} />}
    </Screen>
  );
}
