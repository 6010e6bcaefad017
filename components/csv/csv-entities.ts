import type { Href } from "expo-router";

import type { CsvEntity } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import { formatCount } from "@/libs/number-format";
import type { Accent } from "@/theme";

interface CsvEntityDetails {
  title: string;
  singular: string;
  plural: string;
  icon: IconName;
  accent: Accent;
  /** The columns that a file needs. */
  importHint: string;
  exportHint: string;
  listHref: Href;
}

export const CSV_ENTITIES: Record<CsvEntity, CsvEntityDetails> = {
  expense: {
    title: "Expenses and mileage",
    singular: "expense",
    plural: "expenses",
    icon: "credit-card",
    accent: "orange",
    importHint: "A date, and an amount or a distance",
    exportHint: "With tax, account codes and payments",
    listHref: "/expenses",
  },
  time: {
    title: "Time",
    singular: "time entry",
    plural: "time entries",
    icon: "clock",
    accent: "violet",
    importHint: "A date and a duration",
    exportHint: "In hours and minutes, by task",
    listHref: "/time",
  },
  project: {
    title: "Projects",
    singular: "project",
    plural: "projects",
    icon: "briefcase",
    accent: "blue",
    importHint: "A name, with any customer and budget",
    exportHint: "With customers and budgets",
    listHref: "/projects",
  },
  task: {
    title: "Tasks",
    singular: "task",
    plural: "tasks",
    icon: "check-square",
    accent: "teal",
    importHint: "A title, with any assignee and due date",
    exportHint: "With assignees, statuses and due dates",
    listHref: "/tasks",
  },
  customer: {
    title: "Customers",
    singular: "customer",
    plural: "customers",
    icon: "users",
    accent: "pink",
    importHint: "A name, with any email address",
    exportHint: "Names and email addresses",
    listHref: "/customers",
  },
  fxRate: {
    title: "Exchange rates",
    singular: "exchange rate",
    plural: "exchange rates",
    icon: "globe",
    accent: "gray",
    importHint: "A date, two currencies and a rate",
    exportHint: "Each rate with its date and source",
    listHref: "/settings/exchange-rates",
  },
};

export function isEntryEntity(entity: CsvEntity): boolean {
  return entity === "expense" || entity === "time";
}

export function formatRecordCount(entity: CsvEntity, count: number): string {
  return formatCount(count, CSV_ENTITIES[entity].singular, CSV_ENTITIES[entity].plural);
}

export function buildFileBaseName(entity: CsvEntity, suffix: string): string {
  return `${CSV_ENTITIES[entity].plural.replace(" ", "-")}-${suffix}`;
}
