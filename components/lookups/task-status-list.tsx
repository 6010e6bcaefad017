import type { ReactNode } from "react";

import type { TaskStatus } from "@/api/generated/types.gen";
import { EditableRow } from "@/components/admin/editable-row";
import { useDeleteAction } from "@/components/admin/use-delete-action";
import {
  Badge,
  IconButton,
  IconTile,
  QueryBoundary,
  RowGroup,
  Screen,
  useEditor,
  useOutcome,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import {
  useRemoveTaskStatus,
  useReorderTaskStatuses,
  useTaskStatusesQuery,
} from "@/hooks/use-task-statuses";

import { TaskStatusForm } from "./task-status-form";

function moveStatusId(statuses: TaskStatus[], statusId: string, targetIndex: number): string[] {
  const statusIds = statuses.map(({ id }) => id).filter((id) => id !== statusId);
  statusIds.splice(targetIndex, 0, statusId);
  return statusIds;
}

export function TaskStatusList(): ReactNode {
  const can = useCan();
  const query = useTaskStatusesQuery();
  const reorderStatuses = useReorderTaskStatuses();
  const buildDeleteAction = useDeleteAction(useRemoveTaskStatus().mutateAsync);
  const editor = useEditor<TaskStatus>();
  const { showSuccess, showError } = useOutcome();
  const canEdit = can("lookup", "update");

  const renderStatus = (status: TaskStatus, index: number, statuses: TaskStatus[]): ReactNode => {
    const isLast = index === statuses.length - 1;
    const moveTo = (targetIndex: number): void =>
      reorderStatuses.mutate(moveStatusId(statuses, status.id, targetIndex), {
        onSuccess: () => showSuccess("Order saved"),
        onError: showError,
      });
    return (
      <EditableRow
        key={status.id}
        title={status.name}
        subtitle={status.closed ? "Counts as done" : "Open"}
        leading={
          <IconTile
            icon={status.closed ? "check-circle" : "circle"}
            accent={status.closed ? "teal" : "blue"}
          />
        }
        badge={!status.active && <Badge label="Inactive" />}
        onEdit={canEdit ? () => editor.edit(status) : undefined}
        actions={[
          canEdit && index > 0 && { label: "Move up", onPress: () => moveTo(index - 1) },
          canEdit && !isLast && { label: "Move down", onPress: () => moveTo(index + 1) },
          can("lookup", "delete") && buildDeleteAction(status),
        ]}
      />
    );
  };

  return (
    <Screen
      title="Task statuses"
      backLabel="Settings"
      onRefresh={query.refetch}
      actions={
        can("lookup", "add") && (
          <IconButton icon="plus" variant="tinted" label="Add status" onPress={editor.add} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(statuses) => (
          <RowGroup footer="New tasks start in the first open status.">
            {statuses.map(renderStatus)}
          </RowGroup>
        )}
      </QueryBoundary>
      {editor.isOpen && <TaskStatusForm status={editor.record} onClose={editor.close} />}
    </Screen>
  );
}
