import type { PersonAmount } from "@/api/generated/types.gen";
import { formatCount } from "@/libs/number-format";

export function formatExpenseCount(people: PersonAmount[]): string {
  return formatCount(
    people.reduce((count, person) => count + person.expenseCount, 0),
    "expense",
  );
}

export function describePeople(people: PersonAmount[]): string {
  const expenses = formatExpenseCount(people);
  return people.length > 1
    ? `${formatCount(people.length, "person", "people")} · ${expenses}`
    : expenses;
}
