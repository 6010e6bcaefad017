import type { ReactNode } from "react";

import type { TaskStatus } from "@/api/generated/types.gen";
import {
  Badge,
  IconButton,
  IconTile,
  QueryBoundary,
  Row,
  RowGroup,
  RowMenu,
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
import { useRemoveOption } from "./use-remove-option";

function moveStatusId(statuses: TaskStatus[], statusId: string, targetIndex: number): string[] {
  const statusIds = statuses.map(({ id }) => id).filter((id) => id !== statusId);
  statusIds.splice(targetIndex, 0, statusId);
  return statusIds;
}

export function TaskStatusList(): ReactNode {
  const can = useCan();
  const query = useTaskStatusesQuery();
  const reorderStatuses = useReorderTaskStatuses();
  const removeStatus = useRemoveOption(useRemoveTaskStatus().mutateAsync);
  const editor = useEditor<TaskStatus>();
  const { showSuccess, showError } = useOutcome();
  const canEdit = can("lookup", "update");

  const renderStatus = (status: TaskStatus, index: number, statuses: TaskStatus[]): ReactNode => {
    const moveTo = (targetIndex: number): void =>
      reorderStatuses.mutate(moveStatusId(statuses, status.id, targetIndex), {
        onSuccess: () => showSuccess("Order saved"),
        onError: showError,
      });
    return (
      <Row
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
        onPress={canEdit ? () => editor.edit(status) : undefined}
        trailing={
          <RowMenu
            label={`Actions for ${status.name}`}
            actions={[
              canEdit && { label: "Edit", onPress: () => editor.edit(status) },
              canEdit && index > 0 && { label: "Move up", onPress: () => moveTo(index - 1) },
              canEdit &&
                index < statuses.length - 1 && {
                  label: "Move down",
                  onPress: () => moveTo(index + 1),
                },
              can("lookup", "delete") && {
                label: "Delete",
                destructive: true,
                onPress: () => removeStatus(status),
              },
            ]}
          />
        }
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
