import type { Action, Entity, Permission } from "@/api/generated/types.gen";
import { actionSchema, entitySchema } from "@/api/generated/zod.gen";

export const ENTITY_LABELS: Record<Entity, string> = {
  project: "Projects",
  task: "Tasks",
  customer: "Customers",
  time: "Time",
  expense: "Expenses",
  report: "Reports",
  lookup: "Lists",
  fxRate: "Exchange rates",
};

export const ACTION_LABELS: Record<Action, string> = {
  view: "View",
  add: "Add",
  update: "Edit",
  delete: "Delete",
  approve: "Approve",
};

/** Whether the action has a meaning for the entity. */
export function isGrantable(entity: Entity, action: Action): boolean {
  if (action === "approve") return entity === "time" || entity === "expense";
  return !(entity === "report" && action === "delete");
}

export function getActions(permissions: Permission[], entity: Entity): Action[] {
  const actions = permissions.find((permission) => permission.entity === entity)?.actions ?? [];
  return actions.filter((action) => isGrantable(entity, action));
}

/** Grants the action if it is absent and removes it otherwise. The result is in canonical order. */
export function togglePermission(
  permissions: Permission[],
  toggledEntity: Entity,
  toggledAction: Action,
): Permission[] {
  const isGranted = (entity: Entity, action: Action): boolean =>
    getActions(permissions, entity).includes(action) !==
    (entity === toggledEntity && action === toggledAction);

  return entitySchema.options
    .map((entity) => ({
      entity,
      actions: actionSchema.options.filter((action) => isGranted(entity, action)),
    }))
    .filter(({ actions }) => actions.length > 0);
}

/** "View, add, edit" */
export function formatActions(actions: Action[]): string {
  const labels = actions.map((action) => ACTION_LABELS[action]);
  return labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(", ");
}

/** "Projects, Tasks" */
export function formatEntities(permissions: Permission[]): string {
  return permissions.map(({ entity }) => ENTITY_LABELS[entity]).join(", ") || "No permissions";
}
