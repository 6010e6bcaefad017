import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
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

interface TaskChoices {
  search: string;
  /** A status id, or `ALL_OPEN`. */
  status: string;
  assigneeId: string | null;
  projectId: string | null;
  attributes: AttributeValues;
}

const NO_CHOICES: TaskChoices = {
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
  const initialChoices = { ...NO_CHOICES, ...(projectId ? { projectId } : { assigneeId: userId }) };
  const [choices, setChoices] = useState<TaskChoices>(initialChoices);
  const search = useDebouncedValue(choices.search.trim());
  const query = useTasksQuery({
    ...(choices.status === ALL_OPEN ? { closed: false } : { statusId: choices.status }),
    search: search || undefined,
    assigneeId: choices.assigneeId ?? undefined,
    projectId: choices.projectId ?? undefined,
    attribute: toAttributeFilters(choices.attributes),
  });

  const changeChoices = (changes: Partial<TaskChoices>): void =>
    setChoices({ ...choices, ...changes });
  const isFiltered = ![initialChoices, NO_CHOICES].some(
    (baseline) => JSON.stringify(baseline) === JSON.stringify(choices),
  );
  const addAction = can("task", "add") && {
    label: "New task",
    onPress: () =>
      router.push({
        pathname: "/task-form",
        params: { projectId: choices.projectId ?? undefined },
      }),
  };
  const describeTask = ({ statusName, assigneeName, loggedMinutes }: Task): string =>
    [
      statusName,
      !choices.assigneeId && (assigneeName ?? "Unassigned"),
      loggedMinutes > 0 && `${formatDuration(loggedMinutes)} logged`,
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <ListScreen
      title={choices.assigneeId === userId ? "My tasks" : "Tasks"}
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
          <NoResultsState onClear={() => setChoices(NO_CHOICES)} />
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
        value={choices.search}
        onChangeText={(text) => changeChoices({ search: text })}
      />
      <ChoiceChips
        options={[
          { value: ALL_OPEN, label: "All open" },
          ...statuses.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={choices.status}
        onChange={(status) => changeChoices({ status })}
      />
      <ChipRow>
        <FilterChip
          label="Assignee"
          options={people}
          value={choices.assigneeId}
          onChange={(assigneeId) => changeChoices({ assigneeId })}
        />
        <FilterChip
          label="Project"
          options={projects}
          value={choices.projectId}
          onChange={(selectedId) => changeChoices({ projectId: selectedId })}
        />
        <AttributeFilterChips
          entity="task"
          values={choices.attributes}
          onChange={(attributes) => changeChoices({ attributes })}
        />
      </ChipRow>
    </ListScreen>
  );
}
