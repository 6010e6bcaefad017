import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
import { SyncBanner } from "@/components/sync/sync-banner";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import {
  ChipRow,
  ChoiceChips,
  EmptyState,
  FilterChip,
  IconButton,
  ListScreen,
  NoResultsState,
  SearchField,
  useDebouncedValue,
} from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { usePersonOptions } from "@/hooks/use-people";
import { useProjectPickerOptions } from "@/hooks/use-projects";
import { useTaskStatusesQuery } from "@/hooks/use-task-statuses";
import { useTasksQuery } from "@/hooks/use-tasks";
import { toAttributeFilters, type AttributeValues } from "@/libs/attribute-values";
import { formatDuration } from "@/libs/duration-format";

import { TaskRow } from "./task-row";

const ALL_OPEN = "open";

interface TaskFilters {
  search: string;
  /** A status id, or `ALL_OPEN`. */
  status: string;
  assigneeId: string | null;
  projectId: string | null;
  attributes: AttributeValues;
}

const NO_FILTERS: TaskFilters = {
  search: "",
  status: ALL_OPEN,
  assigneeId: null,
  projectId: null,
  attributes: {},
};

function getSectionTitle({ closed, dueDate }: Task, today: string): string {
  if (closed) return "Finished";
  if (dueDate === null) return "No due date";
  if (dueDate === today) return "Today";
  return dueDate < today ? "Overdue" : "Upcoming";
}

/** Opens on a project's tasks if `projectId` is given, and else on the user's own. */
export function TaskListScreen({ projectId }: { projectId?: string }): ReactNode {
  const can = useCan();
  const today = useToday();
  const userId = useCurrentUser().user.id;
  const timerControls = useTimerControls();
  const people = usePersonOptions();
  const projects = useProjectPickerOptions({ includeArchived: true });
  const statuses = useTaskStatusesQuery().data ?? [];
  const initialFilters = { ...NO_FILTERS, ...(projectId ? { projectId } : { assigneeId: userId }) };
  const [filters, setFilters] = useState<TaskFilters>(initialFilters);
  const search = useDebouncedValue(filters.search.trim());
  const query = useTasksQuery({
    ...(filters.status === ALL_OPEN ? { closed: false } : { statusId: filters.status }),
    search: search || undefined,
    assigneeId: filters.assigneeId ?? undefined,
    projectId: filters.projectId ?? undefined,
    attribute: toAttributeFilters(filters.attributes),
  });

  const changeFilters = (changes: Partial<TaskFilters>): void =>
    setFilters({ ...filters, ...changes });
  const isFiltered = ![initialFilters, NO_FILTERS].some(
    (baseline) => JSON.stringify(baseline) === JSON.stringify(filters),
  );
  const addAction = can("task", "add") && {
    label: "New task",
    onPress: () =>
      router.push({
        pathname: "/task-form",
        params: {
          projectId: filters.projectId ?? undefined,
          assigneeId: filters.assigneeId ?? undefined,
        },
      }),
  };
  const describeTask = ({ statusName, assigneeName, loggedMinutes }: Task): string =>
    [
      statusName,
      !filters.assigneeId && (assigneeName ?? "Unassigned"),
      loggedMinutes > 0 && `${formatDuration(loggedMinutes)} logged`,
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <ListScreen
      title={filters.assigneeId === userId ? "My tasks" : "Tasks"}
      backLabel="Back"
      actions={addAction && <IconButton variant="tinted" icon="plus" {...addAction} />}
      query={query}
      items={query.data ?? []}
      getKey={(task) => task.id}
      getSection={(task) => ({ title: getSectionTitle(task, today) })}
      renderItem={(task) => (
        <TaskRow
          task={task}
          today={today}
          timerControls={timerControls}
          detail={describeTask(task)}
        />
      )}
      empty={
        isFiltered ? (
          <NoResultsState onClear={() => setFilters(NO_FILTERS)} />
        ) : (
          <EmptyState
            icon="check-circle"
            title="No open tasks"
            message={addAction ? "Add one to plan what comes next." : "New tasks appear here."}
            action={addAction || undefined}
          />
        )
      }
    >
      <SearchField
        placeholder="Search tasks"
        value={filters.search}
        onChangeText={(text) => changeFilters({ search: text })}
      />
      <ChoiceChips
        options={[
          { value: ALL_OPEN, label: "All open" },
          ...statuses.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.status}
        onChange={(status) => changeFilters({ status })}
      />
      <ChipRow>
        <FilterChip
          label="Assignee"
          options={people}
          value={filters.assigneeId}
          onChange={(assigneeId) => changeFilters({ assigneeId })}
        />
        <FilterChip
          label="Project"
          options={projects}
          value={filters.projectId}
          onChange={(selectedId) => changeFilters({ projectId: selectedId })}
        />
        <AttributeFilterChips
          entity="task"
          values={filters.attributes}
          onChange={(attributes) => changeFilters({ attributes })}
        />
      </ChipRow>
      <SyncBanner />
    </ListScreen>
  );
}
