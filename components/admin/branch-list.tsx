import type { ReactNode } from "react";

import type { Branch } from "@/api/generated/types.gen";
import {
  IconButton,
  IconTile,
  ListSkeleton,
  QueryBoundary,
  Row,
  RowGroup,
  RowMenu,
  Screen,
  useEditor,
} from "@/components/ui";
import { useBranchesQuery, useDeleteBranch } from "@/hooks/use-branches";
import { usePeopleQuery } from "@/hooks/use-people";
import { formatCount } from "@/libs/number-format";

import { BranchForm } from "./branch-form";
import { BRANCH_KINDS } from "./branch-kinds";
import { useDeleteAction } from "./use-delete-action";

export function BranchList(): ReactNode {
  const query = useBranchesQuery();
  const people = usePeopleQuery().data;
  const buildDeleteAction = useDeleteAction(
    useDeleteBranch().mutateAsync,
    "People in it stay, and keep their other branches.",
  );
  const editor = useEditor<Branch>();

  const renderBranch = (branch: Branch): ReactNode => {
    const { label, icon, accent } = BRANCH_KINDS[branch.kind];
    const members = people?.filter(
      ({ active, branchIds }) => active && branchIds.includes(branch.id),
    );
    return (
      <Row
        key={branch.id}
        title={branch.name}
        subtitle={members ? `${label} · ${formatCount(members.length, "person", "people")}` : label}
        leading={<IconTile icon={icon} accent={accent} />}
        onPress={() => editor.edit(branch)}
        trailing={
          <RowMenu
            label={`Actions for ${branch.name}`}
            actions={[
              { label: "Edit", onPress: () => editor.edit(branch) },
              buildDeleteAction(branch),
            ]}
          />
        }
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
