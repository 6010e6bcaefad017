import type { CsvEntity } from "@/api/generated/types.gen";
import { csvEntitySchema } from "@/api/generated/zod.gen";
import { useCan, useCanViewTeamEntries } from "@/hooks/use-current-user";

export type CsvDirection = "import" | "export";

export function useAllowedEntities(direction: CsvDirection): CsvEntity[] {
  const can = useCan();
  const canViewTeamEntries = useCanViewTeamEntries();
  return csvEntitySchema.options.filter((entity) =>
    direction === "import"
      ? can(entity, "add") || can(entity, "update")
      : can(entity, "view") || canViewTeamEntries(entity),
  );
}
