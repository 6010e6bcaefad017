import type { AttributeEntity, AttributeType } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import type { Accent } from "@/theme";

export const ATTRIBUTE_ENTITY_LABELS: Record<AttributeEntity, string> = {
  project: "Projects",
  task: "Tasks",
  expense: "Expenses",
  time: "Time",
};

export const ATTRIBUTE_TYPES: Record<
  AttributeType,
  { label: string; icon: IconName; accent: Accent }
> = {
  text: { label: "Text", icon: "type", accent: "blue" },
  number: { label: "Number", icon: "hash", accent: "teal" },
  date: { label: "Date", icon: "calendar", accent: "orange" },
  choice: { label: "Choice", icon: "list", accent: "violet" },
};
