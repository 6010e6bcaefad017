import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionTile, Stack } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";

export function QuickAdd(): ReactNode {
  const can = useCan();
  if (!can("time", "add") && !can("expense", "add")) return null;

  return (
    <Stack direction="row" gap={10}>
      {can("time", "add") && (
        <ActionTile
          icon="clock"
          label="Time"
          accessibilityLabel="Add time"
          onPress={() => router.push("/time-form")}
        />
      )}
      {can("expense", "add") && (
        <>
          <ActionTile
            icon="camera"
            label="Expense"
            accessibilityLabel="Add expense"
            onPress={() => router.push("/expense-form")}
          />
          <ActionTile
            icon="navigation"
            label="Mileage"
            accessibilityLabel="Add mileage"
            onPress={() => router.push({ pathname: "/expense-form", params: { mode: "mileage" } })}
          />
        </>
      )}
    </Stack>
  );
}
