export const timeErrorMessages: Record<string, string> = {
  assignee_outside_branch: "This person isn't in the project's branch.",
  daily_limit_exceeded: "That would make more than 24 hours in one day.",
  invalid_week_start: "Your organization's weeks now start on another day. Check the week again.",
  nothing_to_submit: "This week has no time to submit.",
  task_has_entries: "Time has been logged on this task, so it can't be deleted. Mark it as done.",
  task_not_in_project: "This task was deleted or moved to another project.",
  task_not_movable: "Time has been logged on this task, so it stays in its project.",
};
