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
  useConfirmedAction,
  useEditor,
} from "@/components/ui";
import { useBranches, useDeleteBranch } from "@/hooks/use-branches";
import { usePeople } from "@/hooks/use-people";
import { formatCount } from "@/libs/number-format";

import { BranchForm } from "./branch-form";
import { BRANCH_KINDS } from "./branch-kinds";

export function BranchList(): ReactNode {
  const query = useBranches();
  const people = usePeople().data;
  const deleteBranch = useDeleteBranch();
  const runConfirmed = useConfirmedAction();
  const editor = useEditor<Branch>();

  const confirmDeletion = ({ id, name }: Branch): Promise<boolean> =>
    runConfirmed({
      title: `Delete ${name}?`,
      message: "People in it stay, and keep their other branches.",
      confirmLabel: "Delete",
      run: () => deleteBranch.mutateAsync(id),
      successMessage: `${name} deleted`,
    });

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
              { label: "Delete", destructive: true, onPress: () => confirmDeletion(branch) },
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
