import type { ReactNode } from "react";

import { EmptyState, goBack, ListScreen } from "@/components/ui";
import { useRejectedWrites } from "@/hooks/use-rejected-writes";

import { RejectedWriteCard } from "./rejected-write-card";

export function NeedsAttentionScreen(): ReactNode {
  const rejectedWrites = useRejectedWrites();
  return (
    <ListScreen
      title="Needs attention"
      subtitle={
        rejectedWrites.length > 0 ? "Kept on this phone until you fix or discard them." : undefined
      }
      backLabel="Back"
      // The list is read from the phone, so it never loads or fails.
      query={{
        data: rejectedWrites,
        error: null,
        isPaused: false,
        isFetching: false,
        refetch: async () => undefined,
      }}
      items={rejectedWrites}
      cards
      getKey={(write) => write.record.id}
      renderItem={(write) => <RejectedWriteCard write={write} />}
      empty={
        <EmptyState
          tone="success"
          icon="check"
          title="Nothing needs attention"
          message="If a draft can't be synced, it waits here so that you can fix it."
          action={{ label: "Done", onPress: goBack }}
        />
      }
    />
  );
}
